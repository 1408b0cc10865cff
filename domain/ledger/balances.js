import { convertAmount, getRateIndex } from '../money/index.js';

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

/**
 * Adds the balances of `accounts` in `baseCurrency` at the rates of `today`. `balances` maps account
 * ids to minor units. Returns `{ totalMinor, missingCurrencies }`: those have no rate, and are left out.
 */
export function sumBalances(accounts, { balances, baseCurrency, rates, today }) {
  const conversion = { toCurrency: baseCurrency, date: today, rates: getRateIndex(rates) };
  const missingCurrencies = new Set();
  let totalMinor = 0;
  for (const { id, currency } of accounts) {
    if (!balances.get(id)) continue;
    const options = { ...conversion, fromCurrency: currency };
    const balanceBaseMinor = convertAmount(balances.get(id), options);
    if (balanceBaseMinor === null) missingCurrencies.add(currency);
    else totalMinor += balanceBaseMinor;
  }
  return { totalMinor, missingCurrencies: [...missingCurrencies] };
}
