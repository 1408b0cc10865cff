import { assertFileSize, assertRowCount, MAX_LINE_COUNT } from './limits.js';
import { readStatement } from './readStatement.js';
import { buildRows } from './rows/buildRows.js';
import { StatementError } from './statementError.js';

export { StatementError };

/**
 * Reads a bank statement or a budget app's export: CSV, TSV, XLSX, OFX, QFX, QIF or CAMT.053.
 *
 * `currency` applies to rows for which the file names none. While `ambiguities` is not empty, `rows`
 * are provisional: set `importMapping[field]` to one of the `options` and parse again.
 * Rejects with a `StatementError` if the file is no statement or exceeds a limit.
 */
export async function parseStatement(
  bytes,
  { fileName = 'The file', currency, importMapping = {} },
) {
  assertFileSize(bytes.byteLength);
  const statement = await readStatement(Buffer.from(bytes), { fileName, currency, importMapping });
  assertRowCount(statement.records.length, MAX_LINE_COUNT);

  const result = buildRows(statement, { currency, importMapping });
  assertRowCount(result.rows.length);
  return {
    ...result,
    ambiguities: [...(statement.ambiguities ?? []), ...result.ambiguities],
    format: statement.format,
    layoutName: statement.layoutName ?? null,
    table: statement.table ?? null,
  };
}
