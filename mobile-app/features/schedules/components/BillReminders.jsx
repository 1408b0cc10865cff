import { findAccount, isPrivateAccount, listReminders } from '@kinpurse/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getSettings, showErrorToast } from '../../../hooks';
import { getSession, useDocumentMap, useDocuments, useToday } from '../../../services';
import { openScheduled } from '../services/navigation';
import { replaceNotifications, subscribeToNotificationPresses } from '../services/notifications';

function applyReminders(notifications) {
  replaceNotifications(notifications).catch(() => showErrorToast('schedules.remindersFailed'));
}

/** Anyone can read a lock screen, so the text has no amount and does not name a private bill. */
function describeBills(occurrences, { t, accounts, categories }) {
  const names = occurrences.map(({ schedule, note, categoryId }) =>
    isPrivateAccount(findAccount(accounts, schedule.accountId))
      ? null
      : note || categories.get(categoryId)?.name,
  );
  const unnamedCount = names.filter((name) => !name).length;
  const unnamedText = unnamedCount > 0 && t('reminders.unnamedBills', { count: unnamedCount });
  return [...names, unnamedText].filter(Boolean).join(', ');
}

/** Keeps this device's local notifications in step with the schedules and `leadDays`. */
export function BillReminders({ leadDays }) {
  const { t } = useTranslation('schedules');
  const schedules = useDocuments('schedules');
  const accounts = useDocuments('accounts');
  const categories = useDocumentMap('categories');
  const today = useToday();

  useEffect(() => {
    // The system fires a notification by the device's clock, not the corrected one.
    const reminders = listReminders(schedules, { accounts, leadDays, now: Date.now() });
    applyReminders(
      reminders.map(({ time, occurrences }) => ({
        time,
        title: leadDays === 0 ? t('reminders.dueToday') : t('reminders.dueIn', { count: leadDays }),
        body: describeBills(occurrences, { t, accounts, categories }),
      })),
    );
  }, [accounts, categories, leadDays, schedules, t, today]);

  useEffect(() => {
    const unsubscribe = subscribeToNotificationPresses(openScheduled);
    return () => {
      unsubscribe();
      // Closing the app unmounts too, and its reminders must stay.
      const hasLeft = ['signedOut', 'noWorkspace'].includes(getSession().status);
      if (hasLeft || getSettings().reminderLeadDays === null) applyReminders([]);
    };
  }, []);

  return null;
}
