import {POSITIONS, captureScreen, test} from '../support';
import {answerKey} from '../support/egg-case-key';
import {openRecordForm} from '../support/record-form';

test('questions and result', async ({openPhone}) => {
  const phone = await openPhone();
  const {page, t} = phone;
  await phone.openTab('identify');
  await captureScreen(phone, 'identify-shape');
  await answerKey(phone, [t('identify.options.shape.rectangular.label')]);
  await captureScreen(phone, 'identify-horns');
  await answerKey(phone, [t('identify.options.horns.medium_subequal.label')]);
  await answerKey(phone, [t('identify.options.keels.absent.label')]);
  await captureScreen(phone, 'identify-length');
  await answerKey(phone, [/6–8/]);
  await captureScreen(phone, 'identify-result');
  await page.getByRole('radio', {checked: false}).click();
  await phone
    .getButton(t('identify.liveEmbryo.title'))
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'identify-result-end');
});

test('partial key', async ({openPhone}) => {
  const phone = await openPhone({position: POSITIONS.sydney});
  await phone.openTab('identify');
  await captureScreen(phone, 'identify-australia');
  await answerKey(phone, [
    phone.t('identify.options.shape.spiral.label'),
    phone.t('identify.options.tendrils.none.label'),
  ]);
  await captureScreen(phone, 'identify-australia-result');
});

test('region choice', async ({openPhone}) => {
  const phone = await openPhone({isLocationPermitted: false});
  await phone.openTab('identify');
  await captureScreen(phone, 'identify-region');
});

test('unsupported region and help pages', async ({openPhone}) => {
  const phone = await openPhone({position: POSITIONS.capeTown});
  await phone.openTab('identify');
  await captureScreen(phone, 'identify-unsupported');
  await phone.tapButton(phone.t('identify.notEggCase.title'));
  await captureScreen(phone, 'identify-not-egg-case');
  await phone.tapButton(phone.t('common.back'));
  await phone.tapButton(phone.t('identify.liveEmbryo.title'));
  await captureScreen(phone, 'identify-live-embryo');
});

test('species guide', async ({openPhone}) => {
  const phone = await openPhone();
  const {page, t} = phone;
  await phone.openTab('identify');
  await phone.getText(t('identify.questions.shape.title')).waitFor();
  await phone.tapButton(t('speciesGuide.title'));
  await captureScreen(phone, 'species-guide');
  await page.getByRole('searchbox').fill('megalodon');
  await captureScreen(phone, 'species-guide-empty');
  await page.getByRole('searchbox').fill('intermedius');
  await phone.tapButton(/Dipturus intermedius/);
  await captureScreen(phone, 'species-detail');
  await page.getByRole('button').last().scrollIntoViewIfNeeded();
  await captureScreen(phone, 'species-detail-end');
});

test('species picker', async ({createAccount, openPhone}) => {
  const phone = await openPhone({account: await createAccount()});
  const {t} = phone;
  const form = await openRecordForm(phone, 'eggcase');
  await form.chooseSpecies('blonde-ray');
  await form.openSelector(t('records.fields.species'));
  await captureScreen(phone, 'species-picker');
  await phone.tapButton(
    t('speciesGuide.about', {name: t('speciesNames.blonde-ray')}),
  );
  await captureScreen(phone, 'species-picker-detail');
});
