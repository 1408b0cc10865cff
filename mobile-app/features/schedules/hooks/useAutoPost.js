import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, useAppForeground, useStableCallback } from '../../../hooks';
import { getToday, useIsOnline, useOperation, useToday } from '../../../services';

/** Posts due autoPost schedules when the app opens or returns, and when the date changes. */
export function useAutoPost() {
  const { t } = useTranslation('schedules');
  const isOnline = useIsOnline();
  const today = useToday();
  const { run } = useOperation('postDueSchedules');
  const lastRunDateRef = useRef(null);

  const postDueSchedules = useStableCallback(async () => {
    lastRunDateRef.current = null;
    if (!isOnline) return;
    // After a failure the occurrences stay listed as due, and the next trigger tries again.
    // The date in the input keeps that retry from reusing an earlier day's idempotency key.
    const input = { today: getToday() };
    const result = await run(input).catch(() => null);
    if (!result) return;
    lastRunDateRef.current = input.today;
    if (result.postedCount > 0)
      showToast({ message: t('autoPosted', { count: result.postedCount }) });
  });

  useAppForeground(postDueSchedules);
  useEffect(() => {
    // A reconnect only makes up for a missed run, so one opening catches up once.
    if (lastRunDateRef.current !== today) postDueSchedules();
  }, [isOnline, postDueSchedules, today]);
}
