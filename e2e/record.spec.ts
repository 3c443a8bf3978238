import {POSITIONS, expect, test} from './support';
import {openRecordForm} from './support/record-form';

test('acceptance check 1: Record leads a new user through sign-in and Profile setup to an empty logbook', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await phone.tapButton('Record a find');
  await expect(phone.getText(/^Sign in to record your find/)).toBeVisible();
  await phone.signIn();
  await expect(phone.getText('Set up your profile')).toBeVisible();
  await phone.getField('Alias').fill('rockpooler');
  await phone.tapButton('Accept and continue');

  await expect(phone.getText('No finds yet')).toBeVisible();
});

test('acceptance check 4: a count of 0 shows an error and creates no record', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone({account});
  const form = await openRecordForm(phone, 'eggcase');
  await form.enterCount(0);
  await form.enterNotes('Scrolled to the end');

  await form.submit();

  await expect(
    phone.getText('Enter a count between 1 and 10,000.'),
  ).toBeInViewport();
  await phone.restartApp();
  await phone.openTab('logbook');
  await expect(phone.getText('No finds yet')).toBeVisible();
  expect(await account.listRecords()).toEqual([]);
});

test('acceptance check 11: without location permission, a map opens and a placed pin is submitted', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone({account, isLocationPermitted: false});
  const form = await openRecordForm(phone, 'eggcase');

  await phone.page
    .getByRole('group', {name: 'Map for placing the pin'})
    .click({position: {x: 120, y: 260}});
  const pinText = await phone.getField('Or type coordinates').inputValue();
  await phone.tapButton('Use this location');
  await form.submit();

  await expect(phone.getText('Record submitted')).toBeVisible();
  const [lat, lng] = pinText.replaceAll('−', '-').split(',').map(Number);
  expect(await account.listRecords()).toMatchObject([
    {
      lat: expect.closeTo(lat!, 3),
      lng: expect.closeTo(lng!, 3),
      accuracyM: null,
    },
  ]);
});

test('plotter coordinates are submitted from a phone with no map and no GPS fix', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone({account, hasMapsKey: false, position: null});
  const form = await openRecordForm(phone, 'angling');

  await phone.tapButton('Place the pin');
  await phone.getField('Or type coordinates').fill('50 21.0 N 5 09.0 W');
  await phone.tapButton('Use this location');
  await form.submit();

  await expect(phone.getText('Record submitted')).toBeVisible();
  expect(await account.listRecords()).toMatchObject([{lat: 50.35, lng: -5.15}]);
});

test('a dive logged after flying home keeps its own time and offset', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone({account});
  const form = await openRecordForm(phone, 'sighting');
  const wallClockTime = `${new Date().getFullYear() - 1}-03-02T07:30`;
  const {lat, lng} = POSITIONS.sydney;

  await form.enterTime(wallClockTime);
  await form.openSelector('Time zone');
  await form.chooseSegment('Time zone', 'UTC+11:00');
  await form.submit();
  await phone.tapButton('Move the pin');
  await phone.getField('Or type coordinates').fill(`${lat}, ${lng}`);
  await phone.tapButton('Use this location');
  await form.submit();

  await expect(phone.getText('Record submitted')).toBeVisible();
  expect(await account.listRecords()).toMatchObject([
    {observedAt: `${wallClockTime}:00+11:00`, lat, lng},
  ]);
});

test('the offset follows daylight saving time to the chosen date', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone({
    account: await createAccount(),
    timezoneId: 'Europe/London',
  });
  const form = await openRecordForm(phone, 'sighting');
  const year = new Date().getFullYear() - 1;

  await form.enterTime(`${year}-07-15T09:00`);
  await expect(phone.getButton('Time zone: UTC+01:00')).toBeVisible();
  await form.enterTime(`${year}-01-15T09:00`);

  await expect(phone.getButton('Time zone: UTC+00:00')).toBeVisible();
  await expect(phone.getButton(`When: 15 Jan ${year}, 09:00`)).toBeVisible();
});

test('with the keyboard open on a small phone, Notes is visible and Submit takes one tap', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone({account, viewport: {width: 375, height: 667}});
  const form = await openRecordForm(phone, 'eggcase');
  await form.enterNotes('Under the wrack');

  await phone.updateSettings({isKeyboardOpen: true});

  await expect(phone.getField('Notes')).toBeInViewport({ratio: 0.99});
  await form.submit();
  await expect
    .poll(() => account.listRecords())
    .toMatchObject([{notes: 'Under the wrack'}]);
});

test('Submit scrolls down to a missing required answer', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone({
    account: await createAccount(),
    viewport: {width: 375, height: 667},
  });
  const form = await openRecordForm(phone, 'entanglement');

  await form.submit();

  await expect(
    phone.getText('Choose an answer from the list.'),
  ).toBeInViewport();
});

test('a double tap on Submit creates one record and stays on its result', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone({account});
  const form = await openRecordForm(phone, 'sighting');
  await form.mapButton.waitFor();

  await phone.getButton('Submit').dblclick();

  await expect(phone.getText('Record submitted')).toBeVisible();
  expect(await account.listRecords()).toHaveLength(1);
});

test('at 320 dp and 200% text, the button that leaves the card reveal is in view', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone({
    account: await createAccount(),
    fontScale: 2,
    viewport: {width: 320, height: 568},
  });
  const form = await openRecordForm(phone, 'eggcase');

  await form.submit();

  await expect(phone.getText('New card unlocked')).toBeVisible();
  await expect(phone.getButton('Go to logbook')).toBeInViewport({ratio: 1});
});

test('dragging the slider fills the length', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone({account: await createAccount()});
  await openRecordForm(phone, 'angling');
  const slider = phone.page.getByLabel('Slider: Length');
  await slider.hover({position: {x: 10, y: 24}});
  const {x, y, width} = (await slider.boundingBox())!;

  await phone.page.mouse.down();
  await phone.page.mouse.move(x + width, y + 24, {steps: 5});
  await phone.page.mouse.up();

  await expect(phone.getField('Length')).toHaveValue('900');
});
