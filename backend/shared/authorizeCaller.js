import { getMembershipPath, getUserPath, getWorkspacePath } from '@kinpurse/domain';
import { createOperationError } from './operationError.js';

export const isActiveMembership = (membership) =>
  membership?.status === 'active' && !membership.deleted;

/** Throws unless the caller is now a member of `workspaceId`. */
export function assertIsCurrentWorkspace(context, workspaceId) {
  if (context.workspaceId !== workspaceId) {
    throw createOperationError('permission-denied', 'operation.notMember');
  }
}

export function assertIsOwner({ membership }) {
  if (membership.role !== 'owner') {
    throw createOperationError('permission-denied', 'operation.notOwner');
  }
}

async function loadWorkspaceAccess(store, userId, workspaceId) {
  const [workspace, membership] = await store.getDocuments(
    workspaceId ? [getWorkspacePath(workspaceId), getMembershipPath(workspaceId, userId)] : [],
  );
  return workspace && !workspace.deleted && isActiveMembership(membership)
    ? { workspaceId, workspace, membership }
    : { workspaceId: null, workspace: null, membership: null };
}

/** Returns `{ user, workspaceId, workspace, membership }`, or throws if `userId` lacks `access`. */
export async function authorizeCaller(store, { access, userId }) {
  if (access === 'public') return {};
  if (!userId) throw createOperationError('unauthenticated', 'operation.unauthenticated');

  const user = await store.getDocument(getUserPath(userId));
  const caller = { user, ...(await loadWorkspaceAccess(store, userId, user?.workspaceId)) };
  if (access !== 'user' && !caller.membership) {
    throw createOperationError('permission-denied', 'operation.notMember');
  }
  if (access === 'owner') assertIsOwner(caller);
  return caller;
}
