import { addDays } from '@kinpurse/domain';

import {
  downloadText,
  fillField,
  getButton,
  getByRole,
  getTransactionRows,
  getVisibleElement,
  getVisibleText,
  pressButton,
  saveForm,
  selectOption,
} from './support/controls.js';
import { expect, getToday, test } from './support/fixtures.js';
import { listStoredRows } from './support/storedRows.js';

let household, page, navigate;

async function swipeLeft(row) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 220, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test.beforeEach(async ({ createHousehold, openDevice }) => {
  household = await createHousehold({ members: [{ displayName: 'Ana' }, { displayName: 'Ben' }] });
  await household.addAccount({ id: 'checking' });
  await household.addAccount({ id: 'cash', name: 'Cash' });
  await household.addTransactions([
    { accountId: 'checking', amountMinor: 450, categoryId: 'dining', note: 'Café Olé' },
    {
      accountId: 'checking',
      amountMinor: 4200,
      categoryId: 'groceries',
      note: 'Lidl',
      date: addDays(getToday(), -1),
      user: household.users[1],
    },
    {
      accountId: 'cash',
      type: 'income',
      amountMinor: 9000,
      note: 'Garage sale',
      date: addDays(getToday(), -40),
    },
  ]);
  ({ page, navigate } = await openDevice({ user: household.owner, path: '/transactions' }));
  await expect(getTransactionRows(page)).toHaveCount(3);
});

test('search and filters narrow the list, its total and its export', async () => {
  await getByRole(page, 'searchbox', 'Search transactions').fill('CAFE');
  await selectOption(page, 'Type', 'Expense');
  await expect(getTransactionRows(page)).toHaveText([/Café Olé/]);
  await expect(getVisibleElement(page, 'filter-totals')).toContainText('-€4.50');
  await pressButton(page, 'Clear');

  await selectOption(page, 'Account', 'Checking');
  await expect(getVisibleElement(page, 'filter-totals')).toContainText('-€46.50');
  await selectOption(page, 'Member', 'Ben');
  await expect(getTransactionRows(page)).toHaveText([/Lidl/]);

  const csv = await downloadText(page, 'Export this list');
  expect(csv).toContain('Lidl');
  expect(csv).not.toContain('Café');

  await selectOption(page, 'Type', 'Income');
  await expect(getVisibleText(page, 'No matches')).toBeVisible();
  await pressButton(page, 'Show all transactions');
  await expect(getTransactionRows(page)).toHaveCount(3);

  await getByRole(page, 'searchbox', 'Search transactions').fill('Lidl');
  await navigate('/accounts/cash');
  await pressButton(page, 'See all');
  await expect(getTransactionRows(page)).toHaveText([/Garage sale/]);
});

test('a row is deleted by a swipe, restored by Undo and moved to another account', async () => {
  const row = getTransactionRows(page).filter({ hasText: 'Café Olé' });
  await swipeLeft(row);
  await pressButton(page, 'Delete');
  await expect(row).toBeHidden();
  await pressButton(page, 'Undo');

  await row.click();
  await fillField(page, 'Amount', '5');
  await selectOption(page, 'Account', 'Cash');
  await saveForm(page);
  await expect(row).toHaveText(/-€5.00.*Cash/);
  await expect.poll(() => listStoredRows(household, 'checking')).toMatchObject([{ note: 'Lidl' }]);
  await expect.poll(() => listStoredRows(household, 'cash')).toHaveLength(2);
});

test("a partner's row is read-only, and the form warns before duplicating it", async () => {
  await getTransactionRows(page)
    .filter({ hasText: /Lidl.*Ben/ })
    .click();
  await expect(
    getVisibleText(page, 'Only Ben can change or delete this transaction.'),
  ).toBeVisible();
  await expect(getButton(page, /^(Save|Delete)$/)).toHaveCount(0);
  await pressButton(page, 'Back');

  await pressButton(page, 'Add transaction');
  await fillField(page, 'Amount', '42');
  const warning = page.getByRole('alert').filter({ hasText: 'Ben may have recorded this already' });
  await expect(warning).toContainText('Lidl · €42.00 · Yesterday');
  await selectOption(page, 'Account', 'Cash');
  await expect(warning).toBeHidden();
});

test('older pages load on scrolling, and the position survives opening a row', async () => {
  await household.addTransactions(
    Array.from({ length: 120 }, (_, index) => ({
      accountId: 'cash',
      amountMinor: 100,
      note: `Entry ${index}`,
      date: addDays(getToday(), -50 - index),
    })),
  );
  const lastRow = getTransactionRows(page).filter({ hasText: 'Entry 119' });
  await page.getByTestId('transaction-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(lastRow).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await lastRow.click();
  await pressButton(page, 'Close');
  await expect(lastRow).toBeInViewport();

  await navigate('/accounts/checking');
  await pressButton(page, 'See all');
  await expect(getVisibleElement(page, 'filter-totals')).toBeInViewport();
  await expect(getTransactionRows(page).filter({ hasText: 'Lidl' })).toBeInViewport();
});
