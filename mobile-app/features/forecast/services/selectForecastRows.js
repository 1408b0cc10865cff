// Only a row that needs conversion, or that a schedule may match, matters individually. The others
// are added up by day, with no id and no account, so a busy quarter is a few hundred rows.
const FORECAST_ROWS_SQL = `
  SELECT json_group_array(json_object(
    'id', individualId, 'accountId', iif(individualId IS NULL, NULL, accountId), 'type', type,
    'amountMinor', totalMinor, 'currency', currency, 'date', date, 'isRefund', isRefund,
    'categoryId', categoryId, 'note', note, 'scheduleId', scheduleId
  )) FROM (
    SELECT
      iif(
        currency <> ?4 OR scheduleId IS NOT NULL
          OR amountMinor IN (SELECT value FROM json_each(?5))
          OR note IN (SELECT value FROM json_each(?6)),
        id, NULL
      ) AS individualId,
      sum(amountMinor) AS totalMinor,
      accountId, type, currency, date, isRefund, categoryId, note, scheduleId
    FROM transactions
    WHERE date BETWEEN ?1 AND ?2 AND type IN ('expense', 'income') AND (?3 IS NULL OR createdBy = ?3)
    GROUP BY date, type, isRefund, individualId
  )`;

/** Reads rows that give the same forecast as all the income and expenses in the date range. */
export function selectForecastRows(database, filter) {
  const { fromDate, toDate, memberId, baseCurrency, scheduledAmounts, scheduledNotes } = filter;
  return database.selectJson(FORECAST_ROWS_SQL, [
    fromDate,
    toDate,
    memberId,
    baseCurrency,
    JSON.stringify(scheduledAmounts),
    JSON.stringify(scheduledNotes),
  ]);
}
