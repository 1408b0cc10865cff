import { getAiQuota } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { useFormatDate } from '../../../hooks';
import { getCorrectedTime, useIsOnline, useWorkspace } from '../../../services';

/** Tells whether a request can be sent. `statusText` says what is left, or why nothing can be sent. */
export function useAvailability() {
  const { t } = useTranslation('assistant');
  const formatDate = useFormatDate();
  const isOnline = useIsOnline();
  const { plan, limit, remainingCount, resetAt } = getAiQuota(useWorkspace(), getCorrectedTime());
  const isExhausted = remainingCount === 0;

  function getStatusText() {
    if (!isExhausted)
      return isOnline ? t('quota.remaining', { count: remainingCount, limit }) : t('quota.offline');
    const resetDate = new Date(resetAt).toISOString().slice(0, 10);
    return t('quota.exhausted', { limit, date: formatDate(resetDate, 'long') });
  }

  return {
    isAvailable: isOnline && !isExhausted,
    isExhausted,
    remainingCount,
    canUpgrade: isExhausted && plan === 'free',
    statusText: getStatusText(),
  };
}
