import { listBudgetStatuses, sumBudgetStatuses } from '../budgets/index.js';
import { getMonth, getMonthRange, listMonths } from '../dates/index.js';
import { summarizeGoal } from '../goals/index.js';
import { summarizeTransactions } from '../ledger/index.js';
import {
  computeForecast,
  computeSafeToSpend,
  listUnresolvedOccurrences,
} from '../planning/index.js';
import { computePeriodTotals } from './periodTotals.js';

const MAX_DUE_ROW_COUNT = 50;

export function buildDueReport({ toDate }, { schedules, accounts, baseCurrency, rates }) {
  const bills = listUnresolvedOccurrences(schedules, { toDate, accounts }).filter(
    ({ type }) => type === 'expense',
  );
  const { expenseMinor, missingRateCount } = summarizeTransactions(bills, { baseCurrency, rates });
  const rows = bills
    .slice(0, MAX_DUE_ROW_COUNT)
    .map(({ note, categoryId, date, amountMinor, currency }) => ({
      note,
      categoryId,
      date,
      amountMinor,
      currency,
    }));
  return { amountMinor: rows.length > 0 ? expenseMinor : null, rows, missingRateCount };
}

const toPartRows = (amountsByPart) =>
  Object.entries(amountsByPart).map(([part, amountMinor]) => ({ part, amountMinor }));

export function buildForecastReport(_query, data) {
  const {
    forecastMinor,
    currentNetMinor,
    scheduledNetMinor,
    projectedSpendMinor,
    missingRateCount,
  } = computeForecast(data);
  return {
    amountMinor: forecastMinor,
    rows: toPartRows({
      currentNet: currentNetMinor,
      scheduledNet: scheduledNetMinor,
      projectedSpend: 0 - projectedSpendMinor,
    }),
    missingRateCount,
  };
}

function listGoalRows({ goals, goalContributions, today }) {
  return goals
    .filter((goal) => !goal.archived)
    .map((goal) => {
      const { savedMinor, neededThisMonthMinor, isOnTrack } = summarizeGoal(
        goal,
        goalContributions,
        { today },
      );
      return {
        goalId: goal.id,
        amountMinor: savedMinor,
        targetMinor: goal.targetAmountMinor,
        currency: goal.currency,
        neededThisMonthMinor,
        isOnTrack,
      };
    });
}

export function buildGoalsReport({ goalId }, data) {
  return {
    amountMinor: null,
    rows: listGoalRows(data).filter((row) => !goalId || row.goalId === goalId),
  };
}

export function buildSafeToSpendReport(_query, data) {
  const forecast = computeForecast(data);
  const goalNeeds = listGoalRows(data).map(({ neededThisMonthMinor, currency }) => ({
    amountMinor: neededThisMonthMinor,
    currency,
  }));
  const { totalMinor, dailyMinor, goalNeedMinor, missingRateCount } = computeSafeToSpend({
    ...data,
    forecast,
    goalNeeds,
  });
  return {
    amountMinor: totalMinor,
    dailyMinor,
    rows: toPartRows({
      currentNet: forecast.currentNetMinor,
      scheduledNet: forecast.scheduledNetMinor,
      goalNeed: 0 - goalNeedMinor,
    }),
    missingRateCount,
  };
}

export function buildBudgetReport({ fromDate, categoryId }, data) {
  const month = getMonth(fromDate);
  const monthlyTotals = listMonths(getMonth(data.range.fromDate), month).map((totalsMonth) => ({
    month: totalsMonth,
    ...computePeriodTotals(getMonthRange(totalsMonth), data),
  }));
  const statuses = listBudgetStatuses({ ...data, month, monthlyTotals }).filter(
    ({ category }) => !categoryId || category.id === categoryId,
  );
  const rows = statuses
    .filter(({ state }) => state !== 'rateMissing')
    .sort((left, right) => left.leftMinor - right.leftMinor)
    .map(({ category, spentMinor, scheduledMinor, availableMinor, leftMinor, state }) => ({
      categoryId: category.id,
      amountMinor: spentMinor,
      targetMinor: availableMinor,
      scheduledMinor,
      leftMinor,
      state,
    }));
  return {
    amountMinor: rows.length > 0 ? sumBudgetStatuses(statuses).leftMinor : null,
    rows,
    missingRateCount: monthlyTotals.at(-1).missingRateCount + statuses.length - rows.length,
  };
}
