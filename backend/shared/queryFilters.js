/** Both dates are inclusive. */
export const filterByDateRange = (query, { fromDate, toDate }) =>
  query.where('date', '>=', fromDate).where('date', '<=', toDate);

/** Selects the earliest income or expense, from which the forecast counts the days of history. */
export const selectFirstEntry = (query) =>
  query.where('type', 'in', ['expense', 'income']).orderBy('date').limit(1);
