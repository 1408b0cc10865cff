// Recomputes the figures from the server's rows, sharing no code with domain/ or the replica.

function getBalanceEffect({ type, amountMinor, isRefund, fromAccountId }) {
  return type === 'income' || isRefund || fromAccountId ? amountMinor : -amountMinor;
}

export function computeExpectedBalance(rows, { accountId, today }) {
  return rows
    .filter((row) => row.accountId === accountId && row.date <= today)
    .reduce((sum, row) => sum + getBalanceEffect(row), 0);
}

function convertToEuro({ amountMinor, currency, date }, ratesByDate) {
  if (currency === 'EUR') return amountMinor;
  const rateDate = [...ratesByDate.keys()]
    .filter((candidate) => candidate <= date)
    .sort()
    .at(-1);
  return Number((BigInt(amountMinor * ratesByDate.get(rateDate)) + 50n) / 100n);
}

export function computeExpectedTotals(rows, { month, ratesByDate }) {
  const sumType = (type) =>
    rows
      .filter((row) => row.type === type && row.date.startsWith(month))
      .reduce((sum, row) => sum + (row.isRefund ? -1 : 1) * convertToEuro(row, ratesByDate), 0);
  return { month, incomeMinor: sumType('income'), expenseMinor: sumType('expense') };
}
