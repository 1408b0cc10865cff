import { getTransactionId } from '@kinpurse/domain';
import { router } from 'expo-router';

/** Opens the screen of `transaction`. An opening balance belongs to its account's screen. */
export function openTransaction(transaction) {
  router.navigate(
    transaction.isOpeningBalance
      ? `/accounts/${transaction.accountId}`
      : `/transaction/${getTransactionId(transaction)}`,
  );
}

/** Opens the empty form. `params.accountId` replaces the last used account. */
export function openNewTransaction(params) {
  router.navigate({ pathname: '/transaction/new', params });
}

/** Opens the form for a rate of `currency` that covers `date`. */
export function openRateForm({ currency, date }) {
  router.navigate({ pathname: '/rates', params: { currency, date } });
}
