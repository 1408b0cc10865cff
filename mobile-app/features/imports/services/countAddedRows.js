/** The rows that the import will add, with the user's review of the likely matches applied. */
export function countAddedRows(preview, { unmatchedRowIndexes }) {
  return preview.newCount + unmatchedRowIndexes.length;
}
