import { createTestHousehold } from '@kinpurse/backend/testing';
import { addDays } from '@kinpurse/domain';

import { selectPendingEntries } from '../../database/selectors';
import { waitUntil } from '../waitUntil';

export const HISTORY_DAY_COUNT = 90;
export const SETTLE_TIMEOUT_MS = 90_000;

/** Creates five devices of three members, their accounts, and the log that the checks read. */
export async function createWorld(project) {
  const household = await createTestHousehold(project.backend);
  const { owner, member } = household;
  const clients = [owner, member, await household.addMember()];
  const today = project.backend.getToday();

  const sharedAccount = await household.addAccount(owner, { currency: 'EUR' });
  await household.addAccount(member, { currency: 'USD' });
  const privateAccount = await household.addAccount(owner, {
    currency: 'USD',
    visibility: 'private_amounts',
  });
  const toggledAccounts = [];
  for (const client of clients) toggledAccounts.push(await household.addAccount(client));

  const world = {
    ...project,
    household,
    clients,
    today,
    sharedAccount,
    privateAccount,
    toggledAccounts,
    /** `{ device, entry }` for each entry that a device accepted. */
    acceptedEntries: [],
    /** Every version has its own amount. This maps it to the amount of the version it edited. */
    parentAmounts: new Map(),
    /** Maps a row id to the id that its transaction had before any move. */
    originalIds: new Map(),
    /** Maps a date to the USD to EUR rate from that date on, in hundredths. */
    ratesByDate: new Map(),
    visibilityChanges: [],
    secondConnectionCount: 0,

    waitForOnlineOutboxes: () =>
      waitUntil(
        () => {
          const devices = world.devices.filter(({ network }) => network.connectivity.isConnected());
          expect(devices.flatMap((device) => selectPendingEntries(device.getState()))).toEqual([]);
        },
        { timeoutMs: SETTLE_TIMEOUT_MS },
      ),

    async saveRate(date, hundredths) {
      const rate = { fromCurrency: 'USD', toCurrency: 'EUR', rate: `0.${hundredths}`, date };
      await owner.call('saveExchangeRate', rate);
      world.ratesByDate.set(date, hundredths);
    },
  };
  await world.saveRate(addDays(today, -HISTORY_DAY_COUNT), 91);
  world.devices = await Promise.all([...clients, owner, member].map(project.openDevice));
  return world;
}
