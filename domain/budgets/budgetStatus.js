import { countDaysBetween, getMonth, getMonthRange, listMonths } from '../dates/index.js';
import { convertAmount, getRateIndex } from '../money/index.js';
import { summarizeSharedOccurrences } from '../planning/index.js';
import { findBudget, findRolloverStart } from './budgetHistory.js';

/** Converts a limit at the latest rate on or before the last day of `month`, or returns `null`. */
function convertBudgetLimit(budget, { month, baseCurrency, rates }) {
  if (budget.currency === baseCurrency) return budget.limitMinor;
  return convertAmount(budget.limitMinor, {
    fromCurrency: budget.currency,
    toCurrency: baseCurrency,
    date: getMonthRange(month).toDate,
    rates,
  });
}

export function getCategoryExpense(totals, categoryId) {
  return totals?.categoryTotals[categoryId]?.expenseMinor ?? 0;
}

/** Adds what earlier months left or overspent. A month whose limit has no rate is left out. */
function computeRollover(categoryId, { month, budgets, totalsByMonth, baseCurrency, rates }) {
  const startMonth = findRolloverStart(budgets, { categoryId, month });
  let rolloverMinor = 0;
  for (const pastMonth of listMonths(startMonth, month).slice(0, -1)) {
    const budget = findBudget(budgets, { categoryId, month: pastMonth });
    const limitMinor = convertBudgetLimit(budget, { month: pastMonth, baseCurrency, rates });
    if (limitMinor === null) continue;
    rolloverMinor += limitMinor - getCategoryExpense(totalsByMonth.get(pastMonth), categoryId);
  }
  return rolloverMinor;
}

function deriveStatus(amounts) {
  const availableMinor = amounts.limitMinor + amounts.rolloverMinor;
  const leftMinor = availableMinor - amounts.spentMinor - amounts.scheduledMinor;
  let state = 'within';
  if (leftMinor < 0) state = amounts.spentMinor > availableMinor ? 'over' : 'atRisk';
  return { ...amounts, availableMinor, leftMinor, state };
}

const MISSING_RATE_STATUS = { availableMinor: null, leftMinor: null, state: 'rateMissing' };

/**
 * Lists the status of each of `categories` that has a budget in `month`.
 *
 * `options` is `{ month, budgets, categories, monthlyTotals, schedules, accounts, baseCurrency,
 * rates }`. `monthlyTotals` holds the household's `{ month, categoryTotals }` from
 * `getBudgetHistoryStart` through `month`.
 *
 * A status is `{ category, budget, limitMinor, rolloverMinor, availableMinor, spentMinor,
 * scheduledMinor, leftMinor, state }` in `baseCurrency`. `state` is `within`, `atRisk` (scheduled
 * bills will exceed the budget), `over`, or `rateMissing` (the limit cannot be converted).
 */
export function listBudgetStatuses(options) {
  const { month, budgets, categories, monthlyTotals } = options;
  const totalsByMonth = new Map(monthlyTotals.map((totals) => [totals.month, totals]));
  const indexedOptions = { ...options, totalsByMonth, rates: getRateIndex(options.rates) };
  const scheduledTotals = summarizeSharedOccurrences(indexedOptions);

  return categories.flatMap((category) => {
    const budget = findBudget(budgets, { categoryId: category.id, month });
    if (!budget || category.deleted) return [];
    const amounts = {
      limitMinor: convertBudgetLimit(budget, indexedOptions),
      rolloverMinor: computeRollover(category.id, indexedOptions),
      spentMinor: getCategoryExpense(totalsByMonth.get(month), category.id),
      scheduledMinor: getCategoryExpense(scheduledTotals, category.id),
    };
    const status = amounts.limitMinor === null ? MISSING_RATE_STATUS : deriveStatus(amounts);
    return [{ category, budget, ...amounts, ...status }];
  });
}

/** Adds `statuses` into one status with no category, leaving out limits that have no rate. */
export function sumBudgetStatuses(statuses) {
  const amounts = { limitMinor: 0, rolloverMinor: 0, spentMinor: 0, scheduledMinor: 0 };
  for (const status of statuses) {
    if (status.limitMinor === null) continue;
    for (const field of Object.keys(amounts)) amounts[field] += status[field];
  }
  return deriveStatus(amounts);
}

/** Returns the elapsed fraction of `month`, today included, or `null` for any other month. */
export function getMonthPace(month, today) {
  if (getMonth(today) !== month) return null;
  const { fromDate, toDate } = getMonthRange(month);
  return (countDaysBetween(fromDate, today) + 1) / (countDaysBetween(fromDate, toDate) + 1);
}
