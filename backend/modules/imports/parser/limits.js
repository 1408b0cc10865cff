import { IMPORT_MEGABYTE_LIMIT, LIMITS } from '@kinpurse/domain';

import { StatementError } from './statementError.js';

/** Leaves room for title, header and total lines around the largest accepted statement. */
export const MAX_LINE_COUNT = LIMITS.importRows * 2;

export function assertFileSize(byteCount) {
  if (byteCount > LIMITS.importBytes) {
    throw new StatementError(
      'fileTooLarge',
      `The file has ${byteCount} bytes; the limit is ${IMPORT_MEGABYTE_LIMIT} MB.`,
      { params: { limit: IMPORT_MEGABYTE_LIMIT } },
    );
  }
}

export function assertRowCount(rowCount, maxRowCount = LIMITS.importRows) {
  if (rowCount > maxRowCount) {
    throw new StatementError('tooManyRows', `The file has more than ${LIMITS.importRows} rows.`, {
      params: { limit: LIMITS.importRows },
    });
  }
}
