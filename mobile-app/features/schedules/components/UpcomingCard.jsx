import { buildAgenda } from '@kinpurse/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../../components';
import { useDocuments, useToday } from '../../../services';
import { useOccurrenceActions } from '../hooks/useOccurrenceActions';
import { openScheduled } from '../services/navigation';
import { OccurrenceList } from './OccurrenceList';
import { OccurrenceSheet } from './OccurrenceSheet';

const MAX_OCCURRENCE_COUNT = 5;

/** The first rows of the agenda that the Scheduled screen lists in full. */
export function UpcomingCard() {
  const { t } = useTranslation('schedules');
  const schedules = useDocuments('schedules');
  const accounts = useDocuments('accounts');
  const actions = useOccurrenceActions();
  const today = useToday();
  const occurrences = useMemo(() => {
    const { overdue, due, upcoming, later } = buildAgenda(schedules, { today, accounts });
    return [...overdue, ...due, ...upcoming, ...later].slice(0, MAX_OCCURRENCE_COUNT);
  }, [accounts, schedules, today]);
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
