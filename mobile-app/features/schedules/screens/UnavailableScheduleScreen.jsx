import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, SkeletonList } from '../../../components';
import { navigateBack } from '../../../hooks';
import { useIsCollectionLoaded } from '../../../services';

export function UnavailableScheduleScreen({ message }) {
  const { t } = useTranslation('schedules');
  const isLoaded = useIsCollectionLoaded('schedules');
  return (
    <Screen title={t('title')}>
      {isLoaded ? (
        <EmptyState
          icon={CalendarX}
          title={t('unavailable')}
          message={message}
          action={{
            label: t('common:actions.close'),
            variant: 'secondary',
            onPress: () => navigateBack(),
          }}
        />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
