import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after} from 'node:test';

export const APP_ID = 'org.strandline.app';
export const LANGUAGES = ['en', 'fr', 'es', 'pt', 'nl', 'de'];
export const PLATFORMS = ['android', 'ios'];
export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export function resolveProjectPath(relativePath: string): string {
  return path.join(PROJECT_ROOT, relativePath);
}

export function readProjectFile(relativePath: string): string {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Creates a directory that is deleted after the enclosing suite. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'strandline-phone-'));
  after(() => rmSync(directory, {recursive: true}));
  return directory;
}

/** Runs an executable under node_modules and returns its standard output. Throws if it fails. */
export function runTool(
  executablePath: string,
  toolArguments: string[],
): string {
  return execFileSync(
    resolveProjectPath(`node_modules/${executablePath}`),
    toolArguments,
    {cwd: PROJECT_ROOT, encoding: 'utf8', stdio: 'pipe'},
  );
}
