import {
  getAccountPath,
  getTransactionsPath,
  getWorkspaceDocumentPath,
  listTransactionParts,
} from '@kinpurse/domain';
import { millisecondsInMinute } from 'date-fns/constants';

import { listAccounts, listWorkspaceDocuments } from '../../shared/index.js';
import { removeAccount } from '../accounts/index.js';
import { listSchedules } from '../schedules/index.js';
import { getJobPath } from './importPaths.js';

// `syncedAt` is the time of a request, which can precede its commit.
const COMMIT_MARGIN_MS = 5 * millisecondsInMinute;

/** Only a row written after an import began can refer to something that the import created. */
async function listRowsWrittenSinceImport({ firestore, store, workspaceId }, accounts, importId) {
  const { createTime } = await firestore.doc(getJobPath(workspaceId, importId)).get();
  const selectReferences = (query) =>
    query
      .where('syncedAt', '>=', new Date(createTime.toMillis() - COMMIT_MARGIN_MS))
      .select('deleted', 'categoryId', 'splits', 'tagIds');
  // Including tombstones avoids a composite index.
  const rowLists = await Promise.all(
    accounts.map(({ id }) =>
      store.listDocuments(getTransactionsPath(workspaceId, id), selectReferences, {
        includeDeleted: true,
      }),
    ),
  );
  return rowLists.flat().filter(({ deleted }) => !deleted);
}

/**
 * Returns a Set with the id of each of the import's categories, tags and accounts that is in use.
 * It holds ids from other members' private records too, so it must not reach the caller.
 */
export async function listReferencedIds(context, importId) {
  const accounts = await listAccounts(context);
  const documents = await Promise.all([
    listWorkspaceDocuments(context, 'budgets'),
    listSchedules(context, accounts),
    listRowsWrittenSinceImport(context, accounts, importId),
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
  const account = await store.getDocument(getAccountPath(workspaceId, accountId));
  if (!account || account.deleted || account.ownerUserId !== userId) return;
  const rows = await store.listDocuments(getTransactionsPath(workspaceId, accountId), (query) =>
    query.limit(2),
  );
  if (rows.every(({ amountMinor }) => amountMinor === 0)) await removeAccount(context, account);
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
