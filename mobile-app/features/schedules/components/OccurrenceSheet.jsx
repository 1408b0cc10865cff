import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { AppText, Divider, ListRow, OfflineNotice, Sheet, Stack } from '../../../components';
import { useFormatDate, useMemberName } from '../../../hooks';
import { capitalizeText } from '../../../i18n';
import { useSession } from '../../../services';
import {
  joinLabels,
  TransactionAmount,
  TransactionIcon,
  useTransactionLabels,
} from '../../transactions';
import { OccurrenceButtons } from './OccurrenceButtons';

/** Shows `actions.selectedOccurrence`. */
export function OccurrenceSheet({ actions }) {
  const formatDate = useFormatDate();
  const occurrence = actions.selectedOccurrence;
  return (
    <Sheet
      isOpen={occurrence !== null}
      onClose={() => actions.selectOccurrence(null)}
      title={occurrence && capitalizeText(formatDate(occurrence.date, 'full'))}
    >
      {occurrence && <OccurrenceDetails occurrence={occurrence} actions={actions} />}
    </Sheet>
  );
}

function OccurrenceDetails({ occurrence, actions }) {
  const { t } = useTranslation('schedules');
  const { title, subtitle } = useTransactionLabels(occurrence);
  const getMemberName = useMemberName();
  const { schedule } = occurrence;
  const isOwner = useSession().userId === schedule.ownerUserId;
  const recurrenceText = joinLabels(
    t(`recurrence.${schedule.frequency}`, { count: schedule.interval }),
    schedule.autoPost && t('automatic'),
  );

  return (
    <>
      <Stack gap="xs" align="center">
        <TransactionIcon transaction={occurrence} size={56} />
        <AppText variant="subheading" align="center">
          {title}
        </AppText>
        <TransactionAmount transaction={occurrence} variant="title" align="center" shrinkToFit />
        <AppText variant="bodySmall" tone="muted" align="center">
          {subtitle}
        </AppText>
      </Stack>
      <OfflineNotice message={t('offline')} />
      <Stack gap="sm">
        <OccurrenceButtons occurrence={occurrence} actions={actions} />
        <AppText variant="caption" tone="muted" align="center">
          {t('occurrence.explanation')}
        </AppText>
      </Stack>
      <Stack gap="xs">
        <Divider />
        {isOwner ? (
          <ListRow
            icon={Repeat}
            isInset={false}
            title={t('edit')}
            subtitle={recurrenceText}
            onPress={() => actions.editSchedule(schedule)}
          />
        ) : (
          <ListRow
            icon={Repeat}
            isInset={false}
            title={recurrenceText}
            subtitle={t('ownerOnly', { name: getMemberName(schedule.ownerUserId) })}
          />
        )}
      </Stack>
    </>
  );
}
