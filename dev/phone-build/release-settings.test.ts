import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {mkdtempSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';

import {
  createTemporaryDirectory,
  readProjectFile,
  resolveProjectPath,
} from './project-files';

const parentDirectory = createTemporaryDirectory();

function checkSettings(settingsText: string | null) {
  const directory = mkdtempSync(path.join(parentDirectory, 'project-'));
  if (settingsText !== null) {
    writeFileSync(path.join(directory, '.env'), settingsText);
  }
  return spawnSync(
    process.execPath,
    [resolveProjectPath('scripts/check-release-settings.js')],
    {cwd: directory, encoding: 'utf8', env: {...process.env, ENVFILE: ''}},
  );
}

const ACCEPTED_SETTINGS = {
  'an https URL': 'API_BASE_URL=https://api.example.org\nOTHER=1\n',
  'a quoted URL with a port and a path':
    'export API_BASE_URL = "https://example.org:8443/api/"',
};

const REFUSED_SETTINGS = {
  'a missing file': null,
  'the example file': readProjectFile('.env.example'),
  'an empty URL': 'API_BASE_URL=\nOTHER=1',
  'a URL in a comment': '# API_BASE_URL=https://example.org',
  'a URL followed by a comment':
    'API_BASE_URL=https://example.org # production',
  'a later cleartext URL':
    'API_BASE_URL=https://example.org\n  API_BASE_URL=http://example.org',
};

for (const [name, settingsText] of Object.entries(ACCEPTED_SETTINGS)) {
  test(`a release build accepts ${name}`, () => {
    assert.equal(checkSettings(settingsText).status, 0);
  });
}

for (const [name, settingsText] of Object.entries(REFUSED_SETTINGS)) {
  test(`a release build refuses ${name}`, () => {
    const {status, stderr} = checkSettings(settingsText);
    assert.equal(status, 1);
    assert.match(stderr, /requires an https URL as API_BASE_URL/);
  });
}
