import { countMatches } from '../../aggregates.js';
import { parseAmountText } from '../values/amountText.js';
import { parseCurrencyText } from '../values/currencyText.js';
import { parseDateText } from '../values/dateText.js';
import { isDataRow, MAX_COLUMN_COUNT } from './classifyRows.js';
import { findHeaderRoles, PARTIAL_MATCH_RANK } from './headerRoles.js';

const SAMPLE_ROW_COUNT = 400;
/** Spreadsheet serial numbers from 2009 to 2036. */
const RECENT_SERIAL_DATE_PATTERN = /^4\d{4}$/;

/** True for an empty cell, and for the dash that some banks write in place of one. */
export function isBlankCell(cell) {
  return !cell || /^\p{Sc}? ?\p{Pd}+ ?\p{Sc}?$/u.test(cell);
}

/** At most `SAMPLE_ROW_COUNT` items, spread evenly over the list. */
export function sampleEvenly(items) {
  const step = Math.ceil(items.length / SAMPLE_ROW_COUNT);
  return items.filter((_, index) => index % step === 0);
}

function profileColumn({ index, header, cells, hasDateText }) {
  const values = cells.filter((cell) => !isBlankCell(cell));
  const getShare = (isMatch) => countMatches(values, isMatch) / Math.max(values.length, 1);
  const roles = findHeaderRoles(header);
  const allowBareNumber = 'date' in roles || 'valueDate' in roles;
  const isDate = (value) =>
    parseDateText(value, { allowBareNumber }) ||
    (!header && !hasDateText && RECENT_SERIAL_DATE_PATTERN.test(value));
  const amounts = values.map(parseAmountText);
  return {
    index,
    header,
    roles,
    cells,
    values,
    fillShare: values.length / cells.length,
    dateShare: getShare(isDate),
    amountShare: getShare(parseAmountText),
    hasNumberSeparator: values.some((value) => /\d[.,]\d/.test(value)),
    isUnsigned: !amounts.some((amount) => amount?.isNegative || amount?.direction),
    negativeShare: getShare((value) => parseAmountText(value)?.isNegative),
    currencyShare: getShare(parseCurrencyText),
  };
}

/** Describes each column by its header's roles and by the share of its values of each kind. */
export function profileColumns({ headers, rows }) {
  const sampleRows = sampleEvenly(rows);
  const dataRows = sampleRows.filter(({ cells }) => isDataRow(cells));
  const profiledRows = dataRows.length > Math.min(sampleRows.length / 4, 1) ? dataRows : sampleRows;
  const columnCount = Math.max(headers.length, ...profiledRows.map(({ cells }) => cells.length));
  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, index) =>
    profileColumn({
      index,
      header: headers[index] ?? '',
      cells: profiledRows.map(({ cells }) => cells[index] ?? ''),
      hasDateText: dataRows.length > 0,
    }),
  );
}

/** The columns whose header may name `role`, best match first. */
export function listColumnsByRole(profiles, role) {
  return profiles
    .filter(({ roles }) => role in roles)
    .sort((first, second) => first.roles[role] - second.roles[role]);
}

export function findExactColumn(profiles, role) {
  return listColumnsByRole(profiles, role).find(({ roles }) => roles[role] < PARTIAL_MATCH_RANK);
}
