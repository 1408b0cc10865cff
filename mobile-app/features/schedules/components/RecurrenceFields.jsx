import {
  createProgress,
  dateSchema,
  getAllowedDateRange,
  listNextDates,
  normalizeRecurrence,
  recurrenceEntries,
  resumeProgress,
} from '@kinpurse/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { DateField, FormField, Notice } from '../../../components';
import { useFormatDate } from '../../../hooks';
import { useToday } from '../../../services';
import { joinLabels, RepeatField } from '../../transactions';

const PREVIEW_DATE_COUNT = 3;

/** The dates of a schedule's form. `schedule` is the stored schedule, if this is an edit. */
export function RecurrenceFields({ form, schedule }) {
  const { t } = useTranslation('schedules');
  const { fromDate, toDate } = getAllowedDateRange(useToday());
  return (
    <>
      <FormField
        control={form.control}
        name="date"
        component={DateField}
        label={t('form.startDate')}
        minDate={fromDate}
        maxDate={toDate}
      />
      <RepeatField form={form} allowOnce />
      <NextDatesPreview control={form.control} schedule={schedule} />
    </>
  );
}

function NextDatesPreview({ control, schedule }) {
  const { t } = useTranslation('schedules');
  const formatDate = useFormatDate();
  const [startDate, repeat] = useWatch({ control, name: ['date', 'repeat'] });
  if (!v.is(dateSchema, startDate) || !v.is(v.object(recurrenceEntries), repeat)) return null;

  const recurrence = normalizeRecurrence({ ...repeat, startDate });
  const progress = schedule ? resumeProgress(schedule, recurrence) : createProgress(recurrence);
  const dates = listNextDates({ ...recurrence, ...progress }, PREVIEW_DATE_COUNT).map((date) =>
    formatDate(date, 'relative'),
  );
  return (
    <Notice
      tone="primary"
      icon={CalendarClock}
      message={
        dates.length > 0 ? t('form.nextDates', { dates: joinLabels(...dates) }) : t('form.noDates')
      }
    />
  );
}
