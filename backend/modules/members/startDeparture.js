import { getAccountPath, isPrivateAccount } from '@kinpurse/domain';
import { createOperationError, listAccounts, requestSummary } from '../../shared/index.js';
import { enqueueCleanupJob } from './cleanup/cleanupJobs.js';
import { endMembership } from './memberships.js';

/** Ends the membership of `userId` and queues the transfer of their records to the owner. */
export async function startDeparture(context, userId) {
  const { store, workspaceId, workspace } = context;
  if (userId === workspace.ownerId) {
    throw createOperationError('failed-precondition', 'members.ownerCannotLeave');
  }
  const accounts = (await listAccounts(context)).filter(
    ({ ownerUserId }) => ownerUserId === userId,
  );
  for (const account of accounts) {
    store.updateDocument(
      getAccountPath(workspaceId, account.id),
      isPrivateAccount(account) ? { archived: true } : { ownerUserId: workspace.ownerId },
    );
    // Archiving takes the account's schedules out of the forecast.
    requestSummary(context, account);
  }
  endMembership(context, userId, accounts);
  enqueueCleanupJob(store, { kind: 'departure', workspaceId, userId });
}
