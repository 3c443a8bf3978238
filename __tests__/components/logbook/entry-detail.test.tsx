import {randomUUID} from 'node:crypto';

import {act, screen} from '@testing-library/react-native';

import type {FindRecord} from '../../../models/api-types';
import {buildRecordForm, buildSurveyForm} from '../../support/fixtures';
import {
  addServerRecord,
  getRowTitles,
  openEntry,
  startRecorderApp,
} from '../../support/logbook-screens';
import {pressButton} from '../../support/render-app';
import type {TestApp} from '../../support/test-app';

jest.useFakeTimers();

let app: TestApp;

beforeEach(async () => {
  app = await startRecorderApp();
});

test("shows the observer's time and offset", async () => {
  addServerRecord(app, {observedAt: '2026-03-02T07:30:00+13:45'});
  await openEntry(app);

  expect(screen.getByText(/^07:30.*\(UTC\+13:45\)$/)).toBeVisible();
});

test('shows measurements in the chosen units', async () => {
  app.services.settings.updateSettings({units: 'imperial'});
  addServerRecord(app, {projectId: 'angling', details: {lengthCm: 50.8}});
  await app.synchronize();
  await openEntry(app);

  expect(screen.getByText('20 in')).toBeVisible();
});

test('shows a draft that has no count and no location', async () => {
  await app.services.forms.saveDraft(
    buildRecordForm({count: '', location: null}),
  );
  await openEntry(app, /Unidentified egg case/);

  expect(screen.getAllByText('Not entered')).toHaveLength(2);
});

test('opens the viewer on the pressed photo', async () => {
  addServerRecord(app, {photoIds: [randomUUID(), randomUUID()]});
  await openEntry(app);

  await pressButton('Open photo 2 of 2');

  expect(screen.getByText('2 of 2')).toBeVisible();
});

test("shows a verifier's species change", async () => {
  addServerRecord(app, {
    history: [
      {
        action: 'species_changed',
        previousSpeciesId: 'spotted-ray',
        speciesId: 'thornback-ray',
        reason: null,
        createdAt: new Date().toISOString(),
      },
    ],
  });
  await openEntry(app);

  expect(
    screen.getByText('Species changed from Spotted ray to Thornback ray'),
  ).toBeVisible();
});

test.each<[Partial<FindRecord>, RegExp]>([
  [{}, /Everyone can see/],
  [{isCountOnly: true}, /only as a count/],
  [
    {isCountOnly: true, isRemovedFromPublic: true},
    /removed it from public view/,
  ],
  [{state: 'rejected', rejectReason: 'Seaweed'}, /never public/],
])('says who can see a record with %j', async (fields, expectedText) => {
  addServerRecord(app, fields);
  await openEntry(app);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a record without a survey offers to add one', async () => {
  addServerRecord(app, {surveyId: randomUUID()});
  await openEntry(app);

  expect(
    screen.getByRole('button', {name: 'Add how long you searched'}),
  ).toBeVisible();
});

describe('a survey with a find', () => {
  beforeEach(async () => {
    const form = buildSurveyForm();
    await app.services.forms.submitForm(form);
    addServerRecord(app, {surveyId: form.id});
    addServerRecord(app, {surveyId: randomUUID(), speciesId: 'spotted-ray'});
  });

  test('lists only its own records', async () => {
    await openEntry(app, /Beach search/);

    expect(getRowTitles()).toEqual(['Thornback ray']);
  });

  test('opens from its record', async () => {
    await openEntry(app);

    await pressButton(/Beach search/);

    expect(screen.getByText('Searchers')).toBeVisible();
  });

  test('keeps its records when deleted', async () => {
    await openEntry(app, /Beach search/);

    await pressButton('Delete');
    await pressButton('Delete search');

    expect(app.serverLogbook.getSurveys()).toEqual([]);
    expect(getRowTitles()).toHaveLength(2);
  });

  test.each([true, false])(
    'is not offered again after its deletion while isOnline is %s',
    async isOnline => {
      await openEntry(app);
      await act(() => app.setOnline(isOnline));
      await pressButton(/Beach search/);

      await pressButton('Delete');
      await pressButton('Delete search');

      expect(screen.getByText(/^Add another species/)).toBeVisible();
      expect(screen.queryByText('Add how long you searched')).toBeNull();
    },
  );
});
