import {
  buildForecastSummary,
  getForecastRange,
  getMonth,
  getSchedulesPath,
  getTransactionsPath,
  isIncomeOrExpense,
  summarizeTransactions,
} from '@kinpurse/domain';
import { listDocumentsInRanges, listRatesForRanges } from './rangeQueries.js';

export const getSummaryId = (accountId, suffix) => `${accountId}_${suffix}`;

function buildMonthSummaries(rows, { fromDate, toDate }, { account, baseCurrency, rates }) {
  const rowsByMonth = {};
  for (const row of rows.filter(isIncomeOrExpense)) {
    if (row.date < fromDate || row.date > toDate) continue;
    (rowsByMonth[getMonth(row.date)] ??= []).push(row);
  }
  return Object.entries(rowsByMonth).map(([month, monthRows]) => ({
    id: getSummaryId(account.id, month),
    kind: 'month',
    accountId: account.id,
    baseCurrency,
    month,
    ...summarizeTransactions(monthRows, { baseCurrency, rates }),
  }));
}

/** Builds the forecast summary of `account`, and its month summaries in `monthsRange`, if any. */
export async function buildSummaries(context, { account, baseCurrency, asOfDate, monthsRange }) {
  const { store, workspaceId } = context;
  const transactionsPath = getTransactionsPath(workspaceId, account.id);
  const forecastRange = getForecastRange(asOfDate);
  const ranges = [forecastRange, monthsRange].filter(Boolean);

  const [rows, rates, schedules, [firstRow]] = await Promise.all([
    listDocumentsInRanges(store, transactionsPath, ranges),
    account.currency === baseCurrency ? [] : listRatesForRanges(context, ranges),
    store.listDocuments(getSchedulesPath(workspaceId, account.id)),
    store.listDocuments(transactionsPath, (query) =>
      query.where('type', 'in', ['expense', 'income']).orderBy('date').limit(1),
    ),
  ]);

  const options = { account, baseCurrency, rates };
  const forecastSummary = buildForecastSummary({
    ...options,
    asOfDate,
    schedules,
    transactions: rows,
    firstTransactionDate: firstRow?.date ?? null,
  });
  return [
    { ...forecastSummary, id: getSummaryId(account.id, 'forecast') },
    ...(monthsRange ? buildMonthSummaries(rows, monthsRange, options) : []),
  ];
}
