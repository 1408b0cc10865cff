import { countDaysBetween } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components';
import { useFormatDate } from '../../../hooks';
import { useToday } from '../../../services';
import { joinLabels } from '../../transactions';
import { TemplateRow } from './TemplateRow';

function getUrgencyTone(overdueDayCount) {
  if (overdueDayCount === 0) return 'primary';
  return overdueDayCount > 0 ? 'expense' : 'muted';
}

export function OccurrenceRow({ occurrence, onPress }) {
  const { t } = useTranslation('schedules');
  const formatDate = useFormatDate();
  const { date, schedule } = occurrence;
  const overdueDayCount = countDaysBetween(date, useToday());
  const dateText =
    overdueDayCount > 0
      ? t('status.overdue', { count: overdueDayCount })
      : formatDate(date, 'relative');
  return (
    <TemplateRow
      testID="occurrence-row"
      template={schedule.template}
      subtitle={
        <AppText variant="bodySmall" tone={getUrgencyTone(overdueDayCount)}>
          {joinLabels(dateText, schedule.autoPost && t('automatic'))}
        </AppText>
      }
      onPress={onPress}
    />
  );
}
