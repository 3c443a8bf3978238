import {execFileSync} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';

import openapiTS, {astToString} from 'openapi-typescript';

import {PROJECT_DIRECTORY, SERVER_DIRECTORY} from './paths';
import {runScript, SetupError} from './run-script';
import {buildServer} from './stack/api-server';

const DOCUMENT_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const TYPES_PATH = path.join(
  PROJECT_DIRECTORY,
  'services/api/schema.generated.ts',
);
const TYPES_HEADER =
  '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

async function generateTypes(): Promise<string> {
  const document = JSON.parse(readFileSync(DOCUMENT_PATH, 'utf8'));
  return TYPES_HEADER + astToString(await openapiTS(document));
}

async function writeApiFiles(): Promise<void> {
  const binaryPath = await buildServer('debug');
  writeFileSync(DOCUMENT_PATH, execFileSync(binaryPath, ['print-openapi']));
  writeFileSync(TYPES_PATH, await generateTypes());
}

/** A Cargo test checks openapi.json itself against the handlers. */
async function checkTypes(): Promise<void> {
  if (readFileSync(TYPES_PATH, 'utf8') !== (await generateTypes())) {
    throw new SetupError(
      'services/api/schema.generated.ts does not match server/openapi.json. Run `npm run generate:api`.',
    );
  }
}

const {values} = parseArgs({options: {check: {type: 'boolean'}}});
runScript(values.check ? checkTypes : writeApiFiles);
