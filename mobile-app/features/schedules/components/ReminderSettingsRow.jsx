import { REMINDER_LEAD_DAYS } from '@kinpurse/domain';
import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ListRow, OptionSheet } from '../../../components';
import { showErrorToast, showToast, updateSettings, useSettings } from '../../../hooks';
import { CAN_NOTIFY_WHILE_CLOSED, requestNotificationPermission } from '../services/notifications';

export function ReminderSettingsRow() {
  const { t } = useTranslation('schedules');
  const leadDays = useSettings((settings) => settings.reminderLeadDays);
  const [isOpen, setIsOpen] = useState(false);

  function getLabel(dayCount) {
    if (dayCount === null) return t('reminders.off');
    return dayCount === 0 ? t('reminders.sameDay') : t('reminders.leadDays', { count: dayCount });
  }

  async function changeLeadDays(reminderLeadDays) {
    if (reminderLeadDays === null || (await requestNotificationPermission())) {
      updateSettings({ reminderLeadDays });
      return;
    }
    const action = { label: t('reminders.openSettings'), onPress: () => Linking.openSettings() };
    showToast({
      tone: 'warning',
      message: t('reminders.denied'),
      action: Linking.openSettings && action,
    });
  }

  const leadTime = getLabel(leadDays);
  return (
    <>
      <ListRow
        icon={Bell}
        title={t('reminders.title')}
        subtitle={
          leadDays === null || CAN_NOTIFY_WHILE_CLOSED
            ? leadTime
            : t('reminders.whileOpen', { leadTime })
        }
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('reminders.title')}
        options={[null, ...REMINDER_LEAD_DAYS].map((value) => ({ value, label: getLabel(value) }))}
        value={leadDays}
        onChange={(value) => changeLeadDays(value).catch(showErrorToast)}
      />
    </>
  );
}
