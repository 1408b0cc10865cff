import { useTransactions } from '../../../services';

/** Tells whether the replica holds a row of `accountId` other than its opening balance. */
export function useHasTransactions(accountId) {
  const { data: rows = [] } = useTransactions({ accountIds: [accountId] }, { limit: 2 });
  return rows.some((row) => !row.isOpeningBalance);
}
