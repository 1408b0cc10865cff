import { buildAgenda } from '@kinpurse/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../../components';
import { useFormatDate } from '../../../hooks';
import { useToday } from '../../../services';
import { NoSchedulesState } from './NoSchedulesState';
import { OccurrenceList } from './OccurrenceList';
import { OccurrenceTotals } from './OccurrenceTotals';

export function AgendaView({ schedules, accounts, actions }) {
  const { t } = useTranslation('schedules');
  const formatDate = useFormatDate();
  const today = useToday();
  const { toDate, ...agenda } = useMemo(
    () => buildAgenda(schedules, { today, accounts }),
    [accounts, schedules, today],
  );
  const groups = Object.entries(agenda).filter(([, occurrences]) => occurrences.length > 0);
  if (groups.length === 0) return <NoSchedulesState />;

  return (
    <>
      <OccurrenceTotals
        occurrences={[...agenda.overdue, ...agenda.due, ...agenda.upcoming]}
        caption={t('totals.agendaRange', { date: formatDate(toDate, 'short') })}
      />
      {groups.map(([groupName, occurrences]) => (
        <Section key={groupName} title={t(`groups.${groupName}`)}>
          <OccurrenceList
            occurrences={occurrences}
            actions={actions}
            showButtons={occurrences[0].date <= today}
          />
        </Section>
      ))}
    </>
  );
}
