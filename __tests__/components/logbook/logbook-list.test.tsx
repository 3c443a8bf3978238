import {act, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import {buildRecordForm, buildSurveyForm} from '../../support/fixtures';
import {
  addServerRecord,
  getRowTitles,
  openLogbook,
  startRecorderApp,
} from '../../support/logbook-screens';
import {
  pressButton,
  pressControl,
  settleApp,
  typeText,
} from '../../support/render-app';
import type {TestApp} from '../../support/test-app';

jest.useFakeTimers();

let app: TestApp;

async function pullToRefresh() {
  act(() => {
    screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
  });
  await settleApp();
}

beforeEach(async () => {
  app = await startRecorderApp();
});

describe('a logbook without entries', () => {
  test('invites the first find', async () => {
    await openLogbook(app);

    expect(screen.getByText('No finds yet')).toBeVisible();
  });

  test('asks a signed-out user to sign in', async () => {
    await app.signOut();
    await openLogbook(app);

    expect(screen.getByRole('button', {name: 'Sign in'})).toBeVisible();
  });

  test('shows as loading until the first download ends', async () => {
    app.network.holdRequests('GET /records');
    await openLogbook(app);

    expect(screen.getByLabelText('Loading')).toBeVisible();
    expect(screen.queryByText('No finds yet')).toBeNull();
  });

  test('does not show as loading during a later refresh', async () => {
    await openLogbook(app);
    app.network.holdRequests('GET /records');

    await pullToRefresh();

    expect(screen.getByText('No finds yet')).toBeVisible();
  });

  test('retries a failed download', async () => {
    addServerRecord(app);
    app.network.failRequests('GET /records', 'server_error');
    await openLogbook(app);
    app.network.clearFaults();

    await pressButton('Try again');

    expect(getRowTitles()).toEqual(['Thornback ray']);
  });
});

describe('a logbook with entries', () => {
  beforeEach(() => {
    addServerRecord(app, {
      observedAt: '2026-03-01T07:30:00+11:00',
      count: 12,
      notes: 'Près du café',
    });
    addServerRecord(app, {
      projectId: 'sighting',
      speciesId: 'blue-shark',
      observedAt: '2026-08-15T09:32:00+01:00',
    });
  });

  test('lists the newest record first', async () => {
    await openLogbook(app);

    expect(getRowTitles()).toEqual(['Blue shark', 'Thornback ray']);
  });

  test("groups by the observer's month", async () => {
    await openLogbook(app);

    expect(screen.getByRole('heading', {name: 'March 2026'})).toBeVisible();
  });

  test('replaces the month headings when sorted by count', async () => {
    await openLogbook(app);

    await pressButton('Sort by');
    await pressControl('radio', 'Highest count first');

    expect(
      screen.getByRole('heading', {name: 'Highest count first'}),
    ).toBeVisible();
    expect(screen.queryByText('March 2026')).toBeNull();
  });

  test('filters by project', async () => {
    await openLogbook(app);

    await pressControl('radio', 'Sightings');

    expect(getRowTitles()).toEqual(['Blue shark']);
  });

  test.each([' THORN ', 'clavata', 'cafe pres'])(
    'finds a record by "%s"',
    async searchText => {
      await openLogbook(app);

      await typeText('Search finds', searchText);

      expect(getRowTitles()).toEqual(['Thornback ray']);
    },
  );

  test('clears a search that matches nothing', async () => {
    await openLogbook(app);
    await typeText('Search finds', 'walrus');

    await pressButton('Show all finds');

    expect(getRowTitles()).toHaveLength(2);
  });

  test('downloads changes on pull to refresh', async () => {
    await openLogbook(app);
    addServerRecord(app, {speciesId: 'spotted-ray'});

    await pullToRefresh();

    expect(getRowTitles()).toContain('Spotted ray');
  });

  test('keeps the stored records when a refresh fails', async () => {
    await app.synchronize();
    app.network.failRequests('GET /records', 'server_error');
    await openLogbook(app);

    expect(screen.getByText(/may be out of date/)).toBeVisible();
    expect(getRowTitles()).toHaveLength(2);
  });

  test('lists every find of a pressed pin on the map', async () => {
    await openLogbook(app);
    await pressButton('Map of your finds');

    await pressButton('2 finds');

    expect(getRowTitles()).toEqual(['Blue shark', 'Thornback ray']);
  });
});

test('a rejected row shows the reason', async () => {
  addServerRecord(app, {state: 'rejected', rejectReason: 'The pin is inland.'});
  await openLogbook(app);

  expect(screen.getByText('Reason: The pin is inland.')).toBeVisible();
});

test('an unlisted species is titled with the typed name', async () => {
  addServerRecord(app, {
    speciesId: null,
    unlistedSpeciesName: 'Puffadder shyshark',
  });
  await openLogbook(app);

  expect(getRowTitles()).toEqual(['Puffadder shyshark']);
});

test('a survey without finds is an entry', async () => {
  await app.services.forms.submitForm(buildSurveyForm({foundNothing: true}));
  await openLogbook(app);

  expect(screen.getByRole('button', {name: /Beach search/})).toHaveTextContent(
    /Nothing found/,
  );
});

test('a signed-out user sees their drafts and how to submit them', async () => {
  await app.signOut();
  await app.services.forms.saveDraft(buildRecordForm());
  await openLogbook(app);

  expect(getRowTitles()).toEqual(['Unidentified egg case']);
  expect(screen.getByText('Sign in to submit your drafts.')).toBeVisible();
});

test('an unreadable entry is reported while the others load', async () => {
  const form = buildRecordForm();
  await app.services.forms.saveDraft(form);
  const {items} = app.adapters.storage;
  items.set(
    [...items.keys()].find(key => key.includes(form.id))!,
    '{',
  );
  addServerRecord(app);
  await openLogbook(app);

  expect(screen.getByText(/1 entry on this phone can’t be read/)).toBeVisible();
  expect(getRowTitles()).toEqual(['Thornback ray']);
});
