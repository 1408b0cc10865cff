import { getMonthRange, isDateInRange } from '../dates/index.js';
import {
  findAccount,
  foldText,
  isIncomeOrExpense,
  mergeTotals,
  summarizeTransactions,
} from '../ledger/index.js';

/** Selects the income and expense rows that match every filter of `query` except its category. */
export function selectReportRows(
  { fromDate, toDate, memberId, accountId, searchText },
  { transactions },
) {
  return transactions.filter(
    (row) =>
      isIncomeOrExpense(row) &&
      isDateInRange(row.date, { fromDate, toDate }) &&
      (!memberId || row.createdBy === memberId) &&
      (!accountId || row.accountId === accountId) &&
      (!searchText || foldText(row.note).includes(foldText(searchText))),
  );
}

/** Selects the summaries of other members' private accounts that overlap the period of `query`. */
export function selectOverlappingSummaries(
  { fromDate, toDate, memberId, accountId },
  { accountSummaries, accounts },
) {
  return accountSummaries.filter((summary) => {
    if (summary.kind !== 'month' || accountId) return false;
    const range = getMonthRange(summary.month);
    const matchesMember =
      !memberId || findAccount(accounts, summary.accountId).ownerUserId === memberId;
    return matchesMember && range.fromDate <= toDate && range.toDate >= fromDate;
  });
}

/**
 * Totals the period of `query` as the screens do: readable rows plus other members' summaries. A
 * summary covers a whole month and has no notes, so `omitsPrivate` tells when one had to be left out.
 */
export function computePeriodTotals(query, data) {
  const { baseCurrency, rates, categories } = data;
  const summaries = selectOverlappingSummaries(query, data);
  const countedSummaries = summaries.filter((summary) => {
    const range = getMonthRange(summary.month);
    return !query.searchText && range.fromDate >= query.fromDate && range.toDate <= query.toDate;
  });
  const rowTotals = summarizeTransactions(selectReportRows(query, data), { baseCurrency, rates });
  return {
    ...mergeTotals([rowTotals, ...countedSummaries], {
      categoryIds: categories.map(({ id }) => id),
    }),
    omitsPrivate: countedSummaries.length < summaries.length,
  };
}
