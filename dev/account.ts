import {randomUUID} from 'node:crypto';

import type {
  ApiSchemas,
  ChangePage,
  FindRecord,
  ProfileInput,
  Session,
  User,
} from '../models/api-types';
import {requestGrantHeadlessly} from './oidc/headless-login';
import {POSITIONS} from './positions';
import {runServerCommand} from './stack/stack-info';
import type {StackInfo} from './stack/stack-info';

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'DELETE';

export type RecordOptions = Partial<ApiSchemas['RecordInput']> & {
  /** JPEG files, uploaded before the record. */
  photos?: Uint8Array[];
};

export type AccountOptions = Partial<ProfileInput> & {
  /** A unique one by default. */
  login?: string;
  role?: User['role'];
};

/** Calls the HTTP API, anonymously or with `accessToken`. */
export class ApiClient {
  constructor(
    readonly apiUrl: string,
    readonly accessToken?: string,
  ) {}

  /** Resolves for every status. `body` is sent as JSON unless it is a FormData. */
  sendRequest(
    method: HttpMethod,
    path: string,
    body?: object,
  ): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(this.apiUrl + path, {
      method,
      headers: {
        ...(this.accessToken && {Authorization: `Bearer ${this.accessToken}`}),
        ...(isJson && {'Content-Type': 'application/json'}),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  /** Rejects unless the status is 2xx. */
  async requestJson<Result>(
    method: HttpMethod,
    path: string,
    body?: object,
  ): Promise<Result> {
    const response = await this.sendRequest(method, path, body);
    const responseText = await response.text();
    if (!response.ok) {
      throw new Error(
        `${method} ${path} returned status ${response.status}: ${responseText}`,
      );
    }
    return JSON.parse(responseText || 'null');
  }
}

/** A signed-in user of the HTTP API. Its access token is not refreshed. */
export class Account extends ApiClient {
  user: User;

  constructor(
    apiUrl: string,
    readonly login: string,
    readonly session: Session,
  ) {
    super(apiUrl, session.accessToken);
    this.user = session.user;
  }

  async uploadPhoto(
    recordId: string,
    photoId: string,
    jpeg: Uint8Array,
  ): Promise<void> {
    const form = new FormData();
    form.append('recordId', recordId);
    form.append('photoId', photoId);
    form.append(
      'file',
      new Blob([new Uint8Array(jpeg)], {type: 'image/jpeg'}),
      'photo.jpg',
    );
    await this.requestJson('POST', '/photos', form);
  }

  /** Submits one unidentified egg case found in Cornwall now, unless `options` say otherwise. */
  async createRecord({
    photos = [],
    id = randomUUID(),
    ...overrides
  }: RecordOptions = {}): Promise<FindRecord> {
    const photoIds = await Promise.all(
      photos.map(async photo => {
        const photoId = randomUUID();
        await this.uploadPhoto(id, photoId, photo);
        return photoId;
      }),
    );
    const input: ApiSchemas['RecordInput'] = {
      id,
      projectId: 'eggcase',
      speciesConfidence: overrides.speciesId ? 'sure' : 'unsure',
      observedAt: new Date().toISOString(),
      ...POSITIONS.cornwall,
      count: 1,
      notes: '',
      details: overrides.projectId === 'entanglement' ? {material: 'net'} : {},
      photoIds,
      ...overrides,
    };
    const {record} = await this.requestJson<ApiSchemas['RecordResult']>(
      'POST',
      '/records',
      input,
    );
    return record;
  }

  /** Reads the whole change feed. */
  async fetchChangePages(): Promise<ChangePage[]> {
    let page = await this.requestJson<ChangePage>('GET', '/records?mine=1');
    const pages = [page];
    while (page.hasMore) {
      page = await this.requestJson(
        'GET',
        `/records?mine=1&cursor=${encodeURIComponent(page.nextCursor)}`,
      );
      pages.push(page);
    }
    return pages;
  }

  async listRecords(): Promise<FindRecord[]> {
    return (await this.fetchChangePages()).flatMap(page => page.records);
  }

  async verifyRecord({id, version}: FindRecord): Promise<void> {
    await this.requestJson('POST', `/verification/${id}/verify`, {version});
  }

  async rejectRecord({id, version}: FindRecord, reason: string): Promise<void> {
    await this.requestJson('POST', `/verification/${id}/reject`, {
      version,
      reason,
    });
  }
}

export function generateLogin(): string {
  return `user-${randomUUID().slice(0, 8)}`;
}

/** Runs the real code flow. A new user has not completed Profile setup. */
export async function signIn(apiUrl: string, login: string): Promise<Account> {
  const client = new ApiClient(apiUrl);
  const authConfig = await client.requestJson<ApiSchemas['AuthConfig']>(
    'GET',
    '/auth/config',
  );
  const nonce = randomUUID();
  const grant = await requestGrantHeadlessly({...authConfig, nonce}, login);
  const session = await client.requestJson<Session>('POST', '/auth/session', {
    ...grant,
    nonce,
  });
  return new Account(apiUrl, login, session);
}

/** Signs in and grants `role`. Completes Profile setup unless the user already has. */
export async function createAccount(
  stack: StackInfo,
  {login = generateLogin(), role, ...profile}: AccountOptions = {},
): Promise<Account> {
  const account = await signIn(stack.apiUrl, login);
  if (role === 'verifier') {
    await runServerCommand(stack, ['grant-role', account.user.id]);
  }
  if (account.user.alias === null) {
    account.user = await account.requestJson('PUT', '/me', {
      alias: login,
      showAlias: false,
      contactEmail: `${login}@example.com`,
      homeRegionId: 'nw_europe',
      ...profile,
    } satisfies ProfileInput);
  }
  return account;
}
