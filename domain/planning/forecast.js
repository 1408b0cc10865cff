import { sumValues } from '../collections/index.js';
import {
  addDays,
  countDaysBetween,
  findDateRange,
  getMonth,
  getMonthRange,
  isDateInRange,
} from '../dates/index.js';
import { isIncomeOrExpense, summarizeTransactions } from '../ledger/index.js';
import { scaleAmount } from '../money/index.js';
import { listUnresolvedOccurrences } from './occurrences.js';

const MIN_HISTORY_DAYS = 30;
const MAX_HISTORY_DAYS = 90;

/** Returns the dates of the transactions that `computeForecast` needs on `today`. */
export function getForecastRange(today) {
  return {
    fromDate: addDays(today, 1 - MAX_HISTORY_DAYS),
    toDate: getMonthRange(getMonth(today)).toDate,
  };
}

const selectDated = (rows, range) => rows.filter(({ date }) => isDateInRange(date, range));

const sumField = (items, field) => sumValues(items, (item) => item[field]);

const findEarliestDate = (dates) => findDateRange(dates).fromDate;

/** Tells whether `transaction` is a payment of the same bill from before `schedule` existed. */
function precedesSchedule(
  transaction,
  { template, startDate, deleted, accountId = template.accountId },
) {
  return (
    !deleted &&
    // A transfer stored under its private destination is unknown to the other members.
    accountId === template.accountId &&
    transaction.date < startDate &&
    transaction.accountId === template.accountId &&
    (transaction.categoryId ?? null) === (template.categoryId ?? null) &&
    (transaction.amountMinor === template.amountMinor ||
      (Boolean(template.note) && transaction.note === template.note))
  );
}

function isDiscretionary(transaction, schedules) {
  return (
    transaction.type === 'expense' &&
    !transaction.scheduleId &&
    !schedules.some((schedule) => precedesSchedule(transaction, schedule))
  );
}

/**
 * Lists the unposted occurrences in `month`. A posted row can sync before its schedule's progress
 * does, so an occurrence whose id is in `transactions` counts as posted.
 */
export function listUnpostedOccurrences({ month, transactions = [], schedules = [], accounts }) {
  const range = getMonthRange(month);
  const postedIds = new Set(transactions.filter((row) => row.scheduleId).map((row) => row.id));
  return listUnresolvedOccurrences(schedules, { ...range, accounts }).filter(
    ({ id }) => !postedIds.has(id),
  );
}

/** Computes the forecast's inputs that add up across accounts, from rows and schedules. */
function computeForecastTotals(options) {
  const { today, transactions = [], schedules = [], baseCurrency, rates } = options;
  const occurrences = listUnpostedOccurrences({ ...options, month: getMonth(today) });
  const scheduled = summarizeTransactions(occurrences, { baseCurrency, rates });
  const historyRange = { fromDate: getForecastRange(today).fromDate, toDate: today };
  const discretionary = summarizeTransactions(
    selectDated(transactions, historyRange).filter((row) => isDiscretionary(row, schedules)),
    { baseCurrency, rates },
  );
  return {
    scheduledIncomeMinor: scheduled.incomeMinor,
    scheduledExpenseMinor: scheduled.expenseMinor,
    missingRateCount: scheduled.missingRateCount,
    discretionarySpendMinor: discretionary.expenseMinor,
    firstTransactionDate:
      options.firstTransactionDate ??
      findEarliestDate(
        transactions.filter((row) => !row.deleted && isIncomeOrExpense(row)).map((row) => row.date),
      ),
  };
}

/**
 * Builds the `accountSummaries/{accountId}_forecast` document, which replaces the rows and
 * schedules of a private `account` in other members' forecasts. The other options are those of
 * `computeForecast`, limited to that account.
 */
export function buildForecastSummary({ account, asOfDate, ...options }) {
  return {
    kind: 'forecast',
    accountId: account.id,
    baseCurrency: options.baseCurrency,
    asOfDate,
    ...computeForecastTotals({ ...options, today: asOfDate, accounts: [account] }),
  };
}

function selectSummaries({ accountSummaries, baseCurrency }, kind) {
  return (accountSummaries ?? []).filter(
    (summary) => summary.kind === kind && summary.baseCurrency === baseCurrency && !summary.deleted,
  );
}

/** Totals the rows and account summaries of `month`, rows dated after today included. */
export function computeMonthNet({ month, transactions = [], ...options }) {
  const { baseCurrency, rates } = options;
  const totalsList = [
    summarizeTransactions(selectDated(transactions, getMonthRange(month)), { baseCurrency, rates }),
    ...selectSummaries(options, 'month').filter((summary) => summary.month === month),
  ];
  return {
    incomeMinor: sumField(totalsList, 'incomeMinor'),
    netMinor: sumField(totalsList, 'incomeMinor') - sumField(totalsList, 'expenseMinor'),
    missingRateCount: sumField(totalsList, 'missingRateCount'),
  };
}

/** A summary built in another month still has usable history, but the wrong month's schedules. */
function discardStaleSchedules(summary, month) {
  if (getMonth(summary.asOfDate) === month) return summary;
  return { ...summary, scheduledIncomeMinor: 0, scheduledExpenseMinor: 0, missingRateCount: 0 };
}

/**
 * Projects the net of the month that contains `today`, as docs/calculations.md defines it.
 *
 * `options` is `{ today, transactions, schedules, baseCurrency, rates }` and optionally:
 * - `accountSummaries`: those of other members' private accounts (`selectCountedSummaries`).
 * - `firstTransactionDate`: needed if `transactions` holds only `getForecastRange(today)`.
 * - `accounts`: leaves out the occurrences of paused schedules.
 */
export function computeForecast(options) {
  const { today } = options;
  const month = getMonth(today);
  const monthNet = computeMonthNet({ ...options, month });
  const totalsList = [
    computeForecastTotals(options),
    ...selectSummaries(options, 'forecast').map((summary) => discardStaleSchedules(summary, month)),
  ];

  const scheduledIncomeMinor = sumField(totalsList, 'scheduledIncomeMinor');
  const scheduledExpenseMinor = sumField(totalsList, 'scheduledExpenseMinor');
  const scheduledNetMinor = scheduledIncomeMinor - scheduledExpenseMinor;

  const firstDate = findEarliestDate(totalsList.map((totals) => totals.firstTransactionDate));
  const recordedDayCount = firstDate ? Math.max(0, countDaysBetween(firstDate, today) + 1) : 0;
  const historyDayCount = Math.min(MAX_HISTORY_DAYS, Math.max(MIN_HISTORY_DAYS, recordedDayCount));
  const remainingDayCount = countDaysBetween(today, getMonthRange(month).toDate);
  const discretionarySpendMinor = Math.max(0, sumField(totalsList, 'discretionarySpendMinor'));
  const projectedSpendMinor = scaleAmount(
    discretionarySpendMinor,
    remainingDayCount,
    historyDayCount,
  );

  return {
    forecastMinor: monthNet.netMinor + scheduledNetMinor - projectedSpendMinor,
    currentNetMinor: monthNet.netMinor,
    scheduledNetMinor,
    projectedSpendMinor,
    currentIncomeMinor: monthNet.incomeMinor,
    scheduledIncomeMinor,
    scheduledExpenseMinor,
    discretionarySpendMinor,
    historyDayCount,
    recordedDayCount,
    remainingDayCount,
    missingRateCount: monthNet.missingRateCount + sumField(totalsList, 'missingRateCount'),
  };
}
