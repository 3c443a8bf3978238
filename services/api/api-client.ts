import createClient from 'openapi-fetch';
import type {Client} from 'openapi-fetch';

import type {AppConfig, NetworkAdapter} from '../adapters';
import {createResponseError, RequestError} from './request-error';
import type {paths} from './schema.generated';

const DEFAULT_TIMEOUT_MS = 30_000;

export type HttpClient = Client<paths>;

export interface HttpResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** Makes one call on `client`. It is invoked again after a token refresh. */
export type ApiCall<Data> = (client: HttpClient) => Promise<HttpResult<Data>>;

export interface RequestOptions {
  timeoutMs?: number;
  accessToken?: string;
}

export interface ApiClient {
  /** Resolves to the response body. Rejects with a `RequestError`. */
  request<Data>(call: ApiCall<Data>, options?: RequestOptions): Promise<Data>;
}

export function createAuthorizationHeaders(
  accessToken: string,
): Record<string, string> {
  return {Authorization: `Bearer ${accessToken}`};
}

function unwrapResult<Data>({data, error, response}: HttpResult<Data>): Data {
  if (!response.ok) {
    throw createResponseError(response.status, error);
  }
  if (data === undefined && response.status !== 204) {
    throw new RequestError('unexpected_response');
  }
  return data as Data;
}

export function createApiClient(
  network: NetworkAdapter,
  config: AppConfig,
): ApiClient {
  return {
    async request(call, {timeoutMs = DEFAULT_TIMEOUT_MS, accessToken} = {}) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      const client = createClient<paths>({
        baseUrl: config.apiBaseUrl,
        fetch: request => network.fetch(request),
        headers: accessToken ? createAuthorizationHeaders(accessToken) : {},
        signal: controller.signal,
      });
      const result = await call(client)
        .catch((error: unknown) => {
          if (controller.signal.aborted) {
            throw new RequestError('timeout');
          }
          throw new RequestError(
            error instanceof SyntaxError
              ? 'unexpected_response'
              : 'unreachable',
          );
        })
        .finally(() => clearTimeout(timer));
      return unwrapResult(result);
    },
  };
}
