import {screen} from '@testing-library/react-native';

import {createFakeAdapters} from '../../support/fake-adapters';
import {BEACH} from '../../support/fixtures';
import {
  pressButton,
  restartRenderedApp,
  settleApp,
  typeText,
} from '../../support/render-app';
import {
  emitFix,
  openRecordForm,
  pickDate,
  placePin,
  submitForm,
} from './form-helpers';

jest.useFakeTimers();

const PIN = {lat: 50.31, lng: -4.08};
const LONDON = {lat: 51.5, lng: -0.12};
const CONFIRMATION_TITLE = 'Is this where and when it was?';

function openFormWithoutFix({isGranted}: {isGranted: boolean}) {
  const adapters = createFakeAdapters();
  Object.assign(adapters.location, {isGranted, position: null});
  return openRecordForm('eggcase', adapters);
}

test('a denied permission opens the map, whose centre is never submitted', async () => {
  const app = await openFormWithoutFix({isGranted: false});
  expect(screen.getByText('Where was it?')).toBeOnTheScreen();
  await pressButton('Close');

  expect(await submitForm(app)).toEqual([]);
  expect(
    screen.getByText('Place the pin to show where this was.'),
  ).toBeOnTheScreen();
});

test('a stale fix is ignored in favour of a less accurate current one', async () => {
  const app = await openFormWithoutFix({isGranted: true});
  await emitFix(app, {
    ...BEACH,
    accuracyM: 5,
    timestampMs: Date.now() - 20 * 60_000,
  });
  expect(screen.getByText(/^Finding your position/)).toBeOnTheScreen();

  await emitFix(app, {...PIN, accuracyM: 15});

  expect(await submitForm(app)).toMatchObject([{...PIN, accuracyM: 15}]);
});

test('GPS neither moves a placed pin nor lends it an accuracy, also after reopening', async () => {
  const app = await openRecordForm('eggcase');
  await pressButton('Tap to adjust');
  await placePin(PIN);
  await emitFix(app, LONDON);
  await restartRenderedApp(app);
  await pressButton('Continue');
  await emitFix(app, LONDON);

  expect(await submitForm(app)).toMatchObject([{...PIN, accuracyM: null}]);
});

test('"Use my position" replaces a placed pin', async () => {
  const app = await openRecordForm('eggcase');
  await pressButton('Tap to adjust');
  await placePin(PIN);
  await pressButton('Use my position');

  expect(await submitForm(app)).toMatchObject([{...BEACH, accuracyM: 8}]);
});

test('a form resumed at home keeps the fix that arrived after the last edit', async () => {
  const app = await openFormWithoutFix({isGranted: true});
  await typeText('How many', '2');
  await emitFix(app, BEACH);
  await restartRenderedApp(app);
  await pressButton('Continue');
  await emitFix(app, LONDON);

  expect(await submitForm(app)).toMatchObject([BEACH]);
});

test('a library photo with an automatic pin is submitted only after confirmation', async () => {
  const app = await openRecordForm('eggcase');
  await pressButton('Library');
  expect(await submitForm(app)).toEqual([]);

  await pressButton('Yes, submit');

  expect(app.serverLogbook.getRecords()).toMatchObject([
    {...BEACH, accuracyM: 8},
  ]);
});

test('an earlier date asks to confirm an automatic pin', async () => {
  await openRecordForm('eggcase');
  await pickDate(new Date(Date.now() - 86_400_000));
  await pressButton('Submit');

  expect(screen.getByText(CONFIRMATION_TITLE)).toBeOnTheScreen();
});

test.each([
  ['Move the pin', 'Map for placing the pin'],
  ['Change the date', 'Date and time'],
])(
  '"%s" in the confirmation opens its editor',
  async (action, expectedLabel) => {
    await openRecordForm('eggcase');
    await pressButton('Library');
    await pressButton('Submit');
    await pressButton(action);
    await settleApp();

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

test('the GPS watch ends once no fix can refine the location', async () => {
  const adapters = createFakeAdapters();
  const app = await openRecordForm('eggcase', adapters);
  expect(adapters.location.watcherCount).toBe(1);

  jest.setSystemTime(Date.now() + 3 * 60_000);
  await emitFix(app, LONDON);

  expect(adapters.location.watcherCount).toBe(0);
});
