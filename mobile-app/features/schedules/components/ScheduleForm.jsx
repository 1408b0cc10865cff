import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineNotice } from '../../../components';
import { showToast } from '../../../hooks';
import { createId, useOperation } from '../../../services';
import { TransactionForm } from '../../transactions';
import { RecurrenceFields } from './RecurrenceFields';

const NEW_SCHEDULE = {
  template: {},
  frequency: 'monthly',
  interval: 1,
  endDate: null,
  autoPost: false,
};

function toFormValues({ template, startDate, frequency, interval, endDate, autoPost }) {
  return { ...template, date: startDate, repeat: { frequency, interval, endDate, autoPost } };
}

/** A screen that edits `schedule`, or creates one if it is omitted. Takes TransactionForm's props. */
export function ScheduleForm({ schedule, ...formProps }) {
  const { t } = useTranslation('schedules');
  const { run } = useOperation('saveSchedule');
  const [newScheduleId] = useState(createId);

  async function saveSchedule({ date: startDate, ...template }, { repeat }) {
    const scheduleId = schedule?.id ?? newScheduleId;
    await run({ ...repeat, scheduleId, accountId: schedule?.accountId, template, startDate });
    showToast({ message: t('form.saved') });
  }

  return (
    <TransactionForm
      initialValues={toFormValues(schedule ?? NEW_SCHEDULE)}
      isEdit={Boolean(schedule)}
      checksDuplicates={false}
      renderDateFields={(form) => <RecurrenceFields form={form} schedule={schedule} />}
      onSubmit={saveSchedule}
      {...formProps}
    >
      <OfflineNotice message={t('offline')} />
    </TransactionForm>
  );
}
