import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { buildAdjustmentRow, computeBalance, summarizeTransactions } from './index.js';
import { createRows, ROW_OPTIONS, TODAY } from './testing/fixtures.js';

const getBalance = (rows, accountId) => computeBalance(rows, { accountId, today: TODAY });

function createOpeningRow(accountId, currency, amountMinor, date = TODAY) {
  const account = { id: accountId, currency };
  return buildAdjustmentRow({ account, amountMinor, date, isOpeningBalance: true }, ROW_OPTIONS);
}

describe('computeBalance', () => {
  it('is exact in currencies with zero and three fraction digits', () => {
    const rows = [
      createOpeningRow('yen', 'JPY', 30000),
      ...createRows({ accountId: 'yen', currency: 'JPY', amountMinor: 1280 }),
      createOpeningRow('dinar', 'KWD', 10000),
      ...createRows({ accountId: 'dinar', currency: 'KWD', amountMinor: 1275 }),
    ];
    assert.equal(getBalance(rows, 'yen'), 28720);
    assert.equal(getBalance(rows, 'dinar'), 8725);
  });

  it('applies each side of a cross-currency transfer in its own currency', () => {
    const rows = [
      createOpeningRow('sterling', 'GBP', 200000),
      createOpeningRow('joint', 'EUR', 10000),
      ...createRows({
        type: 'transfer',
        accountId: 'sterling',
        currency: 'GBP',
        amountMinor: 50000,
        toAccountId: 'joint',
        toAmountMinor: 58340,
      }),
    ];
    assert.equal(getBalance(rows, 'sterling'), 150000);
    assert.equal(getBalance(rows, 'joint'), 68340);
    assert.deepEqual(
      summarizeTransactions(rows, { baseCurrency: 'EUR' }),
      summarizeTransactions([], { baseCurrency: 'EUR' }),
    );
  });

  it('ignores future rows, except the opening balance', () => {
    const rows = [
      createOpeningRow('joint', 'EUR', -500, '2027-04-01'),
      ...createRows({ date: '2027-03-16' }),
    ];
    assert.equal(getBalance(rows, 'joint'), -500);
  });

  it('makes all balances add up to income minus expenses', () => {
    const rowsArbitrary = fc
      .record({
        type: fc.constantFrom('expense', 'income', 'transfer'),
        amountMinor: fc.integer({ min: 1, max: 99_999_999_999 }),
        isRefund: fc.boolean(),
        accountIds: fc.shuffledSubarray(['joint', 'cash'], { minLength: 2 }),
      })
      .map(({ accountIds: [accountId, toAccountId], ...fields }) =>
        createRows({ ...fields, accountId, toAccountId }),
      );
    const property = fc.property(fc.array(rowsArbitrary, { maxLength: 50 }), (rowGroups) => {
      const rows = rowGroups.flat();
      const { incomeMinor, expenseMinor } = summarizeTransactions(rows, { baseCurrency: 'EUR' });
      assert.equal(
        getBalance(rows, 'joint') + getBalance(rows, 'cash'),
        incomeMinor - expenseMinor,
      );
    });
    fc.assert(property, { seed: 20270107, numRuns: 500 });
  });
});
