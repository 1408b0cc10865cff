import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, useAppForeground, useStableCallback } from '../../../hooks';
import { useIsOnline, useOperation, useToday } from '../../../services';

/** Posts due autoPost schedules on opening, on return to the foreground, on reconnect and daily. */
export function useAutoPost() {
  const { t } = useTranslation('schedules');
  const isOnline = useIsOnline();
  const today = useToday();
  const { run } = useOperation('postDueSchedules');

  const postDueSchedules = useStableCallback(async () => {
    if (!isOnline) return;
    // After a failure the occurrences stay listed as due, and the next trigger tries again.
    const result = await run().catch(() => null);
    if (result?.postedCount > 0)
      showToast({ message: t('autoPosted', { count: result.postedCount }) });
  });

  useAppForeground(postDueSchedules);
  useEffect(() => {
    postDueSchedules();
  }, [isOnline, postDueSchedules, today]);
}
