import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton, Card, Screen, SegmentedControl, SkeletonList } from '../../../components';
import { useDocuments, useIsCollectionLoaded } from '../../../services';
import { AgendaView } from '../components/AgendaView';
import { CalendarView } from '../components/CalendarView';
import { NoSchedulesState } from '../components/NoSchedulesState';
import { OccurrenceSheet } from '../components/OccurrenceSheet';
import { ReminderSettingsRow } from '../components/ReminderSettingsRow';
import { SchedulesView } from '../components/SchedulesView';
import { useOccurrenceActions } from '../hooks/useOccurrenceActions';
import { openNewSchedule } from '../services/navigation';

const VIEWS = { agenda: AgendaView, calendar: CalendarView, schedules: SchedulesView };

export function ScheduledScreen() {
  const { t } = useTranslation('schedules');
  const isLoaded = useIsCollectionLoaded('schedules');
  return (
    <Screen title={t('title')} actions={<AddButton label={t('add')} onPress={openNewSchedule} />}>
      {isLoaded ? <ScheduledContent /> : <SkeletonList rowCount={6} />}
    </Screen>
  );
}

function ScheduledContent() {
  const { t } = useTranslation('schedules');
  const schedules = useDocuments('schedules');
  const accounts = useDocuments('accounts');
  const actions = useOccurrenceActions();
  const [viewName, setViewName] = useState('agenda');
  if (schedules.length === 0) return <NoSchedulesState />;

  const SelectedView = VIEWS[viewName];
  return (
    <>
      <SegmentedControl
        label={t('views.label')}
        options={Object.keys(VIEWS).map((value) => ({ value, label: t(`views.${value}`) }))}
        value={viewName}
        onChange={setViewName}
      />
      <SelectedView schedules={schedules} accounts={accounts} actions={actions} />
      <Card variant="list">
        <ReminderSettingsRow />
      </Card>
      <OccurrenceSheet actions={actions} />
    </>
  );
}
