import {captureScreen, test} from '../support';
import {selectRadius} from '../support/community';
import {answerKey} from '../support/egg-case-key';

/** `npm run screenshots:readme` joins these screens into the README's images. */
test('the five tabs with sample data', async ({openPhone, seedSampleData}) => {
  await seedSampleData();
  const phone = await openPhone({account: {login: 'recorder1'}});
  const {t} = phone;

  await phone.openTab('identify');
  await answerKey(phone, [
    t('identify.options.shape.rectangular.label'),
    t('identify.options.horns.medium_subequal.label'),
  ]);
  await phone.getText(t('identify.options.keels.present.label')).click();
  await captureScreen(phone, 'overview-identify');

  await phone.openTab('community');
  await selectRadius(phone, 50);
  await captureScreen(phone, 'overview-community');

  // Home comes after a tab that has asked for the location permission.
  for (const tabName of ['home', 'logbook', 'cards'] as const) {
    await phone.openTab(tabName);
    await captureScreen(phone, `overview-${tabName}`);
  }
});
