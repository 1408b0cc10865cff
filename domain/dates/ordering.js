import { compareText } from '../collections/index.js';

/** Orders records by `date`, oldest first, and then by `createdAt` if they have one. */
export function compareChronologically(left, right) {
  return compareText(left.date, right.date) || (left.createdAt ?? 0) - (right.createdAt ?? 0);
}

/** Returns the earliest and latest of `dates`, ignoring missing ones. Both are `null` for none. */
export function findDateRange(dates) {
  const sortedDates = [...new Set(dates)].filter(Boolean).sort();
  return { fromDate: sortedDates[0] ?? null, toDate: sortedDates.at(-1) ?? null };
}

/** Both bounds of the range are inclusive. */
export const isDateInRange = (date, { fromDate, toDate }) => date >= fromDate && date <= toDate;

export const clampDate = (date, { fromDate, toDate }) => [fromDate, date, toDate].sort()[1];
