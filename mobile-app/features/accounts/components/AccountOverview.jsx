import { isPrivateAccount } from '@kinpurse/domain';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Notice, Row } from '../../../components';
import { useFormatDate } from '../../../hooks';
import { useAccountBalances } from '../../../services';
import { openNewTransaction, RecentTransactionsCard } from '../../transactions';
import { BalanceCard } from './BalanceCard';
import { BalanceError } from './BalanceError';
import { ReconcileSheet } from './ReconcileSheet';

/** The balance, actions and latest rows of an account that the user may read. */
export function AccountOverview({ account }) {
  const { t } = useTranslation('accounts');
  const formatDate = useFormatDate();
  const { data: balances, error, retry } = useAccountBalances();
  const [isReconciling, setIsReconciling] = useState(false);
  const { id: accountId, currency, archived, reconciledDate } = account;
  const balanceMinor = balances?.get(accountId);

  return (
    <>
      {error ? (
        <BalanceError onRetry={retry} />
      ) : (
        <BalanceCard
          label={t('balance')}
          amountMinor={balanceMinor}
          currency={currency}
          caption={reconciledDate && t('reconcile.lastDate', { date: formatDate(reconciledDate) })}
        />
      )}
      {archived ? (
        <Notice message={t('archive.notice')} />
      ) : (
        <Row wrap>
          <Button
            icon={Plus}
            label={t('transactions:form.newTitle')}
            style={styles.action}
            onPress={() => openNewTransaction({ accountId })}
          />
          <Button
            variant="outline"
            icon={Scale}
            label={t('reconcile.title')}
            disabled={balanceMinor === undefined}
            style={styles.action}
            onPress={() => setIsReconciling(true)}
          />
        </Row>
      )}
      <RecentTransactionsCard accountId={accountId} />
      {isPrivateAccount(account) && (
        <Notice icon={Lock} message={t('visibility.explanations.private_amounts')} />
      )}
      {balanceMinor !== undefined && (
        <ReconcileSheet
          account={account}
          balanceMinor={balanceMinor}
          isOpen={isReconciling}
          onClose={() => setIsReconciling(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
