import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useAvailability } from '../hooks/useAvailability';

/** Says why no request can be sent. It renders nothing while one can. */
export function UnavailableNotice() {
  const { t } = useTranslation('assistant');
  const { isAvailable, isExhausted, canUpgrade, statusText } = useAvailability();
  if (isAvailable) return null;
  return (
    <Notice
      tone={isExhausted ? 'warning' : 'info'}
      message={statusText}
      action={
        canUpgrade && { label: t('quota.upgrade'), onPress: () => router.navigate('/premium') }
      }
    />
  );
}
