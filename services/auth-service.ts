import {v4 as createUuid} from 'uuid';

import type {Language, ProfileInput, User} from '../models/api-types';
import type {DeviceAdapters} from './adapters';
import type {ApiClient} from './api/api-client';
import {RequestError} from './api/request-error';
import type {SessionClient} from './api/session-client';
import {ignoreError, shareConcurrentCalls} from './async-tasks';
import type {Observable} from './observable';
import type {SessionManager, SessionState} from './session-manager';

// Short, because the offer to save a draft instead waits for this request to fail.
const AUTH_CONFIG_TIMEOUT_MS = 10_000;

export interface AuthService {
  state: Observable<SessionState>;
  /** Resolves to null when the user cancels. */
  signIn(): Promise<User | null>;
  /** Works offline. Unsent entries stay on the device for this account. */
  signOut(): Promise<void>;
  updateProfile(profile: ProfileInput): Promise<User>;
  refreshProfile(): Promise<User>;
  /** Fetches the profile, and sets its mail language to the app's. */
  synchronizeProfile(): Promise<void>;
  deleteAccount(options: {keepRecords: boolean}): Promise<void>;
}

export function createAuthService(
  {authorization, keychain}: DeviceAdapters,
  anonymousApi: ApiClient,
  sessions: SessionManager,
  getLanguage: () => Language,
): AuthService {
  function requireClient(): SessionClient {
    const client = sessions.getClient();
    if (client === null) {
      throw new RequestError('session_ended');
    }
    return client;
  }

  async function signIn(): Promise<User | null> {
    const {authorizationEndpoint, tokenEndpoint, clientId, scopes} =
      await anonymousApi.request(client => client.GET('/auth/config'), {
        timeoutMs: AUTH_CONFIG_TIMEOUT_MS,
      });
    const nonce = createUuid();
    const grant = await authorization.requestGrant({
      authorizationEndpoint,
      tokenEndpoint,
      clientId,
      scopes,
      nonce,
    });
    if (grant === null) {
      return null;
    }
    const session = await anonymousApi.request(client =>
      client.POST('/auth/session', {body: {...grant, nonce}}),
    );
    await sessions.beginSession(session);
    return session.user;
  }

  async function revokeSession(refreshToken: string): Promise<void> {
    const {accessToken} = await anonymousApi.request(client =>
      client.POST('/auth/refresh', {body: {refreshToken}}),
    );
    await anonymousApi.request(client => client.DELETE('/auth/session'), {
      accessToken,
    });
  }

  async function updateProfile(
    profile: ProfileInput,
    api = requireClient(),
  ): Promise<User> {
    const user = await api.request(client =>
      client.PUT('/me', {body: {...profile, language: getLanguage()}}),
    );
    await sessions.updateUser(user);
    return user;
  }

  async function refreshProfile(api = requireClient()): Promise<User> {
    const user = await api.request(client => client.GET('/me'));
    await sessions.updateUser(user);
    return user;
  }

  return {
    state: sessions.state,
    signIn: shareConcurrentCalls(signIn),
    refreshProfile,
    updateProfile,
    async signOut() {
      const refreshToken = await keychain.readRefreshToken().catch(() => null);
      await sessions.endSession('signed_out');
      if (refreshToken !== null) {
        revokeSession(refreshToken).catch(ignoreError);
      }
    },
    async synchronizeProfile() {
      const api = requireClient();
      const user = await refreshProfile(api);
      const {alias, showAlias, contactEmail, homeRegionId} = user;
      if (alias !== null && user.language !== getLanguage()) {
        await updateProfile(
          {alias, showAlias, contactEmail, homeRegionId},
          api,
        );
      }
    },
    async deleteAccount({keepRecords}) {
      const api = requireClient();
      try {
        await api.request(client =>
          client.DELETE('/me', {params: {query: {keepRecords}}}),
        );
      } catch (error) {
        // When the response to an earlier attempt was lost, the token refresh reports the deletion.
        const state = sessions.state.getValue();
        if (
          state.status !== 'signed_out' ||
          state.endReason !== 'account_deleted'
        ) {
          throw error;
        }
      }
      await sessions.eraseAccount(api.userId);
    },
  };
}
