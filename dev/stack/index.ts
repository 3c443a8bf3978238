import {randomBytes} from 'node:crypto';
import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';

import {CLIENT_ID, getRedirectUris} from '../oidc/client';
import {startOidcProvider} from '../oidc/provider';
import {buildServer, startApiServer} from './api-server';
import type {ApiServer, BuildProfile} from './api-server';
import type {Environment} from './child-process';
import {startWithCleanup} from './cleanup';
import type {AddCleanup, Stoppable} from './cleanup';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateDatabaseUrl,
} from './database';
import {startMailInbox} from './mail-inbox';
import {findFreePort, getBindAddress} from './ports';
import type {StackInfo} from './stack-info';

interface DataLocation {
  databaseUrl: string;
  dataDirectory: string;
}

export interface StackOptions {
  profile?: BuildProfile;
  /** Overrides the server's environment. */
  environment?: Environment;
  /** Kept after `stop`. By default the database and the directory are temporary. */
  persistentData?: DataLocation;
  /** Free ports by default. `preview` only registers the preview's redirect URI. */
  ports?: {api?: number; oidc?: number; inbox?: number; preview?: number};
  /** Serves the API and the issuer on every interface, and names this host in the issuer. */
  publicHost?: string;
  /** By default the server logs to `server.log` in `dataDirectory`. */
  shouldLogToConsole?: boolean;
}

export interface Stack extends StackInfo, Stoppable {
  server: ApiServer;
  /** Starts another instance with the same database and object store. `stop` ends it too. */
  startServer(overrides?: Environment): Promise<ApiServer>;
}

const SIGINT_EXIT_CODE = 130;

async function createTemporaryData(
  addCleanup: AddCleanup,
): Promise<DataLocation> {
  const databaseUrl = generateDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  addCleanup(() => dropDatabase(databaseUrl));
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'strandline-'));
  addCleanup(() => rm(dataDirectory, {recursive: true}));
  return {databaseUrl, dataDirectory};
}

/** Starts the services that an operator provides, and returns the server's settings for them. */
async function startDependencies(
  {environment, persistentData, ports = {}, publicHost}: StackOptions,
  bindAddress: string,
  addCleanup: AddCleanup,
): Promise<Omit<StackInfo, 'apiUrl' | 'binaryPath'>> {
  const {databaseUrl, dataDirectory} =
    persistentData ?? (await createTemporaryData(addCleanup));
  const storageDirectory = path.join(dataDirectory, 'storage');
  await mkdir(storageDirectory, {recursive: true});

  const inbox = await startMailInbox(ports.inbox ?? (await findFreePort()));
  addCleanup(inbox.stop);

  const issuerUrl = `http://${publicHost ?? 'localhost'}:${ports.oidc ?? (await findFreePort())}`;
  const redirectUris = getRedirectUris(ports.preview);
  addCleanup(await startOidcProvider({issuerUrl, bindAddress, redirectUris}));

  return {
    databaseUrl,
    dataDirectory,
    storageDirectory,
    inboxUrl: inbox.url,
    issuerUrl,
    environment: {
      DATABASE_URL: databaseUrl,
      // Several stacks share PostgreSQL's default of 100 connections.
      DATABASE_POOL_SIZE: '8',
      JWT_SECRET: randomBytes(32).toString('hex'),
      OIDC_ISSUER: issuerUrl,
      OIDC_CLIENT_ID: CLIENT_ID,
      OIDC_CLIENT_SECRET: undefined,
      OIDC_REDIRECT_URIS: redirectUris.join(','),
      STORAGE_URL: pathToFileURL(storageDirectory).href,
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'Strandline <records@strandline.example>',
      DECISION_MAIL_DELAY_SECONDS: '1',
      OPERATOR_NAME: 'Strandline Recording Scheme',
      OPERATOR_CONTACT_EMAIL: 'hello@strandline.example',
      // Every client of this stack has the same address.
      ANONYMOUS_REQUESTS_PER_MINUTE: '1000000',
      RUST_LOG: process.env.RUST_LOG ?? 'warn',
      ...environment,
    },
  };
}

/** Starts the real server with a database, an object store, an OIDC provider and a mail inbox. */
export async function startStack(options: StackOptions = {}): Promise<Stack> {
  const binaryPath = await buildServer(options.profile ?? 'debug');
  const bindAddress = getBindAddress(options.publicHost);

  return startWithCleanup(async addCleanup => {
    const dependencies = await startDependencies(
      options,
      bindAddress,
      addCleanup,
    );

    async function startServer(
      overrides?: Environment,
      port?: number,
    ): Promise<ApiServer> {
      const server = await startApiServer({
        binaryPath,
        bindAddress,
        port: port ?? (await findFreePort()),
        environment: {...dependencies.environment, ...overrides},
        logPath: options.shouldLogToConsole
          ? undefined
          : path.join(dependencies.dataDirectory, 'server.log'),
      });
      addCleanup(server.stop);
      return server;
    }

    const server = await startServer({}, options.ports?.api);
    return {
      ...dependencies,
      apiUrl: server.url,
      binaryPath,
      server,
      startServer,
    };
  });
}

export async function runWithStack<Result>(
  options: StackOptions,
  operation: (stack: Stack) => Promise<Result>,
): Promise<Result> {
  const stack = await startStack(options);
  // Ctrl-C would otherwise leave the temporary database behind.
  const stopAndExit = (): Promise<void> =>
    stack.stop().finally(() => process.exit(SIGINT_EXIT_CODE));
  if (options.persistentData === undefined) {
    process.once('SIGINT', stopAndExit);
  }
  try {
    return await operation(stack);
  } finally {
    process.off('SIGINT', stopAndExit);
    await stack.stop();
  }
}
