import {screen} from '@testing-library/react-native';

import {projects} from '../../../translation/resources/en/projects';
import {pressButton, renderApp} from '../../support/render-app';
import {startSignedInApp} from '../../support/test-app';

jest.useFakeTimers();

test('Home is usable while the logbook is still loading', async () => {
  const app = await startSignedInApp();
  await app.submitRecord();
  const getAllKeys = jest
    .spyOn(app.adapters.storage, 'getAllKeys')
    .mockReturnValue(new Promise(() => {}));

  await renderApp(app);
  await pressButton('Done');

  expect(getAllKeys).toHaveBeenCalled();
  expect(screen.getByRole('button', {name: '1 of 50 cards'})).toBeVisible();
  await pressButton('Record a find');
  await pressButton(projects.eggcase.summary);
  expect(screen.getByRole('button', {name: 'Submit'})).toBeVisible();
});
