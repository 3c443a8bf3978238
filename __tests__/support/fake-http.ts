import type {ApiError} from '../../models/api-types';

export interface FakeRequest<Body = unknown> {
  /** The method and the path with `{id}` for its UUID, such as `PUT /records/{id}`. */
  route: string;
  id: string;
  query: Record<string, string>;
  body: Body;
  accessToken: string | null;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
}

export type RouteHandler<Caller> = (
  request: FakeRequest<never>,
  caller: Caller,
) => FakeResponse;

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;

export function createFakeRequest(
  method: string,
  url: string,
  authorization: string | null | undefined,
  body: unknown,
): FakeRequest {
  const {pathname, searchParams} = new URL(url);
  return {
    route: `${method} ${pathname.replace(UUID, '{id}')}`,
    id: UUID.exec(pathname)?.[0] ?? '',
    query: Object.fromEntries(searchParams),
    body,
    accessToken: authorization?.replace('Bearer ', '') ?? null,
  };
}

export function createJsonResponse(body: unknown): FakeResponse {
  return {status: 200, body};
}

export function createErrorResponse(
  status: number,
  code: ApiError['code'],
  details: Partial<ApiError> = {},
): FakeResponse {
  return {status, body: {code, message: code, ...details}};
}
