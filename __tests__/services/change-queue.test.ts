import {
  selectIsSending,
  selectPendingRevealCardIds,
} from '../../store/logbook-selectors';
import {createErrorResponse} from '../support/fake-http';
import {buildSurveyForm, changeValues} from '../support/fixtures';
import {flushPromises, startSignedInApp} from '../support/test-app';
import type {TestApp} from '../support/test-app';

const MINUTE_MS = 60_000;

let app: TestApp;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startSignedInApp();
});

describe('submitting', () => {
  test('sends the photos in order before their record', async () => {
    const {id, values} = await app.submitRecord({count: '3'}, 2);

    expect(app.serverLogbook.getRecords()).toMatchObject([
      {id, count: 3, photoIds: values.photos.map(photo => photo.id)},
    ]);
    expect(app.getItem(id)?.badge).toBe('submitted');
  });

  test('resolves before the server answers, and reports the record as sending', async () => {
    app.network.holdRequests('POST /records');

    const {id} = await app.submitRecord();

    expect(app.getItem(id)?.badge).toBe('queued');
    expect(selectIsSending(app.state, id)).toBe(true);
  });

  test('queues a record offline and sends it on reconnection', async () => {
    await app.setOnline(false);
    const {id} = await app.submitRecord({}, 2);
    expect(app.getItem(id)?.badge).toBe('queued');
    expect(selectIsSending(app.state, id)).toBe(false);

    await app.setOnline(true);

    expect(app.getItem(id)?.badge).toBe('submitted');
  });

  test('sends although the operating system wrongly reports no connection', async () => {
    app.adapters.connectivity.setConnected(false);

    const {id} = await app.submitRecord();

    expect(app.getItem(id)?.badge).toBe('submitted');
  });

  test('finishes uploads that are in progress without any screen being involved', async () => {
    const releaseUploads = app.network.holdRequests('POST /photos');
    await Promise.all([1, 2, 3].map(() => app.submitRecord({}, 1)));

    releaseUploads();
    await flushPromises();

    expect(app.getItems().map(item => item.badge)).toEqual([
      'submitted',
      'submitted',
      'submitted',
    ]);
  });

  test('sends a survey through the same queue', async () => {
    const form = buildSurveyForm({foundNothing: true});
    await app.setOnline(false);
    await app.services.forms.submitForm(form);

    await app.restart();
    await app.setOnline(true);

    expect(app.serverLogbook.getSurveys()).toMatchObject([
      {id: form.id, durationMinutes: 45, foundNothing: true},
    ]);
    expect(app.getItem(form.id)).toMatchObject({
      kind: 'survey',
      badge: 'submitted',
    });
  });

  test('a new survey under the id of a deleted one is kept and reported', async () => {
    const form = buildSurveyForm();
    app.serverLogbook.deleteEntry(form.id);

    await app.services.forms.submitForm(form);
    await flushPromises();

    expect(app.getItem(form.id)?.conflict).toBe('record_deleted');
  });

  test('a lost response leads to one record and one card reveal', async () => {
    app.network.failRequests('POST /records', 'lost_response', 1);
    await app.submitRecord();

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(app.network.getRequests('POST /records')).toHaveLength(2);
    expect(app.serverLogbook.getRecords()).toHaveLength(1);
    expect(selectPendingRevealCardIds(app.state)).toEqual(['card-01']);
  });

  test('a 422 returns the record to draft with errors under form field names', async () => {
    app.server.setRoute('POST /records', () =>
      createErrorResponse(422, 'validation_failed', {
        fieldErrors: [{field: 'lat', code: 'out_of_range', message: ''}],
      }),
    );

    const form = await app.submitRecord({notes: 'On the strandline'}, 1);

    expect(app.getItem(form.id)).toMatchObject({
      badge: 'draft',
      needsAttention: true,
      fieldErrors: [{field: 'location', code: 'out_of_range'}],
    });
    expect(app.openRecordForm(form.id)).toEqual(form);
    expect(app.adapters.files.relativePaths.size).toBe(1);
  });
});

describe('withdrawing', () => {
  test('a record that was queued offline can return to draft, even after retries', async () => {
    await app.setOnline(false);
    const {id} = await app.submitRecord();
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(await app.services.records.returnToDraft(id)).toBe(true);
    await app.setOnline(true);

    expect(app.getItem(id)?.badge).toBe('draft');
    expect(app.serverLogbook.getRecords()).toEqual([]);
  });

  test('a sent change can be neither withdrawn nor edited until it is answered', async () => {
    app.network.failRequests('POST /records', 'lost_response');
    const form = await app.submitRecord();

    expect(await app.services.records.returnToDraft(form.id)).toBe(false);
    await expect(app.services.forms.saveDraft(form)).rejects.toThrow(
      'pending change',
    );
  });

  test('a record deleted offline disappears at once and later from the server', async () => {
    const {id} = await app.submitRecord();
    await app.setOnline(false);

    await app.services.records.deleteEntry(id);
    await app.restart();
    expect(app.getItems()).toEqual([]);

    await app.setOnline(true);
    expect(app.serverLogbook.getRecords()).toEqual([]);
  });

  test('a deletion wins over its record’s request that arrives later', async () => {
    const releaseRequest = app.network.holdRequests('POST /records');
    const {id} = await app.submitRecord();
    await app.services.records.deleteEntry(id);
    await flushPromises();

    releaseRequest();
    await app.synchronize();

    expect(app.serverLogbook.getRecords()).toEqual([]);
    expect(app.getItems()).toEqual([]);
  });

  test('a survey deleted before it was sent can be added again', async () => {
    const form = buildSurveyForm();
    await app.setOnline(false);
    await app.services.forms.submitForm(form);
    await app.services.records.deleteEntry(form.id);

    await app.services.forms.submitForm(
      changeValues(form, {durationMinutes: '90'}),
    );
    await flushPromises();
    await app.setOnline(true);

    expect(app.serverLogbook.getSurveys()).toMatchObject([
      {id: form.id, durationMinutes: 90},
    ]);
  });

  test('a survey is deleted through its own route', async () => {
    const form = buildSurveyForm();
    await app.services.forms.submitForm(form);
    await flushPromises();

    await app.services.records.deleteEntry(form.id);
    await flushPromises();

    expect(app.network.getRequests('DELETE /surveys/{id}')).toMatchObject([
      {id: form.id},
    ]);
  });
});
