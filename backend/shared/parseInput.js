import * as v from 'valibot';
import { createOperationError } from './operationError.js';

const ERROR_CODE_PATTERN = /^\w+\.\w+$/;

/** Returns the output of `schema`, or throws its first issue as an 'invalid-argument' error. */
export function parseInput(schema, input) {
  const { success, output, issues } = v.safeParse(schema, input, { abortEarly: true });
  if (success) return output;
  const [issue] = issues;
  const reason = ERROR_CODE_PATTERN.test(issue.message) ? issue.message : 'operation.invalidInput';
  throw createOperationError('invalid-argument', reason, { field: v.getDotPath(issue) });
}
