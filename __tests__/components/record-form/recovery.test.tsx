import {act, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {
  pressButton,
  pressControl,
  restartRenderedApp,
  settleApp,
  typeText,
} from '../../support/render-app';
import {openRecordForm, submitForm} from './form-helpers';

jest.useFakeTimers();

const LEAVE_PROMPT = 'Keep what you’ve entered?';
const UNFINISHED_NOTICE = /You didn’t finish a record/;
const STORAGE_FAILURE = /^Your phone couldn’t store the change/;

async function openEditedForm() {
  const app = await openRecordForm('eggcase');
  await typeText('How many', '7');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('values are restored after the system ends the app behind the camera', async () => {
  const app = await openEditedForm();
  await typeText('Notes', 'By the slipway');
  app.adapters.photoPicker.takePhoto = () => new Promise(() => {});
  await pressButton('Camera');

  await restartRenderedApp(app);
  await pressButton('Continue');

  expect(screen.getByLabelText('How many')).toHaveDisplayValue('7');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('By the slipway');
});

test('an untouched form closes without a prompt and leaves nothing', async () => {
  const app = await openRecordForm('eggcase');
  await pressButton('Back');
  expect(screen.getByText('What are you recording?')).toBeOnTheScreen();

  await restartRenderedApp(app);

  expect(screen.queryAllByText(UNFINISHED_NOTICE)).toEqual([]);
});

test('"Keep editing" returns to the form with its values', async () => {
  await openEditedForm();
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('How many')).toHaveDisplayValue('7');
});

test('the Android back button asks before leaving', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openEditedForm();

  act(() => {
    addListener.mock.calls.some(([, handleBackPress]) =>
      handleBackPress({type: 'hardwareBackPress', timeStamp: 0}),
    );
  });
  await settleApp();

  expect(screen.getByText(LEAVE_PROMPT)).toBeOnTheScreen();
});

test('a resumed form asks before leaving', async () => {
  await restartRenderedApp(await openEditedForm());
  await pressButton('Continue');
  await pressButton('Back');

  expect(screen.getByText(LEAVE_PROMPT)).toBeOnTheScreen();
});

test('discarding leaves neither a recovery copy nor a draft', async () => {
  const app = await openEditedForm();
  await pressButton('Back');
  await pressButton('Discard changes');
  await restartRenderedApp(app);

  expect(screen.queryAllByText(UNFINISHED_NOTICE)).toEqual([]);
  await pressControl('tab', 'Logbook');
  expect(screen.getByText('No finds yet')).toBeOnTheScreen();
});

test('an unfinished form can be discarded from Home', async () => {
  await restartRenderedApp(await openEditedForm());
  await pressButton('Discard');
  await pressButton('Discard changes');

  expect(screen.queryAllByText(UNFINISHED_NOTICE)).toEqual([]);
});

test('an invalid form can be saved as a draft', async () => {
  await openRecordForm('eggcase');
  await typeText('How many', '0');
  await pressButton('Save draft');

  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

test.each(['Submit', 'Save draft'])(
  'a failed write on %s keeps the form open for another attempt',
  async action => {
    const app = await openEditedForm();
    app.adapters.storage.shouldFailWrite = () => true;
    await pressButton(action);
    expect(screen.getByText(STORAGE_FAILURE)).toBeOnTheScreen();

    app.adapters.storage.shouldFailWrite = () => false;

    expect(await submitForm(app)).toMatchObject([{count: 7}]);
  },
);

test('a failed write of the recovery copy is shown while typing', async () => {
  const app = await openRecordForm('eggcase');
  app.adapters.storage.shouldFailWrite = () => true;
  await typeText('Notes', 'By the slipway');

  expect(screen.getByText(STORAGE_FAILURE)).toBeOnTheScreen();
});
