import { sumValues } from '../collections/index.js';
import { shiftMonth } from '../dates/index.js';
import { divideRounded, getCurrencyDigits } from '../money/index.js';
import { getCategoryExpense } from './budgetStatus.js';

const PROPOSAL_MONTH_COUNT = 3;

/** Returns the months whose spending the limits proposed for `month` are based on. */
export function getProposalRange(month) {
  return { fromMonth: shiftMonth(month, -PROPOSAL_MONTH_COUNT), toMonth: shiftMonth(month, -1) };
}

/** Rounds up to two significant digits, and at least to a whole unit: 412.37 becomes 420. */
function roundUpLimit(amountMinor, currency) {
  const step = 10 ** Math.max(String(amountMinor).length - 2, getCurrencyDigits(currency));
  return amountMinor + ((step - (amountMinor % step)) % step);
}

/**
 * Proposes `{ category, averageMinor, limitMinor }` for each expense category with spending in
 * `monthlyTotals`, largest first. A month with no expense at all is unknown rather than zero, so it
 * does not lower the average.
 */
export function proposeBudgetLimits({ monthlyTotals, categories, baseCurrency }) {
  const recordedTotals = monthlyTotals.filter((totals) => totals.expenseMinor !== 0);
  if (recordedTotals.length === 0) return [];

  return categories
    .filter((category) => category.kind === 'expense' && !category.deleted)
    .map((category) => {
      const spentMinor = sumValues(recordedTotals, (totals) =>
        getCategoryExpense(totals, category.id),
      );
      return { category, averageMinor: divideRounded(spentMinor, recordedTotals.length) };
    })
    .filter(({ averageMinor }) => averageMinor > 0)
    .sort((left, right) => right.averageMinor - left.averageMinor)
    .map((proposal) => ({
      ...proposal,
      limitMinor: roundUpLimit(proposal.averageMinor, baseCurrency),
    }));
}
