import {POSITIONS, expect, test} from './support';
import {answerKey} from './support/egg-case-key';
import {openRecordForm} from './support/record-form';

const THORNBACK_ANSWERS = ['Pillow', 'All alike', 'Keels', 'Smooth'];

test('acceptance check 2: the key ends on candidates and "Record this" prefills the species', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone({account: await createAccount()});
  await phone.openTab('identify');
  await expect(phone.getButton('Region: Northwest Europe')).toBeVisible();

  await answerKey(phone, ['Pillow', 'All alike', 'No keels', /^6–8/]);
  await expect(phone.page.getByRole('radio')).toHaveText([
    /Spotted ray/,
    /Undulate ray/,
  ]);
  await phone.tapButton('Record this');

  await expect(phone.getButton('Species: Spotted ray')).toBeVisible();
});

test('acceptance check 3: a pin in an unsupported region offers to record the find as unidentified', async ({
  createAccount,
  openPhone,
}) => {
  const {lat, lng} = POSITIONS.capeTown;
  const account = await createAccount();
  const phone = await openPhone({account, isLocationPermitted: false});
  await phone.openTab('identify');

  await phone.tapButton('Place a pin');
  await phone.getField('Or type coordinates').fill(`${lat}, ${lng}`);
  await phone.tapButton('Use this location');
  await expect(phone.getText(/not yet available/)).toBeVisible();
  await phone.tapButton('Record as unidentified');
  await phone.tapButton('Submit');

  await expect
    .poll(() => account.listRecords())
    .toMatchObject([{projectId: 'eggcase', speciesId: null, lat, lng}]);
});

test('the key takes its region from the pin of the egg case form', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone({
    account: await createAccount(),
    isLocationPermitted: false,
  });
  await phone.openTab('identify');
  await phone.tapButton('Place a pin');
  await phone.getField('Or type coordinates').fill('-36.954, 174.468');
  await phone.tapButton('Use this location');
  await phone.tapButton('Record as unidentified');

  await phone.tapButton('Identify it');

  await expect(phone.getText(/not yet available/)).toBeVisible();
});

test('the key returns to the egg case form without losing its values', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone({account: await createAccount()});
  const form = await openRecordForm(phone, 'eggcase');
  await form.enterNotes('In the wrack');

  await phone.tapButton('Identify it');
  await answerKey(phone, THORNBACK_ANSWERS);
  await phone.tapButton('Record this');

  await expect(phone.getButton('Species: Thornback ray')).toBeVisible();
  await expect(
    phone.page.getByRole('radio', {name: 'Sure', exact: true}),
  ).toBeChecked();
  await expect(phone.getField('Notes')).toHaveValue('In the wrack');
});

test('the key works signed out and offline', async ({openPhone}) => {
  const phone = await openPhone({
    isConnected: false,
    position: POSITIONS.sydney,
  });
  await phone.openTab('identify');

  await answerKey(phone, ['Spiral', 'None']);

  await expect(phone.getText('Port Jackson shark')).toBeVisible();
});

test('an identified species survives the sign-in', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone();
  await phone.openTab('identify');
  await answerKey(phone, THORNBACK_ANSWERS);

  await phone.tapButton('Record this');
  await phone.signIn(account.login);

  await expect(phone.getButton('Species: Thornback ray')).toBeVisible();
});
