/** Lists the transactions that the server holds for `accountId`, without its opening balance. */
export async function listStoredRows(household, accountId) {
  const rows = await household.listDocuments(`accounts/${accountId}/transactions`);
  return rows.filter((row) => !row.isOpeningBalance);
}
