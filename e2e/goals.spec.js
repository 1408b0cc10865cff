import { addMonths } from '@kinpurse/domain';

import { getVisibleText, pressButton } from './support/controls.js';
import { expect, getToday, test } from './support/fixtures.js';

async function saveContribution(page, actionName, amountText) {
  await pressButton(page, actionName);
  const sheet = page.getByRole('dialog', { name: actionName });
  await sheet.getByLabel('Amount').fill(amountText);
  await pressButton(sheet, 'Save');
  await expect(sheet).toBeHidden();
}

test('a goal is reached at its target, and active again after a withdrawal', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  await household.addAccount();
  const { page } = await openDevice({ user: household.owner, path: '/goals' });
  await pressButton(page, 'Add goal');
  await page.getByLabel('Name').fill('Bicycle');
  await page.getByLabel('Target amount').fill('1000');
  await page.getByLabel('Deadline').fill(addMonths(getToday(), 3));
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: /Bicycle/ }).click();
  const overview = page.getByTestId('goal-overview');
  await expect(overview).toContainText('Needed each month€250.00');

  await saveContribution(page, 'Contribute', '600');
  await expect(overview).toContainText('60%');
  await saveContribution(page, 'Contribute', '400');
  await expect(overview).toContainText(/100%.*Reached/);

  await saveContribution(page, 'Withdraw', '0,01');
  await expect(overview).toContainText(/99%.*On track/);

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(page).toHaveURL('/');
  await expect(page.getByRole('button', { name: /Bicycle €999\.99 of €1,000\.00/ })).toBeVisible();
});

test('an offline contribution syncs, and only its owner can remove it', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold({ members: [{}, { displayName: 'Ben' }] });
  const goal = {
    goalId: 'trip',
    name: 'Trip',
    icon: 'plane',
    targetAmountMinor: 50_000,
    currency: 'EUR',
  };
  await household.call(household.owner, 'saveGoal', goal);
  const [ana, ben] = await Promise.all(
    household.users.map((user) => openDevice({ user, path: '/goals/trip' })),
  );
  await expect(ana.page.getByTestId('goal-overview')).toBeVisible();

  await ana.setOffline(true);
  await saveContribution(ana.page, 'Contribute', '125');
  await expect(getVisibleText(ana.page, /^Pending$/)).toBeVisible();
  await ana.setOffline(false);
  const partnerOverview = ben.page.getByTestId('goal-overview');
  await expect(partnerOverview).toContainText(/^25%/);
  await expect(ben.page.getByRole('button', { name: /^Remove the contribution/ })).toHaveCount(0);

  await ana.page.getByRole('button', { name: /^Remove the contribution/ }).click();
  await pressButton(ana.page, 'Remove');
  await expect(partnerOverview).toContainText(/^0%/);
});
