import { addDays, countDaysBetween, formatAmount, getMonth, getMonthRange } from '@kinpurse/domain';

import { addSchedule } from '../dev/seed/planning.mjs';
import { getVisibleText } from './support/controls.js';
import { expect, getToday, test } from './support/fixtures.js';

const getMonthEnd = () => getMonthRange(getMonth(getToday())).toDate;
const countRemainingDays = () => countDaysBetween(getToday(), getMonthEnd());
const formatEuros = (amountMinor) =>
  formatAmount(amountMinor, { currency: 'EUR', locale: 'en-US' });

test('two members see the same forecast and budget bars, with a private account and schedule', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold({ members: [{}, { displayName: 'Ben' }] });
  await household.addAccount({ id: 'joint' });
  await household.addAccount({
    id: 'own',
    visibility: 'private_amounts',
    openingBalanceMinor: 50_000,
  });
  await household.addTransactions([
    { accountId: 'joint', type: 'income', amountMinor: 200_000 },
    { accountId: 'own', categoryId: 'gifts', amountMinor: 9_000 },
  ]);
  await addSchedule(household, {
    accountId: 'joint',
    categoryId: 'gifts',
    note: 'Charity',
    amountMinor: 1_000,
  });
  await addSchedule(household, {
    accountId: 'own',
    categoryId: 'gifts',
    note: 'Ring',
    amountMinor: 20_000,
  });
  const budget = {
    categoryId: 'gifts',
    fromMonth: getMonth(getToday()),
    limitMinor: 15_000,
    currency: 'EUR',
  };
  await household.call(household.owner, 'saveBudgets', { budgets: [budget] });

  const devices = await Promise.all(household.users.map((user) => openDevice({ user })));

  const expectedForecast = formatEuros(170_000 - (9_000 / 30) * countRemainingDays());
  for (const { page } of devices) {
    await expect(page.getByTestId('outlook-card')).toContainText('Safe to spend€1,700.00');
    await expect(page.getByTestId('outlook-card')).toContainText(
      `Projected month end+${expectedForecast}`,
    );
    await expect(
      page.getByRole('button', { name: 'Gifts, €50.00 left, €90.00 of €150.00, €10.00 scheduled' }),
    ).toBeVisible();
  }
  const [ana, ben] = devices;
  await expect(getVisibleText(ana.page, /^Ring$/).first()).toBeVisible();
  await expect(ben.page.getByText('Ring', { exact: true })).toHaveCount(0);
});

test('safe to spend sets bills and goals aside, and shows its sum', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  await household.addAccount({ id: 'joint', openingBalanceMinor: 50_000 });
  await household.addTransactions([{ accountId: 'joint', type: 'income', amountMinor: 240_000 }]);
  const startDate = getMonthEnd();
  await addSchedule(household, { accountId: 'joint', amountMinor: 90_000, startDate });
  await addSchedule(household, {
    accountId: 'joint',
    type: 'income',
    amountMinor: 15_000,
    startDate,
  });
  const goal = {
    goalId: 'trip',
    name: 'Trip',
    icon: 'plane',
    targetAmountMinor: 30_000,
    currency: 'EUR',
  };
  await household.call(household.owner, 'saveGoal', { ...goal, deadline: getMonthEnd() });
  const { page } = await openDevice({ user: household.owner });

  const card = page.getByTestId('outlook-card');
  const expectedDailyAmount = formatEuros(Math.floor(135_000 / (countRemainingDays() + 1)));
  await expect(card).toContainText(`€1,350.00${expectedDailyAmount}`);

  await card.click();
  for (const expectedText of [
    'Income minus spending so far+€2,400.00',
    'Income still to come+€150.00',
    'Bills still to pay-€900.00',
    'Still to save for goals-€300.00',
    'Projected month end€1,650.00',
    'In your accounts by then€2,150.00',
  ]) {
    await expect(page.getByRole('dialog')).toContainText(expectedText);
  }
});

test('a low balance warning names the day and the amount, and exempts cards', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  await household.addAccount({ id: 'joint', name: 'Joint', openingBalanceMinor: 60_000 });
  await household.addAccount({ id: 'card', name: 'Visa', type: 'card' });
  const startDate = addDays(getToday(), 12);
  for (const accountId of ['joint', 'card'])
    await addSchedule(household, { accountId, amountMinor: 90_000, startDate });
  const { page } = await openDevice({ user: household.owner });

  const expectedDate = new Date(startDate).toLocaleDateString('en-US', {
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
  await expect(getVisibleText(page, 'may run short')).toHaveText(['Joint may run short']);
  await expect(
    getVisibleText(page, `On ${expectedDate}, scheduled items would take it €300.00 below zero.`),
  ).toBeVisible();

  await household.addTransactions([{ accountId: 'joint', type: 'income', amountMinor: 30_000 }]);
  await expect(page.getByText('may run short')).toHaveCount(0);
});
