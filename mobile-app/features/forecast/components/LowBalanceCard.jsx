import { getLowBalanceRange, listLowBalanceWarnings } from '@kinpurse/domain';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useFormatAmount, useFormatDate } from '../../../hooks';
import {
  useAccountBalances,
  useDocuments,
  useIsCollectionLoaded,
  useToday,
  useTransactions,
} from '../../../services';

function useLowBalanceWarnings() {
  const today = useToday();
  const accounts = useDocuments('accounts');
  const schedules = useDocuments('schedules');
  const areSchedulesLoaded = useIsCollectionLoaded('schedules');
  const balances = useAccountBalances().data;
  const transactions = useTransactions(getLowBalanceRange(today)).data;
  return useMemo(() => {
    if (!balances || !transactions || !areSchedulesLoaded) return [];
    return listLowBalanceWarnings({ today, accounts, balances, transactions, schedules });
  }, [accounts, areSchedulesLoaded, balances, schedules, today, transactions]);
}

export function LowBalanceCard() {
  return useLowBalanceWarnings().map((warning) => (
    <LowBalanceNotice key={warning.account.id} {...warning} />
  ));
}

function LowBalanceNotice({ account, date, shortfallMinor, maxShortfallDate, maxShortfallMinor }) {
  const { t } = useTranslation('forecast');
  const formatAmount = useFormatAmount();
  const formatDate = useFormatDate();
  const params = {
    date: formatDate(date, 'short'),
    amount: formatAmount(shortfallMinor, account.currency),
    maxDate: formatDate(maxShortfallDate, 'short'),
    maxAmount: formatAmount(maxShortfallMinor, account.currency),
  };
  return (
    <Notice
      tone="warning"
      title={t('lowBalance.title', { account: account.name })}
      message={
        maxShortfallDate === date
          ? t('lowBalance.message', params)
          : t('lowBalance.deepeningMessage', params)
      }
      action={{ label: t('lowBalance.action'), onPress: () => router.navigate('/scheduled') }}
    />
  );
}
