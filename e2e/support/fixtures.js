import { test as baseTest, expect } from '@playwright/test';

import { createHousehold, createUser } from '../../dev/seed/household.mjs';
import { createDevice } from './device.js';

export { getToday } from '../../dev/seed/emulatorClient.mjs';
export { expect };

export const test = baseTest.extend({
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
