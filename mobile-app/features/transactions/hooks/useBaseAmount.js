import { convertToBase, getRateIndex, isIncomeOrExpense } from '@kinpurse/domain';

import { useDocuments, useWorkspace } from '../../../services';

/**
 * Converts a foreign-currency income or expense, as
 * `{ baseCurrency, amountBaseMinor, rateUsed, isRateMissing }`. Any other row gives `{}`.
 */
export function useBaseAmount(transaction) {
  const { baseCurrency } = useWorkspace();
  const rates = useDocuments('exchangeRates');
  if (transaction.currency === baseCurrency || !isIncomeOrExpense(transaction)) return {};
  const rateIndex = getRateIndex(rates, { isImmutable: true });
  const conversion = convertToBase(transaction, { baseCurrency, rates: rateIndex });
  return { ...conversion, baseCurrency, isRateMissing: conversion.rateUsed === null };
}
