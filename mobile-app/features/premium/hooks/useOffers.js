import { useEffect, useReducer, useState } from 'react';

import { useServices } from '../../../hooks';
import { useIsOnline } from '../../../services';

/** Loads the offers, again after a reconnection or a status change, which can end a trial offer. */
export function useOffers() {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const [result, setResult] = useState({});
  const [loadCount, reload] = useReducer((count) => count + 1, 0);

  useEffect(() => billing.onStatusChange(reload), [billing]);

  useEffect(() => {
    if (!isOnline) return undefined;
    let isCurrent = true;
    billing.getOffers().then(
      (offers) => isCurrent && setResult({ offers }),
      (error) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, isOnline, loadCount]);

  function retry() {
    setResult({});
    reload();
  }

  return { ...result, retry };
}
