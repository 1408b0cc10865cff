// An imported row's id is `imp_{date}_{fingerprint}_{number}`. A transfer's has two fingerprints.
const IMPORTED_ID_PATTERN =
  /^imp_(?<date>[\d-]{10})_(?<first>[\da-f]{16})(?:_(?<second>[\da-f]{16}))?_\d+(?<isIncoming>_in)?$/;

const parseImportedId = (id) => IMPORTED_ID_PATTERN.exec(id)?.groups ?? {};

export const getImportedIdPrefix = (date) => `imp_${date}_`;

/** The fingerprint that a row was imported with, however it was edited since, or null. */
export function getImportedFingerprint({ id }) {
  const { first, second, isIncoming } = parseImportedId(id);
  return (isIncoming ? second : first) ?? null;
}

/** The date that a row was imported with. */
export const getImportedDate = ({ id }) => parseImportedId(id).date;

/**
 * Returns a function from a date and one fingerprint, or a transfer's two, to an unused row id. A
 * tombstone is final, so a row that is imported again after an undo takes the next number.
 */
export function createIdAllocator(storedRows) {
  const storedIds = new Set(storedRows.map(({ id }) => id));
  const nextNumbers = new Map();
  return (date, ...fingerprints) => {
    const prefix = `${getImportedIdPrefix(date)}${fingerprints.join('_')}_`;
    let number = nextNumbers.get(prefix) ?? 0;
    while (storedIds.has(prefix + number)) number += 1;
    nextNumbers.set(prefix, number + 1);
    return prefix + number;
  };
}
