import type {KeychainAdapter} from '../adapters';
import {ignoreError, shareConcurrentCalls} from '../async-tasks';
import type {ApiClient} from './api-client';
import {hasErrorCode, RequestError} from './request-error';

// Access tokens last 15 minutes. Image requests cannot retry a 401, so renewal is early.
const ACCESS_TOKEN_MAX_AGE_MS = 13 * 60_000;

export type RefusalReason = 'expired' | 'account_deleted';

/** An API client bound to one sign-in, so that no request can carry another account's token. */
export interface SessionClient extends ApiClient {
  userId: string;
  getAccessToken(): Promise<string>;
  /** Runs `send`, and once more with a new token if the API answers 401. */
  runAuthorized<Result>(
    send: (accessToken: string) => Promise<Result>,
  ): Promise<Result>;
  close(): void;
}

interface SessionClientOptions {
  anonymousApi: ApiClient;
  keychain: KeychainAdapter;
  userId: string;
  initialAccessToken: string | null;
  onRefused(reason: RefusalReason): Promise<void>;
}

export function createSessionClient(
  options: SessionClientOptions,
): SessionClient {
  const {anonymousApi, keychain, userId} = options;
  let accessToken = options.initialAccessToken;
  let issuedAtMs = Date.now();
  let isClosed = false;

  function assertOpen(): void {
    if (isClosed) {
      throw new RequestError('session_ended');
    }
  }

  async function endSession(reason: RefusalReason): Promise<never> {
    assertOpen();
    await options.onRefused(reason);
    throw new RequestError('session_ended');
  }

  function handleRefreshError(error: unknown): Promise<never> {
    if (hasErrorCode(error, 'account_deleted')) {
      return endSession('account_deleted');
    }
    return hasErrorCode(error, 'invalid_refresh_token')
      ? endSession('expired')
      : Promise.reject(error);
  }

  const refreshAccessToken = shareConcurrentCalls(async () => {
    const refreshToken = await keychain.readRefreshToken();
    assertOpen();
    if (refreshToken === null) {
      return endSession('expired');
    }
    const session = await anonymousApi
      .request(client => client.POST('/auth/refresh', {body: {refreshToken}}))
      .catch(handleRefreshError);
    assertOpen();
    if (session.user.id !== userId) {
      return endSession('expired');
    }
    // If this write fails, the stored token stays valid because its successor is never used.
    await keychain.writeRefreshToken(session.refreshToken).catch(ignoreError);
    accessToken = session.accessToken;
    issuedAtMs = Date.now();
    return session.accessToken;
  });

  async function getAccessToken(): Promise<string> {
    assertOpen();
    const isFresh = Date.now() - issuedAtMs < ACCESS_TOKEN_MAX_AGE_MS;
    return accessToken !== null && isFresh ? accessToken : refreshAccessToken();
  }

  const runAuthorized: SessionClient['runAuthorized'] = async send => {
    const firstToken = await getAccessToken();
    try {
      return await send(firstToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized', 'account_deleted')) {
        throw error;
      }
      // A late 401 must not discard a token that another request has already renewed.
      if (accessToken === firstToken) {
        accessToken = null;
      }
      return send(await getAccessToken());
    }
  };

  return {
    userId,
    getAccessToken,
    runAuthorized,
    request: (call, requestOptions) =>
      runAuthorized(token =>
        anonymousApi.request(call, {...requestOptions, accessToken: token}),
      ),
    close() {
      isClosed = true;
    },
  };
}
