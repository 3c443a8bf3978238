import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';

import {Client, DatabaseError, defaults, escapeIdentifier} from 'pg';
import type {QueryResultRow} from 'pg';

import {SetupError} from '../run-script';

const DEFAULT_DATABASE_URL = 'postgres://localhost/strandline_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNDEFINED_DATABASE_CODE = '3D000';
const CONNECTION_TIMEOUT_MS = 10_000;

// SQLx and psql default to the operating-system user; pg reads only $USER, which may be unset.
defaults.user = userInfo().username;

export function readDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (
    !/^postgres(ql)?:\/\/[^/]*\/[^/?]/.test(databaseUrl) ||
    !URL.canParse(databaseUrl)
  ) {
    throw new SetupError(
      'DATABASE_URL is invalid. Use the form postgres://user:password@host:port/database.',
    );
  }
  return databaseUrl;
}

function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

function describeFailure(databaseUrl: string, error: unknown): SetupError {
  const {host, port, user} = new Client(databaseUrl);
  const {message, code} = error as NodeJS.ErrnoException;
  // pg raises its own SASL error when the server asks for a password that the URL lacks.
  const isPasswordMissing = message.startsWith('SASL');
  return new SetupError(
    isPasswordMissing || error instanceof DatabaseError
      ? `PostgreSQL refused role "${user}" (${isPasswordMissing ? 'a password is required' : message}). Create the role as the README shows, or set DATABASE_URL to one with CREATEDB.`
      : `PostgreSQL is not reachable at ${host}:${port} (${code ?? message}). Start it, or set DATABASE_URL.`,
  );
}

async function runMaintenanceStatement(
  databaseUrl: string,
  formatStatement: (quotedName: string) => string,
): Promise<void> {
  const databaseName = decodeURIComponent(
    new URL(databaseUrl).pathname.slice(1),
  );
  try {
    await queryDatabase(
      replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
      formatStatement(escapeIdentifier(databaseName)),
    );
  } catch (error) {
    throw describeFailure(databaseUrl, error);
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await queryDatabase(databaseUrl, 'SELECT');
  } catch (error) {
    if (!(
      error instanceof DatabaseError && error.code === UNDEFINED_DATABASE_CODE
    )) {
      throw describeFailure(databaseUrl, error);
    }
    await runMaintenanceStatement(
      databaseUrl,
      name => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

/** A URL with an unused database name, on the server that `DATABASE_URL` names. */
export function generateDatabaseUrl(): string {
  return replaceDatabaseName(
    readDatabaseUrl(),
    `strandline_test_${randomBytes(6).toString('hex')}`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  // WITH (FORCE) would also signal autovacuum workers, which an ordinary role may not do.
  await queryDatabase(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
  await runMaintenanceStatement(databaseUrl, name => `DROP DATABASE ${name}`);
}
