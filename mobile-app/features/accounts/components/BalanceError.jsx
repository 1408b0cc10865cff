import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';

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
