import { HttpsError } from 'firebase-functions/https';

/**
 * @param code The callable status code, such as 'failed-precondition'.
 * @param reason The '<namespace>.<key>' error code that the app translates.
 * @param params The translation's interpolation values.
 */
export function createOperationError(code, reason, params = {}) {
  return new HttpsError(code, reason, { reason, params });
}
