import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeMonthEndBalance } from './monthEndBalance.js';
import { ACCOUNTS, createExpense, createSchedule } from './testing/fixtures.js';

const OPTIONS = {
  today: '2027-03-10',
  accounts: ACCOUNTS,
  baseCurrency: 'EUR',
  transactions: [createExpense({ date: '2027-03-01', amountMinor: 9000 })],
  schedules: [
    createSchedule({
      startDate: '2027-03-20',
      template: {
        type: 'transfer',
        amountMinor: 20000,
        toAccountId: 'personal',
        toAmountMinor: 22000,
      },
    }),
  ],
  accountSummaries: [
    {
      kind: 'forecast',
      baseCurrency: 'EUR',
      asOfDate: '2027-03-10',
      discretionarySpendMinor: 77700,
      firstTransactionDate: '2026-01-01',
    },
  ],
};

test("transfers to an unreadable account count, and that account's spending does not", () => {
  const balanceMinor = computeMonthEndBalance(OPTIONS, {
    balances: new Map([['joint', 100000]]),
    futureRows: [createExpense({ date: '2027-03-30', amountMinor: 500 })],
  });
  const expectedSpendMinor = (9000 * 21) / 90;
  assert.equal(balanceMinor, 100000 - 20000 - 500 - expectedSpendMinor);
});

test('a balance with no rate gives no total', () => {
  const balances = new Map([
    ['joint', 100000],
    ['personal', 5000],
  ]);
  assert.equal(computeMonthEndBalance(OPTIONS, { balances, futureRows: [] }), null);
});
