import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/support/device.js';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  // A retried test is reported as flaky. On a slow machine, an Undo toast can expire before its tap.
  retries: process.env.CI ? 2 : 0,
  workers: 2,
  reporter: 'list',
  use: { actionTimeout: 60_000, launchOptions: getLaunchOptions() },
});
