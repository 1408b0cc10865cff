import { addMonths } from '../dates/index.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Inclusive maximums. */
export const LIMITS = Object.freeze({
  nameLength: 60,
  noteLength: 500,
  activeAccounts: 40,
  categories: 200,
  tags: 500,
  tagsPerTransaction: 20,
  splitsPerTransaction: 10,
  itemsPerList: 500,
  assistantRequestLength: 2000,
  recordingSeconds: 60,
  recordingBytes: 5 * BYTES_PER_MEGABYTE,
  importBytes: 10 * BYTES_PER_MEGABYTE,
  importRows: 50_000,
  pastYears: 5,
  futureYears: 2,
});

/** Returns the inclusive `{ fromDate, toDate }` that a new or changed transaction date must be in. */
export function getAllowedDateRange(today) {
  return {
    fromDate: addMonths(today, -12 * LIMITS.pastYears),
    toDate: addMonths(today, 12 * LIMITS.futureYears),
  };
}

/** Returns the error code for a `date` outside `getAllowedDateRange(today)`, or `null`. */
export function getDateRangeError(date, today) {
  const { fromDate, toDate } = getAllowedDateRange(today);
  if (date < fromDate) return 'validation.dateTooEarly';
  return date > toDate ? 'validation.dateTooLate' : null;
}
