const MAX_RETRY_DELAY_MS = 15_000;

export const createAbortError = () => new Error('The signal was aborted');

export const isPermissionDenied = (error) => error.code === 'permission-denied';

/** Returns the exponential backoff after `failureCount` earlier failures in a row. */
export const getRetryDelayMs = (failureCount) =>
  Math.min(1000 * 2 ** failureCount, MAX_RETRY_DELAY_MS);

/**
 * Like `new Promise(start)`, but `start` returns a cleanup function that runs once the promise
 * settles, and aborting `signal` rejects it. `start` must not settle it synchronously.
 */
export function runAbortable(signal, start) {
  if (signal.aborted) return Promise.reject(createAbortError());
  return new Promise((resolve, reject) => {
    const createSettler = (settle) => (value) => {
      signal.removeEventListener('abort', handleAbort);
      cleanUp();
      settle(value);
    };
    const handleAbort = () => createSettler(reject)(createAbortError());
    const cleanUp = start(createSettler(resolve), createSettler(reject));
    signal.addEventListener('abort', handleAbort);
  });
}

export const waitForDelay = (clock, delayMs, signal) =>
  runAbortable(signal, (resolve) => clock.startTimer(resolve, delayMs));
