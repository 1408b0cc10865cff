import { createOccurrence, isSchedulePaused } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Section } from '../../../components';
import { useFormatDate, useMemberName } from '../../../hooks';
import { useSession } from '../../../services';
import { joinLabels } from '../../transactions';
import { TemplateRow } from './TemplateRow';

export function SchedulesView({ schedules, accounts, actions }) {
  const { t } = useTranslation('schedules');
  const isActive = (schedule) => schedule.nextDate && !isSchedulePaused(schedule, accounts);
  const groups = {
    active: schedules
      .filter(isActive)
      .sort((left, right) => left.nextDate.localeCompare(right.nextDate)),
    inactive: schedules.filter((schedule) => !isActive(schedule)),
  };
  return Object.entries(groups)
    .filter(([, groupSchedules]) => groupSchedules.length > 0)
    .map(([groupName, groupSchedules]) => (
      <Section key={groupName} title={t(`groups.${groupName}`)}>
        <Card variant="list">
          {groupSchedules.map((schedule) => (
            <ScheduleRow
              key={schedule.id}
              schedule={schedule}
              isActive={groupName === 'active'}
              actions={actions}
            />
          ))}
        </Card>
      </Section>
    ));
}

function ScheduleRow({ schedule, isActive, actions }) {
  const { t } = useTranslation('schedules');
  const formatDate = useFormatDate();
  const getMemberName = useMemberName();
  const { frequency, interval, nextDate, autoPost, ownerUserId } = schedule;
  const isOwner = useSession().userId === ownerUserId;
  const inactiveText = nextDate ? t('status.paused') : t('status.finished');

  function handlePress() {
    if (isOwner) actions.editSchedule(schedule);
    else actions.selectOccurrence(createOccurrence(schedule, nextDate));
  }

  return (
    <TemplateRow
      testID="schedule-row"
      template={schedule.template}
      subtitle={joinLabels(
        t(`recurrence.${frequency}`, { count: interval }),
        autoPost && t('automatic'),
        !isOwner && getMemberName(ownerUserId),
      )}
      onPress={isOwner || isActive ? handlePress : undefined}
    >
      <AppText variant="bodySmall" tone="secondary">
        {isActive ? t('status.next', { date: formatDate(nextDate, 'relative') }) : inactiveText}
      </AppText>
    </TemplateRow>
  );
}
