import { getEffectivePlan, getWorkspaceCollectionPath } from '@kinpurse/domain';
import { createOperationError } from '../../shared/index.js';
import { listActiveMemberships, startWorkspaceDeletion } from '../members/index.js';

// Transactions, schedules, contributions and shopping items each belong to one of these.
const RECORD_COLLECTIONS = ['accounts', 'budgets', 'goals', 'shoppingLists'];

/** Deletes the caller's workspace, or throws if a member, a record or Premium would be lost. */
export async function discardEmptyWorkspace(context) {
  const { store, workspaceId, workspace, now } = context;
  const [memberships, ...recordCounts] = await Promise.all([
    listActiveMemberships(context),
    ...RECORD_COLLECTIONS.map((name) =>
      store.countDocuments(getWorkspaceCollectionPath(workspaceId, name)),
    ),
  ]);
  const isEmpty =
    memberships.length === 1 &&
    recordCounts.every((count) => count === 0) &&
    getEffectivePlan(workspace, now) === 'free';
  if (!isEmpty) throw createOperationError('failed-precondition', 'members.householdInUse');
  await startWorkspaceDeletion(context);
}
