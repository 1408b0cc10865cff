import { getMonthRange, TRANSACTION_INPUT_TYPES } from '@kinpurse/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, Notice, Section, SkeletonList } from '../../../components';
import { getErrorMessage } from '../../../hooks';
import { useToday, useTransactions } from '../../../services';
import { TransactionRow } from './TransactionRow';

/** The latest transactions of `month`, or of `accountId`. It renders nothing if there are none. */
export function RecentTransactionsCard({ month, accountId, limit = 5 }) {
  const { t } = useTranslation('transactions');
  const today = useToday();
  const { fromDate, toDate = today } = month ? getMonthRange(month) : {};
  const isFutureMonth = fromDate > today;
  const { data: transactions, error } = useTransactions(
    {
      fromDate,
      toDate: isFutureMonth || toDate < today ? toDate : today,
      // Adjustments only explain an account's balance.
      ...(accountId ? { accountIds: [accountId] } : { types: TRANSACTION_INPUT_TYPES }),
      mergeTransfers: true,
    },
    { limit },
  );
  if (transactions?.length === 0) return null;

  const listHref = { pathname: '/transactions', params: { month, accountId } };
  // An account's screen is above the tabs, where `navigate` would push a second tab navigator.
  const openList = () => (accountId ? router.dismissTo(listHref) : router.navigate(listHref));
  return (
    <Section
      title={t(isFutureMonth ? 'upcoming' : 'recent')}
      action={{ label: t('common:actions.seeAll'), onPress: openList }}
    >
      {error ? (
        <Notice tone="expense" message={getErrorMessage(error)} />
      ) : (
        <Card variant={transactions ? 'list' : 'default'}>
          {transactions?.map((transaction) => (
            <TransactionRow
              key={transaction.id}
              transaction={transaction}
              showDate
              isAccountView={Boolean(accountId)}
            />
          )) ?? <SkeletonList rowCount={3} />}
        </Card>
      )}
    </Section>
  );
}
