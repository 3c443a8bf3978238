import {randomUUID} from 'node:crypto';

import {screen} from '@testing-library/react-native';

import {MAX_PHOTO_FAILURE_COUNT} from '../../../models/entry';
import {
  addServerRecord,
  openEntry,
  startRecorderApp,
} from '../../support/logbook-screens';
import {pressButton} from '../../support/render-app';
import type {TestApp} from '../../support/test-app';

jest.useFakeTimers();

const THORNBACK_RAY = {speciesId: 'thornback-ray'};

let app: TestApp;

beforeEach(async () => {
  app = await startRecorderApp();
});

describe('deletion', () => {
  beforeEach(async () => {
    addServerRecord(app);
    await openEntry(app);
    await pressButton('Delete');
  });

  test('removes the record and returns to the logbook', async () => {
    await pressButton('Delete record');

    expect(app.serverLogbook.getRecords()).toEqual([]);
    expect(screen.getByText('No finds yet')).toBeVisible();
  });

  test('can be cancelled', async () => {
    await pressButton('Cancel');

    expect(app.serverLogbook.getRecords()).toHaveLength(1);
  });

  test('reports a storage failure', async () => {
    app.adapters.storage.shouldFailWrite = () => true;

    await pressButton('Delete record');

    expect(screen.getByText('That wasn’t saved')).toBeOnTheScreen();
  });
});

test('editing a verified record warns that it will be checked again', async () => {
  addServerRecord(app, {state: 'verified'});
  await openEntry(app);

  await pressButton('Edit record');

  expect(screen.getByText(/goes back to “Submitted”/)).toBeOnTheScreen();
});

test('a rejected record is copied to a new form after a warning about its photos', async () => {
  addServerRecord(app, {
    state: 'rejected',
    rejectReason: 'The pin is inland.',
    notes: 'After the gale',
    photoIds: [randomUUID()],
  });
  await openEntry(app);

  await pressButton('Copy as new draft');
  await pressButton('Copy');

  expect(screen.getByDisplayValue('After the gale')).toBeVisible();
});

describe('a queued record', () => {
  test('returns to draft if its request was never sent', async () => {
    app.network.failRequests('POST /photos', 'server_error');
    await app.submitRecord(THORNBACK_RAY, 1);
    await openEntry(app);

    await pressButton('Return to draft');

    expect(screen.getByText('Draft')).toBeVisible();
  });

  test('has its photo flagged when manual retries keep failing', async () => {
    app.network.failRequests('POST /photos', 'server_error');
    await app.submitRecord(THORNBACK_RAY, 1);
    await openEntry(app);

    const failureCount = app.network.getRequests('POST /photos').length;
    for (let count = failureCount; count < MAX_PHOTO_FAILURE_COUNT; count++) {
      await pressButton('Retry now');
    }

    expect(screen.getByRole('button', {name: 'Remove photo 1'})).toBeVisible();
  });

  test('cannot return to draft once its request was sent', async () => {
    app.network.failRequests('POST /records', 'server_error');
    await app.submitRecord(THORNBACK_RAY);
    await openEntry(app);

    expect(screen.getByText('Queued')).toBeVisible();
    expect(screen.queryByText('Return to draft')).toBeNull();
  });
});

describe('a flagged photo', () => {
  beforeEach(async () => {
    app.network.failRequests('POST /photos', 'server_error');
    await app.submitRecord(THORNBACK_RAY, 1);
    for (let attempt = 1; attempt < MAX_PHOTO_FAILURE_COUNT; attempt += 1) {
      await app.synchronize();
    }
    app.network.clearFaults();
    await openEntry(app, /A photo didn’t upload/);
  });

  test('is uploaded on retry', async () => {
    await pressButton('Retry now');

    expect(app.serverLogbook.getRecords()[0]?.photoIds).toHaveLength(1);
  });

  test('is removed so that the record is sent without it', async () => {
    await pressButton('Remove photo 1');
    await pressButton('Remove');

    expect(app.serverLogbook.getRecords()[0]?.photoIds).toEqual([]);
  });
});

describe('an offline edit', () => {
  let recordId: string;

  beforeEach(async () => {
    recordId = (await app.submitRecord(THORNBACK_RAY)).id;
    await app.setOnline(false);
    await app.submitEdit(recordId, {notes: 'My note'});
  });

  describe('of a record that changed', () => {
    beforeEach(async () => {
      app.serverLogbook.changeEntry(recordId, {speciesId: 'spotted-ray'});
      await app.setOnline(true);
      await openEntry(app);
    });

    test("shows the other version's differing value", () => {
      expect(screen.getByText('Spotted ray')).toBeVisible();
    });

    test('is merged by "Send mine"', async () => {
      await pressButton('Send mine');

      expect(app.serverLogbook.getRecords()).toMatchObject([
        {speciesId: 'spotted-ray', notes: 'My note'},
      ]);
    });

    test('is dropped by "Keep theirs"', async () => {
      await pressButton('Keep theirs');
      await pressButton('Discard');

      expect(screen.getByRole('heading', {name: 'Spotted ray'})).toBeVisible();
      expect(screen.queryByText('My note')).toBeNull();
    });
  });

  test('of a deleted record continues as a new draft', async () => {
    app.serverLogbook.deleteEntry(recordId);
    await app.setOnline(true);
    await openEntry(app, /Deleted on another phone/);

    await pressButton('Copy as new draft');

    expect(screen.getByDisplayValue('My note')).toBeVisible();
  });

  test('of a rejected record gives way to the decision when discarded', async () => {
    app.serverLogbook.changeEntry(recordId, {
      state: 'rejected',
      rejectReason: 'Seaweed',
    });
    await app.setOnline(true);
    await openEntry(app);

    await pressButton('Discard my changes');
    await pressButton('Discard');

    expect(screen.getByText('Reason: Seaweed')).toBeVisible();
  });
});
