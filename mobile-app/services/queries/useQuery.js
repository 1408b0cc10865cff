import { useMemo, useSyncExternalStore } from 'react';

import {
  selectIsCollectionLoaded,
  selectIsRangeLoaded,
  selectWorkspace,
} from '../database/selectors';
import { getQuery } from './queryCache';

/** Subscribes to the cached query for `keyParts`, which must hold every input of `definition`. */
export function useQuery(keyParts, definition) {
  const query = getQuery(keyParts, definition);
  const snapshot = useSyncExternalStore(query.subscribe, query.getSnapshot);
  return useMemo(() => ({ ...snapshot, retry: query.retry }), [query, snapshot]);
}

/**
 * Like `useQuery`, but `data` stays undefined until the transactions from `fromDate` on and the
 * collections in `collectionNames` are fully downloaded, so it is never a partial figure.
 */
export function useCompleteQuery(keyParts, { collectionNames = [], fromDate, toDate, load }) {
  const selectIsComplete = (state) =>
    selectIsRangeLoaded(state, fromDate) &&
    collectionNames.every((name) => selectIsCollectionLoaded(state, name));
  return useQuery(keyParts, {
    fromDate,
    toDate,
    selectInputs: (state) => [
      selectIsComplete(state),
      selectWorkspace(state)?.baseCurrency,
      ...collectionNames.map((name) => state.collections[name]),
    ],
    async load(replica) {
      if (!selectIsComplete(replica.getState())) return undefined;
      const data = await load(replica);
      return selectIsComplete(replica.getState()) ? data : undefined;
    },
  });
}
