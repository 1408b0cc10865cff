const LOCK_NAME = 'kinpurse-database';

// A reloading tab holds the lock a little longer than its page lives.
const RELOAD_GRACE_PERIOD_MS = 500;

let acquisition = null;

/**
 * Resolves once this tab holds the database, which only one tab can open, and keeps it until the
 * tab closes. Calls `onBlocked` if another tab holds it.
 */
export function acquireDatabaseLock({ onBlocked }) {
  acquisition ??= new Promise((resolve, reject) => {
    const timeoutId = setTimeout(onBlocked, RELOAD_GRACE_PERIOD_MS);
    navigator.locks
      .request(LOCK_NAME, () => {
        clearTimeout(timeoutId);
        resolve();
        return new Promise(() => {});
      })
      .catch(reject);
  });
  return acquisition;
}
