import { Card } from '../../../components';
import { useAccountBalances } from '../../../services';
import { AccountRow } from './AccountRow';
import { BalanceError } from './BalanceError';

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
