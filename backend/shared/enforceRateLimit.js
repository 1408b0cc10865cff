import { createHash } from 'node:crypto';
import { millisecondsInMinute } from 'date-fns/constants';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { createOperationError } from './operationError.js';

/**
 * Counts one request for `key` in a fixed window, and throws 'resource-exhausted' past `maxCount`.
 * The count commits on its own, so a failed operation does not roll it back. Incrementing before
 * reading admits at most `maxCount` parallel requests without a lock.
 *
 * Returns a function that refunds the request, for a limit that counts only failures.
 */
export async function enforceRateLimit({ firestore, now }, { key, maxCount, windowMs }) {
  const windowEnd = now - (now % windowMs) + windowMs;
  const id = createHash('sha256').update(`${key}:${windowMs}:${windowEnd}`).digest('hex');
  const counter = firestore.doc(`rateLimits/${id}`);
  await counter.set(
    { requestCount: FieldValue.increment(1), purgeAt: Timestamp.fromMillis(windowEnd) },
    { merge: true },
  );
  if ((await counter.get()).get('requestCount') > maxCount) {
    throw createOperationError('resource-exhausted', 'operation.rateLimited', {
      retryAfterMinutes: Math.ceil((windowEnd - now) / millisecondsInMinute),
    });
  }
  return () => counter.update({ requestCount: FieldValue.increment(-1) });
}
