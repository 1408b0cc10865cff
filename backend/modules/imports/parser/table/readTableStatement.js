import { hasAmountColumn, IMPORT_COLUMN_ROLES } from '@kinpurse/domain';
import { maxBy } from 'es-toolkit';

import { countMatches } from '../../aggregates.js';
import { createAmbiguity } from '../rows/ambiguity.js';
import { StatementError } from '../statementError.js';
import { isDataRow, isHeaderRow, MAX_COLUMN_COUNT } from './classifyRows.js';
import { detectColumns } from './detectColumns.js';
import { findTables } from './findTables.js';
import { matchLayout } from './matchLayout.js';
import { profileColumns, sampleEvenly } from './profileColumns.js';
import { readRecords } from './readRecords.js';
import { repairWideRows } from './repairWideRows.js';

const EXAMPLE_COUNT = 3;
const MAX_LABEL_LENGTH = 60;

/** The estimated number of data rows. The wider table wins a tie with a summary above it. */
function scoreTable({ headers, rows }) {
  const sampleRows = sampleEvenly(rows);
  const dataShare = countMatches(sampleRows, ({ cells }) => isDataRow(cells)) / sampleRows.length;
  return dataShare * rows.length + headers.length / MAX_COLUMN_COUNT;
}

function describeColumn({ index, header, values }) {
  const examples = [...new Set(values)].slice(0, EXAMPLE_COUNT);
  return {
    index,
    header: header.slice(0, MAX_LABEL_LENGTH),
    examples: examples.map((value) => value.slice(0, MAX_LABEL_LENGTH)),
  };
}

function assertRequiredColumns(columns, table) {
  const hasAmount = hasAmountColumn(columns);
  if (columns.date !== null && hasAmount) return;
  const headerList = table.columns.map(({ header, examples }) => header || examples[0]).join(', ');
  throw new StatementError(
    'columnsNotFound',
    `No ${hasAmount ? 'date' : 'amount'} column was found among [${headerList}]. Set importMapping.columns.`,
    { params: { table } },
  );
}

function listColumnAmbiguities({ rows }, { columns, amountOptions = [] }) {
  if (amountOptions.length < 2) return [];
  const examples = sampleEvenly(rows)
    .filter(({ cells }) => isDataRow(cells))
    .filter(({ cells }) => amountOptions.some((index) => cells[index] !== cells[columns.amount]))
    .map((row) => ({ ...row, text: row.cells[columns.note[0] ?? columns.date] ?? '' }));
  if (examples.length === 0) return [];
  return [
    createAmbiguity(
      'amountColumn',
      amountOptions,
      examples,
      ({ cells }, index) => cells[index] ?? '',
    ),
  ];
}

/** Reads the transaction table of a delimited file or a workbook. */
export function readTableStatement(sheets, importMapping) {
  const { tables, preambleRows } = findTables(sheets);
  if (tables.length === 0) {
    const hasHeader = sheets.some(({ rows }) => rows.some(({ cells }) => isHeaderRow(cells)));
    if (hasHeader) return { records: [], defaults: {} };
    throw new StatementError('emptyFile', 'The file has no statement header and no rows.');
  }

  const table = tables[importMapping.tableIndex] ?? maxBy(tables, scoreTable);
  const profiles = profileColumns(table);
  const layout = matchLayout(table.headers);
  const detection = detectColumns(profiles, table.rows);
  const columns = {
    ...detection.columns,
    ...layout.columns,
    ...layout.sides?.[0].columns,
    ...(importMapping.amountColumn !== undefined && { amount: importMapping.amountColumn }),
    ...importMapping.columns,
  };
  const tableDescription = {
    tableIndex: tables.indexOf(table),
    tableNames: tables.map(({ name }) => name.slice(0, MAX_LABEL_LENGTH)),
    columns: profiles.map(describeColumn),
    columnsByRole: Object.fromEntries(IMPORT_COLUMN_ROLES.map((role) => [role, columns[role]])),
  };
  assertRequiredColumns(columns, tableDescription);

  const skipRows = (rows, skipReason) => rows.map((row) => ({ ...row, skipReason }));
  const otherRows = tables.flatMap((other) => (other === table ? [] : other.rows));
  const isDetected =
    !layout.name && !importMapping.columns && importMapping.amountColumn === undefined;
  return {
    records: [
      // A title is no row of the statement, but a line above the header that reads as one is listed.
      ...skipRows(
        preambleRows.filter(({ cells }) => isDataRow(cells)),
        'outsideTable',
      ),
      ...readRecords(repairWideRows(table, columns), {
        headers: table.headers,
        columns,
        layout,
        isUnsigned: profiles[columns.amount]?.isUnsigned,
        directionTexts: profiles[columns.direction]?.values ?? [],
      }),
      ...skipRows(otherRows, 'outsideTable'),
    ],
    defaults: layout.defaults,
    otherDateTexts: profiles[columns.fallbackDate]?.values,
    balanceTexts: profiles[columns.balance]?.values,
    layoutName: layout.name,
    table: tableDescription,
    ambiguities: isDetected ? listColumnAmbiguities(table, detection) : [],
    hasRunningBalance: detection.hasRunningBalance,
    isSignUncertain: isDetected && detection.isSignUncertain && columns.direction === null,
  };
}
