import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';

import type {Services} from '../services';
import type {HttpClient, HttpResult} from '../services/api/api-client';
import {RequestError} from '../services/api/request-error';

/** The serialisable part of a `RequestError`. */
export type QueryError = Pick<RequestError, 'code' | 'response'>;

type QueryFn<Data, Argument> = (
  argument: Argument,
  queryApi: {extra: unknown},
) => Promise<{data: Data} | {error: QueryError}>;

/** Server data that is not stored on the device. Features add endpoints with `injectEndpoints`. */
export const api = createApi({
  baseQuery: fakeBaseQuery<QueryError>(),
  refetchOnFocus: true,
  refetchOnReconnect: true,
  tagTypes: ['Community', 'Verification'],
  endpoints: () => ({}),
});

/** Builds an endpoint's `queryFn`, whose result type is checked against the OpenAPI schema. */
export function createQueryFn<Data, Argument>(
  call: (client: HttpClient, argument: Argument) => Promise<HttpResult<Data>>,
): QueryFn<Data, Argument> {
  return async (argument, {extra}) => {
    const services = extra as Services;
    try {
      const data = await services.api.request(client => call(client, argument));
      // RTK Query treats undefined, the body of a 204, as a missing result.
      return {data: data ?? (null as Data)};
    } catch (error) {
      if (error instanceof RequestError) {
        return {error: {code: error.code, response: error.response}};
      }
      throw error;
    }
  };
}
