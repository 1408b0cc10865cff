import { setHours } from 'date-fns/setHours';
import { groupItems } from '../collections/index.js';
import { addDays, addMonths, fromLocalDate, toLocalDate } from '../dates/index.js';
import { listUnresolvedOccurrences } from './occurrences.js';

export const REMINDER_LEAD_DAYS = [0, 1, 2, 3, 7];

// iOS keeps at most 64 pending local notifications for an app.
const MAX_REMINDER_COUNT = 60;
const REMINDER_HORIZON_MONTHS = 13;
const REMINDER_HOUR = 9;

const getReminderTime = (date) => setHours(fromLocalDate(date), REMINDER_HOUR).getTime();

/**
 * Lists the future reminders as `{ time, dueDate, occurrences }`, soonest first: one for
 * all the expenses and transfers due on a date, `leadDays` days before it. `time` and `now` are
 * epoch milliseconds.
 */
export function listReminders(schedules, { accounts, leadDays, now }) {
  const today = toLocalDate(now);
  const range = { fromDate: today, toDate: addMonths(today, REMINDER_HORIZON_MONTHS) };
  const bills = listUnresolvedOccurrences(schedules, { ...range, accounts }).filter(
    ({ type, isRefund }) => type !== 'income' && !isRefund,
  );
  return [...groupItems(bills, ({ date }) => date)]
    .map(([dueDate, occurrences]) => ({
      dueDate,
      time: getReminderTime(addDays(dueDate, -leadDays)),
      occurrences,
    }))
    .filter(({ time }) => time > now)
    .slice(0, MAX_REMINDER_COUNT);
}
