import { estimateShoppingTotal, mergeShoppingItems } from '@kinpurse/domain';
import { useMemo } from 'react';

import { useDocuments, useToday, useWorkspace } from '../../../services';

/** Lists the merged items of every list, removed and checked-out ones too. */
export function useShoppingItems() {
  const changes = useDocuments('shoppingItems');
  return useMemo(() => mergeShoppingItems(changes), [changes]);
}

/** Returns `{ totalMinor, unpricedCount, currency }` for `items`, in the base currency. */
export function useShoppingEstimate(items) {
  const { baseCurrency: currency } = useWorkspace();
  const options = { currency, date: useToday(), rates: useDocuments('exchangeRates') };
  return { ...estimateShoppingTotal(items, options), currency };
}
