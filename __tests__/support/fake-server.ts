import {randomUUID} from 'node:crypto';

import type {CardProgress, User} from '../../models/api-types';
import {LIMITS} from '../../models/catalog';
import {createErrorResponse, createJsonResponse} from './fake-http';
import type {FakeRequest, FakeResponse, RouteHandler} from './fake-http';
import {FakeLogbook} from './fake-logbook';
import type {EntryInput, EntryUpdate} from './fake-logbook';

export interface FakeAccount {
  user: User;
  logbook: FakeLogbook;
  cardProgress: CardProgress[];
  isDeleted: boolean;
}

const AUTH_CONFIG = {
  issuer: 'https://login.test',
  authorizationEndpoint: 'https://login.test/authorize',
  tokenEndpoint: 'https://login.test/token',
  clientId: 'strandline',
  scopes: ['openid'],
};

const createEntry: RouteHandler<FakeAccount> = (
  {body}: FakeRequest<EntryInput>,
  {logbook},
) => logbook.createEntry(body);
const updateEntry: RouteHandler<FakeAccount> = (
  {body}: FakeRequest<EntryUpdate>,
  {logbook},
) => logbook.updateEntry(body);
const deleteEntry: RouteHandler<FakeAccount> = ({id}, {logbook}) =>
  logbook.deleteEntry(id);

const ACCOUNT_ROUTES: Record<string, RouteHandler<FakeAccount>> = {
  'DELETE /auth/session': () => ({status: 204}),
  'GET /me': (_request, {user}) => createJsonResponse(user),
  'PUT /me': ({body}: FakeRequest<Partial<User>>, {user}) =>
    createJsonResponse(Object.assign(user, body)),
  'DELETE /me': (_request, account) => {
    account.isDeleted = true;
    return {status: 204};
  },
  'GET /cards': (_request, {logbook, cardProgress}) =>
    createJsonResponse({
      unlockedCards: logbook.unlockedCards,
      progress: cardProgress,
    }),
  'POST /photos': ({body}: FakeRequest<{photoId: string}>, {logbook}) => {
    logbook.photoIds.add(body.photoId);
    return createJsonResponse({id: body.photoId});
  },
  'POST /records': createEntry,
  'PUT /records/{id}': updateEntry,
  'DELETE /records/{id}': deleteEntry,
  'POST /surveys': createEntry,
  'PUT /surveys/{id}': updateEntry,
  'DELETE /surveys/{id}': deleteEntry,
};

function createAccount(): FakeAccount {
  const user: User = {
    id: randomUUID(),
    alias: null,
    contactEmail: null,
    showAlias: false,
    homeRegionId: null,
    language: 'en',
    role: 'recorder',
    isSuspended: false,
    createdAt: new Date().toISOString(),
  };
  return {user, logbook: new FakeLogbook(), cardProgress: [], isDeleted: false};
}

/** An in-memory stand-in for the API's account and synchronisation routes. It validates no fields. */
export class FakeServer {
  pageSize = LIMITS.maxPageSize;
  /** Clear one of these to expire its tokens. */
  readonly accessTokens = new Map<string, FakeAccount>();
  readonly refreshTokens = new Map<string, FakeAccount>();
  private readonly accountsByLogin = new Map<string, FakeAccount>();

  private readonly accountRoutes: typeof ACCOUNT_ROUTES = {
    ...ACCOUNT_ROUTES,
    'GET /records': ({query}, {logbook}) =>
      createJsonResponse(
        logbook.listChanges(Number(query.cursor ?? 0), this.pageSize),
      ),
  };

  private readonly publicRoutes: Record<
    string,
    RouteHandler<FakeAccount | undefined>
  > = {
    'GET /health': () => createJsonResponse({status: 'ok'}),
    'GET /auth/config': () => createJsonResponse(AUTH_CONFIG),
    'POST /auth/session': ({body}: FakeRequest<{code: string}>) =>
      this.issueSession(this.getAccount(body.code)),
    'POST /auth/refresh': ({body}: FakeRequest<{refreshToken: string}>) =>
      this.issueSession(this.refreshTokens.get(body.refreshToken)),
  };

  /** Creates the account on first use. */
  getAccount(login: string): FakeAccount {
    if (this.accountsByLogin.get(login)?.isDeleted !== false) {
      this.accountsByLogin.set(login, createAccount());
    }
    return this.accountsByLogin.get(login)!;
  }

  /** Adds or replaces a route. `handler` also receives anonymous requests. */
  setRoute(route: string, handler: RouteHandler<FakeAccount | undefined>) {
    this.publicRoutes[route] = handler;
  }

  resetRoute(route: string) {
    delete this.publicRoutes[route];
  }

  handleRequest(untypedRequest: FakeRequest): FakeResponse {
    const request = untypedRequest as FakeRequest<never>;
    const account = this.accessTokens.get(request.accessToken ?? '');
    const publicHandler = this.publicRoutes[request.route];
    const accountHandler = this.accountRoutes[request.route];
    if (publicHandler) {
      return publicHandler(request, account);
    }
    if (!accountHandler) {
      return createErrorResponse(404, 'not_found');
    }
    return account && !account.isDeleted
      ? accountHandler(request, account)
      : createErrorResponse(401, 'unauthorized');
  }

  private issueSession(account: FakeAccount | undefined): FakeResponse {
    if (!account || account.isDeleted) {
      return createErrorResponse(
        401,
        account ? 'account_deleted' : 'invalid_refresh_token',
      );
    }
    const [accessToken, refreshToken] = [randomUUID(), randomUUID()];
    this.accessTokens.set(accessToken, account);
    this.refreshTokens.set(refreshToken, account);
    return createJsonResponse({accessToken, refreshToken, user: account.user});
  }
}
