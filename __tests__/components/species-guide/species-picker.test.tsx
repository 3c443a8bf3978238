import {fireEvent, screen} from '@testing-library/react-native';

import {
  pressButton,
  pressControl,
  renderApp,
  settleApp,
  typeText,
} from '../../support/render-app';
import {startSignedInApp} from '../../support/test-app';

beforeEach(async () => {
  jest.useFakeTimers();
  await renderApp(await startSignedInApp());
  await pressButton('Record a find');
  await pressButton(/^Egg cases/);
  await pressButton(/^Species: /);
});

test('a species can be selected by an alternative name', async () => {
  await typeText('Search species', 'Bull Huss');

  await pressButton(/^Nursehound/);

  expect(screen.getByLabelText('Species: Nursehound')).toBeOnTheScreen();
});

test('a species can be selected from its guide page', async () => {
  await typeText('Search species', 'cuckoo');
  await pressButton('About Cuckoo ray');
  expect(screen.getByText(/large black eyespot/)).toBeOnTheScreen();

  await pressButton('Choose this species');

  expect(screen.getByLabelText('Species: Cuckoo ray')).toBeOnTheScreen();
});

test("Android's back button returns from a guide page to the search results", async () => {
  await typeText('Search species', 'cuckoo');
  await pressButton('About Cuckoo ray');

  fireEvent(screen.getByText(/large black eyespot/), 'requestClose');
  await settleApp();

  expect(screen.getByLabelText('About Cuckoo ray')).toBeOnTheScreen();
});

test('the species of the current region are listed first', async () => {
  await typeText('Search species', 'thornback skate');

  const names = screen
    .getAllByText(/^(Raja|Dentiraja) /)
    .map(element => element.props.children);

  expect(names).toEqual(['Raja clavata', 'Dentiraja lemprieri']);
});

test('a species of another project is not listed', async () => {
  await typeText('Search species', 'basking');

  expect(screen.getByText('No species found')).toBeOnTheScreen();
});

test('"Unknown or not listed" closes the picker when nothing matches', async () => {
  await typeText('Search species', 'megalodon');

  await pressControl('radio', 'Unknown or not listed');

  expect(screen.queryByLabelText('Search species')).toBeNull();
});
