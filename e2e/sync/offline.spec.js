import { getLocalUrl } from '../../dev/seed/emulatorClient.mjs';
import { expect, test } from './syncFixtures.js';

test('an offline expense is pending, survives a closed app, and syncs on reconnect', async ({
  app,
  household,
}) => {
  await app.setOffline(true);
  await app.addExpense('12.50');
  await expect(app.pendingMarks).toHaveCount(1);

  await app.restart();
  await expect(app.getVisible('offline-banner')).toContainText('1 change will sync later');
  await expect(app.getVisible('month-expenses')).toHaveText('€52.50');
  await expect(app.pendingMarks).toHaveCount(1);
  expect(await household.listAmounts()).toEqual([4000]);

  await app.setOffline(false);
  await expect(app.pendingMarks).toHaveCount(0);
  await expect(app.getVisible('offline-banner')).toHaveCount(0);
  expect(await household.listAmounts()).toEqual([1250, 4000]);
});

test('a connection that answers nothing counts as offline', async ({ app, household }) => {
  const isServerUrl = (url) => url.origin !== getLocalUrl('app');
  const heldRoutes = [];
  await app.context.route(isServerUrl, (route) => heldRoutes.push(route));
  await app.restart();
  await expect(app.getVisible('month-expenses')).toHaveText('€40.00');
  await app.addExpense('12.50');
  await expect(app.getVisible('offline-banner')).toContainText('1 change will sync later');

  await app.context.unroute(isServerUrl);
  await Promise.allSettled(heldRoutes.map((route) => route.abort()));
  await expect(app.pendingMarks).toHaveCount(0);
  expect(await household.listAmounts()).toEqual([1250, 4000]);
});

test('an expense whose account was deleted can be retried and saved to another', async ({
  app,
  household,
}) => {
  await household.addAccount({ id: 'wallet', name: 'Wallet' });
  await expect(app.getByRole('button', /^Wallet/)).toContainText('€0.00');
  await app.setOffline(true);
  await app.addExpense('12.50', 'Wallet');
  await household.call(household.owner, 'deleteAccount', { accountId: 'wallet' });
  await app.setOffline(false);
  await app.pressButton('Review');
  await expect(app.getVisible('failed-entry')).toContainText('Its account was deleted');

  await app.setOffline(true);
  await app.pressButton('Retry');
  await expect(app.getVisible('pending-entry')).toContainText('€12.50');
  await app.setOffline(false);

  await app.pressButton('Save as new');
  await app.pressRadio('Checking');
  await expect(app.getByRole('heading', 'Everything is synced')).toBeVisible();
  expect(await household.listAmounts()).toEqual([1250, 4000]);
});
