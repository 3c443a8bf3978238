import {selectFeedStatus} from '../../store/logbook-selectors';
import {createFakeAdapters} from '../support/fake-adapters';
import {createJsonResponse} from '../support/fake-http';
import {buildRecordInput, changeValues} from '../support/fixtures';
import {flushPromises, startSignedInApp} from '../support/test-app';
import type {TestApp} from '../support/test-app';

let app: TestApp;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startSignedInApp();
});

/** From now on, the feed answers with the page that it would send at this moment. */
function freezeFeed() {
  const page = app.serverLogbook.listChanges(0, 200);
  app.server.setRoute('GET /records', () => createJsonResponse(page));
}

test('a second phone receives the whole logbook', async () => {
  await app.submitRecord({}, 1);

  const secondPhone = await startSignedInApp(createFakeAdapters(app.server));

  expect(secondPhone.getItems()).toEqual(app.getItems());
});

test('a failed page deletes nothing, and a retry resumes from it', async () => {
  app.server.pageSize = 50;
  Array.from({length: 120}, () =>
    app.serverLogbook.createEntry(buildRecordInput()),
  );
  app.network.interceptor = ({query}) =>
    query.cursor === '50' ? 'server_error' : undefined;
  await app.synchronize();
  expect(selectFeedStatus(app.state)).toBe('failed');
  app.network.clearFaults();

  await app.synchronize();

  expect(app.getItems()).toHaveLength(120);
  expect(app.network.getRequests('GET /records').slice(-2)).toMatchObject([
    {query: {cursor: '50'}},
    {query: {cursor: '100'}},
  ]);
  expect(app.network.getRequests('DELETE /records/{id}')).toEqual([]);
});

test('the cursor does not pass a page that could not be stored', async () => {
  app.serverLogbook.createEntry(buildRecordInput());
  app.adapters.storage.shouldFailWrite = keys =>
    keys.some(key => key.includes('/entry/'));
  await app.synchronize();
  app.adapters.storage.shouldFailWrite = () => false;

  await app.restart();

  expect(app.getItems()).toHaveLength(1);
});

test('a record deleted elsewhere leaves the logbook', async () => {
  app.serverLogbook.deleteEntry((await app.submitRecord()).id);

  await app.synchronize();

  expect(app.getItems()).toEqual([]);
});

test('an older version never replaces a newer one', async () => {
  const {id} = await app.submitRecord({notes: 'Old'});
  freezeFeed();
  await app.submitEdit(id, {notes: 'New'});

  await app.synchronize();

  expect(app.getItem(id)?.notes).toBe('New');
});

test('a page fetched before a deletion does not restore the record', async () => {
  const {id} = await app.submitRecord();
  freezeFeed();
  await app.services.records.deleteEntry(id);
  await flushPromises();

  await app.synchronize();

  expect(app.getItems()).toEqual([]);
});

test('a newer server copy leaves an unsent edit intact', async () => {
  const {id} = await app.submitRecord();
  await app.services.forms.saveDraft(
    changeValues(app.openRecordForm(id), {notes: 'Mine'}),
  );
  app.serverLogbook.changeEntry(id, {state: 'verified'});

  await app.synchronize();

  expect(app.getItem(id)).toMatchObject({
    badge: 'draft',
    notes: 'Mine',
    serverRecord: {state: 'verified'},
  });
});
