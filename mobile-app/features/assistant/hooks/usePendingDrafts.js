import { isDraftPending } from '@kinpurse/domain';

import { getCorrectedTime, useDocuments } from '../../../services';

/** Returns the drafts that await approval, in the order in which they were requested. */
export function usePendingDrafts() {
  const now = getCorrectedTime();
  return useDocuments('aiDrafts')
    .filter((draft) => isDraftPending(draft, now))
    .sort((left, right) => left.createdAt - right.createdAt || left.position - right.position);
}
