import { setTimeout as waitForTimeout } from 'node:timers/promises';

const MAX_POLL_INTERVAL_MS = 500;

/** Repeats `assertState` until it stops throwing, and throws its last error after `timeoutMs`. */
export async function waitUntil(assertState, { timeoutMs = 30_000 } = {}) {
  const deadline = Date.now() + timeoutMs;
  for (let intervalMs = 20; ; intervalMs = Math.min(intervalMs * 1.5, MAX_POLL_INTERVAL_MS)) {
    try {
      return await assertState();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await waitForTimeout(intervalMs);
    }
  }
}
