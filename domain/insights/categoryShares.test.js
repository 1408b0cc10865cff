import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sumAmounts } from '../money/index.js';
import { groupCategorySlices, listCategoryShares } from './categoryShares.js';

test('sorts by amount, omits income categories and gives a negative category no share', () => {
  const categoryShares = listCategoryShares({
    clothing: { incomeMinor: 0, expenseMinor: -5500 },
    dining: { incomeMinor: 0, expenseMinor: 2500 },
    salary: { incomeMinor: 240000, expenseMinor: 0 },
    groceries: { incomeMinor: 0, expenseMinor: 7500 },
  });
  assert.deepEqual(categoryShares, [
    { categoryId: 'groceries', amountMinor: 7500, share: 0.75 },
    { categoryId: 'dining', amountMinor: 2500, share: 0.25 },
    { categoryId: 'clothing', amountMinor: -5500, share: null },
  ]);
});

test('slices cover every positive category once and keep their sum', () => {
  const amountsArbitrary = fc.array(fc.integer({ min: -1e6, max: 1e9 }), {
    maxLength: 30,
    size: 'max',
  });
  fc.assert(
    fc.property(amountsArbitrary, (amounts) => {
      const categoryTotals = Object.fromEntries(
        amounts.map((expenseMinor, index) => [`category${index}`, { expenseMinor }]),
      );
      const positiveAmounts = amounts.filter((amountMinor) => amountMinor > 0);
      const slices = groupCategorySlices(listCategoryShares(categoryTotals), 7);

      assert.equal(slices.length, Math.min(positiveAmounts.length, 7));
      assert.equal(
        new Set(slices.flatMap(({ categoryIds }) => categoryIds)).size,
        positiveAmounts.length,
      );
      assert.equal(
        sumAmounts(slices),
        positiveAmounts.reduce((sum, amountMinor) => sum + amountMinor, 0),
      );
    }),
    { seed: 1 },
  );
});
