import {
  getMembershipPath,
  getUserPath,
  isPrivateAccount,
  selectActiveMemberships,
} from '@kinpurse/domain';
import { FieldValue } from 'firebase-admin/firestore';
import {
  createOperationError,
  isActiveMembership,
  listWorkspaceDocuments,
} from '../../shared/index.js';

export async function listActiveMemberships(context) {
  return selectActiveMemberships(await listWorkspaceDocuments(context, 'memberships'));
}

/** Throws unless `userId` is an active member other than the workspace owner. */
export async function assertIsOtherMember({ store, workspaceId }, userId) {
  const membership = await store.getDocument(getMembershipPath(workspaceId, userId));
  if (!isActiveMembership(membership) || membership.role === 'owner') {
    throw createOperationError('not-found', 'members.memberNotFound');
  }
}

/** Revokes access, and records the workspace if the user keeps any of `accounts` as private. */
export function endMembership({ store, workspaceId }, userId, accounts) {
  const keepsAccounts = accounts.some(
    (account) => account.ownerUserId === userId && isPrivateAccount(account),
  );
  store.updateDocument(getMembershipPath(workspaceId, userId), { status: 'removed' });
  store.updateDocument(getUserPath(userId), {
    workspaceId: null,
    ...(keepsAccounts && { formerWorkspaceIds: FieldValue.arrayUnion(workspaceId) }),
  });
}
