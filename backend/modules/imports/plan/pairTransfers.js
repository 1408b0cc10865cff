import { foldText, groupItems } from '@kinpurse/domain';

import { containsKeyword } from '../parser/values/keywordText.js';
import { getImportedFingerprint } from './importedIds.js';
import { matchNearbyRows } from './matchNearbyRows.js';

function areOppositeHalves(first, second) {
  if (first.accountId === second.accountId) return false;
  return first.currency === second.currency
    ? first.signedAmountMinor === -second.signedAmountMinor
    : first.signedAmountMinor * second.signedAmountMinor < 0;
}

function pairByTransferKey(rows) {
  const keyedRows = rows.filter(({ kind, transferKey }) => kind === 'transfer' && transferKey);
  return [...groupItems(keyedRows, ({ transferKey }) => transferKey).values()].filter(
    (halves) => halves.length === 2 && areOppositeHalves(...halves),
  );
}

function mayBeTransfer({ kind, splits, categoryName }) {
  if (kind) return kind === 'transfer';
  return !splits && (!categoryName || containsKeyword('transfer', categoryName));
}

/** Equal amounts can be chance, so one half must say that it is a transfer or name the other. */
function indicatesTransfer(half, otherHalf) {
  return (
    half.kind === 'transfer' ||
    half.type === 'adjustment' ||
    containsKeyword('transfer', `${half.note} ${half.categoryName ?? ''}`) ||
    (Boolean(otherHalf.accountName) &&
      foldText(half.note).startsWith(foldText(otherHalf.accountName)))
  );
}

function namesAnotherAccount({ otherAccountName }, { accountName }) {
  return Boolean(otherAccountName && accountName) && otherAccountName !== accountName;
}

/** The importer's own rows from earlier files that nobody has categorized. */
function isPairableStoredRow(row, { userId, accounts }) {
  return (
    !row.deleted &&
    row.ownerUserId === userId &&
    row.type !== 'transfer' &&
    !row.categoryId &&
    !row.splits &&
    !row.isRefund &&
    Boolean(getImportedFingerprint(row)) &&
    accounts.some(({ id, archived }) => id === row.accountId && !archived)
  );
}

/** Returns `[outgoing, incoming]` pairs. One half may be a stored row from an earlier import. */
export function pairTransfers(rows, storedRows, state) {
  const keyedPairs = pairByTransferKey(rows);
  const keyedHalves = new Set(keyedPairs.flat());
  const openRows = rows.filter((row) => !keyedHalves.has(row) && mayBeTransfer(row));
  const candidates = storedRows.filter((row) => isPairableStoredRow(row, state)).concat(openRows);
  const nearbyPairs = matchNearbyRows(openRows, candidates, {
    getRowKey: ({ currency, signedAmountMinor }) => `${currency} ${-signedAmountMinor}`,
    getCandidateKey: ({ currency, signedAmountMinor }) => `${currency} ${signedAmountMinor}`,
    isMatch: (row, candidate) =>
      areOppositeHalves(row, candidate) &&
      !namesAnotherAccount(row, candidate) &&
      !namesAnotherAccount(candidate, row) &&
      (indicatesTransfer(row, candidate) || indicatesTransfer(candidate, row)),
  });
  return [...keyedPairs, ...nearbyPairs].map((pair) =>
    pair.sort((first, second) => first.signedAmountMinor - second.signedAmountMinor),
  );
}
