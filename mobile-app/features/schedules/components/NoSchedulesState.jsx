import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { openNewSchedule } from '../services/navigation';

export function NoSchedulesState() {
  const { t } = useTranslation('schedules');
  return (
    <EmptyState
      icon={CalendarClock}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('add'), icon: Plus, onPress: openNewSchedule }}
    />
  );
}
