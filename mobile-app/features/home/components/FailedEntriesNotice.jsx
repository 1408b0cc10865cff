import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useSyncStatus } from '../../../services';

export function FailedEntriesNotice() {
  const { t } = useTranslation('home');
  const { failedCount } = useSyncStatus();
  if (failedCount === 0) return null;
  return (
    <Notice
      tone="expense"
      message={t('failedEntries.message', { count: failedCount })}
      action={{ label: t('failedEntries.action'), onPress: () => router.navigate('/sync') }}
    />
  );
}
