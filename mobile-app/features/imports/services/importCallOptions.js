/** The timeout equals the callable's own, since a large import runs for minutes. */
export const IMPORT_CALL_OPTIONS = { functionName: 'imports', timeoutMs: 540_000 };
