import { addMonths, getMonth } from '@kinpurse/domain';

import { getButton, getVisibleText, pressButton, pressRadio } from './support/controls.js';
import { expect, getToday, test } from './support/fixtures.js';

const getMonthStart = (monthOffset) => addMonths(`${getMonth(getToday())}-01`, monthOffset);
const getDonut = (page) => page.getByTestId('category-chart').getByRole('img').first();

let household;

test.beforeEach(async ({ createHousehold }) => {
  household = await createHousehold({ members: [{}, { displayName: 'Ben' }] });
  const { id: accountId } = await household.addAccount();
  const history = [-3, -2, -1].flatMap((monthOffset) =>
    [
      { categoryId: 'dining', amountMinor: 4000 },
      { categoryId: 'subscriptions', amountMinor: 1000, note: 'Streaming' },
    ].map((input) => ({ ...input, date: getMonthStart(monthOffset) })),
  );
  const inputs = [
    ...history,
    { type: 'income', categoryId: 'salary', amountMinor: 240000, note: 'Payroll' },
    { categoryId: 'dining', amountMinor: 15000, note: 'Birthday dinner' },
    { categoryId: 'subscriptions', amountMinor: 1200, note: 'Streaming' },
    { categoryId: 'groceries', amountMinor: 3000, user: household.users[1] },
    { categoryId: 'clothing', amountMinor: 2500, isRefund: true },
  ];
  await household.addTransactions(
    inputs.map((input) => ({ accountId, date: getMonthStart(0), ...input })),
  );
});

test('Home shows the totals of each month, and hiding amounts covers Home and the charts', async ({
  openDevice,
}) => {
  const { page, restart } = await openDevice({ user: household.owner });
  const monthTotals = page.getByTestId(/^month-(income|expenses|net)$/);
  await expect(monthTotals).toHaveText(['€2,400.00', '€167.00', '€2,233.00']);
  await pressButton(page, 'Previous month');
  await expect(monthTotals).toHaveText(['€0.00', '€50.00', '-€50.00']);
  await page.getByRole('button', { name: 'Go to this month' }).click();

  await pressButton(page, 'Hide amounts');
  await restart();
  await expect(monthTotals).toHaveText(['••••', '••••', '••••']);
  await page.getByRole('tab', { name: 'Insights' }).click();
  await expect(page.getByTestId('forecast-chart')).toContainText('••••');
  await expect(page.getByTestId('trend-chart')).toContainText('••••');
  await expect(page.getByTestId('spending-patterns')).toContainText('••••');
  expect(await page.locator('#root').innerHTML()).not.toMatch(/€\d|\dk</);
});

test('the donut filters by member, and a slice or a bar opens its transactions', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ user: household.owner, path: '/insights' });
  await expect(getDonut(page)).toHaveAccessibleName(/€150\.00.*Groceries: €30\.00.*€12\.00$/);
  await expect(getButton(page, /Refunds exceed spending/)).toContainText('-€25.00');

  await page.getByRole('radio', { name: 'Ben' }).click();
  await expect(getDonut(page)).toHaveAccessibleName('Spending by category. Groceries: €30.00');
  await pressRadio(page, 'Household');

  // The largest slice starts at 12 o'clock and covers 3 o'clock.
  const { width, height } = await getDonut(page).boundingBox();
  await page.getByTestId('category-chart').tap({ position: { x: width * 0.87, y: height / 2 } });
  await expect(page).toHaveURL(/categoryId=dining/);
  await expect(getVisibleText(page, 'Birthday dinner')).toBeVisible();
  await expect(getVisibleText(page, 'Payroll')).toHaveCount(0);

  await page.getByRole('tab', { name: 'Insights' }).click();
  await page.getByTestId('trend-chart').getByRole('button').last().click();
  await expect(getVisibleText(page, 'Payroll')).toBeVisible();
});

test('spending patterns are listed, and one tap schedules a repeated charge', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ user: household.owner, path: '/insights' });
  const patterns = page.getByTestId('spending-patterns');
  await expect(patterns).toContainText('€110.00 above the usual €40.00 a month');
  await expect(patterns).toContainText('Went up from €10.00 to €12.00');

  await page.getByRole('button', { name: 'Schedule it: Streaming' }).click();
  await expect(patterns).not.toContainText('with no schedule');

  const [account] = await household.listDocuments('accounts');
  expect(await household.listDocuments(`accounts/${account.id}/schedules`)).toMatchObject([
    {
      frequency: 'monthly',
      nextDate: getMonthStart(1),
      template: { amountMinor: 1200, note: 'Streaming' },
    },
  ]);
});
