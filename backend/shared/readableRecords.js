import {
  canReadAccount,
  getAccountPath,
  getTransactionsPath,
  getWorkspaceCollectionPath,
} from '@kinpurse/domain';
import { createOperationError } from './operationError.js';

/** Calls `store.listDocuments` on a collection of the context's workspace. */
export function listWorkspaceDocuments({ store, workspaceId }, collectionName, ...options) {
  return store.listDocuments(getWorkspaceCollectionPath(workspaceId, collectionName), ...options);
}

/** Includes other members' private accounts. */
export const listAccounts = (context) => listWorkspaceDocuments(context, 'accounts');

/** Returns the accounts whose rows the caller may read, archived ones included. */
export async function listReadableAccounts(context) {
  return (await listAccounts(context)).filter((account) => canReadAccount(account, context.userId));
}

export async function requireReadableAccount({ store, workspaceId, userId }, accountId) {
  const account = await store.requireDocument(getAccountPath(workspaceId, accountId));
  if (!canReadAccount(account, userId)) {
    throw createOperationError('permission-denied', 'operation.privateAccount');
  }
  return account;
}

/** Returns the rows that the caller may read. `refineQuery` applies to each account's query. */
export async function listReadableTransactions(
  context,
  { accountIds, includeDeleted, refineQuery } = {},
) {
  const { store, workspaceId } = context;
  const rowsByAccount = await Promise.all(
    (await listReadableAccounts(context))
      .filter(({ id }) => !accountIds || accountIds.includes(id))
      .map(({ id }) =>
        store.listDocuments(getTransactionsPath(workspaceId, id), refineQuery, { includeDeleted }),
      ),
  );
  return rowsByAccount.flat();
}

/** Lists about `rowCount` of the latest rows of `accounts`, which category suggestions learn from. */
export function listRecentTransactions(context, accounts, rowCount) {
  return listReadableTransactions(context, {
    accountIds: accounts.map(({ id }) => id),
    refineQuery: (query) =>
      query.orderBy('date', 'desc').limit(Math.ceil(rowCount / accounts.length)),
  });
}
