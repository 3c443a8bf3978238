import {screen} from '@testing-library/react-native';

import {identify} from '../../../translation/resources/en/identify';
import {projects} from '../../../translation/resources/en/projects';
import {startRecorderApp} from '../../support/logbook-screens';
import {
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../support/render-app';

beforeEach(async () => {
  jest.useFakeTimers();
  const app = await startRecorderApp();
  await app.signOut();
  await app.setOnline(false);
  await renderApp(app);
});

describe('signed out and offline', () => {
  test('the species guide shows size and conservation status', async () => {
    await pressControl('tab', 'Identify');
    await pressButton('Species guide');
    await typeText('Search species', 'STELLÁRIS');

    await pressButton(/^Nursehound/);

    expect(screen.getByText(/^Up to (170.cm|1\.7.m)$/)).toBeVisible();
    expect(screen.getByText('Vulnerable')).toBeVisible();
  });

  test.each([
    [identify.notEggCase.title, identify.notEggCase.whelkEggs.description],
    [identify.liveEmbryo.title, identify.liveEmbryo.keepWet],
  ])('the key links to "%s"', async (title, expectedText) => {
    await pressControl('tab', 'Identify');

    await pressButton(title);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('a project shows its safety advice', async () => {
    await pressButton('Angling');

    expect(screen.getByText(projects.angling.advice[0]!)).toBeVisible();
  });
});
