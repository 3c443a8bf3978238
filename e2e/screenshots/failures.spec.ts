import {runServerCommand} from '../../dev/stack/stack-info';
import {captureScreen, test} from '../support';
import {openRecordForm} from '../support/record-form';
import {
  failStorageListing,
  failStorageWrites,
  storeUnreadableEntry,
} from '../support/storage-faults';
import {openQueue} from '../support/verification';

test('expired session', async ({createAccount, openPhone}) => {
  const phone = await openPhone({account: await createAccount()});
  await phone.page.route('**/api/auth/refresh', route =>
    route.fulfill({
      status: 401,
      json: {code: 'invalid_refresh_token', message: 'Expired refresh token'},
    }),
  );
  await phone.restartApp();
  await phone.scrollToText(phone.t('onboarding.sessionExpired.title'));
  await captureScreen(phone, 'home-session-expired');
});

test('rendering error', async ({openPhone}) => {
  const phone = await openPhone();
  // A report without any field makes its row throw.
  await phone.page.route('**/api/community/reports?*', route =>
    route.fulfill({json: {reports: [{}], totalCount: 1, nextCursor: null}}),
  );
  await phone.restartApp();
  await phone.getText(phone.t('common.crash.title')).waitFor();
  await captureScreen(phone, 'crash');
  // The fixture would fail the test for the intended error.
  phone.pageErrors.length = 0;
});

test('photo and storage failures', async ({createAccount, openPhone}) => {
  const phone = await openPhone({
    account: await createAccount(),
    isCameraPermitted: false,
  });
  const {t} = phone;
  const form = await openRecordForm(phone, 'sighting');
  await phone.tapButton(t('recordForm.photos.camera'));
  await phone.scrollToText(t('recordForm.photos.permission_denied'));
  await captureScreen(phone, 'form-camera-denied');

  await phone.attachPhotos(phone.getButton(t('recordForm.photos.library')), [
    Buffer.from('not a JPEG'),
  ]);
  await phone.scrollToText(t('recordForm.photos.failed', {count: 1}));
  await captureScreen(phone, 'form-photo-failed');

  await failStorageWrites(phone);
  await form.saveDraft();
  await phone.getText(t('common.saveFailed.message')).waitFor();
  await captureScreen(phone, 'form-storage-failed');

  await failStorageListing(phone);
  await phone.restartApp();
  await phone.openTab('logbook');
  await phone.getText(t('logbook.storageFailed.title')).waitFor();
  await captureScreen(phone, 'logbook-storage-failed');
});

test('build without a maps key', async ({createAccount, openPhone}) => {
  const phone = await openPhone({
    account: await createAccount(),
    hasMapsKey: false,
  });
  const {t} = phone;
  await phone.openTab('community');
  await captureScreen(phone, 'community-no-map');
  await phone.openTab('home');
  const form = await openRecordForm(phone, 'basking');
  await form.mapButton.scrollIntoViewIfNeeded();
  await captureScreen(phone, 'form-no-map');
  await form.mapButton.click();
  await phone.getField(t('map.coordinates')).fill('95, 200');
  await phone.tapButton(t('map.confirm'));
  await captureScreen(phone, 'form-coordinates-error');
});

test('profile changes without a signal', async ({createAccount, openPhone}) => {
  const phone = await openPhone({
    account: await createAccount({alias: 'rockpooler'}),
  });
  const {t} = phone;
  await phone.goOffline();
  await phone.tapButton(t('common.profile'));
  await phone.tapButton(t('profile.edit'));
  await phone.getField(t('onboarding.fields.alias')).fill('tidewatcher');
  await phone.tapButton(t('common.save'));
  await phone.getText(t('onboarding.fields.saveFailed')).waitFor();
  await captureScreen(phone, 'profile-edit-failed');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('profile.discard.confirm'));

  await phone.tapButton(t('profile.deletion.title'));
  await phone.tapButton(t('profile.deletion.submit'));
  await captureScreen(phone, 'profile-delete-confirm');
  await phone.tapButton(t('profile.deletion.confirm'));
  await phone.getText(t('profile.deletion.failed')).waitFor();
  await captureScreen(phone, 'profile-delete-failed');
});

test('logbook with an unreadable entry and a failed refresh', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await account.createRecord({speciesId: 'spotted-ray', count: 7});
  const phone = await openPhone({account});
  await phone.openTab('logbook');
  await phone.getText('×7').waitFor();

  await storeUnreadableEntry(phone, account.user.id);
  await phone.page.route('**/api/records?*', route =>
    route.fulfill({status: 503}),
  );
  await phone.restartApp();
  await phone.openTab('logbook');
  await phone.getText(phone.t('logbook.refreshFailed')).waitFor();
  await captureScreen(phone, 'logbook-unreadable');
});

test('revoked verifier role', async ({createAccount, openPhone, stack}) => {
  const account = await createAccount({role: 'verifier'});
  const phone = await openPhone({account});
  await openQueue(phone);

  await runServerCommand(stack, ['revoke-role', account.user.id]);
  await phone.getText(phone.t('verification.staffOnly.title')).waitFor();
  await captureScreen(phone, 'verification-staff-only');
});
