import { addDays, clampDate, getMonth, getMonthRange, isDateInRange } from '../dates/index.js';
import { getAllowedDateRange } from '../validation/index.js';

const DUE_HORIZON_DAY_COUNT = 30;
const ROW_FILTERS = ['categoryId', 'memberId', 'accountId', 'searchText'];

const FILTERS_BY_KIND = {
  spending: ROW_FILTERS,
  income: ROW_FILTERS,
  largest: ROW_FILTERS,
  comparison: ROW_FILTERS,
  members: ['categoryId'],
  budget: ['categoryId'],
  balance: ['accountId'],
  goals: ['goalId'],
  due: [],
  forecast: [],
  safeToSpend: [],
};

export const REPORT_KINDS = Object.keys(FILTERS_BY_KIND);

function getReportPeriod({ kind, fromDate, toDate }, today) {
  const allowedRange = getAllowedDateRange(today);
  if (kind === 'due') {
    return {
      fromDate: today,
      toDate:
        toDate >= today ? clampDate(toDate, allowedRange) : addDays(today, DUE_HORIZON_DAY_COUNT),
    };
  }
  const isCurrentOnly = ['forecast', 'safeToSpend', 'balance', 'goals'].includes(kind);
  if (isCurrentOnly || !fromDate || !toDate || fromDate > toDate)
    return getMonthRange(getMonth(today));
  if (kind === 'comparison' || kind === 'budget') {
    const date = isDateInRange(today, { fromDate, toDate }) ? today : toDate;
    return getMonthRange(getMonth(clampDate(date, allowedRange)));
  }
  return { fromDate: clampDate(fromDate, allowedRange), toDate: clampDate(toDate, allowedRange) };
}

/**
 * Returns `{ kind, fromDate, toDate, categoryId, memberId, accountId, goalId, searchText }` with the
 * period that the report covers, and with null for each filter that `fields.kind` does not support.
 */
export function buildReportQuery(fields, { today }) {
  const filters = [...ROW_FILTERS, 'goalId'].map((name) => [
    name,
    (FILTERS_BY_KIND[fields.kind].includes(name) && fields[name]) || null,
  ]);
  return { kind: fields.kind, ...getReportPeriod(fields, today), ...Object.fromEntries(filters) };
}
