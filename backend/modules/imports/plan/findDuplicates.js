import { groupItems } from '@kinpurse/domain';
import { computeFingerprint } from './fingerprints.js';
import { getImportedFingerprint } from './importedIds.js';

/**
 * Pairs rows with `candidates` of the same fingerprint, one to one, so that a file with a third
 * identical fare adds exactly one. Returns a Map from row to candidate.
 */
export function matchByFingerprint(rows, candidates, getFingerprint) {
  const candidatesByFingerprint = groupItems(candidates, getFingerprint);
  return new Map(
    rows
      .map((row) => [row, candidatesByFingerprint.get(row.fingerprint)?.pop()])
      .filter(([, candidate]) => candidate),
  );
}

/** Returns a Map from each row that the household already has to the record of it. */
export function findDuplicates(rows, state) {
  const { storedRows, foldedFingerprints } = state;
  const duplicates = new Map();
  function addMatches(candidates, getFingerprint) {
    const openRows = rows.filter((row) => !duplicates.has(row));
    matchByFingerprint(openRows, candidates, getFingerprint).forEach((match, row) =>
      duplicates.set(row, match),
    );
  }

  // A row that someone deleted after importing it stays deleted. An undo clears `importId`.
  addMatches(
    storedRows.filter(({ importId }) => importId),
    getImportedFingerprint,
  );
  addMatches(foldedFingerprints, (fingerprint) => fingerprint);

  // A restored copy of an imported row is left out, because its tombstone has been counted.
  const matchedRows = new Set(duplicates.values());
  const isCopy = (row) => row.importId && !getImportedFingerprint(row) && row.type !== 'adjustment';
  addMatches(
    storedRows.filter((row) => !row.deleted && !matchedRows.has(row) && !isCopy(row)),
    (row) => computeFingerprint(state, row),
  );
  return duplicates;
}
