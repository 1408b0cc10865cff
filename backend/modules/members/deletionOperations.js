import { getUserPath, idSchema } from '@kinpurse/domain';
import * as v from 'valibot';
import { assertIsCurrentWorkspace, assertIsOwner, defineOperation } from '../../shared/index.js';
import { enqueueCleanupJob, finishCleanupJobs } from './cleanup/cleanupJobs.js';
import { defineCleanupOperation } from './defineCleanupOperation.js';
import { startDeparture } from './startDeparture.js';
import { startWorkspaceDeletion } from './startWorkspaceDeletion.js';

// Open to any user, because the caller who repeats it is no longer a member.
export const deleteWorkspace = defineCleanupOperation({
  access: 'user',
  inputSchema: v.object({ workspaceId: idSchema }),
  getJob: ({ userId }, { workspaceId }) => ({ kind: 'workspace', workspaceId, userId }),
  async start(context, { workspaceId }) {
    assertIsCurrentWorkspace(context, workspaceId);
    assertIsOwner(context);
    await startWorkspaceDeletion(context);
  },
});

/** Erases the private accounts that the caller left in former workspaces. */
export const eraseFormerAccounts = defineOperation({
  access: 'user',
  isAtomic: false,
  async handle(context) {
    await context.runTransaction(({ store, user, userId }) => {
      if (!user) return;
      store.updateDocument(getUserPath(userId), { formerWorkspaceIds: [] });
      for (const workspaceId of user.formerWorkspaceIds) {
        enqueueCleanupJob(store, { kind: 'privateAccounts', workspaceId, userId });
      }
    });
    await finishCleanupJobs(context, context.userId);
    return context.commit(() => null);
  },
});

// Writes no idempotency record, which would outlive the user. Every step is safe to repeat.
export const deleteUser = defineOperation({
  access: 'user',
  isAtomic: false,
  async handle(context) {
    const { userId } = context;
    await context.runTransaction(async (transactionContext) => {
      if (transactionContext.membership) await startDeparture(transactionContext, userId);
      enqueueCleanupJob(transactionContext.store, { kind: 'user', workspaceId: null, userId });
    });
    await finishCleanupJobs(context, userId, { canEraseUser: true });
  },
});
