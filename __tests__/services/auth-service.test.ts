import {
  selectLogbookTotals,
  selectUnlockedCards,
} from '../../store/logbook-selectors';
import {
  selectSessionEndReason,
  selectSessionStatus,
  selectUser,
} from '../../store/selectors';
import {createFakeAdapters} from '../support/fake-adapters';
import {NETWORK_FAULTS} from '../support/fake-network';
import {buildRecordForm} from '../support/fixtures';
import {startSignedInApp, startSignedOutApp} from '../support/test-app';
import type {TestApp} from '../support/test-app';

let app: TestApp;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startSignedInApp();
});

describe('signing in', () => {
  test('a cancelled sign-in leaves a Browser', async () => {
    app = await startSignedOutApp();
    app.adapters.authorization.login = null;

    expect(await app.services.auth.signIn()).toBeNull();
    expect(selectSessionStatus(app.state)).toBe('signed_out');
  });

  test('reports an unreachable server', async () => {
    app = await startSignedOutApp();
    await app.setOnline(false);

    await expect(app.services.auth.signIn()).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  test('keeps tokens out of AsyncStorage', () => {
    const storedText = [...app.adapters.storage.items.values()].join();
    const tokens = [
      ...app.server.accessTokens.keys(),
      ...app.server.refreshTokens.keys(),
    ];

    expect(tokens.map(token => storedText.includes(token))).toEqual([
      false,
      false,
    ]);
  });

  test('a cold start without signal shows the cached profile', async () => {
    await app.services.auth.updateProfile({
      alias: 'Wrack walker',
      showAlias: true,
    });
    await app.setOnline(false);

    await app.restart();

    expect(selectUser(app.state)?.alias).toBe('Wrack walker');
  });
});

describe('token refresh', () => {
  test('four uploads that receive 401 together share one refresh', async () => {
    app.server.accessTokens.clear();

    const {id} = await app.submitRecord({}, 4);

    expect(app.network.getRequests('POST /auth/refresh')).toHaveLength(1);
    expect(app.network.getRequests('POST /photos')).toHaveLength(4 + 4);
    expect(app.getItem(id)?.badge).toBe('submitted');
  });

  test.each(NETWORK_FAULTS)(
    '%s keeps the session and the queue',
    async fault => {
      app.server.accessTokens.clear();
      app.network.failRequests('POST /auth/refresh', fault, 1);
      const {id} = await app.submitRecord();

      await jest.advanceTimersByTimeAsync(60_000);

      expect(app.getItem(id)?.badge).toBe('submitted');
    },
  );

  test('a keystore fault keeps the session', async () => {
    jest
      .spyOn(app.adapters.keychain, 'readRefreshToken')
      .mockRejectedValue(new Error('Keystore locked'));

    await app.restart();

    expect(selectSessionStatus(app.state)).toBe('signed_in');
  });

  test('a refused token ends the session, and the record is sent after the next sign-in', async () => {
    app.server.accessTokens.clear();
    app.server.refreshTokens.clear();
    const {id} = await app.submitRecord({}, 1);
    expect(selectSessionEndReason(app.state)).toBe('expired');

    await app.signIn();

    expect(app.getItem(id)?.badge).toBe('submitted');
  });
});

describe('signing out', () => {
  test('keeps unsent records for their account only', async () => {
    await app.setOnline(false);
    await app.submitRecord({}, 1);
    await app.submitRecord();
    expect(selectLogbookTotals(app.state).queuedCount).toBe(2);
    await app.signOut();
    await app.setOnline(true);

    await app.signIn('ben');
    expect(app.getItems()).toEqual([]);
    await app.signOut();
    expect(app.network.getRequests('POST /records')).toEqual([]);
    await app.signIn();

    expect(app.serverLogbook.getRecords()).toHaveLength(2);
  });

  test('a request in flight is not repeated with the next user’s token', async () => {
    const releaseRequest = app.network.holdRequests('POST /records');
    await app.submitRecord();
    await app.signOut();
    app.server.accessTokens.clear();
    await app.signIn('ben');

    releaseRequest();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(app.network.getRequests('POST /records')).toHaveLength(1);
  });

  test('clears every cached copy and revokes the session', async () => {
    const clearImages = jest.spyOn(app.adapters.imageCache, 'clearImages');
    await app.submitRecord({}, 1);

    await app.signOut();

    expect([...app.adapters.storage.items.keys()]).toEqual([]);
    expect(selectUnlockedCards(app.state)).toEqual([]);
    expect(app.adapters.keychain.refreshToken).toBeNull();
    expect(clearImages).toHaveBeenCalled();
    expect(app.network.getRequests('DELETE /auth/session')).toHaveLength(1);
  });

  test('fails visibly if the session would return after a restart', async () => {
    app.adapters.storage.shouldFailWrite = () => true;

    await expect(app.services.auth.signOut()).rejects.toThrow('full');

    expect(selectSessionStatus(app.state)).toBe('signed_in');
  });
});

describe('deleting the account', () => {
  beforeEach(async () => {
    await app.submitRecord();
    await app.services.forms.saveDraft(
      await app.takePhotos(buildRecordForm(), 1),
    );
  });

  function expectErasedDevice() {
    expect(selectSessionEndReason(app.state)).toBe('account_deleted');
    expect([...app.adapters.storage.items.keys()]).toEqual([]);
    expect(app.adapters.files.relativePaths.size).toBe(0);
    expect(app.adapters.keychain.refreshToken).toBeNull();
  }

  test('passes the choice to the server and erases everything on the device', async () => {
    await app.services.auth.deleteAccount({keepRecords: false});

    expect(app.network.getRequests('DELETE /me')).toMatchObject([
      {query: {keepRecords: 'false'}},
    ]);
    expectErasedDevice();
  });

  test('erases nothing while the server is unreachable', async () => {
    await app.setOnline(false);

    await expect(
      app.services.auth.deleteAccount({keepRecords: true}),
    ).rejects.toMatchObject({code: 'unreachable'});

    expect(app.getItems()).toHaveLength(2);
  });

  test('a retry after a lost response succeeds', async () => {
    app.network.failRequests('DELETE /me', 'lost_response', 1);
    await expect(
      app.services.auth.deleteAccount({keepRecords: true}),
    ).rejects.toThrow();

    await app.services.auth.deleteAccount({keepRecords: true});

    expectErasedDevice();
  });

  test('a late response erases the deleted account and not the next one', async () => {
    const releaseRequest = app.network.holdRequests('DELETE /me');
    const deletion = app.services.auth.deleteAccount({keepRecords: true});
    await app.signOut();
    await app.signIn('ben');
    const form = await app.takePhotos(buildRecordForm(), 1);
    await app.services.forms.saveDraft(form);

    releaseRequest();
    await deletion;

    expect(app.getItems()).toMatchObject([{id: form.id}]);
    expect([...app.adapters.files.relativePaths]).toEqual([
      form.values.photos[0]?.relativePath,
    ]);
  });

  test('a second phone erases its copy at its next refresh', async () => {
    const otherPhone = await startSignedInApp(createFakeAdapters(app.server));
    await otherPhone.services.auth.deleteAccount({keepRecords: true});

    await app.restart();

    expectErasedDevice();
  });
});
