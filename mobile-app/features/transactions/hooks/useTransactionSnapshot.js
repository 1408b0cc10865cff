import { useEffect, useState } from 'react';

import { useIsCollectionLoaded } from '../../../services';
import { loadTransactionRows } from '../services/transactionWrites';

/**
 * Reads the rows of `transactionId` once, as `{ rows, error }`. A cached live query would start a
 * form from stale values, and would unmount it when the row is moved or deleted.
 */
export function useTransactionSnapshot(transactionId) {
  const isDownloaded = useIsCollectionLoaded('transactions');
  const [snapshot, setSnapshot] = useState({});
  const isLoaded = snapshot.rows !== undefined;

  useEffect(() => {
    if (isLoaded) return;
    loadTransactionRows(transactionId).then(
      (rows) => (rows.length > 0 || isDownloaded) && setSnapshot({ rows }),
      (error) => setSnapshot({ error }),
    );
  }, [isDownloaded, isLoaded, transactionId]);

  return snapshot;
}
