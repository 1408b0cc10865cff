import { toTransactionInput } from '@kinpurse/domain';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ListRow } from '../../../components';
import {
  playSuccessHaptic,
  showErrorToast,
  showToast,
  useFormatAmount,
  useFormatDate,
} from '../../../hooks';
import { createId, queryTransactions, useOperation } from '../../../services';

const CADENCE_KEYS = {
  'weekly 1': 'patterns.repeatsWeekly',
  'weekly 2': 'patterns.repeatsEveryTwoWeeks',
  'monthly 1': 'patterns.repeatsMonthly',
};

export function UnscheduledChargeRow({ pattern: { charge, frequency, interval, nextDate } }) {
  const { t } = useTranslation('insights');
  const formatAmount = useFormatAmount();
  const formatDate = useFormatDate();
  const { run: saveSchedule, isPending } = useOperation('saveSchedule');
  const [scheduleId] = useState(createId);

  async function createSchedule() {
    const { date, ...template } = toTransactionInput(await queryTransactions({ ids: [charge.id] }));
    await saveSchedule({ scheduleId, template, frequency, interval, startDate: nextDate });
    playSuccessHaptic();
    showToast({
      message: t('patterns.scheduled', { date: formatDate(nextDate, 'short') }),
      action: { label: t('patterns.viewSchedules'), onPress: () => router.navigate('/scheduled') },
    });
  }

  return (
    <ListRow
      icon={Repeat}
      title={charge.note}
      subtitle={t(CADENCE_KEYS[`${frequency} ${interval}`], {
        amount: formatAmount(charge.amountMinor, charge.currency),
      })}
      style={styles.row}
    >
      <Button
        variant="secondary"
        size="small"
        icon={CalendarPlus}
        label={t('patterns.schedule')}
        aria-label={`${t('patterns.schedule')}: ${charge.note}`}
        isLoading={isPending}
        style={styles.button}
        onPress={() => createSchedule().catch(showErrorToast)}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  button: { alignSelf: 'flex-start', marginTop: 8 },
});
