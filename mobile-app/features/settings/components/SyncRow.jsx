import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { useSyncStatus } from '../../../services';

export function SyncRow() {
  const { t } = useTranslation('settings');
  const { isOnline, pendingCount, failedCount } = useSyncStatus();

  function describeStatus() {
    if (failedCount > 0) return t('sync.failed', { count: failedCount });
    if (pendingCount > 0) return t('common:offline.pending', { count: pendingCount });
    return isOnline ? t('sync.upToDate') : t('sync.nothingPending');
  }

  return (
    <ListRow
      icon={RefreshCw}
      tone={failedCount > 0 ? 'expense' : 'primary'}
      title={t('sync.title')}
      subtitle={describeStatus()}
      onPress={() => router.navigate('/sync')}
    />
  );
}
