import {captureScreen, test} from '../support';
import {openLogbookEntry} from '../support/logbook';
import {openRecordForm} from '../support/record-form';

test('profile', async ({openPhone, seedSampleData}) => {
  await seedSampleData();
  const phone = await openPhone({account: {login: 'recorder1'}});
  const {t} = phone;
  await phone.tapButton(t('common.profile'));
  await captureScreen(phone, 'profile');
  await phone.scrollToText(t('projects.eggcase.name'));
  await captureScreen(phone, 'profile-statistics');

  await phone.tapButton(t('profile.edit'));
  await captureScreen(phone, 'profile-edit');
  await phone.tapButton(t('common.back'));

  await phone.getButton(t('profile.deletion.title')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'profile-settings');
  await phone.tapButton(t('profile.signOut.label'));
  await captureScreen(phone, 'profile-sign-out');
  await phone.tapButton(t('common.cancel'));

  await phone.tapButton(t('profile.deletion.title'));
  await captureScreen(phone, 'profile-delete-account');
});

test('profile of a suspended user without finds', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount({
    alias: 'Wandering Strandline Rockpools',
  });
  const phone = await openPhone({account});
  await phone.page.route('**/api/me', route =>
    route.fulfill({json: {...account.user, isSuspended: true}}),
  );
  await phone.restartApp();
  await phone.tapButton(phone.t('common.profile'));
  await captureScreen(phone, 'profile-suspended');
});

test('profile when signed out', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.tapButton(phone.t('common.profile'));
  await captureScreen(phone, 'profile-signed-out');
  await phone.getText(phone.t('profile.language.title')).click();
  await captureScreen(phone, 'profile-language');
});

test('sign-out with unsent changes', async ({createAccount, openPhone}) => {
  const account = await createAccount();
  await account.createRecord({speciesId: 'spotted-ray'});
  const phone = await openPhone({account});
  const {t} = phone;
  await openLogbookEntry(phone, t('speciesNames.spotted-ray'));
  await phone.goOffline();
  await phone.tapButton(t('common.delete'));
  await captureScreen(phone, 'logbook-record-delete');
  await phone.tapButton(t('logbook.dialogs.deleteRecord.confirm'));

  await phone.openTab('home');
  await (await openRecordForm(phone, 'eggcase')).submit();
  await phone.tapButton(t('common.tabs.home'));
  await phone.tapButton(t('common.profile'));
  await phone.tapButton(t('profile.signOut.label'));
  await captureScreen(phone, 'profile-sign-out-unsent');
});
