import { computeBalance, getAccountPath } from '@kinpurse/domain';

import { createOperationError, writeTransactionRows } from '../../shared/index.js';
import { findOwnJob, updateJob } from './importJob.js';
import { shiftOpeningBalance } from './shiftOpeningBalance.js';

const PLANNED_ACCOUNT_FIELDS = ['ownerUserId', 'visibility', 'currency', 'archived'];

/** The plan checked access and currency, so a step may write only while neither has changed. */
export async function assertAccountsUnchanged({ store, workspaceId }, accounts) {
  const storedAccounts = await store.getDocuments(
    accounts.map(({ id }) => getAccountPath(workspaceId, id)),
  );
  const isUnchanged = (account, index) =>
    account?.deleted === false &&
    PLANNED_ACCOUNT_FIELDS.every((field) => account[field] === accounts[index][field]);
  if (!storedAccounts.every(isUnchanged)) {
    throw createOperationError('failed-precondition', 'imports.accountUnavailable');
  }
}

/** The transfers that replace an adjustment, which an undo must turn back into one. */
function listPairedAdjustmentIds(entries) {
  return entries
    .filter((rows) => rows.some(({ deleted, type }) => deleted && type === 'adjustment'))
    .map(([row]) => row.transferId);
}

/** Writes one step's rows with their balance corrections and the job's progress. */
export async function writeEntries(context, entries, { plan, state }) {
  const { importId } = state;
  const rows = entries.flat();
  const accounts = plan.accounts.filter(({ id }) => rows.some(({ accountId }) => accountId === id));
  const [job] = await Promise.all([
    findOwnJob(context, importId),
    assertAccountsUnchanged(context, accounts),
  ]);
  writeTransactionRows(context, rows, accounts);

  const addedRows = rows.filter((row) => row.importId === importId);
  const { openingChanges } = job;
  for (const account of accounts) {
    const target = plan.accountTargets.find((item) => item.account?.id === account.id);
    if (!target?.choice.keepsBalance) continue;
    const changeMinor = -computeBalance(addedRows, { accountId: account.id, today: context.today });
    const openingChangeMinor = await shiftOpeningBalance(context, {
      account,
      changeMinor,
      importId,
    });
    openingChanges[account.id] = (openingChanges[account.id] ?? 0) + openingChangeMinor;
  }
  updateJob(context, importId, {
    importedCount: job.importedCount + addedRows.length,
    pairedAdjustmentIds: [...job.pairedAdjustmentIds, ...listPairedAdjustmentIds(entries)],
    openingChanges,
  });
}
