import {expect, generateIsolatedPosition, test} from './support';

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
