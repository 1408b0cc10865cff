import { UNCATEGORIZED_ID } from '../ledger/index.js';
import { divideRounded } from '../money/index.js';

const MIN_HISTORY_MONTH_COUNT = 3;
const MIN_INCREASE_PERCENT = 40;
// Relative to the usual monthly expenses, so that the threshold needs no value for each currency.
const MIN_EXCESS_PERCENT = 2;

function computeMedian(amounts) {
  const sortedAmounts = [...amounts].sort((left, right) => left - right);
  const middleIndex = (sortedAmounts.length - 1) / 2;
  return divideRounded(
    sortedAmounts[Math.floor(middleIndex)] + sortedAmounts[Math.ceil(middleIndex)],
    2,
  );
}

/**
 * Finds the categories whose expenses in `totals` are well above their median over
 * `previousTotals`. A month without any expense is unknown rather than zero, and is ignored.
 *
 * Returns `{ categoryId, amountMinor, usualMinor, excessMinor }`, largest excess first.
 */
export function findCategorySpikes(totals, previousTotals) {
  const history = previousTotals.filter(({ expenseMinor }) => expenseMinor > 0);
  if (history.length < MIN_HISTORY_MONTH_COUNT) return [];
  const usualTotalMinor = computeMedian(history.map(({ expenseMinor }) => expenseMinor));

  return Object.entries(totals.categoryTotals)
    .filter(([categoryId]) => categoryId !== UNCATEGORIZED_ID)
    .map(([categoryId, { expenseMinor: amountMinor }]) => {
      const usualMinor = computeMedian(
        history.map(({ categoryTotals }) => categoryTotals[categoryId]?.expenseMinor ?? 0),
      );
      return { categoryId, amountMinor, usualMinor, excessMinor: amountMinor - usualMinor };
    })
    .filter(
      ({ usualMinor, excessMinor }) =>
        usualMinor > 0 &&
        excessMinor * 100 >= usualMinor * MIN_INCREASE_PERCENT &&
        excessMinor * 100 >= usualTotalMinor * MIN_EXCESS_PERCENT,
    )
    .sort((left, right) => right.excessMinor - left.excessMinor);
}
