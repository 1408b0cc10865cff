import { useTranslation } from 'react-i18next';

import { AmountText, AppText, Divider, Row, Skeleton } from '../../../components';
import { useAccountBalances } from '../../../services';

function BalanceLine({ label, amountMinor, currency, isLoading }) {
  return (
    <Row justify="space-between" wrap>
      <AppText variant="bodySmall" tone="secondary">
        {label}
      </AppText>
      {isLoading ? (
        <Skeleton width={88} height={22} />
      ) : (
        <AmountText amountMinor={amountMinor} currency={currency} />
      )}
    </Row>
  );
}

export function BalanceEffect({ source: { currency, balanceChangeMinor }, choice, isLoading }) {
  const { t } = useTranslation('imports');
  const { data: balances } = useAccountBalances();
  const balanceMinor = balances?.get(choice.accountId) ?? 0;
  return (
    <>
      <Divider />
      {choice.action === 'match' && (
        <BalanceLine
          label={t('accounts.balanceNow')}
          amountMinor={balanceMinor}
          currency={currency}
          isLoading={!balances}
        />
      )}
      <BalanceLine
        label={t('accounts.balanceAfter')}
        amountMinor={balanceMinor + (choice.keepsBalance ? 0 : balanceChangeMinor)}
        currency={currency}
        isLoading={isLoading || !balances}
      />
    </>
  );
}
