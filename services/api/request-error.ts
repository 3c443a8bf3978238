import type {ApiError} from '../../models/api-types';

export type RequestErrorCode =
  | ApiError['code']
  | 'unreachable'
  | 'timeout'
  /** Something other than the API answered, such as a captive portal or a proxy. */
  | 'unexpected_response'
  /** The account that made the request is no longer signed in. */
  | 'session_ended';

export class RequestError extends Error {
  readonly code: RequestErrorCode;
  /** Null unless the API itself answered. */
  readonly response: {status: number; body: ApiError} | null;

  constructor(
    code: RequestErrorCode,
    response: RequestError['response'] = null,
  ) {
    super(response?.body.message ?? `Request failed with code ${code}`);
    this.name = 'RequestError';
    this.code = code;
    this.response = response;
  }
}

function isApiError(body: unknown): body is ApiError {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    typeof body.code === 'string' &&
    'message' in body
  );
}

export function createResponseError(
  status: number,
  body: unknown,
): RequestError {
  return isApiError(body)
    ? new RequestError(body.code, {status, body})
    : new RequestError('unexpected_response');
}

export function hasErrorCode(
  error: unknown,
  ...codes: RequestErrorCode[]
): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

/** Whether `error` means that no answer from the API arrived. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'unreachable', 'timeout', 'unexpected_response');
}
