import {buildSurveyForm, changeValues} from '../support/fixtures';
import {flushPromises, startSignedInApp} from '../support/test-app';
import type {TestApp} from '../support/test-app';

let app: TestApp;
let id: string;

beforeEach(async () => {
  jest.useFakeTimers({now: new Date('2026-03-10T12:00:00Z')});
  app = await startSignedInApp();
  ({id} = await app.submitRecord(
    {notes: 'Original', observedAt: '2026-03-02T07:30:00+11:00'},
    1,
  ));
});

test('an offline edit is queued and then sent as an update', async () => {
  await app.setOnline(false);
  await app.submitEdit(id, {notes: 'Edited'}, 1);
  expect(app.getItem(id)).toMatchObject({badge: 'queued', notes: 'Edited'});

  await app.setOnline(true);

  expect(app.serverLogbook.getRecords()).toMatchObject([
    {notes: 'Edited', version: 2},
  ]);
  expect(app.network.getRequests('POST /photos')).toHaveLength(2);
});

test('an edit keeps the observer’s time and offset', async () => {
  await app.submitEdit(id, {notes: 'Edited in London'});

  expect(app.serverLogbook.getRecords()[0]?.observedAt).toBe(
    '2026-03-02T07:30:00+11:00',
  );
});

describe('once the observation is over five years old', () => {
  beforeEach(() => jest.setSystemTime(new Date('2031-06-01T12:00:00Z')));

  test('its notes can be edited', async () => {
    await app.submitEdit(id, {notes: 'Edited'});

    expect(app.serverLogbook.getRecords()).toMatchObject([{notes: 'Edited'}]);
  });

  test('its time cannot change to another that is too old', async () => {
    await expect(
      app.submitEdit(id, {observedAt: '2026-03-03T07:30:00+11:00'}),
    ).rejects.toThrow('too_old');
  });
});

test('an edit whose response was lost is applied once', async () => {
  app.network.failRequests('PUT /records/{id}', 'lost_response', 1);
  await app.submitEdit(id, {notes: 'Edited'});

  await app.restart();

  expect(app.serverLogbook.getRecords()).toMatchObject([{version: 2}]);
  expect(app.getItem(id)).toMatchObject({badge: 'submitted', conflict: null});
});

test('a change that arrives while the form is open is not overwritten silently', async () => {
  const form = app.openRecordForm(id);
  app.serverLogbook.changeEntry(id, {speciesId: 'thornback-ray'});
  await app.synchronize();

  await app.services.forms.submitForm(changeValues(form, {notes: 'Mine'}));
  await flushPromises();

  expect(app.getItem(id)).toMatchObject({
    conflict: 'version_conflict',
    notes: 'Mine',
  });
});

describe('after a version conflict', () => {
  beforeEach(async () => {
    app.serverLogbook.changeEntry(id, {
      speciesId: 'thornback-ray',
      notes: 'Theirs',
    });
    await app.submitEdit(id, {notes: 'Mine'}, 1);
    await app.restart();
  });

  test('"send mine" sends only the fields that the user changed', async () => {
    await app.services.records.sendMyChanges(id);
    await flushPromises();

    expect(app.serverLogbook.getRecords()).toMatchObject([
      {
        speciesId: 'thornback-ray',
        notes: 'Mine',
        photoIds: [expect.any(String), expect.any(String)],
      },
    ]);
  });

  test('"keep theirs" shows the server’s copy', async () => {
    await app.services.records.discardMyChanges(id);

    expect(app.getItem(id)).toMatchObject({
      badge: 'submitted',
      conflict: null,
      notes: 'Theirs',
    });
  });
});

test('"send mine" merges a survey too', async () => {
  const {forms, records} = app.services;
  const survey = buildSurveyForm();
  await forms.submitForm(survey);
  await flushPromises();
  app.serverLogbook.changeEntry(survey.id, {searcherCount: 4});
  await forms.submitForm(
    changeValues(forms.openForm(survey.id)!, {notes: 'Mine'}),
  );
  await flushPromises();

  await records.sendMyChanges(survey.id);
  await flushPromises();

  expect(app.serverLogbook.getSurveys()).toMatchObject([
    {searcherCount: 4, notes: 'Mine'},
  ]);
});

test('an edit of a record deleted elsewhere is reported, not retried, and blocks nothing', async () => {
  await app.setOnline(false);
  await app.submitEdit(id, {notes: 'Mine'});
  const otherForm = await app.submitRecord();
  app.serverLogbook.deleteEntry(id);

  await app.setOnline(true);
  app.network.requests.length = 0;
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(app.getItem(otherForm.id)?.badge).toBe('submitted');
  expect(app.getItem(id)).toMatchObject({
    conflict: 'record_deleted',
    notes: 'Mine',
  });
  expect(app.network.getRequests('PUT /records/{id}')).toEqual([]);
});

test('an edit of a deleted record becomes a new record with its new photo', async () => {
  app.serverLogbook.deleteEntry(id);
  await app.submitEdit(id, {notes: 'Mine'}, 1);

  const copyId = await app.services.records.copyAsDraft(id);
  await app.submitEdit(copyId, {});

  expect(app.getItems()).toMatchObject([{id: copyId}]);
  expect(app.serverLogbook.getRecords()).toMatchObject([
    {id: copyId, notes: 'Mine', photoIds: [expect.any(String)]},
  ]);
});

test('an edit of a rejected record becomes a new draft, and the rejection stays', async () => {
  app.serverLogbook.changeEntry(id, {
    state: 'rejected',
    rejectReason: 'Whelk eggs',
  });
  await app.submitEdit(id, {notes: 'Mine'});
  expect(app.getItem(id)?.conflict).toBe('record_rejected');

  const copyId = await app.services.records.copyAsDraft(id);

  expect(app.getItem(copyId)).toMatchObject({
    badge: 'draft',
    notes: 'Mine',
    isOnServer: false,
  });
  expect(app.getItem(id)).toMatchObject({
    badge: 'rejected',
    notes: 'Original',
    canEdit: false,
  });
});

test('a rejected record can be copied as a draft', async () => {
  app.serverLogbook.changeEntry(id, {state: 'rejected'});
  await app.synchronize();

  const copyId = await app.services.records.copyAsDraft(id);

  expect(app.getItem(copyId)).toMatchObject({
    badge: 'draft',
    notes: 'Original',
    photos: [],
  });
});
