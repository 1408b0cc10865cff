import { estimateShoppingTotal } from '@kinpurse/domain';

import { useDocuments, useToday } from '../../../services';

/** Returns `{ totalMinor, unpricedCount }` for `items`, in `currency` at today's rates. */
export function useShoppingEstimate(items, currency) {
  const rates = useDocuments('exchangeRates');
  return estimateShoppingTotal(items, { currency, date: useToday(), rates });
}
