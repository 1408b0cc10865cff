import { findAccount, getSignedAmountMinor, groupItems, idSchema } from '@kinpurse/domain';
import { chunk } from 'es-toolkit';
import * as v from 'valibot';

import {
  createOperationError,
  defineOperation,
  listEntryPaths,
  listReadableAccounts,
  listReadableTransactions,
  reviseRow,
  writeTransactionRows,
} from '../../shared/index.js';
import { ENTRIES_PER_STEP, findOwnJob, updateJob } from './importJob.js';
import { runWithImportLock } from './importLock.js';
import { getFoldedRowsPath } from './importPaths.js';
import { buildReleasedTombstone } from './plan/buildEntries.js';
import { listReferencedIds, removeCreatedDocuments } from './removeCreatedDocuments.js';
import { shiftOpeningBalance } from './shiftOpeningBalance.js';

/** A transfer's half that came from another import becomes a single row again. */
function unpairTransferRow(context, row, job) {
  const signedAmountMinor = getSignedAmountMinor(row);
  const fields = job.pairedAdjustmentIds.includes(row.transferId)
    ? { type: 'adjustment', amountMinor: signedAmountMinor }
    : { type: signedAmountMinor < 0 ? 'expense' : 'income' };
  return reviseRow(context, row, {
    ...fields,
    transferId: null,
    toAccountId: null,
    fromAccountId: null,
  });
}

async function removeEntries(context, paths, job) {
  const [storedRows, accounts] = await Promise.all([
    context.store.getDocuments(paths),
    listReadableAccounts(context),
  ]);
  const rows = storedRows
    .filter((row) => row?.ownerUserId === context.userId)
    .flatMap((row) => {
      if (row.importId === job.id) return buildReleasedTombstone(context, row);
      return row.deleted || !row.transferId ? [] : unpairTransferRow(context, row, job);
    });
  writeTransactionRows(context, rows, accounts);
}

async function restoreOpeningBalances(context, { id: importId, openingChanges }) {
  const accounts = await listReadableAccounts(context);
  for (const [accountId, changeMinor] of Object.entries(openingChanges)) {
    const account = findAccount(accounts, accountId);
    if (account?.ownerUserId === context.userId) {
      await shiftOpeningBalance(context, { account, changeMinor: -changeMinor, importId });
    }
    context.store.eraseDocument(`${getFoldedRowsPath(context.workspaceId, accountId)}/${importId}`);
  }
  updateJob(context, importId, { openingChanges: {} });
}

async function undoJob(context, importId, runStep) {
  const job = await findOwnJob(context, importId);
  if (!job) throw createOperationError('not-found', 'operation.notFound');
  if (job.status === 'undone') return;
  await runStep((stepContext) => updateJob(stepContext, importId, { status: 'undoing' }));

  const rows = await listReadableTransactions(context, {
    includeDeleted: true,
    refineQuery: (query) => query.where('importId', '==', importId),
  });
  const entries = [...groupItems(rows, ({ id, transferId }) => transferId ?? id).values()];
  for (const stepEntries of chunk(entries, ENTRIES_PER_STEP)) {
    const paths = stepEntries.flatMap(([row]) => listEntryPaths(context.workspaceId, row));
    await runStep((stepContext) => removeEntries(stepContext, paths, job), {
      includeInReply: false,
    });
  }
  await runStep((stepContext) => restoreOpeningBalances(stepContext, job));

  const hasCreatedDocuments = Object.values(job.createdIds).flat().length > 0;
  const referencedIds = hasCreatedDocuments
    ? await listReferencedIds(context, importId)
    : new Set();
  await runStep(async (stepContext) => {
    await removeCreatedDocuments(stepContext, job.createdIds, referencedIds);
    updateJob(stepContext, importId, { status: 'undone', optionsJson: null });
  });
}

/** Removes everything that an import added, finished or not. Calling it again resumes it. */
export const undoImport = defineOperation({
  functionName: 'imports',
  access: 'member',
  inputSchema: v.object({ importId: idSchema }),
  isAtomic: false,
  handle: (context, { importId }) =>
    runWithImportLock(context, importId, (runStep) => undoJob(context, importId, runStep)),
});
