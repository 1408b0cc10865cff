import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildAgenda } from './agenda.js';
import { ACCOUNTS, createSchedule } from './testing/fixtures.js';

const SCHEDULES = [
  createSchedule({ id: 'tax', frequency: 'yearly', startDate: '2027-06-01' }),
  createSchedule({ id: 'rent', startDate: '2027-01-10', resolvedDates: ['2027-04-10'] }),
  createSchedule({ id: 'finished', startDate: '2027-01-10', nextDate: null }),
  createSchedule({ id: 'paused', startDate: '2027-01-10', template: { accountId: 'deleted' } }),
];

const listIds = (occurrences) => occurrences.map(({ id }) => id);

test('the agenda groups the occurrences of active schedules by urgency', () => {
  const { overdue, due, upcoming, later } = buildAgenda(SCHEDULES, {
    today: '2027-02-10',
    accounts: ACCOUNTS,
  });
  assert.deepEqual([overdue, due, upcoming, later].map(listIds), [
    ['rent_2027-01-10'],
    ['rent_2027-02-10'],
    ['rent_2027-03-10'],
    ['tax_2027-06-01'],
  ]);
});

test('the agenda leaves out resolved dates', () => {
  const { upcoming } = buildAgenda(SCHEDULES, { today: '2027-04-01', accounts: ACCOUNTS });
  assert.deepEqual(upcoming, []);
});
