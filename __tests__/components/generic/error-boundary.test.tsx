import {screen} from '@testing-library/react-native';

import {
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../support/render-app';
import {startSignedInApp} from '../../support/test-app';

jest.useFakeTimers();

function ThrowingDatePicker(): never {
  throw new Error('The date picker failed to render');
}

async function fillForm(count: string) {
  await pressButton('Record a find');
  await pressButton(/^Egg cases/);
  await typeText('How many', count);
}

async function causeRenderError() {
  await pressButton(/^When: /);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
}

beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp(await startSignedInApp(), {DatePicker: ThrowingDatePicker});
});

test('an open form survives a rendering error', async () => {
  await fillForm('7');
  await causeRenderError();

  await pressButton('Try again');
  await pressButton('Continue');

  expect(screen.getByLabelText('How many')).toHaveDisplayValue('7');
});

test('a saved draft survives a rendering error', async () => {
  await fillForm('7');
  await pressButton('Save draft');
  await pressControl('tab', 'Home');
  await fillForm('3');
  await causeRenderError();

  await pressButton('Try again');
  await pressControl('tab', 'Logbook');

  expect(screen.getByText('×7')).toBeOnTheScreen();
});
