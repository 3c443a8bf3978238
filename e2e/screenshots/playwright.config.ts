import {defineConfig} from '@playwright/test';

import e2eConfig from '../playwright.config';
import type {HarnessOptions} from '../support/fixtures';
import {screenshotPhoneOptions} from '../support/screenshots';

export default defineConfig<HarnessOptions>(e2eConfig, {
  testDir: __dirname,
  testIgnore: [],
  timeout: 300_000,
  use: {defaultPhoneOptions: screenshotPhoneOptions},
});
