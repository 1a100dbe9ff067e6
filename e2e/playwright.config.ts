import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './support/browser';

export default defineConfig({
  testMatch: '*.test.ts',
  globalSetup: '../packages/server/test/globalSetup.ts',
  workers: 2,
  reporter: 'list',
  forbidOnly: true,
  // Generous, because a slow machine must not fail a test. A passing test never waits this long.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
