import {
  getSchedulesPath,
  getTransactionsPath,
  getWorkspaceCollectionPath,
} from '@kinpurse/domain';

import { selectReadableAccounts, selectWorkspace, selectWorkspaceId } from '../database/selectors';

const HOUSEHOLD_COLLECTIONS = [
  'accounts',
  'categories',
  'memberships',
  'exchangeRates',
  'accountSummaries',
  'tags',
  'budgets',
  'goals',
  'goalContributions',
  'shoppingLists',
  'shoppingItems',
  'subscriptions',
];
const PER_USER_COLLECTIONS = ['aiDrafts', 'aiInsights', 'importJobs'];

/**
 * Lists the collections that the user may read, as `{ key, path, collectionName, userId? }`.
 * A source restarts when its `key` changes.
 */
export function listPullSources(state) {
  const { userId } = state.metadata;
  const workspaceId = selectWorkspaceId(state);

  function createWorkspaceSource(collectionName) {
    const path = getWorkspaceCollectionPath(workspaceId, collectionName);
    return { key: path, path, collectionName };
  }

  function createAccountSources(account) {
    // Another member's account may have been private for a moment, which ends its listeners.
    const revision = account.ownerUserId === userId ? 0 : account.syncedAt;
    return Object.entries({
      transactions: getTransactionsPath(workspaceId, account.id),
      schedules: getSchedulesPath(workspaceId, account.id),
    }).map(([collectionName, path]) => ({ key: `${path}@${revision}`, path, collectionName }));
  }

  return [
    ...HOUSEHOLD_COLLECTIONS.map(createWorkspaceSource),
    ...selectReadableAccounts(state).flatMap(createAccountSources),
    ...PER_USER_COLLECTIONS.map((name) => ({ ...createWorkspaceSource(name), userId })),
    ...(selectWorkspace(state)?.ownerId === userId ? [createWorkspaceSource('invites')] : []),
  ];
}
