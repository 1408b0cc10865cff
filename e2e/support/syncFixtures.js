import { getButton } from './controls.js';
import { expect, test as baseTest } from './fixtures.js';
import { listStoredRows } from './storedRows.js';

export { expect };

export const test = baseTest.extend({
  /** A household whose account 'checking' holds one expense of 40.00. */
  household: async ({ createHousehold }, use) => {
    const household = await createHousehold();
    await household.addAccount({ id: 'checking' });
    await household.addTransactions([{ accountId: 'checking', amountMinor: 4000 }]);
    const listAmounts = async () =>
      (await listStoredRows(household, 'checking'))
        .map(({ amountMinor }) => amountMinor)
        .sort((left, right) => left - right);
    await use({ ...household, listAmounts });
  },

  /** The owner's device, on Home, with the household downloaded. */
  device: async ({ household, openDevice }, use) => {
    // A page that loads offline has no loopback address, so it needs this to reach the emulators.
    const permissions = ['local-network-access'];
    const device = await openDevice({ user: household.owner, permissions });
    await expect(getButton(device.page, /^Checking/)).toContainText('€40.00');
    await use(device);
  },
});
