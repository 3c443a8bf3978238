import {createJsonResponse} from '../support/fake-http';
import {NETWORK_FAULTS} from '../support/fake-network';
import {buildSurveyForm} from '../support/fixtures';
import {flushPromises, startSignedInApp} from '../support/test-app';
import type {TestApp} from '../support/test-app';

const MINUTE_MS = 60_000;

let app: TestApp;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startSignedInApp();
});

test.each(NETWORK_FAULTS)('retries after %s', async fault => {
  app.network.failRequests('POST /records', fault, 1);
  const {id} = await app.submitRecord();
  expect(app.getItem(id)?.badge).toBe('queued');

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(app.getItem(id)?.badge).toBe('submitted');
});

test('a JSON answer without the saved entry is not an acknowledgement', async () => {
  const form = buildSurveyForm();
  app.server.setRoute('POST /surveys', () =>
    createJsonResponse({portal: 'login'}),
  );

  await app.services.forms.submitForm(form);
  await flushPromises();

  expect(app.getItem(form.id)?.badge).toBe('queued');
});

test('backs off for 30 seconds, 2 minutes, 10 minutes and then hourly', async () => {
  const startMs = Date.now();
  const attemptMinutes: number[] = [];
  app.network.interceptor = ({route}) => {
    if (route === 'POST /records') {
      attemptMinutes.push((Date.now() - startMs) / MINUTE_MS);
      return 'server_error';
    }
  };

  await app.submitRecord();
  await jest.advanceTimersByTimeAsync(140 * MINUTE_MS);

  expect(attemptMinutes).toEqual([0, 0.5, 2.5, 12.5, 72.5, 132.5]);
});

test.each<[string, (id: string) => unknown]>([
  [
    'returning to the foreground',
    () => [false, true].forEach(app.adapters.appState.setForeground),
  ],
  [
    'reconnection',
    () => [false, true].forEach(app.adapters.connectivity.setConnected),
  ],
  ['a manual retry', id => app.services.records.retryEntry(id)],
  ['a restart', () => app.restart()],
])('%s overrides the hourly backoff', async (_name, overrideBackoff) => {
  app.network.isReachable = false;
  const {id} = await app.submitRecord();
  await jest.advanceTimersByTimeAsync(20 * MINUTE_MS);
  app.network.isReachable = true;

  await overrideBackoff(id);
  await flushPromises();

  expect(app.getItem(id)?.badge).toBe('submitted');
});

test('an override that comes too early restarts the backoff at 30 seconds', async () => {
  await app.setOnline(false);
  const {id} = await app.submitRecord();
  await jest.advanceTimersByTimeAsync(20 * MINUTE_MS);
  app.adapters.connectivity.setConnected(true);
  await flushPromises();

  app.network.isReachable = true;
  await jest.advanceTimersByTimeAsync(30_000);

  expect(app.getItem(id)?.badge).toBe('submitted');
});

test('an override during a stalled attempt retries as soon as that attempt fails', async () => {
  app.network.failRequests('POST /records', 'timeout', 1);
  const {id} = await app.submitRecord();

  await app.services.records.retryEntry(id);
  await jest.advanceTimersByTimeAsync(31_000);

  expect(app.getItem(id)?.badge).toBe('submitted');
});

test('a stalled record does not block a later one', async () => {
  app.network.failRequests('POST /photos', 'timeout', 1);
  await app.submitRecord({}, 1);

  const {id} = await app.submitRecord({}, 1);
  await jest.advanceTimersByTimeAsync(1000);

  expect(app.serverLogbook.getRecords()).toMatchObject([{id}]);
});
