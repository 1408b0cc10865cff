import { router } from 'expo-router';

/** Opens the transaction list with a filter of `{ month, memberId, categoryId, type }`. */
export function openTransactions(params) {
  router.navigate({ pathname: '/transactions', params });
}
