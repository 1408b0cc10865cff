import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  playSuccessHaptic,
  requestConfirmation,
  showErrorToast,
  showToast,
  useFormatDate,
} from '../../../hooks';
import { useIsOnline, useOperation } from '../../../services';
import { openOccurrence, openSchedule } from '../services/navigation';

// A posted row disappears, and the second press of a double tap would land on the next row's button.
const DOUBLE_TAP_WINDOW_MS = 500;

/** The actions that a screen's occurrence rows and its one OccurrenceSheet share. */
export function useOccurrenceActions() {
  const { t } = useTranslation('schedules');
  const formatDate = useFormatDate();
  const isOnline = useIsOnline();
  const operations = { post: useOperation('postOccurrence'), skip: useOperation('skipOccurrence') };
  const [selectedOccurrence, selectOccurrence] = useState(null);
  const [pendingAction, setPendingAction] = useState(null);

  async function resolveOccurrence({ id, schedule, date }, actionName, message) {
    const doubleTapWindow = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_WINDOW_MS));
    setPendingAction({ occurrenceId: id, actionName });
    try {
      await operations[actionName].run({
        accountId: schedule.accountId,
        scheduleId: schedule.id,
        occurrenceDate: date,
      });
      playSuccessHaptic();
      showToast({ message });
    } catch (error) {
      showErrorToast(error);
    }
    selectOccurrence((occurrence) => (occurrence?.id === id ? null : occurrence));
    await doubleTapWindow;
    setPendingAction(null);
  }

  return {
    selectedOccurrence,
    selectOccurrence,
    pendingAction,
    isDisabled: !isOnline || pendingAction !== null,

    postOccurrence: (occurrence, name) =>
      resolveOccurrence(occurrence, 'post', t('occurrence.posted', { name })),

    async skipOccurrence(occurrence, name) {
      const isConfirmed = await requestConfirmation({
        title: t('occurrence.skipTitle'),
        message: t('occurrence.skipMessage', { name, date: formatDate(occurrence.date, 'long') }),
        confirmLabel: t('occurrence.skip'),
      });
      if (isConfirmed)
        await resolveOccurrence(occurrence, 'skip', t('occurrence.skipped', { name }));
    },

    editOccurrence(occurrence) {
      selectOccurrence(null);
      openOccurrence(occurrence);
    },

    editSchedule(schedule) {
      selectOccurrence(null);
      openSchedule(schedule);
    },
  };
}
