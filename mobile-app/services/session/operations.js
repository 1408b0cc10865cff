import { useCallback, useState } from 'react';

import { getLocale } from '../../i18n';
import { createId } from '../createId';
import { loadFirebaseClient } from './sessionLifecycle';
import { getSession } from './sessionState';
import { runtimeStore } from './stores';
import { getToday } from './time';

const DEFAULT_TIMEOUT_MS = 30_000;

/**
 * Runs a server operation, applies its reply to the replica and returns its result. Throws an error
 * with `reason` and `params`; the reason is 'sync.unreachable' if there was no answer.
 */
export async function callOperation(operation, input = {}, options = {}) {
  const {
    functionName = 'api',
    idempotencyKey = createId(),
    timeoutMs = DEFAULT_TIMEOUT_MS,
  } = options;
  const { userId } = getSession();
  const client = await loadFirebaseClient();
  // The SDK would send an undefined property as null.
  const jsonInput = JSON.parse(JSON.stringify(input));
  const { result, documents } = await client.callFunction(
    functionName,
    { operation, input: jsonInput, idempotencyKey, today: getToday(), locale: getLocale() },
    { timeoutMs },
  );
  if (documents.length > 0 && userId === getSession().userId) {
    await runtimeStore.getState().engine?.applyReply(documents);
  }
  return result;
}

/**
 * `run(input)` returns the result, or sets `error` and throws it. A call with the same input joins
 * the one in flight, and a retry after an error reuses its idempotency key.
 */
export function useOperation(operation, { functionName, timeoutMs } = {}) {
  const [attemptsByRequest] = useState(() => new Map());
  const [pendingCount, setPendingCount] = useState(0);
  const [error, setError] = useState(null);

  const run = useCallback(
    (input) => {
      const request = JSON.stringify([operation, input]);
      const attempt = attemptsByRequest.get(request) ?? { idempotencyKey: createId() };
      if (attempt.promise) return attempt.promise;

      async function callOnce() {
        setError(null);
        setPendingCount((count) => count + 1);
        try {
          const { idempotencyKey } = attempt;
          const result = await callOperation(operation, input, {
            functionName,
            timeoutMs,
            idempotencyKey,
          });
          attemptsByRequest.delete(request);
          return result;
        } catch (callError) {
          setError(callError);
          throw callError;
        } finally {
          attempt.promise = null;
          setPendingCount((count) => count - 1);
        }
      }

      attemptsByRequest.set(request, attempt);
      attempt.promise = callOnce();
      return attempt.promise;
    },
    [attemptsByRequest, functionName, operation, timeoutMs],
  );

  return { run, isPending: pendingCount > 0, error };
}
