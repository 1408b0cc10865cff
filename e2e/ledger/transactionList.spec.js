import { readFile } from 'node:fs/promises';

import { addDays } from '@kinpurse/domain';

import { expect, getToday, test } from '../support/fixtures.js';
import { createLedgerPage } from './ledgerPage.js';

let household, app;

const listStoredRows = (accountId) => household.listDocuments(`accounts/${accountId}/transactions`);

async function swipeLeft(row) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await app.page.mouse.move(x + width - 20, y + height / 2);
  await app.page.mouse.down();
  await app.page.mouse.move(x + width - 220, y + height / 2, { steps: 8 });
  await app.page.mouse.up();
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
  app = createLedgerPage(await openDevice({ user: household.owner, path: '/transactions' }));
  await expect(app.rows).toHaveCount(3);
});

test('search and filters narrow the list, its total and its export', async () => {
  await app.getByRole('searchbox', 'Search transactions').fill('CAFE');
  await app.selectOption('Type', 'Expense');
  await expect(app.rows).toHaveText([/Café Olé/]);
  await expect(app.getVisible('filter-totals')).toContainText('-€4.50');
  await app.pressButton('Clear');

  await app.selectOption('Account', 'Checking');
  await expect(app.getVisible('filter-totals')).toContainText('-€46.50');
  await app.selectOption('Member', 'Ben');
  await expect(app.rows).toHaveText([/Lidl/]);

  const pendingDownload = app.page.waitForEvent('download');
  await app.pressButton('Export this list');
  const csv = await readFile(await (await pendingDownload).path(), 'utf8');
  expect(csv).toContain('Lidl');
  expect(csv).not.toContain('Café');

  await app.selectOption('Type', 'Income');
  await expect(app.page.getByText('No matches')).toBeVisible();
  await app.pressButton('Show all transactions');
  await expect(app.rows).toHaveCount(3);

  await app.getByRole('searchbox', 'Search transactions').fill('Lidl');
  await app.navigate('/accounts/cash');
  await app.pressButton('See all');
  await expect(app.rows).toHaveText([/Garage sale/]);
});

test('a row is deleted by a swipe, restored by Undo and moved to another account', async () => {
  const row = app.rows.filter({ hasText: 'Café Olé' });
  await swipeLeft(row);
  await app.pressButton('Delete');
  await expect(row).toBeHidden();
  await app.pressButton('Undo');

  await row.click();
  await app.fillField('Amount', '5');
  await app.selectOption('Account', 'Cash');
  await app.saveForm();
  await expect(row).toHaveText(/-€5.00.*Cash/);
  await expect.poll(() => listStoredRows('checking')).toMatchObject([{ note: 'Lidl' }]);
  await expect.poll(() => listStoredRows('cash')).toHaveLength(2);
});

test("a partner's row is read-only, and the form warns before duplicating it", async () => {
  await app.rows.filter({ hasText: /Lidl.*Ben/ }).click();
  await expect(app.page.getByText('Only Ben can change or delete this transaction.')).toBeVisible();
  await expect(app.getByRole('button', /^(Save|Delete)$/)).toHaveCount(0);
  await app.pressButton('Back');

  await app.pressButton('Add transaction');
  await app.fillField('Amount', '42');
  const warning = app.page
    .getByRole('alert')
    .filter({ hasText: 'Ben may have logged this already' });
  await expect(warning).toContainText('Lidl · €42.00 · Yesterday');
  await app.selectOption('Account', 'Cash');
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
  const lastRow = app.rows.filter({ hasText: 'Entry 119' });
  await app.page.getByTestId('transaction-list').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 1500);
    await expect(lastRow).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await lastRow.click();
  await app.pressButton('Close');
  await expect(lastRow).toBeInViewport();

  await app.navigate('/accounts/checking');
  await app.pressButton('See all');
  await expect(app.getVisible('filter-totals')).toBeInViewport();
  await expect(app.rows.filter({ hasText: 'Lidl' })).toBeInViewport();
});
