import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './support/chromium.mjs';

export default defineConfig({
  testDir: './browser',
  outputDir: '../test-results',
  globalSetup: './browser/globalSetup.mjs',
  reporter: 'list',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  use: { ...PHONE_CONTEXT_OPTIONS, launchOptions: CHROMIUM_LAUNCH_OPTIONS, screenshot: 'only-on-failure' },
});
