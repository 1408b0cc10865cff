import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { listOccurrences } from './recurrence.js';
import {
  createDateArbitrary,
  createRecurrenceArbitrary,
  PROPERTY_OPTIONS,
} from './testing/fixtures.js';

/** An independent reference that uses UTC arithmetic only. */
function computeExpectedDate({ frequency, interval, startDate }, index) {
  const [year, month, day] = startDate.split('-').map(Number);
  const monthIndex = month - 1 + index * interval * ({ monthly: 1, yearly: 12 }[frequency] ?? 0);
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate();
  const dayOfMonth = frequency === 'weekly' ? day + 7 * index * interval : Math.min(day, lastDay);
  return new Date(Date.UTC(year, monthIndex, dayOfMonth)).toISOString().slice(0, 10);
}

test('the 31st is clamped to shorter months without drifting', () => {
  const schedule = { frequency: 'monthly', interval: 1, startDate: '2027-01-31' };
  assert.deepEqual(listOccurrences(schedule, { fromDate: '2026-01-01', toDate: '2027-05-31' }), [
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
    '2027-05-31',
  ]);
});

test('a yearly schedule from 29 February returns to it in leap years', () => {
  const schedule = { frequency: 'yearly', interval: 2, startDate: '2028-02-29' };
  assert.deepEqual(listOccurrences(schedule, { fromDate: '2028-03-01', toDate: '2032-12-31' }), [
    '2030-02-28',
    '2032-02-29',
  ]);
});

test('both bounds and endDate are inclusive, and nextDate is ignored', () => {
  const schedule = { frequency: 'weekly', startDate: '2027-03-05', nextDate: '2027-04-02' };
  const range = { fromDate: '2027-03-12', toDate: '2027-03-19' };
  assert.deepEqual(listOccurrences(schedule, range), ['2027-03-12', '2027-03-19']);
  assert.deepEqual(listOccurrences({ ...schedule, endDate: '2027-03-12' }, range), ['2027-03-12']);
});

// Santiago skips midnight when DST starts, and Lord Howe shifts by 30 minutes.
const TIME_ZONES = [
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'UTC',
];

for (const timeZone of TIME_ZONES) {
  test(`occurrence n is startDate + n × interval in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    const dateArbitrary = createDateArbitrary('2023-12-01', 2000);
    const monthEndArbitrary = fc.constantFrom(
      '2024-02-29',
      '2024-01-30',
      '2023-12-31',
      '2027-08-31',
    );
    const property = fc.property(
      createRecurrenceArbitrary(fc.oneof(dateArbitrary, monthEndArbitrary)),
      fc.option(dateArbitrary),
      fc.tuple(dateArbitrary, dateArbitrary),
      (recurrence, endDate, bounds) => {
        const [fromDate, toDate] = [...bounds].sort();
        const expectedDates = Array.from(
          { length: recurrence.frequency === 'once' ? 1 : 300 },
          (_, index) => computeExpectedDate(recurrence, index),
        ).filter((date) => date >= fromDate && date <= toDate && (!endDate || date <= endDate));
        assert.deepEqual(
          listOccurrences({ ...recurrence, endDate }, { fromDate, toDate }),
          expectedDates,
        );
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
}
