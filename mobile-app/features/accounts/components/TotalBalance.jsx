import { canReadAccount, sumBalances } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import {
  useAccountBalances,
  useDocuments,
  useIsCollectionLoaded,
  useSession,
  useToday,
  useWorkspace,
} from '../../../services';
import { openRateForm } from '../../transactions';
import { BalanceCard } from './BalanceCard';

/** The sum of the readable balances of `accounts` in the base currency, and what it leaves out. */
export function TotalBalance({ accounts }) {
  const { t } = useTranslation('accounts');
  const { userId } = useSession();
  const { baseCurrency } = useWorkspace();
  const today = useToday();
  const rates = useDocuments('exchangeRates');
  const areRatesLoaded = useIsCollectionLoaded('exchangeRates');
  const { data: balances, error } = useAccountBalances();
  if (error) return null;

  const { totalMinor, missingCurrencies = [] } =
    balances && areRatesLoaded
      ? sumBalances(accounts, { balances, baseCurrency, rates, today })
      : {};
  return (
    <>
      <BalanceCard
        label={t('totalBalance')}
        amountMinor={totalMinor}
        currency={baseCurrency}
        caption={
          accounts.some((account) => !canReadAccount(account, userId)) &&
          t('transactions:totals.privateOmitted')
        }
      />
      {missingCurrencies.map((currency) => (
        <Notice
          key={currency}
          tone="warning"
          message={t('missingRate', { currency })}
          action={{
            label: t('transactions:addRate'),
            onPress: () => openRateForm({ currency, date: today }),
          }}
        />
      ))}
    </>
  );
}
