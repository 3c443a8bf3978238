import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import type {Environment} from './child-process';

/** The serialisable description of a running stack, which test workers receive. */
export interface StackInfo {
  apiUrl: string;
  issuerUrl: string;
  inboxUrl: string;
  databaseUrl: string;
  dataDirectory: string;
  /** The root of the object store. */
  storageDirectory: string;
  binaryPath: string;
  /** The server's settings. */
  environment: Environment;
}

/** Runs a subcommand of the server with the stack's settings, and returns its standard output. */
export async function runServerCommand(
  {binaryPath, environment}: StackInfo,
  args: string[],
): Promise<string> {
  const {stdout} = await promisify(execFile)(binaryPath, args, {
    env: {...process.env, ...environment},
  });
  return stdout;
}
