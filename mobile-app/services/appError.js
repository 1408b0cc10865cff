/** Creates an error whose `reason` is a '<namespace>.<key>' code that `getErrorMessage` translates. */
export function createAppError(reason, { params = {}, cause } = {}) {
  const message = cause ? `${reason}: ${cause.message}` : reason;
  return Object.assign(new Error(message), { reason, params, cause });
}
