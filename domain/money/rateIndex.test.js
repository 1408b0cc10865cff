import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildForecastLine,
  buildReport,
  estimateShoppingTotal,
  getRateIndex,
  listBudgetStatuses,
  sumBalances,
  summarizeTransactions,
} from '../index.js';

const TODAY = '2027-03-10';
const MAX_SCAN_COUNT = 10;
const PRICE = { amountMinor: 1000, currency: 'USD' };
const ROWS = Array.from({ length: 40 }, (_, index) => ({
  ...PRICE,
  id: `row${index}`,
  type: 'expense',
  date: TODAY,
}));
const HOUSEHOLD = {
  today: TODAY,
  month: '2027-03',
  baseCurrency: 'EUR',
  transactions: ROWS,
  accountSummaries: [],
  monthlyTotals: [],
  categories: [{ id: 'food' }],
  budgets: [
    { categoryId: 'food', fromMonth: '2023-01', limitMinor: 100, currency: 'USD', rollover: true },
  ],
  balances: new Map(ROWS.map(({ id, amountMinor }) => [id, amountMinor])),
};

const CALCULATIONS = {
  buildForecastLine,
  listBudgetStatuses,
  summarizeTransactions: (options) => summarizeTransactions(ROWS, options),
  sumBalances: (options) => sumBalances(ROWS, options),
  buildReport: (options) =>
    buildReport({ kind: 'largest', fromDate: TODAY, toDate: TODAY }, options),
  estimateShoppingTotal: ({ rates }) =>
    estimateShoppingTotal(
      ROWS.map(() => ({ qty: 1, estPrice: PRICE })),
      { currency: 'EUR', date: TODAY, rates },
    ),
  'getRateIndex with isImmutable': ({ rates }) =>
    ROWS.map(() => getRateIndex(rates, { isImmutable: true })),
};

for (const [name, runCalculation] of Object.entries(CALCULATIONS)) {
  test(`${name} does not scan the rate table for each conversion`, () => {
    let scanCount = 0;
    const rate = {
      fromCurrency: 'USD',
      toCurrency: 'EUR',
      date: '2020-01-01',
      get rate() {
        scanCount += 1;
        return '0.9';
      },
    };
    runCalculation({ ...HOUSEHOLD, rates: [rate] });
    assert.ok(scanCount > 0 && scanCount <= MAX_SCAN_COUNT, `scanCount is ${scanCount}`);
  });
}
