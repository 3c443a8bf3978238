import {captureScreen, expect, test} from '../support';
import type {Phone} from '../support';
import {
  createSurvey,
  editNotes,
  getLogbookRow,
  openLogbookEntry,
} from '../support/logbook';
import {openRecordForm} from '../support/record-form';

const THORNBACK_RAY = {speciesId: 'thornback-ray'};

function getThornbackName({t}: Phone) {
  return t('speciesNames.thornback-ray');
}

test('logbook', async ({openPhone, seedSampleData}) => {
  await seedSampleData();
  const phone = await openPhone({account: {login: 'recorder1'}});
  const {page, t} = phone;
  await phone.openTab('logbook');
  await getLogbookRow(phone, getThornbackName(phone)).click();
  await captureScreen(phone, 'logbook-record');
  await phone.tapButton(t('common.photos.open', {number: 1, total: 3}));
  await captureScreen(phone, 'logbook-record-viewer');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.back'));

  await phone.tapButton(t('logbook.map.open'));
  await phone
    .getButton(t('logbook.map.marker', {count: 1}))
    .first()
    .click();
  await captureScreen(phone, 'logbook-map');
  await phone.tapButton(t('common.back'));

  await phone.tapButton(t('logbook.sort.title'));
  await captureScreen(phone, 'logbook-sort');
  await phone.tapButton(t('common.close'));

  await page.getByRole('searchbox').fill('walrus');
  await captureScreen(phone, 'logbook-no-match');

  await page.getByRole('searchbox').fill('brachyura');
  await getLogbookRow(phone, t('speciesNames.blonde-ray')).click();
  await captureScreen(phone, 'logbook-record-rejected');
  await phone.getText(t('logbook.visibility.title')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'logbook-record-history');
});

test('logbook without entries', async ({createAccount, openPhone}) => {
  const phone = await openPhone();
  await phone.openTab('logbook');
  await captureScreen(phone, 'logbook-signed-out');

  await phone.tapButton(phone.t('onboarding.signIn'));
  await phone.signIn((await createAccount()).login);
  await phone.openTab('logbook');
  await captureScreen(phone, 'logbook-empty');

  await phone.page.route('**/api/records?*', () => {});
  await phone.restartApp();
  await phone.openTab('logbook');
  await captureScreen(phone, 'logbook-loading');

  await phone.page.route('**/api/records?*', route =>
    route.fulfill({status: 503}),
  );
  await phone.restartApp();
  await phone.openTab('logbook');
  await captureScreen(phone, 'logbook-failed');
});

test('logbook with a survey', async ({createAccount, openPhone}) => {
  const account = await createAccount();
  const surveyId = await createSurvey(account);
  await account.createRecord({...THORNBACK_RAY, surveyId, count: 3});
  await account.createRecord({speciesId: 'nursehound', surveyId});
  const phone = await openPhone({account});
  await openLogbookEntry(phone, phone.t('logbook.survey.title'));
  await captureScreen(phone, 'logbook-survey');

  await getLogbookRow(phone, getThornbackName(phone)).click();
  await phone
    .getButton(phone.t('recordForm.result.addSpecies'))
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'logbook-survey-record');
});

test('logbook with an unsent edit', async ({createAccount, openPhone}) => {
  const account = await createAccount();
  await account.createRecord({projectId: 'sighting', speciesId: 'blue-shark'});
  const record = await account.createRecord(THORNBACK_RAY);
  const phone = await openPhone({account});
  const {t} = phone;
  await openLogbookEntry(phone, getThornbackName(phone));
  await phone.goOffline();
  await editNotes(phone, 'Caught in wrack along the high-tide line.');
  await phone.restartApp();
  await phone.openTab('logbook');
  await captureScreen(phone, 'logbook-offline');
  await getLogbookRow(phone, getThornbackName(phone)).click();
  await captureScreen(phone, 'logbook-record-queued');

  await account.requestJson('PUT', `/records/${record.id}`, {
    ...record,
    speciesId: 'spotted-ray',
    count: 4,
    mutationId: crypto.randomUUID(),
  });
  await phone.goOnline();
  await phone
    .getText(t('logbook.detail.otherVersion'))
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'logbook-record-conflict');
  await phone.tapButton(t('common.back'));
  await captureScreen(phone, 'logbook-attention');
});

test('logbook with a failing upload', async ({createAccount, openPhone}) => {
  const account = await createAccount();
  await account.createRecord(THORNBACK_RAY);
  const phone = await openPhone({account, shouldFailUploads: true});
  const {t} = phone;
  await openLogbookEntry(phone, getThornbackName(phone));
  await phone.tapButton(t('logbook.actions.editRecord'));
  await phone.attachPhotos(phone.getButton(t('recordForm.photos.camera')));
  await phone.getButton(t('recordForm.photos.remove', {number: 1})).waitFor();
  await phone.tapButton(t('recordForm.submit'));
  await phone.getButton(t('common.delete')).waitFor();
  await phone.restartApp();
  await phone.openTab('logbook');
  await captureScreen(phone, 'logbook-waiting');

  await getLogbookRow(phone, getThornbackName(phone)).click();
  const removeButton = phone.getButton(
    t('logbook.actions.removePhoto', {number: 1}),
  );
  await expect(async () => {
    await phone.tapButton(t('logbook.retryNow'));
    await removeButton.scrollIntoViewIfNeeded({timeout: 1500});
  }).toPass();
  await captureScreen(phone, 'logbook-record-flagged');
});

test('logbook with a draft', async ({createAccount, openPhone}) => {
  const phone = await openPhone({account: await createAccount()});
  const form = await openRecordForm(phone, 'eggcase');
  await form.chooseSpecies('thornback-ray');
  await form.saveDraft();
  await phone.openTab('logbook');
  await captureScreen(phone, 'logbook-draft');
  await getLogbookRow(phone, getThornbackName(phone)).click();
  await captureScreen(phone, 'logbook-record-draft');
});

test('verified record', async ({createAccount, openPhone}) => {
  const account = await createAccount();
  const record = await account.createRecord(THORNBACK_RAY);
  await (await createAccount({role: 'verifier'})).verifyRecord(record);
  const phone = await openPhone({account});
  const {t} = phone;
  await openLogbookEntry(phone, getThornbackName(phone));
  await captureScreen(phone, 'logbook-record-verified');
  await phone.tapButton(t('common.delete'));
  await captureScreen(phone, 'logbook-prompt-delete');
  await phone.tapButton(t('common.cancel'));

  await phone.tapButton(t('logbook.actions.editRecord'));
  await captureScreen(phone, 'logbook-prompt-verified');
  await phone.tapButton(t('logbook.dialogs.editVerified.confirm'));
  await phone.getText(t('recordForm.notices.verified')).waitFor();
  await captureScreen(phone, 'form-verified');
  await phone.tapButton(t('common.back'));

  await account.requestJson('DELETE', `/records/${record.id}`);
  await phone.getText(t('logbook.detail.missing.title')).waitFor();
  await captureScreen(phone, 'logbook-record-missing');
});
