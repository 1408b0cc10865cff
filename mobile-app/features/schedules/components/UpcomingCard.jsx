import { listNextOccurrences } from '@kinpurse/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../../components';
import { useDocuments } from '../../../services';
import { useOccurrenceActions } from '../hooks/useOccurrenceActions';
import { openScheduled } from '../services/navigation';
import { OccurrenceList } from './OccurrenceList';
import { OccurrenceSheet } from './OccurrenceSheet';

const OCCURRENCE_COUNT = 5;

export function UpcomingCard() {
  const { t } = useTranslation('schedules');
  const schedules = useDocuments('schedules');
  const accounts = useDocuments('accounts');
  const actions = useOccurrenceActions();
  const occurrences = useMemo(
    () => listNextOccurrences(schedules, { count: OCCURRENCE_COUNT, accounts }),
    [accounts, schedules],
  );
  return (
    <>
      {occurrences.length > 0 && (
        <Section
          title={t('upcomingCard.title')}
          action={{ label: t('common:actions.seeAll'), onPress: openScheduled }}
        >
          <OccurrenceList occurrences={occurrences} actions={actions} />
        </Section>
      )}
      <OccurrenceSheet actions={actions} />
    </>
  );
}
