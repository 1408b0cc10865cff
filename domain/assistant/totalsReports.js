import { sumValues } from '../collections/index.js';
import { clampDate, getMonth, getMonthRange, listMonths, shiftMonth } from '../dates/index.js';
import { listBaseParts } from '../ledger/index.js';
import {
  computePeriodTotals,
  selectOverlappingSummaries,
  selectReportRows,
} from './periodTotals.js';

const LARGEST_EXPENSE_COUNT = 5;

const sortByAmount = (rows) =>
  rows
    .filter(({ amountMinor }) => amountMinor !== 0)
    .sort((left, right) => right.amountMinor - left.amountMinor);

export const getPreviousMonthRange = ({ fromDate }) =>
  getMonthRange(shiftMonth(getMonth(fromDate), -1));

function measurePeriod(query, data) {
  const field = query.kind === 'income' ? 'incomeMinor' : 'expenseMinor';
  const { categoryTotals, missingRateCount, omitsPrivate, ...totals } = computePeriodTotals(
    query,
    data,
  );
  return {
    amountMinor: (query.categoryId ? categoryTotals[query.categoryId] : totals)?.[field] ?? 0,
    rows: sortByAmount(
      Object.entries(categoryTotals).map(([categoryId, total]) => ({
        categoryId,
        amountMinor: total[field],
      })),
    ),
    missingRateCount,
    omitsPrivate,
  };
}

/** Its rows are the categories, or the months when the query names one category or merchant. */
export function buildTotalReport(query, data) {
  const report = measurePeriod(query, data);
  if (!query.categoryId && !query.searchText) return report;
  const rows = listMonths(
    getMonth(query.fromDate),
    getMonth([query.toDate, data.today].sort()[0]),
  ).map((month) => {
    const range = getMonthRange(month);
    const fromDate = clampDate(range.fromDate, query);
    const toDate = clampDate(range.toDate, query);
    return { month, amountMinor: measurePeriod({ ...query, fromDate, toDate }, data).amountMinor };
  });
  return { ...report, rows: rows.length > 1 ? rows : [] };
}

export function buildComparisonReport(query, data) {
  const queries = [{ ...query, ...getPreviousMonthRange(query) }, query];
  const [previous, current] = queries.map((monthQuery) => ({
    month: getMonth(monthQuery.fromDate),
    ...measurePeriod(monthQuery, data),
  }));
  return {
    amountMinor: current.amountMinor,
    differenceMinor: current.amountMinor - previous.amountMinor,
    rows: [previous, current].map(({ month, amountMinor }) => ({ month, amountMinor })),
    missingRateCount: previous.missingRateCount + current.missingRateCount,
    omitsPrivate: previous.omitsPrivate || current.omitsPrivate,
  };
}

export function buildMembersReport(query, data) {
  const rows = data.members.map(({ id: memberId }) => ({
    memberId,
    amountMinor: measurePeriod({ ...query, memberId }, data).amountMinor,
  }));
  return { ...measurePeriod(query, data), rows: sortByAmount(rows) };
}

export function buildLargestReport(query, data) {
  const expenses = selectReportRows(query, data)
    .filter((row) => row.type === 'expense' && !row.isRefund)
    .map((row) => ({ row, parts: listBaseParts(row, data) }));
  const rows = expenses.map(({ row: { id, note, date, categoryId }, parts }) => ({
    transactionId: id,
    note,
    date,
    categoryId: query.categoryId ?? categoryId,
    amountMinor: sumValues(
      (parts ?? []).filter((part) => !query.categoryId || part.categoryId === query.categoryId),
      (part) => part.amountBaseMinor,
    ),
  }));
  return {
    amountMinor: null,
    rows: sortByAmount(rows).slice(0, LARGEST_EXPENSE_COUNT),
    missingRateCount: expenses.filter(({ parts }) => !parts).length,
    omitsPrivate: selectOverlappingSummaries(query, data).length > 0,
  };
}
