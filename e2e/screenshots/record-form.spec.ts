import {captureScreen, generatePhoto, test} from '../support';
import type {Phone} from '../support';
import {
  RecordFormPage,
  openFoundNothingForm,
  openRecordForm,
} from '../support/record-form';

async function captureResult(
  phone: Phone,
  status: 'sending' | 'submitted' | 'queued' | 'refused' | 'signedOut',
  name: string = status,
) {
  await phone.getText(phone.t(`recordForm.result.${status}.title`)).waitFor();
  await captureScreen(phone, `result-${name}`);
}

test('egg case form and its card', async ({createAccount, openPhone}) => {
  const phone = await openPhone({account: await createAccount()});
  const {t} = phone;
  const form = await openRecordForm(phone, 'eggcase');
  await captureScreen(phone, 'form-new');

  await form.chooseSpecies('thornback-ray');
  await form.chooseSegment(
    t('records.fields.confidence'),
    t('records.confidence.probable'),
  );
  await form.takePhotos(
    await Promise.all(
      [1, 2].map(seed => generatePhoto({speciesId: 'thornback-ray', seed})),
    ),
  );
  await form.chooseSegment(
    t('records.details.hatchState'),
    t('records.choices.hatchState.hatched'),
  );
  await form.chooseSegment(
    t('records.details.contents'),
    t('records.choices.contents.empty'),
  );
  await form.enterCount(0);
  await form.submit();
  await captureScreen(phone, 'form-error');

  await form.enterCount(3);
  await phone.getField(t('records.fields.count')).blur();
  await phone.scrollToText(t('recordForm.titles.eggcase'));
  await captureScreen(phone, 'form-eggcase');
  await form.submit();
  await captureResult(phone, 'submitted', 'card');

  await phone.tapButton(t('recordForm.result.addSurvey'));
  await captureScreen(phone, 'form-survey');
});

test('project fields', async ({createAccount, openPhone}) => {
  const phone = await openPhone({account: await createAccount()});
  for (const projectId of [
    'sighting',
    'basking',
    'entanglement',
    'angling',
  ] as const) {
    await phone.restartApp();
    await openRecordForm(phone, projectId);
    if (projectId === 'angling') {
      await phone.getField(phone.t('records.details.lengthCm')).fill('145');
    }
    await phone.scrollToText(phone.t('records.fields.notes'));
    await captureScreen(phone, `form-${projectId}`);
  }
  await phone.getField(phone.t('records.fields.notes')).focus();
  await phone.updateSettings({isKeyboardOpen: true});
  await captureScreen(phone, 'form-keyboard');
});

test('location states', async ({createAccount, openPhone}) => {
  const phone = await openPhone({
    account: await createAccount(),
    isLocationPermitted: false,
    position: null,
  });
  const form = await openRecordForm(phone, 'sighting');
  await captureScreen(phone, 'form-location-map');
  await phone.tapButton(phone.t('common.close'));
  await captureScreen(phone, 'form-location-denied');

  await phone.updateSettings({isLocationPermitted: true, isGpsSearching: true});
  await phone.tapButton(phone.t('recordForm.location.useGps'));
  await phone.scrollToText(phone.t('recordForm.location.searching'));
  await captureScreen(phone, 'form-location-searching');

  await phone.updateSettings({isGpsSearching: false});
  await form.submit();
  await captureScreen(phone, 'form-location-unavailable');
});

test('prompts', async ({createAccount, openPhone}) => {
  const phone = await openPhone({account: await createAccount()});
  const {t} = phone;
  const form = await openRecordForm(phone, 'eggcase');
  await form.openSelector(t('recordForm.time.zone'));
  await captureScreen(phone, 'form-prompt-time-zone');
  await phone.tapButton(t('common.close'));

  await phone.attachPhotos(phone.getButton(t('recordForm.photos.library')), 3);
  await form.submit();
  await captureScreen(phone, 'form-prompt-location');
  await phone.tapButton(t('common.close'));

  await phone.tapButton(t('common.back'));
  await captureScreen(phone, 'form-prompt-leave');
  await phone.restartApp();
  await captureScreen(phone, 'form-prompt-unfinished');
});

test('submission states', async ({createAccount, openPhone}) => {
  const phone = await openPhone({account: await createAccount()});
  await phone.goOffline();
  const form = await openRecordForm(phone, 'sighting');
  await form.chooseSpecies('blue-shark');
  await form.submit();
  await captureResult(phone, 'queued');

  const sendingCapture = captureResult(phone, 'sending');
  await phone.page.route('**/api/records', async route => {
    await sendingCapture;
    const fieldErrors = [
      {
        field: 'observedAt',
        code: 'in_future',
        message: 'observedAt is in the future',
      },
    ];
    await route.fulfill({
      status: 422,
      json: {code: 'validation_failed', message: 'Invalid record', fieldErrors},
    });
  });
  await phone.goOnline();
  await captureResult(phone, 'refused');
  await phone.tapButton(phone.t('recordForm.result.correct'));
  await captureScreen(phone, 'form-refused');
});

test('search that found nothing', async ({createAccount, openPhone}) => {
  const phone = await openPhone({account: await createAccount()});
  const form = await openFoundNothingForm(phone);
  await form.chooseSegment(phone.t('recordForm.survey.duration'), '30');
  await captureScreen(phone, 'form-found-nothing');
  await form.submit();
  await phone
    .getText(phone.t('recordForm.result.submitted.surveyTitle'))
    .waitFor();
  await captureScreen(phone, 'result-found-nothing');
});

test('signed out', async ({openPhone}) => {
  const phone = await openPhone({isConnected: false});
  const form = new RecordFormPage(phone);
  await phone.tapButton(phone.t('home.recordFind'));
  await phone.tapButton(phone.t('onboarding.saveDraft'));
  await phone.getText(phone.t('projects.eggcase.summary')).click();
  await form.takePhotos(1);
  await captureScreen(phone, 'form-signed-out');
  await form.submit();
  await captureResult(phone, 'signedOut', 'signed-out');
});
