import {act, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {pressButton, pressControl, renderApp} from '../../support/render-app';
import {flushPromises, startSignedOutApp} from '../../support/test-app';
import type {TestApp} from '../../support/test-app';

const SYDNEY = {lat: -33.89, lng: 151.28, accuracyM: 10};

let app: TestApp;

async function openKey() {
  app.services.settings.updateSettings({hasSeenWelcome: true});
  await flushPromises();
  await renderApp(app);
  await pressControl('tab', 'Identify');
}

async function answerQuestions(...optionLabels: string[]) {
  for (const label of optionLabels) {
    await pressControl('radio', label);
    await pressButton('Next');
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startSignedOutApp();
});

describe('the region', () => {
  it('can be chosen manually when location access is denied', async () => {
    app.adapters.location.isGranted = false;
    await openKey();
    expect(screen.getByText(/Location access is off/)).toBeOnTheScreen();

    await pressControl('radio', 'Southwest Europe');

    expect(screen.getByText('16 species in this key')).toBeOnTheScreen();
  });

  it('is not replaced by a GPS fix that arrives after a manual choice', async () => {
    app.adapters.location.position = null;
    await openKey();
    await pressControl('radio', 'Southwest Europe');

    act(() =>
      app.adapters.location.emitFix({...SYDNEY, timestampMs: Date.now()}),
    );

    expect(screen.getByText('Southwest Europe')).toBeOnTheScreen();
  });

  it('shows a notice when its key is partial', async () => {
    app.adapters.location.position = SYDNEY;

    await openKey();

    expect(screen.getByText(/commoner species only/)).toBeOnTheScreen();
  });
});

describe('a question', () => {
  it('has its previous answer selected after Back', async () => {
    await openKey();
    await answerQuestions('Purse');

    await pressButton('Back');

    expect(screen.getByRole('radio', {name: 'Purse'})).toBeChecked();
  });

  it('is restored by the hardware back button', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openKey();
    await answerQuestions('Can’t tell');
    const handleBackPress = addEventListener.mock.lastCall![1] as () => void;

    act(() => handleBackPress());

    expect(screen.getByRole('radio', {name: 'Can’t tell'})).toBeChecked();
  });

  it('shortens the length bands for a dry case', async () => {
    await openKey();
    await answerQuestions('Purse', 'Long');
    expect(screen.getByText('Over 8 cm')).toBeOnTheScreen();

    await pressControl('radio', 'Dry');
    await answerQuestions('Over 6 cm');

    expect(screen.getByRole('radio', {name: /Nursehound/})).toBeChecked();
  });

  it('shows length bands in inches with imperial units', async () => {
    app.services.settings.updateSettings({units: 'imperial'});
    await openKey();

    await answerQuestions('Purse', 'Long');

    expect(screen.getByText('Over 3.1 in')).toBeOnTheScreen();
  });
});

describe('the result', () => {
  it('says when the answers fit several species', async () => {
    await openKey();

    await answerQuestions('Pillow', 'Short', 'Can’t tell');

    expect(screen.getByText(/Your answers fit 2 species/)).toBeOnTheScreen();
  });

  it('describes a look-alike that the answers excluded', async () => {
    await openKey();

    await answerQuestions('Purse', 'None');

    expect(
      screen.getByText('Small and slim, with fine tendrils'),
    ).toBeOnTheScreen();
  });

  it.each(['Unsure', 'None of these'])(
    'is recorded as unidentified on "%s"',
    async label => {
      await app.signIn();
      await openKey();
      await answerQuestions('Spindle');

      await pressButton(label);
      await pressButton('Submit');

      expect(app.serverLogbook.getRecords()).toMatchObject([
        {projectId: 'eggcase', speciesId: null, speciesConfidence: 'unsure'},
      ]);
    },
  );

  it('returns to an unanswered first question on "Start again"', async () => {
    await openKey();
    await answerQuestions('Spindle');

    await pressButton('Start again');

    expect(screen.getByRole('radio', {name: 'Spindle'})).not.toBeChecked();
  });
});
