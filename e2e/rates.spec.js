import { addDays } from '@kinpurse/domain';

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
  await expect(page.getByText('USD needs a rate')).toBeVisible();
});

test('a missing rate is added with a date that covers the expense, then deleted', async () => {
  await page.getByRole('button', { name: 'Add USD rate' }).click();
  await page.getByRole('textbox', { name: 'Rate' }).fill('0,92');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('USD needs a rate')).toBeHidden();
  expect(await household.listDocuments('exchangeRates')).toMatchObject([
    { id: `USD_EUR_${EXPENSE_DATE}`, rate: '0.92', source: 'manual' },
  ]);

  await page.getByRole('button', { name: '1 USD = 0.92 EUR' }).click();
  await page.getByRole('button', { name: 'Delete rate' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('USD needs a rate')).toBeVisible();
});

test('automatic rates fill the history from the feed, and can be turned off', async () => {
  await page.getByRole('switch', { name: 'Automatic rates' }).click();
  await expect(page.getByRole('button', { name: '1 EUR = 1.1 USD' }).first()).toBeVisible();
  await expect(page.getByText('USD needs a rate')).toBeHidden();

  await page.getByRole('switch', { name: 'Automatic rates', checked: true }).click();
  await expect(page.getByRole('button', { name: 'Update now' })).toBeHidden();
  expect(await household.getWorkspace()).toMatchObject({ isRateFeedEnabled: false });
});

test('route parameters open Add rate with their currency and date', async () => {
  await page.goto(`/rates?currency=USD&date=${EXPENSE_DATE}`);
  const rateSheet = page.getByRole('dialog', { name: 'Add rate' });
  await expect(rateSheet.getByRole('button', { name: 'From: USD' })).toBeVisible();
  await expect(rateSheet.getByLabel('Valid from')).toHaveValue(EXPENSE_DATE);
});
