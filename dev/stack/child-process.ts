import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {closeSync, openSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

import {PROJECT_DIRECTORY} from '../paths';
import {SetupError} from '../run-script';

export type Environment = Record<string, string | undefined>;

export interface Command {
  executable: string;
  args: string[];
  directory?: string;
  /** Added to this process's environment. */
  environment?: Environment;
}

export interface HttpProcessOptions extends Command {
  /** The process is ready once this URL answers with a 2xx status. */
  readinessUrl: string;
  /** Receives the process's output, which otherwise goes to this process's. */
  logPath?: string;
}

export interface RunningProcess {
  pid: number;
  /** Resolves to the exit code, or to the signal that ended the process. */
  exited: Promise<number | NodeJS.Signals>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

const READINESS_TIMEOUT_MS = 120_000;
const READINESS_POLL_INTERVAL_MS = 50;

function spawnProcess(
  {executable, args, directory = PROJECT_DIRECTORY, environment}: Command,
  logPath?: string,
): RunningProcess {
  const output = logPath === undefined ? 'inherit' : openSync(logPath, 'a');
  const child = spawn(executable, args, {
    cwd: directory,
    env: {...process.env, ...environment},
    stdio: ['pipe', output, output],
  });
  if (output !== 'inherit') {
    closeSync(output);
  }
  if (child.pid === undefined) {
    child.on('error', () => undefined);
    throw new SetupError(
      `Cannot run ${executable}. Install the prerequisites that the README lists.`,
    );
  }
  const killChild = (): boolean => child.kill();
  process.once('exit', killChild);
  const exited = once(child, 'exit').then(([exitCode, signal]) => {
    process.off('exit', killChild);
    return exitCode ?? signal;
  });
  return {
    pid: child.pid,
    exited,
    async stop(signal) {
      child.kill(signal);
      await exited;
    },
  };
}

export async function runCommand(command: Command): Promise<void> {
  const exitStatus = await spawnProcess(command).exited;
  if (exitStatus !== 0) {
    throw new SetupError(
      `"${path.basename(command.executable)} ${command.args[0]}" exited with ${exitStatus}. Its output is above.`,
    );
  }
}

export function isUrlReady(
  url: string,
  signal?: AbortSignal,
): Promise<boolean> {
  return fetch(url, {signal}).then(
    response => response.ok,
    () => false,
  );
}

export async function startHttpProcess({
  readinessUrl,
  logPath,
  ...command
}: HttpProcessOptions): Promise<RunningProcess> {
  const child = spawnProcess(command, logPath);
  const timeoutSignal = AbortSignal.timeout(READINESS_TIMEOUT_MS);
  while (!(await isUrlReady(readinessUrl, timeoutSignal))) {
    const exitStatus = await Promise.race([
      child.exited,
      sleep(READINESS_POLL_INTERVAL_MS),
    ]);
    if (exitStatus !== undefined || timeoutSignal.aborted) {
      await child.stop('SIGKILL');
      if (logPath !== undefined) {
        process.stderr.write(readFileSync(logPath));
      }
      throw new SetupError(
        `${path.basename(command.executable)} did not answer at ${readinessUrl}. Its output is above.`,
      );
    }
  }
  return child;
}
