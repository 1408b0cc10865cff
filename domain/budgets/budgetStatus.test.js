import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { shiftMonth } from '../dates/index.js';
import { ACCOUNTS, createSchedule, PROPERTY_OPTIONS } from '../planning/testing/fixtures.js';
import { getBudgetHistoryStart } from './budgetHistory.js';
import { getMonthPace, listBudgetStatuses, sumBudgetStatuses } from './budgetStatus.js';

const BUDGET = {
  categoryId: 'groceries',
  fromMonth: '2027-01',
  limitMinor: 40000,
  currency: 'EUR',
  rollover: false,
};
const RATES = [{ fromCurrency: 'USD', toCurrency: 'EUR', rate: '0.8', date: '2027-02-20' }];

function createTotals(month, expenseMinor) {
  return { month, categoryTotals: { groceries: { incomeMinor: 0, expenseMinor } } };
}

function getStatus(options) {
  return listBudgetStatuses({
    month: '2027-03',
    budgets: [BUDGET],
    categories: [{ id: 'groceries' }, { id: 'dining' }],
    monthlyTotals: [],
    accounts: ACCOUNTS,
    baseCurrency: 'EUR',
    rates: RATES,
    ...options,
  })[0];
}

test('scheduled splits lower what is left, and private schedules stay out', () => {
  const splits = [
    { categoryId: 'groceries', amountMinor: 6000 },
    { categoryId: 'dining', amountMinor: 1000 },
  ];
  const schedules = [
    createSchedule({ startDate: '2027-03-20', template: { amountMinor: 7000, splits } }),
    createSchedule({
      startDate: '2027-03-20',
      template: { accountId: 'personal', currency: 'USD', categoryId: 'groceries' },
    }),
  ];
  const cases = [
    [34000, 0, 'within'],
    [40000, -6000, 'atRisk'],
    [40001, -6001, 'over'],
  ];
  for (const [spentMinor, ...expected] of cases) {
    const status = getStatus({ schedules, monthlyTotals: [createTotals('2027-03', spentMinor)] });
    assert.deepEqual([status.leftMinor, status.state], expected);
  }
});

test('a limit converts to a new base currency, and has no figures without a rate', () => {
  assert.equal(getStatus({ baseCurrency: 'USD' }).limitMinor, 50000);
  const status = getStatus({ baseCurrency: 'GBP' });
  assert.deepEqual([status.leftMinor, status.state], [null, 'rateMissing']);
  assert.equal(sumBudgetStatuses([status, getStatus({})]).leftMinor, 40000);
});

test('a month whose limit has no rate adds nothing to the rollover', () => {
  const status = getStatus({ baseCurrency: 'USD', budgets: [{ ...BUDGET, rollover: true }] });
  assert.equal(status.rolloverMinor, 50000);
});

const monthsArbitrary = fc.array(
  fc.record({
    spentMinor: fc.integer({ min: -5000, max: 90000 }),
    change: fc.option(
      fc.record({
        limitMinor: fc.option(fc.integer({ min: 1, max: 60000 })),
        rollover: fc.constantFrom(true, true, false),
      }),
      { freq: 2 },
    ),
  }),
  { minLength: 2, maxLength: 18 },
);

function createHistory(entries) {
  const months = entries.map((_, index) => shiftMonth('2026-10', index));
  return {
    months,
    monthlyTotals: entries.map(({ spentMinor }, index) => createTotals(months[index], spentMinor)),
    budgets: entries.flatMap(({ change }, index) =>
      change ? [{ ...BUDGET, ...change, fromMonth: months[index] }] : [],
    ),
  };
}

test('what a rollover month leaves or overspends is exactly what the next one receives', () => {
  const property = fc.property(monthsArbitrary.map(createHistory), ({ months, ...history }) => {
    const statuses = months.map((month) => getStatus({ ...history, month }));
    statuses.forEach((status, index) => {
      if (!status) return;
      const previous = statuses[index - 1];
      const isCarried = status.budget.rollover && previous?.budget.rollover;
      assert.equal(status.rolloverMinor, isCarried ? previous.leftMinor : 0);
    });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a month depends on no later limit and on no totals before getBudgetHistoryStart', () => {
  const property = fc.property(monthsArbitrary.map(createHistory), ({ months, ...history }) => {
    for (const month of months) {
      const startMonth = getBudgetHistoryStart(history.budgets, month);
      const status = getStatus({
        month,
        budgets: history.budgets.filter((budget) => budget.fromMonth <= month),
        monthlyTotals: history.monthlyTotals.filter((totals) => totals.month >= startMonth),
      });
      assert.deepEqual(status, getStatus({ ...history, month }));
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the pace includes today, and exists only for the current month', () => {
  assert.equal(getMonthPace('2027-02', '2027-02-07'), 0.25);
  assert.equal(getMonthPace('2027-02', '2027-02-28'), 1);
  assert.equal(getMonthPace('2027-02', '2027-03-01'), null);
});
