import path from 'node:path';

import {defineConfig} from '@playwright/test';

import {OUTPUT_DIRECTORY} from '../dev/paths';
import {findChromium} from './support/chromium';
import type {HarnessOptions} from './support/fixtures';

export default defineConfig<HarnessOptions>({
  testDir: __dirname,
  testIgnore: 'screenshots/**',
  outputDir: path.join(OUTPUT_DIRECTORY, 'test-results'),
  globalSetup: require.resolve('./support/global-setup'),
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
});
