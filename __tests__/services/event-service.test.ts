import {communityApi} from '../../store/community-api';
import {createFakeAdapters, DEFAULT_LOGIN} from '../support/fake-adapters';
import {
  flushPromises,
  startSignedInApp,
  startSignedOutApp,
} from '../support/test-app';
import type {TestApp} from '../support/test-app';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function getLastSocket(app: TestApp) {
  return app.network.sockets.at(-1)!;
}

async function sendTopics(app: TestApp, ...topics: string[]) {
  getLastSocket(app).listener.onMessage(JSON.stringify({topics}));
  await flushPromises();
}

/** Closes the socket and returns the delay until the next one, rounded up to 100 ms. */
async function measureRetryDelayMs(app: TestApp) {
  const socket = getLastSocket(app);
  const startMs = Date.now();
  socket.listener.onClose();
  while (getLastSocket(app) === socket && Date.now() - startMs < 120_000) {
    await jest.advanceTimersByTimeAsync(100);
  }
  return Date.now() - startMs;
}

describe('connection', () => {
  test('the token is in the first message and not in the URL', async () => {
    const app = await startSignedInApp();
    const [accessToken] = app.server.accessTokens.keys();

    getLastSocket(app).listener.onOpen();

    expect(getLastSocket(app)).toMatchObject({
      url: 'wss://api.test/events',
      sentTexts: [JSON.stringify({accessToken})],
    });
  });

  test('sign-out replaces the socket with an anonymous one', async () => {
    const app = await startSignedInApp();
    const signedInSocket = getLastSocket(app);

    await app.signOut();
    getLastSocket(app).listener.onOpen();

    expect(signedInSocket.isClosed).toBe(true);
    expect(getLastSocket(app).sentTexts).toEqual(['{"accessToken":null}']);
  });

  test('the socket is closed in the background and reopened in the foreground', async () => {
    const app = await startSignedOutApp();

    app.adapters.appState.setForeground(false);
    getLastSocket(app).listener.onClose();
    await jest.advanceTimersByTimeAsync(600_000);
    expect(app.network.sockets).toMatchObject([{isClosed: true}]);

    app.adapters.appState.setForeground(true);
    await flushPromises();
    expect(app.network.sockets).toMatchObject([
      {isClosed: true},
      {isClosed: false},
    ]);
  });

  test('the retry delay doubles up to a limit, and a heartbeat resets it', async () => {
    const random = jest.spyOn(Math, 'random').mockReturnValue(0.5);
    const app = await startSignedOutApp();
    const delaysMs = [];

    for (let attempt = 0; attempt < 8; attempt += 1) {
      await sendTopics(app, 'community');
      delaysMs.push(await measureRetryDelayMs(app));
    }
    await sendTopics(app);
    delaysMs.push(await measureRetryDelayMs(app));

    random.mockRestore();
    expect(delaysMs).toEqual([
      800, 1500, 3000, 6000, 12_000, 24_000, 45_000, 45_000, 800,
    ]);
  });

  test('a socket that misses its heartbeats is replaced', async () => {
    const app = await startSignedOutApp();
    await jest.advanceTimersByTimeAsync(50_000);
    await sendTopics(app);

    await jest.advanceTimersByTimeAsync(59_000);
    expect(app.network.sockets).toMatchObject([{isClosed: false}]);

    await jest.advanceTimersByTimeAsync(2000);
    expect(app.network.sockets).toMatchObject([
      {isClosed: true},
      {isClosed: false},
    ]);
  });

  test('a failed token refresh is retried', async () => {
    const app = await startSignedInApp();
    app.network.failRequests('POST /auth/refresh', 'server_error');
    await app.restart();
    expect(getLastSocket(app).isClosed).toBe(true);

    app.network.clearFaults();
    await jest.advanceTimersByTimeAsync(1000);
    await flushPromises();

    expect(getLastSocket(app).isClosed).toBe(false);
  });
});

describe('topics', () => {
  test('`records` fetches a record from another phone', async () => {
    const app = await startSignedInApp();
    const otherApp = await startSignedInApp(createFakeAdapters(app.server));
    const {id} = await otherApp.submitRecord();

    await sendTopics(app, 'a_future_topic', 'records');

    expect(app.getItem(id)?.badge).toBe('submitted');
  });

  test('`records` does not override the backoff of a failed upload', async () => {
    const app = await startSignedInApp();
    app.network.failRequests('POST /records', 'server_error');
    await app.submitRecord();

    await sendTopics(app, 'records');

    expect(app.network.getRequests('POST /records')).toHaveLength(1);
  });

  test('`profile` applies a role change', async () => {
    const app = await startSignedInApp();
    app.server.getAccount(DEFAULT_LOGIN).user.role = 'verifier';

    await sendTopics(app, 'profile');

    expect(app.state.session.user?.role).toBe('verifier');
  });

  test('`profile` does not send back a language that another phone replaced', async () => {
    const app = await startSignedInApp();
    app.server.getAccount(DEFAULT_LOGIN).user.language = 'fr';

    await sendTopics(app, 'profile');

    expect(app.network.getRequests('PUT /me')).toEqual([]);
  });

  test('a burst of `community` causes one request at its start and one after it', async () => {
    const app = await startSignedOutApp();
    const query = {lat: 50, lng: -5, radiusKm: 10};
    await app.store.dispatch(
      communityApi.endpoints.getCommunityMap.initiate(query),
    );
    const countRefetches = () =>
      app.network.getRequests('GET /community').length - 1;

    for (let index = 0; index < 40; index += 1) {
      await sendTopics(app, 'community');
      await jest.advanceTimersByTimeAsync(100);
    }
    expect(countRefetches()).toBe(1);

    await jest.advanceTimersByTimeAsync(30_000);
    await flushPromises();
    expect(countRefetches()).toBe(2);
  });
});
