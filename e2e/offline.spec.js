import { getLocalUrl } from '../dev/seed/emulatorClient.mjs';
import {
  getButton,
  getHeading,
  getVisibleElement,
  getVisibleText,
  pressButton,
  pressRadio,
} from './support/controls.js';
import { recordExpense } from './support/flows.js';
import { expect, test } from './support/syncFixtures.js';

const getPendingMarks = (page) => getVisibleText(page, /^Pending$/);

test('an offline expense is pending, survives a closed app, and syncs on reconnect', async ({
  device: { page, restart, setOffline },
  household,
}) => {
  await setOffline(true);
  await recordExpense(page, { amount: '12.50' });
  await expect(getPendingMarks(page)).toHaveCount(1);

  await restart();
  await expect(getVisibleElement(page, 'offline-banner')).toContainText('1 change will sync later');
  await expect(getVisibleElement(page, 'month-expenses')).toHaveText('€52.50');
  await expect(getPendingMarks(page)).toHaveCount(1);
  expect(await household.listAmounts()).toEqual([4000]);

  await setOffline(false);
  await expect(getPendingMarks(page)).toHaveCount(0);
  await expect(getVisibleElement(page, 'offline-banner')).toHaveCount(0);
  expect(await household.listAmounts()).toEqual([1250, 4000]);
});

test('a connection that answers nothing counts as offline', async ({
  device: { page, context, restart },
  household,
}) => {
  const isServerUrl = (url) => url.origin !== getLocalUrl('app');
  const heldRoutes = [];
  await context.route(isServerUrl, (route) => heldRoutes.push(route));
  await restart();
  await expect(getVisibleElement(page, 'month-expenses')).toHaveText('€40.00');
  await recordExpense(page, { amount: '12.50' });
  await expect(getVisibleElement(page, 'offline-banner')).toContainText('1 change will sync later');

  await context.unroute(isServerUrl);
  await Promise.allSettled(heldRoutes.map((route) => route.abort()));
  await expect(getPendingMarks(page)).toHaveCount(0);
  expect(await household.listAmounts()).toEqual([1250, 4000]);
});

test('an expense whose account was deleted can be retried and saved to another', async ({
  device: { page, setOffline },
  household,
}) => {
  await household.addAccount({ id: 'wallet', name: 'Wallet' });
  await expect(getButton(page, /^Wallet/)).toContainText('€0.00');
  await setOffline(true);
  await recordExpense(page, { amount: '12.50', accountName: 'Wallet' });
  await household.call(household.owner, 'deleteAccount', { accountId: 'wallet' });
  await setOffline(false);
  await pressButton(page, 'Review');
  await expect(getVisibleElement(page, 'failed-entry')).toContainText('Its account was deleted');

  await setOffline(true);
  await pressButton(page, 'Retry');
  await expect(getVisibleElement(page, 'pending-entry')).toContainText('€12.50');
  await setOffline(false);

  await pressButton(page, 'Save as new');
  await pressRadio(page, 'Checking');
  await expect(getHeading(page, 'Everything is synced')).toBeVisible();
  expect(await household.listAmounts()).toEqual([1250, 4000]);
});
