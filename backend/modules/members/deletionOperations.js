import { getUserPath, idSchema } from '@kinpurse/domain';
import { FieldValue } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { createOperationError, defineOperation } from '../../shared/index.js';
import { enqueueCleanupJob, finishCleanupJobs } from './cleanup/cleanupJobs.js';
import { defineCleanupOperation } from './defineCleanupOperation.js';
import { assertIsCurrentWorkspace, assertIsOwner } from './memberships.js';
import { startDeparture } from './startDeparture.js';
import { startWorkspaceDeletion } from './startWorkspaceDeletion.js';

const workspaceInputSchema = v.object({ workspaceId: idSchema });

// Open to any user, because the caller who repeats it is no longer a member.
export const deleteWorkspace = defineCleanupOperation({
  access: 'user',
  inputSchema: workspaceInputSchema,
  getJob: ({ userId }, { workspaceId }) => ({ kind: 'workspace', workspaceId, userId }),
  async start(context, { workspaceId }) {
    assertIsCurrentWorkspace(context, workspaceId);
    assertIsOwner(context);
    await startWorkspaceDeletion(context);
  },
});

/** Erases the private accounts that the caller left in a former workspace. */
export const eraseFormerAccounts = defineCleanupOperation({
  access: 'user',
  inputSchema: workspaceInputSchema,
  getJob: ({ userId }, { workspaceId }) => ({ kind: 'privateAccounts', workspaceId, userId }),
  start({ store, user, userId }, { workspaceId }) {
    if (!user?.formerWorkspaceIds.includes(workspaceId)) {
      throw createOperationError('not-found', 'operation.notFound');
    }
    store.updateDocument(getUserPath(userId), {
      formerWorkspaceIds: FieldValue.arrayRemove(workspaceId),
    });
    enqueueCleanupJob(store, { kind: 'privateAccounts', workspaceId, userId });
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
    await finishCleanupJobs(context, userId);
  },
});
