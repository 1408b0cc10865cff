import { useTranslation } from 'react-i18next';

import { confirmDeletion, showToast } from '../../../hooks';
import { useOperation, useSession } from '../../../services';
import { ScheduleForm } from '../components/ScheduleForm';
import { useRouteSchedule } from '../hooks/useRouteSchedule';
import { UnavailableScheduleScreen } from './UnavailableScheduleScreen';

export function EditScheduleScreen() {
  const { t } = useTranslation('schedules');
  const schedule = useRouteSchedule();
  const { userId } = useSession();
  const { run } = useOperation('deleteSchedule');
  if (!schedule) return <UnavailableScheduleScreen message={t('errors.notFound')} />;
  if (schedule.ownerUserId !== userId)
    return <UnavailableScheduleScreen message={t('errors.notOwner')} />;

  async function deleteSchedule() {
    const isConfirmed = await confirmDeletion({
      title: t('delete.title'),
      message: t('delete.message'),
    });
    if (!isConfirmed) return false;
    await run({ accountId: schedule.accountId, scheduleId: schedule.id });
    showToast({ message: t('delete.done') });
    return true;
  }

  return (
    <ScheduleForm
      key={schedule.id}
      title={t('edit')}
      schedule={schedule}
      onDelete={deleteSchedule}
    />
  );
}
