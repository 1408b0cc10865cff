import { shiftMonth } from '../dates/index.js';

export function getBudgetId(categoryId, fromMonth) {
  return `${categoryId}_${fromMonth}`;
}

/** Returns the budget document in force for `categoryId` in `month`, or `null` for no limit. */
export function findBudget(budgets, { categoryId, month }) {
  let latestBudget = null;
  for (const budget of budgets) {
    if (budget.deleted || budget.categoryId !== categoryId || budget.fromMonth > month) continue;
    if (!latestBudget || budget.fromMonth > latestBudget.fromMonth) latestBudget = budget;
  }
  return latestBudget?.limitMinor === null ? null : latestBudget;
}

/**
 * Returns the first month of the unbroken run of rollover months that ends in `month`, or `month`
 * itself if nothing rolls over into it.
 */
export function findRolloverStart(budgets, { categoryId, month }) {
  let startMonth = month;
  let budget = findBudget(budgets, { categoryId, month });
  while (budget?.rollover) {
    startMonth = budget.fromMonth;
    budget = findBudget(budgets, { categoryId, month: shiftMonth(startMonth, -1) });
  }
  return startMonth;
}

/** Returns the first month whose totals `listBudgetStatuses` needs for `month`. */
export function getBudgetHistoryStart(budgets, month) {
  return [...new Set(budgets.map((budget) => budget.categoryId))]
    .map((categoryId) => findRolloverStart(budgets, { categoryId, month }))
    .reduce((earliest, startMonth) => (startMonth < earliest ? startMonth : earliest), month);
}
