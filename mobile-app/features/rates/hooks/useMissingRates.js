import {
  findAccount,
  getMonthRange,
  listMissingRates,
  selectCountedSummaries,
} from '@kinpurse/domain';

import {
  useDocuments,
  useReplicaQuery,
  useSession,
  useToday,
  useWorkspace,
} from '../../../services';

const selectFirstUsages = (database) =>
  database.selectRows(
    `SELECT currency, min(date) AS date FROM transactions
     WHERE type IN ('expense', 'income') GROUP BY currency`,
  );

/** Returns `{ currency, date }` for each rate that the household's figures lack. */
export function useMissingRates() {
  const { userId } = useSession();
  const { baseCurrency } = useWorkspace();
  const today = useToday();
  const accounts = useDocuments('accounts');
  const summaries = useDocuments('accountSummaries');
  const rates = useDocuments('exchangeRates');
  const { data: transactionUsages } = useReplicaQuery('firstCurrencyUsages', selectFirstUsages);
  if (!transactionUsages) return [];

  const balanceUsages = accounts
    .filter(({ archived }) => !archived)
    .map(({ currency }) => ({ currency, date: today }));
  // Another member's private rows are known only by their month.
  const summaryUsages = selectCountedSummaries(summaries, { accounts, baseCurrency, userId })
    .filter(({ month, missingRateCount }) => month && missingRateCount > 0)
    .map(({ accountId, month }) => ({
      currency: findAccount(accounts, accountId).currency,
      date: getMonthRange(month).fromDate,
    }));
  return listMissingRates([...transactionUsages, ...balanceUsages, ...summaryUsages], {
    baseCurrency,
    rates,
  });
}
