/** Returns the change that `transaction` makes to its account's balance. */
export function getSignedAmountMinor({ type, amountMinor, isRefund, fromAccountId }) {
  const isOutflow = (type === 'expense' && !isRefund) || (type === 'transfer' && !fromAccountId);
  return isOutflow ? -amountMinor : amountMinor;
}

/** Adds the rows of `accountId` dated up to `today`, and its opening balance whatever its date. */
export function computeBalance(transactions, { accountId, today }) {
  let balanceMinor = 0;
  for (const transaction of transactions) {
    if (transaction.deleted || transaction.accountId !== accountId) continue;
    if (transaction.isOpeningBalance || transaction.date <= today) {
      balanceMinor += getSignedAmountMinor(transaction);
    }
  }
  return balanceMinor;
}
