import { getAllowedDateRange, LIMITS } from '@kinpurse/domain';

import { resolveAccountTargets } from './accountTargets.js';
import { resolveCategoryTargets } from './categoryTargets.js';
import { findDuplicates, matchByFingerprint } from './findDuplicates.js';
import { findLikelyMatches } from './findLikelyMatches.js';
import { computeFingerprint } from './fingerprints.js';
import { getImportedFingerprint } from './importedIds.js';
import { pairTransfers } from './pairTransfers.js';
import { resolveTags } from './tagTargets.js';
import { truncateText } from './truncateText.js';

/** A split that the ledger cannot hold, such as a pay slip with deductions, becomes a row a part. */
function expandUnsupportedSplit(row) {
  const { splits, signedAmountMinor } = row;
  const isSupported =
    !splits ||
    (splits.length >= 2 &&
      splits.length <= LIMITS.splitsPerTransaction &&
      splits.every((split) => split.signedAmountMinor * signedAmountMinor > 0));
  return isSupported ? row : splits.map((split) => ({ ...row, ...split, splits: null }));
}

function assignRowsToAccounts(statementRows, accountTargets, state) {
  const accountIds = new Map(
    accountTargets.flatMap(({ rows, account }) => rows.map((row) => [row, account?.id])),
  );
  return statementRows
    .map((row) => ({
      ...row,
      accountId: accountIds.get(row),
      note: truncateText(row.note, LIMITS.noteLength),
    }))
    .flatMap(expandUnsupportedSplit)
    .map((row, index) => Object.assign(row, { index, fingerprint: computeFingerprint(state, row) }))
    .filter(({ accountId }) => accountId);
}

/** Sorts rows into duplicates, rows outside the date range, likely matches and rows to add. */
function classifyRows(rows, state) {
  const { storedRows, unmatchedRowIndexes, today } = state;
  const { fromDate, toDate } = getAllowedDateRange(today);
  const duplicates = findDuplicates(rows, state);
  const newRows = rows.filter((row) => !duplicates.has(row));
  const isFolded = ({ kind, date }) => kind === 'opening_balance' || date < fromDate;
  const datedRows = newRows.filter((row) => !isFolded(row) && row.date <= toDate);

  const duplicatedRows = new Set(duplicates.values());
  const likelyMatches = findLikelyMatches(
    datedRows,
    storedRows.filter((row) => !duplicatedRows.has(row)),
  );
  const unmatchedIndexes = new Set(unmatchedRowIndexes);
  return {
    duplicateCount: duplicates.size,
    foldedRows: newRows.filter(isFolded),
    futureRows: newRows.filter((row) => !isFolded(row) && row.date > toDate),
    likelyMatches,
    addedRows: datedRows.filter(
      (row) => !likelyMatches.has(row) || unmatchedIndexes.has(row.index),
    ),
  };
}

/** History from before the day that an opening balance was entered is already part of it. */
function decideKeepsBalance({ choice, account }, newRows, openingRows) {
  if (choice.action !== 'match') return choice;
  const openingRow = openingRows.find(({ accountId }) => accountId === account.id);
  const predatesOpeningBalance =
    Boolean(openingRow?.amountMinor) &&
    newRows.some(({ accountId, date }) => accountId === account.id && date < openingRow.date);
  return { ...choice, keepsBalance: choice.keepsBalance ?? predatesOpeningBalance };
}

/**
 * Decides what an import does, without I/O. Rows that `state.importId` has already written are
 * ignored until the last step, so a resumed run reaches the same decisions as the first.
 */
export function planImport(statement, { fileName, options }, state) {
  const { accountChoices, categoryChoices, unmatchedRowIndexes } = options;
  const accountTargets = resolveAccountTargets(statement, { fileName, accountChoices }, state);
  const isWritten = ({ importId }) => importId === state.importId;
  const storedRows = state.storedRows.filter((row) => !isWritten(row));
  const classes = classifyRows(assignRowsToAccounts(statement.rows, accountTargets, state), {
    ...state,
    storedRows,
    unmatchedRowIndexes,
  });

  const { addedRows, foldedRows } = classes;
  const writtenRows = matchByFingerprint(
    addedRows,
    state.storedRows.filter(isWritten),
    getImportedFingerprint,
  );
  const pendingRows = addedRows.filter((row) => !writtenRows.has(row));
  const transferPairs = pairTransfers(pendingRows, storedRows, state);
  const transferHalves = new Set(transferPairs.flat());
  const singleRows = pendingRows.filter((row) => !transferHalves.has(row));
  // Half a transfer moves a balance without being income or spending, as an adjustment does.
  const isAdjustment = ({ kind }) => kind === 'adjustment' || kind === 'transfer';
  const categorizableRows = singleRows.filter((row) => !isAdjustment(row));
  const newRows = addedRows.concat(foldedRows);

  return {
    ...classes,
    ...resolveTags(pendingRows, state),
    accounts: [
      ...new Set([...state.accounts, ...accountTargets.flatMap(({ account }) => account ?? [])]),
    ],
    transferPairs,
    categorizableRows,
    adjustmentRows: singleRows.filter(isAdjustment),
    categoryTargets: resolveCategoryTargets(categorizableRows, categoryChoices, state),
    accountTargets: accountTargets.map((target) => ({
      ...target,
      choice: decideKeepsBalance(target, newRows, state.openingRows),
    })),
  };
}
