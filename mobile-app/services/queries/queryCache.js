import { getMonth } from '@kinpurse/domain';
import isDeepEqual from 'fast-deep-equal/es6';
import { shallow } from 'zustand/vanilla/shallow';

import { getReplica, replicaStore } from '../session/stores';

const EMPTY_SNAPSHOT = { data: undefined, error: null };
const MAX_INACTIVE_QUERY_COUNT = 50;
const FIRST_RESULTS_TIMEOUT_MS = 1000;

// Long enough for a list to paint a saved row before the totals behind it are recomputed.
const DEFERRED_REFRESH_DELAY_MS = 40;

const queriesByKey = new Map();
const activeQueries = new Set();
let runningQueryCount = 0;
let onIdle = null;

function isRangeAffected({ months, affectsAllMonths }, { fromDate, toDate }) {
  const isInRange = (month) =>
    (!fromDate || month >= getMonth(fromDate)) && (!toDate || month <= getMonth(toDate));
  return affectsAllMonths || [...months].some(isInRange);
}

function createQuery(definition) {
  const { load, selectInputs, reconcile = (_previous, next) => next } = definition;
  const listeners = new Set();
  let snapshot = EMPTY_SNAPSHOT;
  let isStale = true;
  let isRunning = false;

  async function loadSnapshot() {
    try {
      const data = await load(getReplica());
      if (!snapshot.error && isDeepEqual(data, snapshot.data)) return snapshot;
      return { data: reconcile(snapshot.data, data), error: null };
    } catch (error) {
      return { data: undefined, error };
    }
  }

  const query = {
    isUrgent: definition.isUrgent,
    getSnapshot: () => snapshot,
    getFreshData: () => (isStale || isRunning ? undefined : snapshot.data),

    async refresh() {
      if (isRunning || !isStale) return;
      isRunning = true;
      runningQueryCount += 1;
      while (isStale && listeners.size > 0) {
        isStale = false;
        const nextSnapshot = await loadSnapshot();
        snapshot = isStale && listeners.size === 0 ? EMPTY_SNAPSHOT : nextSnapshot;
        listeners.forEach((listener) => listener());
      }
      isRunning = false;
      runningQueryCount -= 1;
      if (runningQueryCount === 0) onIdle?.();
    },

    retry() {
      isStale = true;
      query.refresh();
    },

    /** Marks the query as stale if the change affects it, and tells whether it did. */
    invalidate(state, previousState) {
      const isAffected =
        (state.transactionChange !== previousState.transactionChange &&
          isRangeAffected(state.transactionChange, definition)) ||
        !shallow(selectInputs(state), selectInputs(previousState));
      if (isAffected) isStale = true;
      // A screen that mounts later, such as an edit form, must not start from stale data.
      if (isAffected && listeners.size === 0) snapshot = EMPTY_SNAPSHOT;
      return isAffected;
    },

    subscribe(listener) {
      listeners.add(listener);
      activeQueries.add(query);
      query.refresh();
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        activeQueries.delete(query);
        if (snapshot.error) isStale = true;
        if (isStale || isRunning) snapshot = EMPTY_SNAPSHOT;
      };
    },
  };
  return query;
}

async function handleReplicaChange(state, previousState) {
  const staleQueries = [...new Set([...activeQueries, ...queriesByKey.values()])].filter(
    (query) => query.invalidate(state, previousState) && activeQueries.has(query),
  );
  const urgentQueries = staleQueries.filter(({ isUrgent }) => isUrgent);
  if (urgentQueries.length > 0) {
    await Promise.all(urgentQueries.map((query) => query.refresh()));
    await new Promise((resolve) => setTimeout(resolve, DEFERRED_REFRESH_DELAY_MS));
  }
  staleQueries.forEach((query) => query.refresh());
}

/**
 * Returns the query for `keyParts`. It runs `load(replica)` while it has subscribers, and again
 * when `selectInputs(state)` or a transaction from `fromDate` to `toDate` changes. `isUrgent`
 * queries refresh first, and `reconcile(previous, next)` may reuse parts of the previous data.
 */
export function getQuery(keyParts, definition) {
  const key = JSON.stringify(keyParts);
  if (queriesByKey.size === 0) replicaStore.subscribe(handleReplicaChange);
  const query = queriesByKey.get(key) ?? createQuery(definition);
  queriesByKey.delete(key);
  queriesByKey.set(key, query);
  if (queriesByKey.size > activeQueries.size + MAX_INACTIVE_QUERY_COUNT) {
    const [oldestKey] = [...queriesByKey].find(
      ([, cachedQuery]) => !activeQueries.has(cachedQuery),
    );
    queriesByKey.delete(oldestKey);
  }
  return query;
}

/** Returns the cached data for `keyParts`, or undefined if there is none or it is stale. */
export const getFreshQueryData = (keyParts) =>
  queriesByKey.get(JSON.stringify(keyParts))?.getFreshData();

/** Resolves in a task after the first screen's queries have finished, or after a timeout. */
export function waitForFirstResults() {
  return new Promise((resolve) => {
    setTimeout(resolve, FIRST_RESULTS_TIMEOUT_MS);
    onIdle = () => {
      onIdle = null;
      setTimeout(resolve, DEFERRED_REFRESH_DELAY_MS);
    };
  });
}
