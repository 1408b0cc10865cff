import { getImportedFingerprint } from './importedIds.js';
import { matchNearbyRows } from './matchNearbyRows.js';

const getKey = ({ accountId, signedAmountMinor }) => `${accountId} ${signedAmountMinor}`;

/**
 * Returns a Map from row to a stored row that is probably the same payment in other words. A typed
 * entry may be a few days off. An imported one, from another file format, has the same date.
 */
export function findLikelyMatches(rows, storedRows) {
  return matchNearbyRows(
    rows,
    storedRows.filter(({ deleted, isOpeningBalance }) => !deleted && !isOpeningBalance),
    {
      getRowKey: getKey,
      getCandidateKey: getKey,
      isMatch: (row, storedRow) =>
        row.date === storedRow.date || !getImportedFingerprint(storedRow),
    },
  );
}
