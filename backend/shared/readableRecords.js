import {
  canReadAccount,
  getAccountPath,
  getTransactionsPath,
  getWorkspaceCollectionPath,
} from '@kinpurse/domain';
import { createOperationError } from './operationError.js';

/** Includes other members' private accounts. */
export function listAccounts({ store, workspaceId }) {
  return store.listDocuments(getWorkspaceCollectionPath(workspaceId, 'accounts'));
}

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

/**
 * Returns the rows that the caller may read. Both dates are inclusive, and `refineQuery`
 * applies to each account's query.
 */
export async function listReadableTransactions(context, filter = {}) {
  const { accountIds, fromDate, toDate, includeDeleted, refineQuery = (query) => query } = filter;

  function applyFilter(baseQuery) {
    let query = baseQuery;
    if (fromDate) query = query.where('date', '>=', fromDate);
    if (toDate) query = query.where('date', '<=', toDate);
    return refineQuery(query);
  }

  const { store, workspaceId } = context;
  const rowsByAccount = await Promise.all(
    (await listReadableAccounts(context))
      .filter(({ id }) => !accountIds || accountIds.includes(id))
      .map(({ id }) =>
        store.listDocuments(getTransactionsPath(workspaceId, id), applyFilter, { includeDeleted }),
      ),
  );
  return rowsByAccount.flat();
}
