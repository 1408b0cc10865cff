import { createHash } from 'node:crypto';
import { foldText } from '@kinpurse/domain';

const IMPORTED_ID_PATTERN = /^imp_([\da-f]{16})(?:_([\da-f]{16}))?_\d+(_in)?$/;

export function hashParts(...parts) {
  return createHash('sha256').update(parts.join('\n')).digest('hex').slice(0, 16);
}

/** Identifies a statement row across files. Stored ids contain it, so it must never change. */
export function computeFingerprint({ accountId, date, signedAmountMinor, note }) {
  const noteKey = foldText(note).replace(/[^\p{L}\p{N}]/gu, '');
  return hashParts(accountId, date, signedAmountMinor, noteKey);
}

/** The fingerprint that a row was imported with, however it was edited since, or null. */
export function getImportedFingerprint({ id }) {
  const [, firstFingerprint, secondFingerprint, isIncoming] = IMPORTED_ID_PATTERN.exec(id) ?? [];
  return (isIncoming ? secondFingerprint : firstFingerprint) ?? null;
}

/**
 * Returns a function from one fingerprint, or a transfer's two, to an unused row id. A tombstone is
 * final, so a row that is imported again after an undo takes the next number.
 */
export function createIdAllocator(storedRows) {
  const storedIds = new Set(storedRows.map(({ id }) => id));
  const nextNumbers = new Map();
  return (...fingerprints) => {
    const prefix = `imp_${fingerprints.join('_')}_`;
    let number = nextNumbers.get(prefix) ?? 0;
    while (storedIds.has(prefix + number)) number += 1;
    nextNumbers.set(prefix, number + 1);
    return prefix + number;
  };
}

/** The id of an account, category or tag that an import creates. A resumed run derives the same. */
export function getCreatedDocumentId(importId, key) {
  return `imp_${hashParts(importId, key)}`;
}
