import { getTransactionsPath } from '@kinpurse/domain';
import { createOperationError } from '../../shared/index.js';

export function assertAccountOwner({ userId }, account) {
  if (account.ownerUserId !== userId) {
    throw createOperationError('permission-denied', 'operation.notAccountOwner');
  }
}

async function hasRowWhere({ store, workspaceId }, accountId, ...condition) {
  const path = getTransactionsPath(workspaceId, accountId);
  const rows = await store.listDocuments(path, (query) => query.where(...condition).limit(1));
  return rows.length > 0;
}

export const hasTransactions = (context, accountId) =>
  hasRowWhere(context, accountId, 'isOpeningBalance', '==', false);

export const hasOtherMembersRows = (context, accountId) =>
  hasRowWhere(context, accountId, 'ownerUserId', '!=', context.userId);

export const hasOtherMembersSchedules = ({ userId }, schedules) =>
  schedules.some(({ ownerUserId }) => ownerUserId !== userId);
