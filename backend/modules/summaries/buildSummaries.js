import {
  buildForecastSummary,
  getForecastRange,
  getMonth,
  getSchedulesPath,
  getTransactionsPath,
  groupItems,
  isDateInRange,
  isIncomeOrExpense,
  summarizeTransactions,
} from '@kinpurse/domain';
import { selectFirstEntry } from '../../shared/index.js';
import { listDocumentsInRanges, loadRateIndex } from './rangeQueries.js';
import { getSummaryId } from './summaryPaths.js';

function buildMonthSummaries(rows, ranges, { account, baseCurrency, rates }) {
  const countedRows = rows.filter(
    (row) => isIncomeOrExpense(row) && ranges.some((range) => isDateInRange(row.date, range)),
  );
  return [...groupItems(countedRows, ({ date }) => getMonth(date))].map(([month, monthRows]) => ({
    id: getSummaryId(account.id, month),
    kind: 'month',
    accountId: account.id,
    baseCurrency,
    month,
    ...summarizeTransactions(monthRows, { baseCurrency, rates }),
  }));
}

/** Builds the forecast summary of `account`, and its month summaries in `monthRanges`. */
export async function buildSummaries(context, { account, baseCurrency, asOfDate, monthRanges }) {
  const { store, workspaceId } = context;
  const transactionsPath = getTransactionsPath(workspaceId, account.id);
  const ranges = [getForecastRange(asOfDate), ...monthRanges];

  const [rows, rates, schedules, [firstRow]] = await Promise.all([
    listDocumentsInRanges(store, transactionsPath, ranges),
    account.currency === baseCurrency ? [] : loadRateIndex(context, ranges),
    store.listDocuments(getSchedulesPath(workspaceId, account.id)),
    store.listDocuments(transactionsPath, selectFirstEntry),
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
    ...buildMonthSummaries(rows, monthRanges, options),
  ];
}
