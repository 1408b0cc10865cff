import { groupItems } from '@kinpurse/domain';
import { maxBy } from 'es-toolkit';
import { parseAmountText } from '../values/amountText.js';
import { isDataRow } from './classifyRows.js';

/** The cell count of a well-formed row. Some banks end each row, but not the header, with a delimiter. */
function findRowWidth({ headers, rows }) {
  const [width, usualRows] = maxBy(
    [...groupItems(rows, ({ cells }) => cells.length)],
    ([, group]) => (group.some(({ cells }) => isDataRow(cells)) ? group.length : 0),
  );
  if (headers.length === 0) return width;
  const hasTrailingDelimiter = usualRows.every(
    ({ cells }) => !cells.slice(headers.length).some(Boolean),
  );
  return hasTrailingDelimiter ? Math.max(width, headers.length) : headers.length;
}

/** An unquoted `1,250.00` or `Main Street, 12` leaves an integer in the amount's column. */
function holdsFragment(cells, amountIndex, rowWidth) {
  return (
    /^\D*\d+(\.\d{3})*$/.test(cells[amountIndex]) &&
    (/^\d{1,3}(\.\d+)?\W*$/.test(cells[amountIndex + 1]) ||
      cells.slice(rowWidth).some((cell) => /[-.,]/.test(cell) && parseAmountText(cell)))
  );
}

/**
 * Handles rows in which an unquoted delimiter split a cell. A description is joined again if every
 * displaced cell is text and an amount follows. A row with an ambiguous amount gets a `skipReason`.
 */
export function repairWideRows(table, { amount, debit, credit, note: noteIndexes }) {
  const rowWidth = findRowWidth(table);
  const amountIndexes = [amount, debit, credit].filter(Number.isInteger);
  const firstIndex = Math.min(...amountIndexes);
  const noteIndex = Math.max(...noteIndexes.filter((index) => index < firstIndex));
  const hasLaterNote = noteIndexes.some((index) => index > firstIndex);

  return table.rows.map((row) => {
    const { cells } = row;
    const shift = cells.length - rowWidth;
    if (shift <= 0) return row;
    if (amountIndexes.some((index) => holdsFragment(cells, index, rowWidth))) {
      return { ...row, skipReason: 'extraColumns' };
    }
    const displacedCells = cells.slice(firstIndex, firstIndex + shift);
    const hasSplitNote =
      noteIndex >= 0 &&
      amountIndexes.some((index) => parseAmountText(cells[index + shift] ?? '')) &&
      !displacedCells.some(parseAmountText) &&
      (!hasLaterNote || displacedCells.some(Boolean) || amountIndexes.length === 1);
    if (!hasSplitNote) return row;
    const note = cells.slice(noteIndex, noteIndex + shift + 1).join(', ');
    return { ...row, cells: cells.toSpliced(noteIndex, shift + 1, note) };
  });
}
