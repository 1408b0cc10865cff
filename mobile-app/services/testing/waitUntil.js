import { setTimeout as waitForTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Repeats `assertState` until it stops throwing, and throws its last error after `timeoutMs`. */
export async function waitUntil(assertState, { timeoutMs = 30_000 } = {}) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertState();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await waitForTimeout(POLL_INTERVAL_MS);
    }
  }
}
