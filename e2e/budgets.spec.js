import { addMonths } from '@kinpurse/domain';

import { getHeading, getVisibleText, pressButton, pressRadio } from './support/controls.js';
import { expect, getToday, test } from './support/fixtures.js';

/** Each of `expenses` is `[categoryId, amountMinor, monthOffset]`. */
async function openBudgets({ createHousehold, openDevice }, expenses) {
  const household = await createHousehold();
  await household.addAccount({ id: 'joint' });
  await household.addTransactions(
    expenses.map(([categoryId, amountMinor, monthOffset]) => ({
      accountId: 'joint',
      categoryId,
      amountMinor,
      date: addMonths(getToday(), monthOffset),
    })),
  );
  return openDevice({ user: household.owner, path: '/budgets' });
}

async function saveLimit(page, limitText) {
  await page.getByLabel('Monthly limit').fill(limitText);
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('what is left rolls over, and a new limit leaves history alone', async ({
  createHousehold,
  openDevice,
}) => {
  const expenses = [
    ['groceries', 25_000, -1],
    ['groceries', 4_000, 0],
  ];
  const { page, navigate } = await openBudgets({ createHousehold, openDevice }, expenses);
  const row = page.getByRole('button', { name: /^Groceries/ });

  await pressButton(page, 'Previous month');
  await expect(row).toContainText('€250.00 spent');
  await row.click();
  await page.getByRole('switch', { name: 'Roll over' }).click();
  await saveLimit(page, '300');
  await pressButton(page, 'Next month');
  await expect(row).toHaveAccessibleName(
    'Groceries, €310.00 left, €40.00 of €350.00, +€50.00 rolled over',
  );

  await row.click();
  await saveLimit(page, '200');
  await expect(row).toContainText('€210.00 left');
  await pressButton(page, 'Previous month');
  await expect(row).toHaveAccessibleName('Groceries, €50.00 left, €250.00 of €300.00');

  await navigate('/transaction/new');
  await pressRadio(page, 'Groceries');
  await expect(getVisibleText(page, 'Groceries budget: €210.00 left')).toBeVisible();
});

test('limits are suggested from the last three months, and one can be removed', async ({
  createHousehold,
  openDevice,
}) => {
  const expenses = [
    ['groceries', 40_000, -3],
    ['groceries', 41_000, -2],
    ['groceries', 42_711, -1],
    ['pets', 9_000, -1],
  ];
  const { page } = await openBudgets({ createHousehold, openDevice }, expenses);

  await pressButton(page, 'Suggest limits');
  await page.getByRole('checkbox', { name: /^Pets/ }).click();
  await pressButton(page, 'Set 1 limit');
  await expect(page.getByTestId('budget-summary')).toContainText('€420.00 budgeted');

  await page.getByRole('button', { name: /^Groceries/ }).click();
  await pressButton(page, 'Remove limit');
  await pressButton(page, 'Remove');
  await expect(getHeading(page, 'No budgets for this month')).toBeVisible();
});
