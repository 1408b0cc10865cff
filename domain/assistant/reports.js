import { getBudgetHistoryStart } from '../budgets/index.js';
import { getMonth } from '../dates/index.js';
import { getRateIndex } from '../money/index.js';
import { getForecastRange } from '../planning/index.js';
import {
  buildBudgetReport,
  buildDueReport,
  buildForecastReport,
  buildGoalsReport,
  buildSafeToSpendReport,
} from './planningReports.js';
import {
  buildComparisonReport,
  buildLargestReport,
  buildMembersReport,
  buildTotalReport,
  getPreviousMonthRange,
} from './totalsReports.js';

const TOTALS_SOURCES = ['transactions', 'accountSummaries', 'rates'];
const FORECAST_SOURCES = [...TOTALS_SOURCES, 'schedules', 'firstTransactionDate'];

const buildBalanceReport = ({ accountId }, { balances }) => ({
  amountMinor: null,
  rows: balances.filter((row) => !accountId || row.accountId === accountId),
});

const REPORTS = {
  spending: { build: buildTotalReport, sources: TOTALS_SOURCES },
  income: { build: buildTotalReport, sources: TOTALS_SOURCES },
  comparison: { build: buildComparisonReport, sources: TOTALS_SOURCES },
  members: { build: buildMembersReport, sources: TOTALS_SOURCES },
  largest: { build: buildLargestReport, sources: TOTALS_SOURCES },
  budget: { build: buildBudgetReport, sources: [...TOTALS_SOURCES, 'schedules'] },
  due: { build: buildDueReport, sources: ['schedules', 'rates'] },
  forecast: { build: buildForecastReport, sources: FORECAST_SOURCES },
  safeToSpend: {
    build: buildSafeToSpendReport,
    sources: [...FORECAST_SOURCES, 'goalContributions'],
  },
  goals: { build: buildGoalsReport, sources: ['goalContributions'] },
  balance: { build: buildBalanceReport, sources: ['balances'] },
};

/** Lists the fields of `data` that `buildReport` reads for `query`, beyond the household's lists. */
export const listReportSources = (query) => REPORTS[query.kind].sources;

/** Returns the dates of the transactions that `query` depends on. */
export function getReportRange({ kind, fromDate, toDate }, { today, budgets }) {
  if (kind === 'forecast' || kind === 'safeToSpend') return getForecastRange(today);
  if (kind === 'comparison')
    return { fromDate: getPreviousMonthRange({ fromDate }).fromDate, toDate };
  if (kind === 'budget')
    return { fromDate: `${getBudgetHistoryStart(budgets, getMonth(fromDate))}-01`, toDate };
  return { fromDate, toDate };
}

/**
 * Answers `query` with `{ query, currency, amountMinor, rows, missingRateCount, omitsPrivate }`.
 * `amountMinor` is the headline figure, or null if the report is only a list.
 *
 * @param data `{ today, baseCurrency, accounts, categories, members, goals, budgets, range }`, and
 *   the sources that `listReportSources` names, covering `range`.
 */
export function buildReport(query, data) {
  return {
    query,
    currency: data.baseCurrency,
    missingRateCount: 0,
    omitsPrivate: false,
    ...REPORTS[query.kind].build(query, { ...data, rates: getRateIndex(data.rates) }),
  };
}
