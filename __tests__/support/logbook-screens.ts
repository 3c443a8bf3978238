import {screen, within} from '@testing-library/react-native';

import type {FindRecord} from '../../models/api-types';
import {buildRecordInput} from './fixtures';
import {pressButton, pressControl, renderApp} from './render-app';
import {startSignedInApp} from './test-app';
import type {TestApp} from './test-app';

/** Its records unlock no card, so that no reveal covers the screen under test. */
export async function startRecorderApp() {
  const app = await startSignedInApp();
  app.serverLogbook.nextCardIds = [];
  app.services.settings.updateSettings({hasSeenWelcome: true});
  return app;
}

/** Adds a thornback ray egg case, unless `fields` say otherwise. Returns its id. */
export function addServerRecord(
  app: TestApp,
  fields: Partial<FindRecord> = {},
) {
  const input = buildRecordInput({speciesId: 'thornback-ray'});
  fields.photoIds?.forEach(id => app.serverLogbook.photoIds.add(id));
  app.serverLogbook.createEntry(input);
  app.serverLogbook.changeEntry(input.id, fields);
  return input.id;
}

export async function openLogbook(app: TestApp) {
  await renderApp(app);
  await pressControl('tab', 'Logbook');
}

export async function openEntry(app: TestApp, title = /Thornback ray/) {
  await openLogbook(app);
  await pressButton(title);
}

/** The titles of the visible record rows, in order. */
export function getRowTitles() {
  return screen
    .queryAllByRole('button', {name: /×/})
    .map(row => within(row).getAllByText(/./)[0]?.props.children);
}
