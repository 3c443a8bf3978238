import {createI18n} from '../translation';
import {expect, generateIsolatedPosition, test} from './support';
import {getLogbookRow} from './support/logbook';

test('a changed alias appears on public reports once the user shows it', async ({
  anonymousApi,
  createAccount,
  openPhone,
}) => {
  const {lat, lng} = generateIsolatedPosition();
  const account = await createAccount({showAlias: false});
  await account.createRecord({lat, lng});
  const phone = await openPhone({account});
  await phone.tapButton('Profile');

  await phone.tapButton('Edit profile');
  await phone.getField('Alias').fill('tidewatcher');
  await phone.tapButton('Save');
  await expect(phone.getText('tidewatcher')).toBeVisible();
  await phone.page.getByRole('switch').click();

  await expect(phone.page.getByRole('switch')).toBeChecked();
  expect(
    await anonymousApi.requestJson(
      'GET',
      `/community/reports?lat=${lat}&lng=${lng}&radiusKm=10`,
    ),
  ).toMatchObject({reports: [{alias: 'tidewatcher'}]});
});

test('a chosen language applies at once, also to the open logbook', async ({
  createAccount,
  openPhone,
}) => {
  const {t} = createI18n('de', 'de');
  const account = await createAccount();
  await account.createRecord({speciesId: 'thornback-ray'});
  const phone = await openPhone({account});
  await phone.openTab('logbook');
  await phone.page.getByRole('searchbox').fill('Nagelrochen');
  await expect(phone.getText('No finds match')).toBeVisible();

  await phone.tapButton('Profile');
  await phone.tapButton(/^Language/);
  await phone.page.getByRole('radio', {name: 'Deutsch'}).click();
  await phone.tapButton(t('common.back'));

  await expect(getLogbookRow(phone, 'Nagelrochen')).toBeVisible();
});
