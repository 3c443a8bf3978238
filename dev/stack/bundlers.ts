import {getPackageBinaryPath} from '../paths';
import {runCommand, startHttpProcess} from './child-process';
import type {RunningProcess} from './child-process';
import {LOOPBACK_ADDRESS} from './ports';

const VITE_ARGUMENTS = [
  '--config',
  'dev/preview/vite.config.mts',
  '--logLevel',
  'warn',
];

export interface PreviewOptions {
  port: number;
  apiUrl: string;
  /** The output of `buildPreview`. Without it, Vite serves the source with hot reloading. */
  buildDirectory?: string;
  logPath?: string;
}

export function buildPreview(outputDirectory: string): Promise<void> {
  return runCommand({
    executable: getPackageBinaryPath('vite'),
    args: [
      'build',
      ...VITE_ARGUMENTS,
      '--outDir',
      outputDirectory,
      '--emptyOutDir',
    ],
  });
}

export function startPreview({
  port,
  apiUrl,
  buildDirectory,
  logPath,
}: PreviewOptions): Promise<RunningProcess> {
  const commandArguments =
    buildDirectory === undefined
      ? ['dev']
      : ['preview', '--outDir', buildDirectory];
  return startHttpProcess({
    executable: getPackageBinaryPath('vite'),
    args: [...commandArguments, ...VITE_ARGUMENTS, '--port', String(port)],
    environment: {PREVIEW_API_URL: apiUrl},
    readinessUrl: `http://${LOOPBACK_ADDRESS}:${port}`,
    logPath,
  });
}

export function startMetro(
  port: number,
  bindAddress: string,
  logPath: string,
): Promise<RunningProcess> {
  return startHttpProcess({
    executable: getPackageBinaryPath('react-native'),
    args: [
      'start',
      '--no-interactive',
      '--host',
      bindAddress,
      '--port',
      String(port),
    ],
    readinessUrl: `http://${LOOPBACK_ADDRESS}:${port}/status`,
    logPath,
  });
}
