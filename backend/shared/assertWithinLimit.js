import { LIMITS } from '@kinpurse/domain';
import { createOperationError } from './operationError.js';

const COLLECTION_LIMITS = {
  accounts: { limit: LIMITS.activeAccounts, reason: 'operation.accountLimit' },
  categories: { limit: LIMITS.categories, reason: 'categories.categoryLimit' },
  tags: { limit: LIMITS.tags, reason: 'categories.tagLimit' },
};

/** `documents` is the collection after the change. Archived ones do not count. */
export function assertWithinLimit(collectionName, documents) {
  const { limit, reason } = COLLECTION_LIMITS[collectionName];
  if (documents.filter(({ archived }) => !archived).length > limit) {
    throw createOperationError('resource-exhausted', reason, { limit });
  }
}
