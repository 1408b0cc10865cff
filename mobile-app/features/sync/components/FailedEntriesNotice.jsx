import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useSyncStatus } from '../../../services';

/** Failed entries are in no list and no total, so this notice leads to them. */
export function FailedEntriesNotice(noticeProps) {
  const { t } = useTranslation('sync');
  const { failedCount } = useSyncStatus();
  if (failedCount === 0) return null;
  return (
    <Notice
      tone="expense"
      title={t('failed.count', { count: failedCount })}
      action={{ label: t('failed.review'), onPress: () => router.push('/sync') }}
      {...noticeProps}
    />
  );
}
