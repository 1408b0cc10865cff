import { getSummaryRequestPath, getWorkspacePath } from '@kinpurse/domain';
import { listAccounts } from '../../shared/index.js';
import { enqueueCleanupJob } from './cleanup/cleanupJobs.js';
import { endMembership, listActiveMemberships } from './memberships.js';

/** Ends every membership of the caller's workspace and queues the erasure of its documents. */
export async function startWorkspaceDeletion(context) {
  const { store, workspaceId, userId } = context;
  const accounts = await listAccounts(context);
  const otherMembersAccounts = accounts.filter(({ ownerUserId }) => ownerUserId !== userId);
  for (const membership of await listActiveMemberships(context)) {
    endMembership(context, membership.userId, otherMembersAccounts);
  }
  // Without its request, a running trigger cannot write summaries after the erasure.
  for (const { id } of accounts) store.eraseDocument(getSummaryRequestPath(workspaceId, id));
  store.deleteDocument(getWorkspacePath(workspaceId));
  enqueueCleanupJob(store, { kind: 'workspace', workspaceId, userId });
}
