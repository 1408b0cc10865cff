import { useTranslation } from 'react-i18next';

import { Card, Notice } from '../../../components';
import { useAccountBalances } from '../../../services';
import { AccountRow } from './AccountRow';

export function AccountList({ accounts }) {
  const { data: balances, error, retry } = useAccountBalances();
  if (error) return <BalanceError onRetry={retry} />;
  return (
    <Card variant="list">
      {accounts.map((account) => (
        <AccountRow key={account.id} account={account} balanceMinor={balances?.get(account.id)} />
      ))}
    </Card>
  );
}

export function BalanceError({ onRetry }) {
  const { t } = useTranslation('accounts');
  return (
    <Notice
      tone="expense"
      message={t('balanceError')}
      action={{ label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}
