import { groupItems } from '@kinpurse/domain';
import { isDataRow, isHeaderRow, isLabelRow } from './classifyRows.js';
import { toHeaderKey } from './headerRoles.js';

const UNKNOWN_HEADER_SEARCH_ROW_COUNT = 200;
/** Bounds the synonym search in a long file that has no amounts at all. */
const MAX_HEADER_CANDIDATE_COUNT = 2000;

/** Finds a header in an unknown language: the last wide row of labels above the first data row. */
function findUnknownHeaderRow(rows) {
  const leadingRows = rows.slice(0, UNKNOWN_HEADER_SEARCH_ROW_COUNT);
  const dataIndex = leadingRows.findIndex(({ cells }) => isDataRow(cells));
  if (dataIndex === -1) return leadingRows.find(({ cells }) => isLabelRow(cells));
  const countFilledCells = ({ cells }) => cells.filter(Boolean).length;
  const lastFilledIndex = rows[dataIndex].cells.findLastIndex(Boolean);
  return leadingRows
    .slice(0, dataIndex)
    .filter(({ cells }) => cells.length > lastFilledIndex)
    .findLast(
      (row) =>
        isLabelRow(row.cells) && countFilledCells(row) >= countFilledCells(rows[dataIndex]) - 1,
    );
}

function splitSections({ name: sheetName, rows }) {
  const knownHeaderRows = rows
    .filter(({ cells }) => isLabelRow(cells))
    .slice(0, MAX_HEADER_CANDIDATE_COUNT)
    .filter(({ cells }) => isHeaderRow(cells));
  const headerRows = new Set(
    knownHeaderRows.length > 0 ? knownHeaderRows : [findUnknownHeaderRow(rows)],
  );
  const sections = [{ sheetName, headers: [], rows: [] }];
  for (const row of rows) {
    if (headerRows.has(row)) sections.push({ sheetName, headers: row.cells, rows: [] });
    else sections.at(-1).rows.push(sheetName === null ? row : { ...row, sheetName });
  }
  return sections.length === 1
    ? { preambleRows: [], sections }
    : { preambleRows: sections[0].rows, sections: sections.slice(1) };
}

/**
 * Splits sheets into `{ name, headers, rows }` tables. Sections under the same header form one
 * table, as a sheet for each month does. `preambleRows` are the rows above a sheet's first header.
 */
export function findTables(sheets) {
  const splitSheets = sheets.map(splitSections);
  const sections = splitSheets
    .flatMap((sheet) => sheet.sections)
    .filter(({ rows }) => rows.length > 0);
  const sectionGroups = groupItems(sections, ({ headers }) =>
    headers.map(toHeaderKey).join(' ').trimEnd(),
  );
  return {
    preambleRows: splitSheets.flatMap((sheet) => sheet.preambleRows),
    tables: [...sectionGroups.values()].map((group) => ({
      name: group[0].sheetName ?? group[0].headers.filter(Boolean).join(', '),
      headers: group[0].headers,
      rows: group.flatMap(({ rows }) => rows),
    })),
  };
}
