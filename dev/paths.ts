import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
/** Untracked development data and generated reports. */
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev');
export const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');

export function getPackageBinaryPath(name: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', '.bin', name);
}
