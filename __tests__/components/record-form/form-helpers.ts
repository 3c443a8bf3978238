import {act, fireEvent, screen} from '@testing-library/react-native';

import type {ProjectId} from '../../../models/catalog';
import type {LocationFix, Position} from '../../../models/geometry';
import {projects} from '../../../translation/resources/en/projects';
import {createFakeAdapters} from '../../support/fake-adapters';
import {pressButton, renderApp, settleApp} from '../../support/render-app';
import {startSignedInApp} from '../../support/test-app';
import type {TestApp} from '../../support/test-app';

export async function openRecordForm(
  projectId: ProjectId,
  adapters = createFakeAdapters(),
) {
  const app = await startSignedInApp(adapters);
  await renderApp(app);
  await pressButton('Record a find');
  await pressButton(projects[projectId].summary);
  return app;
}

/** Resolves to the server's records afterwards. */
export async function submitForm(app: TestApp) {
  await pressButton('Submit');
  await settleApp();
  return app.serverLogbook.getRecords();
}

export async function emitFix(
  app: TestApp,
  fix: Position & Partial<LocationFix>,
) {
  act(() =>
    app.adapters.location.emitFix({
      accuracyM: 5,
      timestampMs: Date.now(),
      ...fix,
    }),
  );
  await settleApp();
}

/** The pin map must be open. */
export async function placePin(position: Position) {
  fireEvent(
    screen.getByLabelText('Map for placing the pin'),
    'press',
    position,
  );
  await pressButton('Use this location');
}

export async function pickDate(date: Date) {
  await pressButton(/^When: /);
  fireEvent(screen.getByTestId('date-picker'), 'confirm', date);
  await settleApp();
}
