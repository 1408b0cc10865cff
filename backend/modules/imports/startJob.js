import { getWorkspaceCollectionPath, getWorkspaceDocumentPath, LIMITS } from '@kinpurse/domain';

import { createOperationError } from '../../shared/index.js';
import { groupItems, sumSignedAmounts } from './collections.js';
import { getFoldedRowsPath, getJobPath } from './importPaths.js';
import { shiftOpeningBalance } from './shiftOpeningBalance.js';
import { assertAccountsUnchanged } from './writeEntries.js';

const COLLECTION_LIMITS = {
  accounts: { limit: LIMITS.activeAccounts, reason: 'operation.accountLimit' },
  categories: { limit: LIMITS.categories, reason: 'categories.categoryLimit' },
  tags: { limit: LIMITS.tags, reason: 'categories.tagLimit' },
};

async function createDocuments({ store, workspaceId }, collectionName, documents) {
  if (documents.length === 0) return [];
  const { limit, reason } = COLLECTION_LIMITS[collectionName];
  const storedDocuments = await store.listDocuments(
    getWorkspaceCollectionPath(workspaceId, collectionName),
  );
  if (storedDocuments.filter(({ archived }) => !archived).length + documents.length > limit) {
    throw createOperationError('resource-exhausted', reason, { limit });
  }
  for (const document of documents) {
    store.setDocument(getWorkspaceDocumentPath(workspaceId, collectionName, document.id), document);
  }
  return documents.map(({ id }) => id);
}

/** Returns the change made to each opening balance. */
async function foldRows(context, { foldedRows, accountTargets }, importId) {
  const openingChanges = {};
  for (const [accountId, rows] of groupItems(foldedRows, (row) => row.accountId)) {
    const { account, choice } = accountTargets.find((target) => target.account?.id === accountId);
    const changeMinor = choice.keepsBalance ? 0 : sumSignedAmounts(rows);
    openingChanges[accountId] = await shiftOpeningBalance(context, {
      account,
      changeMinor,
      importId,
    });
    // One string, because Firestore indexes each element of an array and limits their number.
    context.store.setDocument(`${getFoldedRowsPath(context.workspaceId, accountId)}/${importId}`, {
      fingerprints: rows.map(({ fingerprint }) => fingerprint).join(' '),
    });
  }
  return openingChanges;
}

const mapByKey = (targets, getValue) =>
  Object.fromEntries(targets.map((target) => [target.key, getValue(target)]));

/** Creates the job with its accounts, categories and tags, and folds the old rows, all or nothing. */
export async function startJob(context, { importId, file, fileHash, options }, { plan, currency }) {
  const targets = plan.accountTargets.filter(({ account }) => account);
  const listAccounts = (action) =>
    targets.filter(({ choice }) => choice.action === action).map(({ account }) => account);
  await assertAccountsUnchanged(context, listAccounts('match'));
  const newCategories = plan.categoryTargets
    .filter(({ choice }) => choice.action === 'create')
    .map(({ category }) => category);

  context.store.setDocument(getJobPath(context.workspaceId, importId), {
    userId: context.userId,
    status: 'running',
    fileName: file.name,
    fileHash,
    optionsJson: JSON.stringify({
      ...options,
      currency,
      accountChoices: mapByKey(plan.accountTargets, ({ choice }) => choice),
    }),
    rowCount: plan.addedRows.length,
    importedCount: 0,
    accountIds: mapByKey(targets, ({ account }) => account.id),
    createdIds: {
      accounts: await createDocuments(context, 'accounts', listAccounts('create')),
      categories: await createDocuments(context, 'categories', newCategories),
      tags: await createDocuments(context, 'tags', plan.newTags),
    },
    openingChanges: await foldRows(context, plan, importId),
    pairedAdjustmentIds: [],
    createdAt: context.now,
  });
}
