import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { listOccurrences } from './recurrence.js';
import { advanceProgress, listUnresolvedDates, resumeProgress } from './scheduleProgress.js';
import {
  createDateArbitrary,
  createRecurrenceArbitrary,
  createSchedule,
  PROPERTY_OPTIONS,
} from './testing/fixtures.js';

function resolveDates(schedule, dates) {
  return { ...schedule, ...advanceProgress(schedule, dates) };
}

function editSchedule(schedule, changes) {
  const editedSchedule = { ...schedule, ...changes };
  return { ...editedSchedule, ...resumeProgress(schedule, editedSchedule) };
}

test('resolving occurrences in any order leaves exactly the others', () => {
  const range = { toDate: '2028-06-30' };
  const caseArbitrary = createRecurrenceArbitrary(createDateArbitrary('2027-01-01', 365)).chain(
    (recurrence) =>
      fc.tuple(fc.constant(recurrence), fc.shuffledSubarray(listOccurrences(recurrence, range))),
  );
  const property = fc.property(caseArbitrary, ([recurrence, resolvedDates]) => {
    const schedule = resolvedDates.reduce(
      (current, date) => resolveDates(current, [date]),
      createSchedule(recurrence),
    );
    const expectedDates = listOccurrences(recurrence, range).filter(
      (date) => !resolvedDates.includes(date),
    );
    assert.deepEqual(listUnresolvedDates(schedule, range), expectedDates);
    if (expectedDates.length > 0) assert.equal(schedule.nextDate, expectedDates[0]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

// Each schedule starts on Monday 2027-03-01, and that occurrence is posted.
const EDIT_CASES = [
  ['monthly', { startDate: '2027-03-15' }, '2027-04-15'],
  ['monthly', { startDate: '2026-11-20' }, '2027-04-20'],
  ['monthly', { interval: 3 }, '2027-06-01'],
  ['monthly', { endDate: '2027-03-31' }, null],
  ['weekly', { startDate: '2027-03-05' }, '2027-03-12'],
  ['yearly', { startDate: '2027-09-01' }, '2028-09-01'],
  ['yearly', { frequency: 'monthly' }, '2027-04-01'],
  ['once', { frequency: 'weekly' }, '2027-03-08'],
  ['once', {}, null],
];

for (const [frequency, changes, expectedDate] of EDIT_CASES) {
  test(`a posted ${frequency} schedule edited with ${JSON.stringify(changes)} resumes on ${expectedDate}`, () => {
    const schedule = resolveDates(createSchedule({ frequency, startDate: '2027-03-01' }), [
      '2027-03-01',
    ]);
    assert.equal(editSchedule(schedule, changes).nextDate, expectedDate);
  });
}

test('a schedule with nothing resolved restarts on its new startDate', () => {
  const schedule = createSchedule({ startDate: '2027-03-20' });
  assert.equal(editSchedule(schedule, { startDate: '2027-02-10' }).nextDate, '2027-02-10');
});

test('a posted month stays resolved through successive edits', () => {
  const schedule = resolveDates(createSchedule({ startDate: '2027-03-01' }), ['2027-03-01']);
  const postponedSchedule = editSchedule(schedule, { startDate: '2027-06-01' });
  assert.equal(editSchedule(postponedSchedule, { startDate: '2027-03-20' }).nextDate, '2027-04-20');
});

test('a month resolved out of order stays resolved when the day changes', () => {
  const schedule = resolveDates(createSchedule({ startDate: '2027-03-01' }), ['2027-04-01']);
  const editedSchedule = editSchedule(schedule, { startDate: '2027-03-10' });
  assert.deepEqual(listUnresolvedDates(editedSchedule, { toDate: '2027-05-31' }), [
    '2027-03-10',
    '2027-05-10',
  ]);
});

test('a month resolved out of order survives an edit that has no occurrence in it', () => {
  const schedule = resolveDates(createSchedule({ startDate: '2027-03-01' }), ['2027-04-01']);
  const quarterlySchedule = editSchedule(schedule, { interval: 3 });
  const monthlySchedule = editSchedule(quarterlySchedule, { interval: 1, startDate: '2027-03-10' });
  assert.deepEqual(listUnresolvedDates(monthlySchedule, { toDate: '2027-05-31' }), [
    '2027-03-10',
    '2027-05-10',
  ]);
});

test('a finished schedule continues when its endDate is removed', () => {
  const schedule = resolveDates(
    createSchedule({ startDate: '2027-03-01', endDate: '2027-03-31' }),
    ['2027-03-01'],
  );
  assert.equal(schedule.nextDate, null);
  assert.equal(editSchedule(schedule, { endDate: null }).nextDate, '2027-04-01');
});
