import {
  getMonth,
  getMonthRange,
  getRateIndex,
  listMonths,
  summarizeTransactions,
} from '@kinpurse/domain';

import { selectDocuments, selectWorkspace } from './selectors';
import { compileTransactionFilter } from './transactionFilter';
import { buildJsonSelect } from './transactionTable';

const SUMMARY_FIELDS = [
  'createdBy',
  'type',
  'isRefund',
  'categoryId',
  'currency',
  'splits',
  'date',
  'amountMinor',
];

const computedMonthsByChange = new WeakMap();
const checksumsByRates = new WeakMap();

export const selectConversionOptions = (state) => ({
  baseCurrency: selectWorkspace(state)?.baseCurrency ?? null,
  rates: getRateIndex(selectDocuments(state, 'exchangeRates'), { isImmutable: true }),
});

/**
 * Reads the input of `summarizeTransactions` for `filter`. SQL adds up the unsplit rows in the base
 * currency. Every other row is returned by itself, because it converts and rounds on its own.
 */
export function selectSummableRows(database, state, filter) {
  const { condition, params } = compileTransactionFilter(filter, state);
  return database.selectJson(
    buildJsonSelect(
      `SELECT createdBy, type, isRefund, categoryId, currency, splits, date,
        sum(amountMinor) AS amountMinor
      FROM transactions WHERE ${condition} AND type IN ('expense', 'income')
      GROUP BY createdBy, type, isRefund, categoryId,
        iif(currency = ?${params.length + 1} AND splits IS NULL, NULL, accountId || '/' || id)`,
      SUMMARY_FIELDS,
    ),
    [...params, selectConversionOptions(state).baseCurrency],
  );
}

function getRateChecksumsByMonth(rates) {
  if (!checksumsByRates.has(rates)) {
    const checksums = new Map();
    for (const { date, syncedAt } of rates) {
      const month = getMonth(date);
      checksums.set(month, (checksums.get(month) ?? 0) + (syncedAt % 1e10) + 1);
    }
    checksumsByRates.set(rates, checksums);
  }
  return checksumsByRates.get(rates);
}

/** Fingerprints the rates that can apply in `month`, so a new rate invalidates no earlier month. */
function selectRatesKey(state, month) {
  let checksum = 0;
  getRateChecksumsByMonth(selectDocuments(state, 'exchangeRates')).forEach((value, rateMonth) => {
    if (rateMonth <= month) checksum += value;
  });
  return `${selectWorkspace(state)?.baseCurrency}:${checksum}`;
}

async function computeMemberTotals(database, state, month) {
  const rows = await selectSummableRows(database, state, getMonthRange(month));
  return [...new Set(rows.map(({ createdBy }) => createdBy))].map((memberId) => ({
    memberId,
    ...summarizeTransactions(
      rows.filter(({ createdBy }) => createdBy === memberId),
      selectConversionOptions(state),
    ),
  }));
}

/** Returns the months computed since the transactions last changed, which queries share. */
function getComputedMonths({ transactionChange }) {
  if (!computedMonthsByChange.has(transactionChange)) {
    computedMonthsByChange.set(transactionChange, new Map());
  }
  return computedMonthsByChange.get(transactionChange);
}

async function computeMonth(database, state, month) {
  const computedMonths = getComputedMonths(state);
  const ratesKey = selectRatesKey(state, month);
  if (computedMonths.get(month)?.ratesKey !== ratesKey) {
    const memberTotals = await computeMemberTotals(database, state, month);
    computedMonths.set(month, { month, ratesKey, memberTotals, isStored: false });
  }
  return computedMonths.get(month);
}

async function storeComputedMonths(database, state) {
  const newMonths = [...getComputedMonths(state).values()].filter(({ isStored }) => !isStored);
  if (newMonths.length === 0) return;
  await database.run(
    `REPLACE INTO monthTotals
     SELECT value ->> 'month', value ->> 'ratesKey', value -> 'memberTotals' FROM json_each(?)`,
    [JSON.stringify(newMonths)],
  );
  for (const computedMonth of newMonths) computedMonth.isStored = true;
}

/**
 * Lists `{ month, memberTotals }` for the local rows of each month in the range. A month is
 * computed once, and again only after its rows, its rates or the base currency change.
 */
export async function readMemberTotalsByMonth(replica, { fromMonth, toMonth }) {
  const cachedMonths = await replica.read((database) =>
    database.selectJson(
      `SELECT json_group_object(month, json_object('ratesKey', ratesKey, 'memberTotals', json(value)))
       FROM monthTotals WHERE month BETWEEN ? AND ?`,
      [fromMonth, toMonth],
    ),
  );
  const months = listMonths(fromMonth, toMonth);
  const staleMonths = months.filter(
    (month) => cachedMonths[month]?.ratesKey !== selectRatesKey(replica.getState(), month),
  );
  // One month a task, so that input and other queries run in between.
  for (const month of staleMonths) {
    cachedMonths[month] = await replica.read((database, state) =>
      computeMonth(database, state, month),
    );
  }
  // The result does not wait for the cache, and a failed write only costs a recomputation.
  replica.read(storeComputedMonths).catch(() => {});
  return months.map((month) => ({ month, memberTotals: cachedMonths[month].memberTotals }));
}
