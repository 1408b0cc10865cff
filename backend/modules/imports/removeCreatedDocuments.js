import {
  getAccountPath,
  getSchedulesPath,
  getTransactionsPath,
  getWorkspaceCollectionPath,
  getWorkspaceDocumentPath,
  isPrivateAccount,
  listTransactionParts,
} from '@kinpurse/domain';

import { listAccounts, requestFullSummary } from '../../shared/index.js';
import { deleteOpeningBalance } from '../accounts/openingBalance.js';

/**
 * The ids of the categories, tags and accounts that any row, schedule or budget refers to. It reads
 * other members' private accounts too, so the result must not reach the caller.
 */
export async function listReferencedIds(context) {
  const { store, workspaceId } = context;
  const accounts = await listAccounts(context);
  const selectReferences = (query) => query.select('categoryId', 'splits', 'tagIds');
  const documents = await Promise.all([
    store.listDocuments(getWorkspaceCollectionPath(workspaceId, 'budgets')),
    ...accounts.map(({ id }) => store.listDocuments(getSchedulesPath(workspaceId, id))),
    ...accounts.map(({ id }) =>
      store.listDocuments(getTransactionsPath(workspaceId, id), selectReferences),
    ),
  ]);
  return new Set(
    documents.flat().flatMap((document) => {
      const fields = document.template ?? document;
      const categoryIds = listTransactionParts(fields).map(({ categoryId }) => categoryId);
      return [...categoryIds, ...(fields.tagIds ?? []), fields.accountId, fields.toAccountId];
    }),
  );
}

async function removeAccountIfEmpty(context, accountId) {
  const { store, workspaceId, userId } = context;
  const path = getAccountPath(workspaceId, accountId);
  const account = await store.getDocument(path);
  if (!account || account.deleted || account.ownerUserId !== userId) return;
  const rows = await store.listDocuments(getTransactionsPath(workspaceId, accountId), (query) =>
    query.limit(2),
  );
  if (rows.some(({ amountMinor }) => amountMinor !== 0)) return;

  await deleteOpeningBalance(context, account);
  if (isPrivateAccount(account)) requestFullSummary(context, account);
  store.deleteDocument(path);
}

/** Deletes the accounts, categories and tags that an import created and nothing else uses. */
export async function removeCreatedDocuments(context, createdIds, referencedIds) {
  const listUnusedIds = (collectionName) =>
    createdIds[collectionName].filter((id) => !referencedIds.has(id));
  await Promise.all(listUnusedIds('accounts').map((id) => removeAccountIfEmpty(context, id)));
  for (const collectionName of ['categories', 'tags']) {
    for (const id of listUnusedIds(collectionName)) {
      context.store.deleteDocument(
        getWorkspaceDocumentPath(context.workspaceId, collectionName, id),
      );
    }
  }
}
