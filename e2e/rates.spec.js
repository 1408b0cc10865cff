import { addDays } from '@kinpurse/domain';

import { fillField, getButton, getVisibleText, pressButton } from './support/controls.js';
import { expect, getToday, test } from './support/fixtures.js';

const EXPENSE_DATE = addDays(getToday(), -20);

let household, page;

test.beforeEach(async ({ createHousehold, openDevice }) => {
  household = await createHousehold();
  const account = await household.addAccount({ currency: 'USD' });
  await household.addTransactions([
    { accountId: account.id, amountMinor: 1000, date: EXPENSE_DATE },
  ]);
  ({ page } = await openDevice({ user: household.owner, path: '/rates' }));
  await expect(getVisibleText(page, 'USD needs a rate')).toBeVisible();
});

test('a missing rate is added with a date that covers the expense, then deleted', async () => {
  await pressButton(page, 'Add USD rate');
  await fillField(page, 'Rate', '0,92');
  await pressButton(page, 'Save');
  await expect(page.getByText('USD needs a rate')).toBeHidden();
  expect(await household.listDocuments('exchangeRates')).toMatchObject([
    { id: `USD_EUR_${EXPENSE_DATE}`, rate: '0.92', source: 'manual' },
  ]);

  await page.getByRole('button', { name: '1 USD = 0.92 EUR' }).click();
  await pressButton(page, 'Delete rate');
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'USD needs a rate')).toBeVisible();
});

test('automatic rates fill the history from the feed, and can be turned off', async () => {
  await page.getByRole('switch', { name: 'Automatic rates' }).click();
  await expect(page.getByRole('button', { name: '1 EUR = 1.1 USD' }).first()).toBeVisible();
  await expect(page.getByText('USD needs a rate')).toBeHidden();

  await page.getByRole('switch', { name: 'Automatic rates', checked: true }).click();
  await expect(getButton(page, 'Update now')).toBeHidden();
  expect(await household.getWorkspace()).toMatchObject({ isRateFeedEnabled: false });
});

test('route parameters open Add rate with their currency and date', async () => {
  await page.goto(`/rates?currency=USD&date=${EXPENSE_DATE}`);
  const rateSheet = page.getByRole('dialog', { name: 'Add rate' });
  await expect(rateSheet.getByRole('button', { name: 'From: USD' })).toBeVisible();
  await expect(rateSheet.getByLabel('Valid from')).toHaveValue(EXPENSE_DATE);
});
