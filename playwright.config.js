import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/support/device.js';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  use: { actionTimeout: 60_000, launchOptions: getLaunchOptions() },
});
