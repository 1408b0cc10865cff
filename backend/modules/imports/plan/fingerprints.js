import { createHash, createHmac } from 'node:crypto';
import { foldText } from '@kinpurse/domain';

const computeDigest = (hash, parts) => hash.update(parts.join('\n')).digest('hex').slice(0, 16);

/** For a value that only the importer sees, or that derives from nothing private. */
export const hashParts = (...parts) => computeDigest(createHash('sha256'), parts);

/** Other members see the ids that hold this hash, and without the key cannot test a guess against it. */
const hashPrivateParts = ({ fingerprintKey }, ...parts) =>
  computeDigest(createHmac('sha256', fingerprintKey), parts);

/** Identifies a statement row across files. Stored ids contain it, so it must never change. */
export function computeFingerprint(state, { accountId, date, signedAmountMinor, note }) {
  const noteKey = foldText(note).replace(/[^\p{L}\p{N}]/gu, '');
  return hashPrivateParts(state, accountId, date, signedAmountMinor, noteKey);
}

/**
 * The id of an account, category or tag that an import creates. A resumed run derives the same, and
 * another member who reuses `importId` does not.
 */
export function getCreatedDocumentId(state, sourceKey) {
  return `imp_${hashPrivateParts(state, state.userId, state.importId, sourceKey)}`;
}
