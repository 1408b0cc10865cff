import { getWorkspaceDocumentPath, groupItems } from '@kinpurse/domain';

import { assertWithinLimit, listWorkspaceDocuments } from '../../shared/index.js';
import { sumSignedAmounts } from './aggregates.js';
import { writeFingerprintKey } from './fingerprintKey.js';
import { getFoldedRowsPath, getJobPath } from './importPaths.js';
import { shiftOpeningBalance } from './shiftOpeningBalance.js';
import { assertAccountsUnchanged } from './writeEntries.js';

async function createDocuments(context, collectionName, documents) {
  if (documents.length === 0) return [];
  const { store, workspaceId } = context;
  const storedDocuments = await listWorkspaceDocuments(context, collectionName);
  assertWithinLimit(collectionName, [...storedDocuments, ...documents]);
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
export async function startJob(
  context,
  { importId, file, fileHash, options },
  { plan, state, currency },
) {
  const targets = plan.accountTargets.filter(({ account }) => account);
  const listAccounts = (action) =>
    targets.filter(({ choice }) => choice.action === action).map(({ account }) => account);
  await assertAccountsUnchanged(context, listAccounts('match'));
  const newCategories = plan.categoryTargets
    .filter(({ choice }) => choice.action === 'create')
    .map(({ category }) => category);

  writeFingerprintKey(context, state.fingerprintKey);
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
