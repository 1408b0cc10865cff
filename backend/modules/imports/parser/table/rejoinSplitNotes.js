import { findHighestScoring, groupItems } from '../../collections.js';
import { parseAmountText } from '../values/amountText.js';

/**
 * Repairs rows in which an unquoted delimiter split the description and shifted the amount to the
 * right. A row changes only if every displaced cell is text and an amount follows them.
 */
export function rejoinSplitNotes({ headers, rows }, { amount: amountIndex, note: noteIndexes }) {
  const noteIndex = Math.max(...noteIndexes.filter((index) => index < amountIndex));
  if (noteIndex < 0) return rows;
  const rowsByWidth = [...groupItems(rows, ({ cells }) => cells.length)];
  const width = headers.length || findHighestScoring(rowsByWidth, ([, group]) => group.length)[0];

  return rows.map((row) => {
    const { cells } = row;
    const shift = cells.length - width;
    const isShifted =
      shift > 0 &&
      parseAmountText(cells[amountIndex + shift] ?? '') &&
      !cells.slice(amountIndex, amountIndex + shift).some(parseAmountText);
    if (!isShifted) return row;
    const note = cells.slice(noteIndex, noteIndex + shift + 1).join(', ');
    return { ...row, cells: cells.toSpliced(noteIndex, shift + 1, note) };
  });
}
