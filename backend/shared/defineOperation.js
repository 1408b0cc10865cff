import * as v from 'valibot';

const ACCESS_LEVELS = ['public', 'user', 'member', 'owner'];

/**
 * Declares one operation of a callable.
 *
 * @param definition.functionName The callable that serves it: 'api', 'assistant' or 'imports'.
 * @param definition.access Who may call it: 'public', 'user', 'member' or 'owner'.
 * @param definition.isAtomic If true, `handle` runs inside one Firestore transaction and may be
 *   retried. If false, `context.store` only reads, and `handle` writes through
 *   `context.runTransaction` and `context.commit`. Use false for network calls and bulk writes.
 * @param definition.handle `(context, input) => result`
 */
export function defineOperation({
  functionName = 'api',
  access,
  inputSchema = v.object({}),
  isAtomic = true,
  handle,
}) {
  if (!ACCESS_LEVELS.includes(access)) {
    throw new TypeError(`access must be one of ${ACCESS_LEVELS.join(', ')}; received ${access}`);
  }
  return { functionName, access, inputSchema, isAtomic, handle };
}
