// Security rules deny an `updatedAt` over five minutes ahead. The minute of margin covers the time
// between a denial and its inspection.
const FUTURE_TOLERANCE_MS = 4 * 60 * 1000;

/** Returns an `updatedAt` of at least `now` that is later than each of `editedVersions`. */
export function getNextUpdatedAt(editedVersions, now) {
  return Math.max(now, ...editedVersions.map((version) => (version?.updatedAt ?? 0) + 1));
}

/** Tells whether `serverVersion` hides `localVersion`: last write wins, and a tombstone is final. */
export function overridesLocalVersion(serverVersion, localVersion) {
  return serverVersion.deleted || serverVersion.updatedAt >= localVersion.updatedAt;
}

/** Tells whether a denied `localVersion` can be dropped. `serverVersion` is null if there is none. */
export function isVersionSuperseded(localVersion, serverVersion) {
  if (!serverVersion) return localVersion.deleted;
  if (serverVersion.deleted && localVersion.deleted) return true;
  return serverVersion.updatedAt >= localVersion.updatedAt;
}

/**
 * Replaces the timestamps of `version` that a fast clock put after `now` with `updatedAt`,
 * including those of a shopping change's `fields`.
 */
export function correctFutureTimestamps(version, { updatedAt, now }) {
  const correctTimestamp = (value) =>
    value.updatedAt > now + FUTURE_TOLERANCE_MS ? { ...value, updatedAt } : value;
  if (!version.fields) return correctTimestamp(version);
  const fields = Object.entries(version.fields).map(([name, field]) => [
    name,
    correctTimestamp(field),
  ]);
  return { ...correctTimestamp(version), fields: Object.fromEntries(fields) };
}
