import {
  getInviteError,
  getMemberCapUsage,
  getMembershipPath,
  getWorkspacePath,
  joinInputSchema,
} from '@kinpurse/domain';
import { millisecondsInHour } from 'date-fns/constants';
import { createOperationError, defineOperation, enforceRateLimit } from '../../shared/index.js';
import { finishCleanupJobs, listActiveMemberships } from '../members/index.js';
import { saveUser } from '../workspaces/index.js';
import { discardEmptyWorkspace } from './discardEmptyWorkspace.js';
import { getInviteIndexPath, getInvitePath } from './invitePaths.js';

const FAILURE_WINDOW_MS = millisecondsInHour;
const MAX_FAILURES_PER_USER = 10;
const MAX_FAILURES_PER_ADDRESS = 100;

// Counted first and refunded on success, so parallel guesses cannot all pass the limit.
async function limitFailures(context, attemptJoin) {
  const refunds = [];
  for (const [key, maxCount] of [
    [`failedJoin:user:${context.userId}`, MAX_FAILURES_PER_USER],
    [`failedJoin:address:${context.clientAddress}`, MAX_FAILURES_PER_ADDRESS],
  ]) {
    refunds.push(await enforceRateLimit(context, { key, maxCount, windowMs: FAILURE_WINDOW_MS }));
  }
  const result = await attemptJoin();
  await Promise.all(refunds.map((refundRequest) => refundRequest()));
  return result;
}

/** Returns the id of the workspace that `code` admits the caller to, or throws the reason. */
async function resolveInviteCode(context, code) {
  const { store, userId, now } = context;
  const workspaceId = (await store.getDocument(getInviteIndexPath(code)))?.workspaceId;
  if (!workspaceId) throw createOperationError('not-found', 'members.inviteNotFound');
  if (workspaceId === context.workspaceId) {
    throw createOperationError('already-exists', 'members.alreadyMember');
  }

  const [invite, endedMembership] = await store.getDocuments([
    getInvitePath(workspaceId, code),
    getMembershipPath(workspaceId, userId),
  ]);
  const inviteError = getInviteError(invite, now);
  if (inviteError) throw createOperationError('failed-precondition', inviteError);
  // A removed member may know the codes that were open before the removal.
  if (endedMembership && endedMembership.syncedAt > invite.syncedAt) {
    throw createOperationError('failed-precondition', 'members.inviteExpired');
  }

  // The plan may have been downgraded since the invite was created.
  const workspace = await store.requireDocument(
    getWorkspacePath(workspaceId),
    'members.inviteNotFound',
  );
  const memberships = await listActiveMemberships({ store, workspaceId });
  const { isFull, limit } = getMemberCapUsage({ workspace, memberships, invites: [], now });
  if (isFull) throw createOperationError('resource-exhausted', 'members.householdFull', { limit });
  return workspaceId;
}

async function admitCaller(context, { code, displayName }) {
  const { store, user, userId, now } = context;
  const workspaceId = await resolveInviteCode(context, code);
  if (context.membership) await discardEmptyWorkspace(context);

  store.updateDocument(getInvitePath(workspaceId, code), { usedBy: userId });
  saveUser(context, {
    displayName,
    workspaceId,
    formerWorkspaceIds: user?.formerWorkspaceIds.filter((id) => id !== workspaceId) ?? [],
  });
  // This write serializes parallel counts of the cap, and puts the workspace in the reply.
  store.updateDocument(getWorkspacePath(workspaceId), {});
  store.setDocument(getMembershipPath(workspaceId, userId), {
    userId,
    displayName,
    role: 'member',
    status: 'active',
    joinedAt: now,
  });
  return { workspaceId };
}

export const joinWorkspace = defineOperation({
  access: 'user',
  inputSchema: joinInputSchema,
  isAtomic: false,
  async handle(context, input) {
    const result = await limitFailures(context, async () => {
      // An interrupted departure must not resume after its member has returned.
      await finishCleanupJobs(context, context.userId);
      return context.commit((transactionContext) => admitCaller(transactionContext, input));
    });
    if (context.membership) await finishCleanupJobs(context, context.userId);
    return result;
  },
});
