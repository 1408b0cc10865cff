import assert from 'node:assert/strict';
import process from 'node:process';
import { before, describe, it } from 'node:test';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthRange,
  isValidDate,
  listMonths,
  toLocalDate,
} from './index.js';

// The local date at 2027-03-31 20:30 in Los Angeles. Santiago skips midnight on 2027-09-05.
const EXPECTED_DATES_BY_TIME_ZONE = {
  'America/Los_Angeles': '2027-03-31',
  'America/Santiago': '2027-04-01',
  'Europe/Athens': '2027-04-01',
  'Pacific/Kiritimati': '2027-04-01',
};

for (const [timeZone, expectedDate] of Object.entries(EXPECTED_DATES_BY_TIME_ZONE)) {
  describe(`calendar in ${timeZone}`, () => {
    before(() => {
      process.env.TZ = timeZone;
    });

    it('takes the date of an instant from the local calendar', () => {
      assert.equal(toLocalDate(Date.parse('2027-03-31T20:30:00-07:00')), expectedDate);
    });

    it('counts whole days across DST transitions', () => {
      for (let dayCount = -400; dayCount <= 400; dayCount += 1) {
        assert.equal(countDaysBetween('2027-03-01', addDays('2027-03-01', dayCount)), dayCount);
      }
    });

    it('clamps to the end of a shorter month', () => {
      assert.equal(addMonths('2027-01-31', 1), '2027-02-28');
      assert.equal(addMonths('2028-02-29', -12), '2027-02-28');
    });

    it('lists months and their inclusive bounds', () => {
      assert.deepEqual(listMonths('2027-12', '2028-02'), ['2027-12', '2028-01', '2028-02']);
      assert.deepEqual(getMonthRange('2028-02'), { fromDate: '2028-02-01', toDate: '2028-02-29' });
    });

    it('accepts only dates that exist', () => {
      const values = ['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-1', '0027-01-01', '', null];
      assert.deepEqual(values.filter(isValidDate), ['2028-02-29']);
    });
  });
}
