import {z} from 'zod';

import type {Session, User} from '../models/api-types';
import type {DeviceAdapters} from './adapters';
import type {ApiClient} from './api/api-client';
import {createSessionClient} from './api/session-client';
import type {RefusalReason, SessionClient} from './api/session-client';
import {ignoreError} from './async-tasks';
import {createObservable} from './observable';
import type {Observable} from './observable';
import {
  defineFormat,
  encodeDocument,
  readCachedDocument,
} from './storage/stored-document';

const USER_KEY = 'user';
const USER_FORMAT = defineFormat<User>(z.object({id: z.string()}));

export type SessionEndReason = RefusalReason | 'signed_out';

export type SessionState =
  | {status: 'restoring'; user: null}
  | {status: 'signed_out'; user: null; endReason: SessionEndReason | null}
  | {status: 'signed_in'; user: User};

/** Holds the current session. The cached user, not the keychain, decides who is signed in. */
export interface SessionManager {
  state: Observable<SessionState>;
  getClient(): SessionClient | null;
  restoreSession(): Promise<void>;
  beginSession(session: Session): Promise<void>;
  /** Ignored unless `user` is still the one signed in. */
  updateUser(user: User): Promise<void>;
  endSession(reason: SessionEndReason): Promise<void>;
  /** Ends the session only if `userId` is still the one signed in. */
  eraseAccount(userId: string): Promise<void>;
}

export function createSessionManager(
  {keychain, storage}: DeviceAdapters,
  anonymousApi: ApiClient,
  clearAccountData: (userId: string, reason: SessionEndReason) => Promise<void>,
): SessionManager {
  const state = createObservable<SessionState>({
    status: 'restoring',
    user: null,
  });
  let client: SessionClient | null = null;
  let cleanup: Promise<void> = Promise.resolve();

  function writeUser(user: User): Promise<void> {
    return storage.setItem(USER_KEY, encodeDocument(USER_FORMAT, user));
  }

  function activateSession(
    user: User,
    initialAccessToken: string | null,
  ): void {
    client = createSessionClient({
      anonymousApi,
      keychain,
      userId: user.id,
      initialAccessToken,
      onRefused: endSession,
    });
    state.setValue({status: 'signed_in', user});
  }

  // Credentials are removed last: after an interruption, the refused refresh repeats the cleanup.
  async function clearSession(
    userId: string,
    reason: SessionEndReason,
  ): Promise<void> {
    await clearAccountData(userId, reason);
    await storage.removeMany([USER_KEY]);
    await keychain.deleteRefreshToken();
  }

  async function endSession(reason: SessionEndReason): Promise<void> {
    if (reason === 'signed_out') {
      // The server may still accept this session, so a failure here has to fail the sign-out.
      await storage.removeMany([USER_KEY]);
    }
    if (client !== null) {
      const {userId} = client;
      client.close();
      client = null;
      state.setValue({status: 'signed_out', user: null, endReason: reason});
      cleanup = clearSession(userId, reason).catch(ignoreError);
    }
    await cleanup;
  }

  return {
    state,
    endSession,
    getClient: () => client,
    eraseAccount: userId =>
      client?.userId === userId
        ? endSession('account_deleted')
        : clearAccountData(userId, 'account_deleted').catch(ignoreError),
    async restoreSession() {
      const user = await readCachedDocument(storage, USER_KEY, USER_FORMAT);
      if (state.getValue().status !== 'restoring') {
        return;
      }
      if (user === null) {
        state.setValue({status: 'signed_out', user: null, endReason: null});
      } else {
        activateSession(user, null);
      }
    },
    async beginSession({accessToken, refreshToken, user}) {
      await endSession('signed_out');
      await keychain.writeRefreshToken(refreshToken);
      await writeUser(user);
      activateSession(user, accessToken);
    },
    async updateUser(user) {
      if (client?.userId === user.id) {
        state.setValue({status: 'signed_in', user});
        await writeUser(user).catch(ignoreError);
      }
    },
  };
}
