import { countDaysBetween } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components';
import { useFormatDate } from '../../../hooks';
import { useToday } from '../../../services';
import { joinLabels } from '../../transactions';

function getUrgencyTone(overdueDayCount) {
  if (overdueDayCount === 0) return 'primary';
  return overdueDayCount > 0 ? 'expense' : 'muted';
}

export function DueDateText({ date, isAutomatic }) {
  const { t } = useTranslation('schedules');
  const formatDate = useFormatDate();
  const overdueDayCount = countDaysBetween(date, useToday());
  const dateText =
    overdueDayCount > 0
      ? t('status.overdue', { count: overdueDayCount })
      : formatDate(date, 'relative');
  return (
    <AppText variant="bodySmall" tone={getUrgencyTone(overdueDayCount)}>
      {joinLabels(dateText, isAutomatic && t('automatic'))}
    </AppText>
  );
}
