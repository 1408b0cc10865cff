import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { convertToBase, sumAmounts } from '../money/index.js';
import { mergeTotals, selectCountedSummaries, summarizeTransactions } from './index.js';
import { ACCOUNTS, createInput, TODAY } from './testing/fixtures.js';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 500 };
const OPTIONS = {
  baseCurrency: 'EUR',
  rates: [{ fromCurrency: 'EUR', toCurrency: 'USD', rate: '1.0937', date: TODAY }],
};

const splitArbitrary = fc.record({
  categoryId: fc.constantFrom('food', 'pets', 'gifts', null),
  amountMinor: fc.integer({ min: 1, max: 1e9 }),
});

const createSplitExpenseArbitrary = (...currencies) =>
  fc
    .record({
      splits: fc.array(splitArbitrary, { minLength: 2, maxLength: 10 }),
      currency: fc.constantFrom(...currencies),
      isRefund: fc.boolean(),
    })
    .map((fields) => createInput({ ...fields, amountMinor: sumAmounts(fields.splits) }));

describe('summarizeTransactions', () => {
  it('subtracts a refund from its category, and does not count it as income', () => {
    const transactions = [
      createInput({ type: 'income', categoryId: 'salary', amountMinor: 240000 }),
      createInput({ categoryId: 'clothing', amountMinor: 13000 }),
      createInput({ categoryId: 'clothing', amountMinor: 5500, isRefund: true }),
    ];
    assert.deepEqual(summarizeTransactions(transactions, OPTIONS), {
      incomeMinor: 240000,
      expenseMinor: 7500,
      missingRateCount: 0,
      categoryTotals: {
        salary: { incomeMinor: 240000, expenseMinor: 0 },
        clothing: { incomeMinor: 0, expenseMinor: 7500 },
      },
    });
  });

  it('counts the rows of a deleted category as uncategorized', () => {
    const transactions = [
      createInput({ categoryId: 'food', amountMinor: 20000 }),
      createInput({ categoryId: 'pets', amountMinor: 5000 }),
      createInput({ categoryId: 'pets', amountMinor: 1000 }),
    ];
    const totals = summarizeTransactions(transactions, { ...OPTIONS, categoryIds: ['food'] });
    assert.equal(totals.expenseMinor, 26000);
    assert.deepEqual(Object.keys(totals.categoryTotals), ['food', 'uncategorized']);
    assert.equal(totals.categoryTotals.uncategorized.expenseMinor, 6000);
  });

  it('leaves out transfers, adjustments, tombstones and rows with no rate', () => {
    const transactions = [
      createInput({ type: 'transfer', currency: 'GBP' }),
      createInput({ type: 'adjustment' }),
      createInput({ deleted: true }),
      createInput({ currency: 'GBP' }),
    ];
    assert.deepEqual(summarizeTransactions(transactions, OPTIONS), {
      incomeMinor: 0,
      expenseMinor: 0,
      missingRateCount: 1,
      categoryTotals: {},
    });
  });

  it('makes the parts of a split add up to its converted total', () => {
    const property = fc.property(createSplitExpenseArbitrary('USD', 'EUR'), (transaction) => {
      const { categoryTotals } = summarizeTransactions([transaction], OPTIONS);
      const partTotalMinor = Object.values(categoryTotals).reduce(
        (sum, total) => sum + total.expenseMinor,
        0,
      );
      const { amountBaseMinor } = convertToBase(transaction, OPTIONS);
      assert.equal(partTotalMinor, transaction.isRefund ? -amountBaseMinor : amountBaseMinor);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('mergeTotals', () => {
  it('equals one summary of all rows, however they are partitioned', () => {
    const partitionsArbitrary = fc.array(
      fc.array(createSplitExpenseArbitrary('USD', 'EUR', 'GBP')),
    );
    const property = fc.property(partitionsArbitrary, (partitions) => {
      assert.deepEqual(
        mergeTotals(partitions.map((rows) => summarizeTransactions(rows, OPTIONS))),
        summarizeTransactions(partitions.flat(), OPTIONS),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('selectCountedSummaries', () => {
  it("keeps only current summaries of other members' private accounts", () => {
    const countedSummary = { accountId: 'partnerPrivate', baseCurrency: 'EUR' };
    const summaries = [
      countedSummary,
      { ...countedSummary, baseCurrency: 'USD' },
      { ...countedSummary, deleted: true },
      { ...countedSummary, accountId: 'ownPrivate' },
      { ...countedSummary, accountId: 'joint' },
    ];
    const options = { accounts: ACCOUNTS, baseCurrency: 'EUR', userId: 'alex' };
    assert.deepEqual(selectCountedSummaries(summaries, options), [countedSummary]);
  });
});
