import isDeepEqual from 'fast-deep-equal/es6';
import { useCallback, useState } from 'react';

import { createAppError } from '../appError';
import { selectIsRangeLoaded, selectLoadedFromDate } from '../database/selectors';
import { readTransactions } from '../database/transactionQueries';
import { getReplica } from '../session/stores';
import { listFilterCollections, localizeFilter } from './filterInputs';
import { getFreshQueryData } from './queryCache';
import { useQuery } from './useQuery';

const isLookupById = (filter) => Boolean(filter.ids ?? filter.transferId);

/** Keeps the identity of unchanged rows, so that memoized list rows do not render again. */
function reuseRows(previous, next) {
  if (!previous || !next) return next;
  const previousRows = new Map(previous.rows.map((row) => [row.id, row]));
  const rows = next.rows.map((row) =>
    isDeepEqual(row, previousRows.get(row.id)) ? previousRows.get(row.id) : row,
  );
  return { ...next, rows };
}

/** Reads only the rows after `getLoadedRows()`, which is falsy once those are stale. */
async function readRows(replica, filter, { limit, getLoadedRows }) {
  const loadedRows = getLoadedRows();
  if (loadedRows) {
    const offset = loadedRows.length;
    const nextRows = await readTransactions(replica, filter, { limit: limit - offset, offset });
    if (getLoadedRows() === loadedRows) return [...loadedRows, ...nextRows];
  }
  return readTransactions(replica, filter, { limit });
}

async function loadPage(replica, filter, { limit, getLoadedRows }) {
  const state = replica.getState();
  if (selectIsRangeLoaded(state, filter.fromDate)) {
    const rows = await readRows(replica, filter, { limit: limit && limit + 1, getLoadedRows });
    return { rows: rows.slice(0, limit), hasMore: rows.length > limit };
  }
  // History downloads newest first, so the start of a list, or a row found by id, is already final.
  if (!limit && !isLookupById(filter)) return undefined;
  const fromDate = selectLoadedFromDate(state);
  const rows = await readTransactions(replica, { ...filter, fromDate }, { limit });
  return rows.length > 0 ? { rows, hasMore: Boolean(limit) } : undefined;
}

/**
 * Lists the rows that match `filter`, newest first, as `{ data, error, retry, hasMore, loadMore }`.
 * `limit` is the page size. With `keepPreviousData`, the last filter's rows stay until the new
 * filter's arrive.
 */
export function useTransactions(filter = {}, { limit: pageSize, keepPreviousData = false } = {}) {
  const filterKey = JSON.stringify(filter);
  const [extension, setExtension] = useState(null);
  const [previous, setPrevious] = useState(null);
  const limit = extension?.filterKey === filterKey ? extension.limit : pageSize;
  const getKey = (rowLimit) => ['transactions', filter, rowLimit];
  const getLoadedRows = () => limit > pageSize && getFreshQueryData(getKey(limit - pageSize))?.rows;

  const { data, error, retry } = useQuery(getKey(limit), {
    fromDate: filter.fromDate,
    toDate: filter.toDate,
    isUrgent: Boolean(limit),
    selectInputs: (state) => [
      selectIsRangeLoaded(state, filter.fromDate) || selectLoadedFromDate(state),
      ...listFilterCollections(filter).map((name) => state.collections[name]),
    ],
    load: (replica) => loadPage(replica, localizeFilter(filter), { limit, getLoadedRows }),
    reconcile: (lastPage, nextPage) => reuseRows(lastPage ?? previous?.data, nextPage),
  });

  if (data && data !== previous?.data) setPrevious({ filterKey, data });
  const usesPreviousData = !error && (keepPreviousData || previous?.filterKey === filterKey);
  const page = data ?? (usesPreviousData && pageSize ? previous?.data : undefined);

  const canLoadMore = Boolean(data?.hasMore) && data.rows.length === limit;
  const loadMore = useCallback(() => {
    if (canLoadMore) setExtension({ filterKey, limit: limit + pageSize });
  }, [canLoadMore, filterKey, limit, pageSize]);

  return { data: page?.rows, error, retry, hasMore: page?.hasMore ?? false, loadMore };
}

/** Reads the rows once. Unless `allowPartial`, throws if their range is still downloading. */
export async function queryTransactions(
  filter = {},
  { limit, allowPartial = isLookupById(filter) } = {},
) {
  const replica = getReplica();
  if (!allowPartial && !selectIsRangeLoaded(replica.getState(), filter.fromDate)) {
    throw createAppError('sync.downloading');
  }
  return readTransactions(replica, localizeFilter(filter), { limit });
}
