import { createOccurrence, isSchedulePaused } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Section } from '../../../components';
import { useMemberName } from '../../../hooks';
import { useSession } from '../../../services';
import { joinLabels } from '../../transactions';
import { DueDateText } from './DueDateText';
import { TemplateRow } from './TemplateRow';

export function SchedulesView({ schedules, accounts, actions }) {
  const { t } = useTranslation('schedules');
  const isActive = (schedule) => schedule.nextDate && !isSchedulePaused(schedule, accounts);
  const groups = {
    active: schedules
      .filter(isActive)
      .sort((left, right) =>
        left.nextDate < right.nextDate ? -1 : Number(left.nextDate > right.nextDate),
      ),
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
        !isOwner && getMemberName(ownerUserId),
      )}
      onPress={isOwner || isActive ? handlePress : undefined}
    >
      {isActive ? (
        <DueDateText date={nextDate} isAutomatic={autoPost} />
      ) : (
        <AppText variant="bodySmall" tone="secondary">
          {inactiveText}
        </AppText>
      )}
    </TemplateRow>
  );
}
