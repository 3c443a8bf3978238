import {existsSync} from 'node:fs';
import path from 'node:path';

import {SERVER_DIRECTORY} from '../paths';
import {SetupError} from '../run-script';
import {runCommand, startHttpProcess} from './child-process';
import type {Environment, RunningProcess} from './child-process';
import {LOOPBACK_ADDRESS} from './ports';

export type BuildProfile = 'debug' | 'release';

export interface ApiServerOptions {
  binaryPath: string;
  bindAddress: string;
  port: number;
  environment: Environment;
  logPath?: string;
}

export interface ApiServer {
  url: string;
  /** The current process; `restart` replaces it. */
  process: RunningProcess;
  /** Pass SIGKILL to simulate a crash. */
  stop(signal?: NodeJS.Signals): Promise<void>;
  /** Starts on the same port, stopping first if needed. `overrides` last until the next restart. */
  restart(overrides?: Environment): Promise<void>;
}

/** Returns the path of the server's binary. `SERVER_BINARY` names a prebuilt one, for any `profile`. */
export async function buildServer(profile: BuildProfile): Promise<string> {
  const {SERVER_BINARY, CARGO_TARGET_DIR = 'target'} = process.env;
  if (SERVER_BINARY) {
    if (!existsSync(SERVER_BINARY)) {
      throw new SetupError(
        `SERVER_BINARY "${SERVER_BINARY}" does not exist. Unset it to build with Cargo.`,
      );
    }
    return path.resolve(SERVER_BINARY);
  }
  await runCommand({
    executable: 'cargo',
    args: [
      'build',
      '--locked',
      '--profile',
      profile === 'debug' ? 'dev' : profile,
    ],
    // Cargo reads server/.cargo/config.toml only when it starts in that directory.
    directory: SERVER_DIRECTORY,
  });
  return path.resolve(
    SERVER_DIRECTORY,
    CARGO_TARGET_DIR,
    profile,
    'strandline-server',
  );
}

export async function startApiServer({
  binaryPath,
  bindAddress,
  port,
  environment,
  logPath,
}: ApiServerOptions): Promise<ApiServer> {
  const url = `http://${LOOPBACK_ADDRESS}:${port}`;

  function startProcess(overrides?: Environment): Promise<RunningProcess> {
    return startHttpProcess({
      executable: binaryPath,
      args: ['serve'],
      environment: {
        BIND_ADDRESS: `${bindAddress}:${port}`,
        ...environment,
        ...overrides,
      },
      readinessUrl: `${url}/health`,
      logPath,
    });
  }

  const server: ApiServer = {
    url,
    process: await startProcess(),
    stop: signal => server.process.stop(signal),
    async restart(overrides) {
      await server.stop();
      server.process = await startProcess(overrides);
    },
  };
  return server;
}
