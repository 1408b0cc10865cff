import { parseAmountText } from '../values/amountText.js';
import { parseDateText } from '../values/dateText.js';
import { findHeaderRoles } from './headerRoles.js';

/** Columns beyond this are not examined. No known statement has half as many. */
export const MAX_COLUMN_COUNT = 200;

/** True if one cell is a date and another is an amount. */
export function isDataRow(cells) {
  const dateIndex = cells.findIndex((cell) => parseDateText(cell));
  return (
    dateIndex !== -1 && cells.some((cell, index) => index !== dateIndex && parseAmountText(cell))
  );
}

/** True if the row has several cells and none is an amount or a date. */
export function isLabelRow(cells) {
  return (
    !cells.some((cell) => /^-?\d[\d.,/: -]*$/.test(cell)) &&
    !cells.some((cell) => parseAmountText(cell) || parseDateText(cell)) &&
    cells.filter(Boolean).length > 1
  );
}

/** True if the row names a date column and a different amount column. */
export function isHeaderRow(cells) {
  if (cells.length > MAX_COLUMN_COUNT || !isLabelRow(cells)) return false;
  const cellRoles = cells.map(findHeaderRoles);
  const dateIndex = cellRoles.findIndex((roles) => 'date' in roles || 'valueDate' in roles);
  const namesAmount = (roles) => 'amount' in roles || 'debit' in roles || 'credit' in roles;
  return (
    dateIndex !== -1 && cellRoles.some((roles, index) => index !== dateIndex && namesAmount(roles))
  );
}
