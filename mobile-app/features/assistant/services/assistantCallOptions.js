/** Longer than the server's transcription and model timeouts together. */
export const ASSISTANT_CALL_OPTIONS = { functionName: 'assistant', timeoutMs: 100_000 };
