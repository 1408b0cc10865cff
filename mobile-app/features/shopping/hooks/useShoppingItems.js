import {
  estimateShoppingTotal,
  mergeShoppingItems,
  selectActiveMemberships,
} from '@kinpurse/domain';
import { useMemo } from 'react';

import { useDocuments, useToday } from '../../../services';

/**
 * Lists the merged items of every list, removed and checked-out ones too. An item whose assignee
 * has left the household is unassigned.
 */
export function useShoppingItems() {
  const changes = useDocuments('shoppingItems');
  const memberships = useDocuments('memberships');
  return useMemo(() => {
    const memberIds = new Set(selectActiveMemberships(memberships).map(({ id }) => id));
    return mergeShoppingItems(changes).map((item) =>
      item.assigneeId && !memberIds.has(item.assigneeId) ? { ...item, assigneeId: null } : item,
    );
  }, [changes, memberships]);
}

/** Returns `{ totalMinor, unpricedCount }` for `items`, in `currency` at today's rates. */
export function useShoppingEstimate(items, currency) {
  const rates = useDocuments('exchangeRates');
  return estimateShoppingTotal(items, { currency, date: useToday(), rates });
}
