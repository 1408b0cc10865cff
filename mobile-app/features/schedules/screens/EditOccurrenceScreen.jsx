import { isOccurrenceUnresolved, isValidDate } from '@kinpurse/domain';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice, OfflineNotice } from '../../../components';
import { showToast, useFormatDate } from '../../../hooks';
import { useOperation } from '../../../services';
import { TransactionForm, useTransactionLabels } from '../../transactions';
import { useRouteSchedule } from '../hooks/useRouteSchedule';
import { UnavailableScheduleScreen } from './UnavailableScheduleScreen';

export function EditOccurrenceScreen() {
  const { t } = useTranslation('schedules');
  const schedule = useRouteSchedule();
  const { date } = useLocalSearchParams();
  if (!schedule) return <UnavailableScheduleScreen message={t('errors.notFound')} />;
  if (!isValidDate(date) || !isOccurrenceUnresolved(schedule, date)) {
    return <UnavailableScheduleScreen message={t('errors.occurrenceResolved')} />;
  }
  return <OccurrenceForm schedule={schedule} occurrenceDate={date} />;
}

function OccurrenceForm({ schedule, occurrenceDate }) {
  const { t } = useTranslation('schedules');
  const formatDate = useFormatDate();
  const { run } = useOperation('postOccurrence');
  const { id: scheduleId, accountId, template } = schedule;
  const name = useTransactionLabels(template).title;

  async function postOccurrence(transaction) {
    await run({ accountId, scheduleId, occurrenceDate, transaction });
    showToast({ message: t('occurrence.posted', { name }) });
  }

  return (
    <TransactionForm
      title={t('occurrence.editTitle')}
      submitLabel={t('occurrence.post')}
      initialValues={{ ...template, date: occurrenceDate }}
      types={[template.type]}
      onSubmit={postOccurrence}
    >
      <Notice
        tone="primary"
        message={t('occurrence.editHint', { date: formatDate(occurrenceDate, 'long') })}
      />
      <OfflineNotice message={t('offline')} />
    </TransactionForm>
  );
}
