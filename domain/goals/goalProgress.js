import { groupItems } from '../collections/index.js';
import { compareChronologically, getMonth, listMonths, shiftMonth } from '../dates/index.js';
import { scaleAmount, sumAmounts } from '../money/index.js';

const NO_PACE = { monthlyNeededMinor: null, neededThisMonthMinor: 0, isOnTrack: null };

const countMonths = (fromDate, toDate) => listMonths(getMonth(fromDate), getMonth(toDate)).length;

/** Rounds up, so that equal payments reach the total by the last one. */
const divideRoundingUp = (amountMinor, count) =>
  Number((BigInt(amountMinor) + BigInt(count - 1)) / BigInt(count));

/** Returns the contributions to `goal`, newest first. */
export function listGoalContributions(goal, contributions) {
  return contributions
    .filter(({ goalId }) => goalId === goal.id)
    .sort((left, right) => compareChronologically(right, left));
}

function computePace(goal, contributions, { today, savedMinor }) {
  const { targetAmountMinor, startDate, deadline } = goal;
  if (deadline < today) return { ...NO_PACE, isOnTrack: false };

  const monthCount = countMonths(today, deadline);
  const earlierContributions = contributions.filter(({ date }) => getMonth(date) < getMonth(today));
  // Taking the lower balance spreads this month's net withdrawal over all remaining months.
  const openingMinor = Math.min(sumAmounts(earlierContributions), savedMinor);
  const monthShareMinor = divideRoundingUp(targetAmountMinor - openingMinor, monthCount);
  const neededThisMonthMinor = Math.max(0, monthShareMinor - (savedMinor - openingMinor));

  const totalMonthCount = Math.max(monthCount, countMonths(startDate, deadline));
  const expectedMinor = scaleAmount(
    targetAmountMinor,
    totalMonthCount - monthCount,
    totalMonthCount,
  );
  return {
    neededThisMonthMinor,
    monthlyNeededMinor:
      neededThisMonthMinor > 0
        ? monthShareMinor
        : divideRoundingUp(targetAmountMinor - savedMinor, monthCount - 1),
    isOnTrack: savedMinor >= expectedMinor,
  };
}

/**
 * Derives a goal's status and pace. `contributions` may include those of other goals. The pace
 * fields are set only for an active goal with a deadline.
 */
export function summarizeGoal(goal, contributions, { today }) {
  const goalContributions = contributions.filter(({ goalId }) => goalId === goal.id);
  const savedMinor = sumAmounts(goalContributions);
  const remainingMinor = Math.max(0, goal.targetAmountMinor - savedMinor);
  const status = goal.archived ? 'archived' : remainingMinor === 0 ? 'reached' : 'active';
  const countedMinor = Math.max(0, goal.targetAmountMinor - remainingMinor);
  return {
    savedMinor,
    remainingMinor,
    status,
    progress: countedMinor / goal.targetAmountMinor,
    // Rounded down, so that 100 always means reached.
    percent: Math.floor((100 * countedMinor) / goal.targetAmountMinor),
    ...(status === 'active' && goal.deadline
      ? computePace(goal, goalContributions, { today, savedMinor })
      : NO_PACE),
  };
}

/** Returns `{ month, savedMinor }` from the month before the first contribution through today's. */
export function listGoalBalances(goal, contributions, { today }) {
  const history = listGoalContributions(goal, contributions);
  if (history.length === 0) return [];
  const months = listMonths(shiftMonth(getMonth(history.at(-1).date), -1), getMonth(today));
  return months.map((month) => ({
    month,
    savedMinor: sumAmounts(history.filter(({ date }) => getMonth(date) <= month)),
  }));
}

/** Returns each contributor's net `{ userId, totalMinor }`, largest first. */
export function listContributorTotals(contributions) {
  return [...groupItems(contributions, ({ createdBy }) => createdBy)]
    .map(([userId, ownContributions]) => ({ userId, totalMinor: sumAmounts(ownContributions) }))
    .sort((left, right) => right.totalMinor - left.totalMinor);
}
