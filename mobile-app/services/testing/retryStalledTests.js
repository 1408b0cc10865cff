/** The emulator can corrupt a gRPC stream whose listeners open during writes, which stalls them. */
export const retryStalledTests = () => jest.retryTimes(1, { logErrorsBeforeRetry: true });
