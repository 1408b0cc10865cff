import { setTimeout as delay } from 'node:timers/promises';

import { test as baseTest, expect } from '@playwright/test';

import { createHousehold, createUser } from '../../dev/seed/household.mjs';
import { createDevice } from './device.js';

export { getToday } from '../../dev/seed/emulatorClient.mjs';
export { expect };

const DAY_MS = 24 * 60 * 60 * 1000;

export const test = baseTest.extend({
  /** Starts a test after UTC midnight if it could run across it, so `getToday()` is constant. */
  constantDate: [
    async ({}, use, testInfo) => {
      const remainingMs = DAY_MS - (Date.now() % DAY_MS);
      if (remainingMs < testInfo.timeout) await delay(remainingMs + 1000);
      await use();
    },
    { auto: true, timeout: 0 },
  ],

  createUser: [({}, use) => use(createUser), { scope: 'worker' }],
  createHousehold: [({}, use) => use(createHousehold), { scope: 'worker' }],

  /** `openDevice(options)` is `createDevice`. A console error on any device fails the test. */
  openDevice: async ({ browser }, use, testInfo) => {
    const devices = [];
    await use(async (options) => {
      const device = await createDevice(browser, options);
      devices.push(device);
      return device;
    });
    const consoleErrors = devices.flatMap((device) => device.consoleErrors);
    for (const [index, device] of devices.entries()) {
      if (testInfo.status !== testInfo.expectedStatus && !device.page.isClosed()) {
        await device.page.screenshot({ path: testInfo.outputPath(`device-${index}.png`) });
      }
      await device.close();
    }
    expect(consoleErrors).toEqual([]);
  },
});
