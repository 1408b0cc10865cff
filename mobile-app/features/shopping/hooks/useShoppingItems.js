import { mergeShoppingItems, selectActiveMemberships } from '@kinpurse/domain';
import { useMemo } from 'react';

import { useDocuments } from '../../../services';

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
