import { allocateAmount, convertToBase, getRateIndex } from '../money/index.js';
import { canReadAccount } from './accounts.js';

/** The `categoryTotals` key of rows that have no category, or whose category was deleted. */
export const UNCATEGORIZED_ID = 'uncategorized';

/** Tells whether `transaction` counts in totals, which transfers and adjustments do not. */
export function isIncomeOrExpense(transaction) {
  return transaction.type === 'expense' || transaction.type === 'income';
}

/** Returns the `{ categoryId, amountMinor }` parts of a split, or the whole row as one part. */
export function listTransactionParts(transaction) {
  return transaction.splits?.length ? transaction.splits : [transaction];
}

/**
 * Returns the parts of an income or expense as `{ categoryId, amountBaseMinor }`, negative for a
 * refund, or `null` if the rate is missing. The total converts once and the parts add up to it.
 */
export function listBaseParts(transaction, conversionOptions) {
  const { amountBaseMinor } = convertToBase(transaction, conversionOptions);
  if (amountBaseMinor === null) return null;
  const parts = listTransactionParts(transaction);
  const weights = parts.map((part) => part.amountMinor);
  const amounts = parts.length > 1 ? allocateAmount(amountBaseMinor, weights) : [amountBaseMinor];
  return parts.map(({ categoryId }, index) => ({
    categoryId: categoryId ?? UNCATEGORIZED_ID,
    // Subtraction, unlike negation, never yields -0.
    amountBaseMinor: transaction.isRefund ? 0 - amounts[index] : amounts[index],
  }));
}

function createTotalsAccumulator(categoryIds) {
  const knownCategoryIds = categoryIds && new Set(categoryIds);
  const totalsByCategory = new Map();
  const overallTotals = { incomeMinor: 0, expenseMinor: 0 };
  return {
    addAmount(categoryId, field, amountMinor) {
      const key =
        !knownCategoryIds || knownCategoryIds.has(categoryId) ? categoryId : UNCATEGORIZED_ID;
      if (!totalsByCategory.has(key))
        totalsByCategory.set(key, { incomeMinor: 0, expenseMinor: 0 });
      totalsByCategory.get(key)[field] += amountMinor;
      overallTotals[field] += amountMinor;
    },
    buildTotals: (missingRateCount) => ({
      ...overallTotals,
      missingRateCount,
      categoryTotals: Object.fromEntries(totalsByCategory),
    }),
  };
}

/**
 * Totals income and expenses in `baseCurrency`. Rows with no rate are left out and counted. If
 * `categoryIds` (an iterable) is given, every other category counts as `UNCATEGORIZED_ID`.
 *
 * Returns `{ incomeMinor, expenseMinor, missingRateCount, categoryTotals }`.
 */
export function summarizeTransactions(transactions, { baseCurrency, rates, categoryIds }) {
  const conversionOptions = { baseCurrency, rates: getRateIndex(rates) };
  const { addAmount, buildTotals } = createTotalsAccumulator(categoryIds);
  let missingRateCount = 0;
  for (const transaction of transactions) {
    if (transaction.deleted || !isIncomeOrExpense(transaction)) continue;
    const parts = listBaseParts(transaction, conversionOptions);
    if (!parts) {
      missingRateCount += 1;
      continue;
    }
    const field = transaction.type === 'income' ? 'incomeMinor' : 'expenseMinor';
    for (const part of parts) addAmount(part.categoryId, field, part.amountBaseMinor);
  }
  return buildTotals(missingRateCount);
}

/** Adds results of `summarizeTransactions` and monthly account summaries into one result. */
export function mergeTotals(totalsList, { categoryIds } = {}) {
  const { addAmount, buildTotals } = createTotalsAccumulator(categoryIds);
  let missingRateCount = 0;
  for (const totals of totalsList) {
    missingRateCount += totals.missingRateCount;
    for (const [categoryId, categoryTotal] of Object.entries(totals.categoryTotals)) {
      addAmount(categoryId, 'incomeMinor', categoryTotal.incomeMinor);
      addAmount(categoryId, 'expenseMinor', categoryTotal.expenseMinor);
    }
  }
  return buildTotals(missingRateCount);
}

/**
 * Selects the account summaries that `userId` adds to local rows: those in `baseCurrency` whose
 * account is another member's private account. Any other summary is stale or would count twice.
 */
export function selectCountedSummaries(summaries, { accounts, baseCurrency, userId }) {
  const unreadableAccountIds = new Set(
    accounts
      .filter((account) => !account.deleted && !canReadAccount(account, userId))
      .map(({ id }) => id),
  );
  return summaries.filter(
    (summary) =>
      !summary.deleted &&
      summary.baseCurrency === baseCurrency &&
      unreadableAccountIds.has(summary.accountId),
  );
}
