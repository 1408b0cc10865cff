import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useIsOnline } from '../../../services';

export function OfflineNotice() {
  const { t } = useTranslation('schedules');
  return useIsOnline() ? null : <Notice message={t('offline')} />;
}
