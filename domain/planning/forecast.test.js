import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildForecastSummary, computeForecast } from './forecast.js';
import { ACCOUNTS, createExpense, createSchedule } from './testing/fixtures.js';

// 21 days of March remain after `today`, and the 90 days of history start on 2026-12-11.
const OPTIONS = {
  today: '2027-03-10',
  transactions: [],
  schedules: [],
  baseCurrency: 'EUR',
  rates: [],
};

function computeTerms(options) {
  const forecast = computeForecast({ ...OPTIONS, ...options });
  const { currentNetMinor, scheduledNetMinor, projectedSpendMinor, forecastMinor } = forecast;
  return [currentNetMinor, scheduledNetMinor, projectedSpendMinor, forecastMinor];
}

test('an empty household forecasts zero', () => {
  assert.deepEqual(computeTerms({}), [0, 0, 0, 0]);
});

test('the forecast is current net plus scheduled net minus projected spending', () => {
  const transactions = [
    createExpense({ date: '2026-12-10', amountMinor: 99999 }),
    createExpense({ date: '2026-12-11', amountMinor: 80000 }),
    createExpense({ date: '2027-03-10', amountMinor: 10000 }),
    createExpense({ date: '2027-03-25', amountMinor: 5000 }),
    createExpense({ date: '2027-04-01', amountMinor: 77777 }),
    createExpense({ date: '2027-03-01', amountMinor: 240000, type: 'income' }),
    createExpense({ date: '2027-03-02', type: 'transfer' }),
    createExpense({ date: '2027-03-02', type: 'adjustment' }),
  ];
  const schedules = [
    createSchedule({ startDate: '2027-02-05', template: { amountMinor: 3000 } }),
    createSchedule({ startDate: '2027-03-31', template: { amountMinor: 700, type: 'income' } }),
    createSchedule({ startDate: '2027-03-20', template: { type: 'transfer' } }),
    createSchedule({ startDate: '2027-01-15', nextDate: null }),
  ];
  assert.deepEqual(computeTerms({ transactions, schedules }), [225000, -2300, 21000, 201700]);
});

test('historyDayCount runs from the first income or expense, within 30 to 90 days', () => {
  const openingRow = createExpense({ date: '2020-01-01', type: 'adjustment' });
  const cases = [
    ['2027-03-20', 30],
    ['2027-03-09', 30],
    ['2027-01-25', 45],
    ['2025-01-01', 90],
  ];
  for (const [date, expectedDayCount] of cases) {
    const transactions = [openingRow, createExpense({ date })];
    assert.equal(computeForecast({ ...OPTIONS, transactions }).historyDayCount, expectedDayCount);
    assert.equal(
      computeForecast({ ...OPTIONS, firstTransactionDate: date }).historyDayCount,
      expectedDayCount,
    );
  }
});

test('projected spending rounds once, is zero on the last day and is never negative', () => {
  const transactions = [createExpense({ date: '2027-03-01', amountMinor: 5 })];
  assert.deepEqual(computeTerms({ transactions }), [-5, 0, 4, -9]);
  assert.deepEqual(computeTerms({ transactions, today: '2027-03-31' }), [-5, 0, 0, -5]);
  const refund = createExpense({ date: '2027-03-02', amountMinor: 905, isRefund: true });
  assert.deepEqual(computeTerms({ transactions: [...transactions, refund] }), [900, 0, 0, 900]);
});

test('earlier payments of a scheduled bill are not discretionary', () => {
  const rent = { amountMinor: 90000, categoryId: 'housing', note: 'Rent' };
  const isDiscretionary = (fields, template = rent) =>
    computeForecast({
      ...OPTIONS,
      transactions: [createExpense({ ...rent, date: '2027-02-01', ...fields })],
      schedules: [createSchedule({ startDate: '2027-03-01', template })],
    }).discretionarySpendMinor > 0;

  assert.equal(isDiscretionary({ note: 'LANDLORD' }), false);
  assert.equal(isDiscretionary({ amountMinor: 88000 }), false);
  assert.equal(isDiscretionary({ categoryId: 'travel', scheduleId: 'other' }), false);
  assert.equal(isDiscretionary({ categoryId: null }, { amountMinor: 90000 }), false);
  assert.equal(isDiscretionary({ date: '2027-03-01' }), true);
  assert.equal(isDiscretionary({ accountId: 'personal' }), true);
  assert.equal(isDiscretionary({ categoryId: 'travel' }), true);
  assert.equal(isDiscretionary({ amountMinor: 1, note: '' }, { ...rent, note: '' }), true);
});

test('rows and occurrences with no rate are left out and counted', () => {
  const forecast = computeForecast({
    ...OPTIONS,
    transactions: [createExpense({ date: '2027-03-02', currency: 'USD' })],
    schedules: [createSchedule({ startDate: '2027-03-20', template: { currency: 'USD' } })],
  });
  assert.deepEqual([forecast.forecastMinor, forecast.missingRateCount], [0, 2]);
});

test('the schedule of an archived account is left out', () => {
  const schedules = [createSchedule({ startDate: '2027-03-20' })];
  const accounts = [{ ...ACCOUNTS[0], archived: true }];
  assert.deepEqual(computeTerms({ schedules, accounts }), [0, 0, 0, 0]);
});

test("a summary from last month keeps its history but not that month's schedules", () => {
  const summary = buildForecastSummary({
    ...OPTIONS,
    account: ACCOUNTS[0],
    asOfDate: '2027-02-27',
    transactions: [createExpense({ date: '2027-02-20', amountMinor: 3000 })],
    schedules: [createSchedule({ frequency: 'once', startDate: '2027-02-28' })],
  });
  assert.deepEqual(computeTerms({ accountSummaries: [summary] }), [0, 0, 2100, -2100]);
  assert.deepEqual(
    computeTerms({ accountSummaries: [summary], baseCurrency: 'USD' }),
    [0, 0, 0, 0],
  );
});

test("a private transfer out of a shared account does not change one member's forecast", () => {
  const transactions = [createExpense({ date: '2027-03-01' })];
  const privateSchedule = createSchedule({
    accountId: 'personal',
    startDate: '2027-03-20',
    template: { type: 'transfer', toAccountId: 'personal' },
  });
  assert.deepEqual(
    computeTerms({ transactions, schedules: [privateSchedule] }),
    computeTerms({ transactions }),
  );
});
