import { compareText } from '../collections/index.js';
import { sumAmounts } from '../money/index.js';

/**
 * Lists the categories with expenses as `{ categoryId, amountMinor, share }`, largest first.
 * `share` is the ratio to the sum of the positive ones, or `null` where refunds exceed expenses.
 */
export function listCategoryShares(categoryTotals) {
  const categories = Object.entries(categoryTotals)
    .map(([categoryId, { expenseMinor }]) => ({ categoryId, amountMinor: expenseMinor }))
    .filter(({ amountMinor }) => amountMinor !== 0)
    .sort(
      (left, right) =>
        right.amountMinor - left.amountMinor || compareText(left.categoryId, right.categoryId),
    );
  const positiveTotalMinor = sumAmounts(categories.filter(({ amountMinor }) => amountMinor > 0));
  return categories.map((category) => ({
    ...category,
    share: category.amountMinor > 0 ? category.amountMinor / positiveTotalMinor : null,
  }));
}

/**
 * Limits the positive entries of `categoryShares` to `maxSliceCount` slices of
 * `{ categoryIds, amountMinor }`, merging the smallest into the last one.
 */
export function groupCategorySlices(categoryShares, maxSliceCount) {
  const positiveShares = categoryShares.filter(({ share }) => share !== null);
  return positiveShares.slice(0, maxSliceCount).map((categoryShare, index) => {
    const group = index === maxSliceCount - 1 ? positiveShares.slice(index) : [categoryShare];
    return {
      categoryIds: group.map(({ categoryId }) => categoryId),
      amountMinor: sumAmounts(group),
    };
  });
}
