import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findChargePatterns } from './recurringCharges.js';

const MONTHLY_DATES = ['2027-01-08', '2027-02-08', '2027-03-09'];
const WEEKLY_DATES = ['2027-02-20', '2027-02-27', '2027-03-06', '2027-03-13'];
const TEMPLATE = {
  type: 'expense',
  accountId: 'card',
  categoryId: 'subscriptions',
  amountMinor: 1299,
  note: 'Streaming',
};

const buildCharges = (dates, getOverrides = () => ({})) =>
  dates.map((date, index) => ({ ...TEMPLATE, id: date, date, ...getOverrides(index) }));

const buildPricedCharges = (dates, amounts) =>
  buildCharges(dates, (index) => ({ amountMinor: amounts[index] }));

const findPatterns = (transactions, options) =>
  findChargePatterns(transactions, { schedules: [], today: '2027-03-15', ...options });

describe('unscheduled charges', () => {
  for (const [dates, expected] of [
    [MONTHLY_DATES, { frequency: 'monthly', interval: 1, nextDate: '2027-04-09' }],
    [WEEKLY_DATES, { frequency: 'weekly', interval: 1, nextDate: '2027-03-20' }],
    [
      ['2027-02-05', '2027-02-19', '2027-03-05'],
      { frequency: 'weekly', interval: 2, nextDate: '2027-03-19' },
    ],
  ]) {
    test(`detects frequency ${expected.frequency} with interval ${expected.interval}`, () => {
      const charges = buildCharges(dates);
      assert.deepEqual(findPatterns(charges).unscheduledCharges, [
        { charge: charges.at(-1), ...expected },
      ]);
    });
  }

  test('matches notes that differ in case, accents and reference numbers', () => {
    const notes = ['CINÉ CLUB *4471', 'Cine club 02/27', 'ciné club'];
    const charges = buildCharges(MONTHLY_DATES, (index) => ({ note: notes[index] }));
    assert.equal(findPatterns(charges).unscheduledCharges.length, 1);
  });

  for (const [description, charges, options] of [
    ['two charges', buildCharges(MONTHLY_DATES.slice(1))],
    ['irregular dates', buildCharges(['2027-01-08', '2027-01-28', '2027-03-09'])],
    ['a lapsed series', buildCharges(MONTHLY_DATES), { today: '2027-05-15' }],
    ['a future charge', buildCharges(MONTHLY_DATES), { today: '2027-03-08' }],
    ['weekly shopping', buildPricedCharges(WEEKLY_DATES, [8000, 8420, 7910, 8150])],
    ['empty notes', buildCharges(MONTHLY_DATES, () => ({ note: '' }))],
    ['refunds', buildCharges(MONTHLY_DATES, () => ({ isRefund: true }))],
    ['income', buildCharges(MONTHLY_DATES, () => ({ type: 'income' }))],
    ['posted occurrences', buildCharges(MONTHLY_DATES, () => ({ scheduleId: 'streaming' }))],
    [
      'a schedule with the same note',
      buildCharges(MONTHLY_DATES),
      { schedules: [{ template: { ...TEMPLATE, amountMinor: 1499 } }] },
    ],
    [
      'a schedule with the same terms',
      buildCharges(MONTHLY_DATES),
      { schedules: [{ template: { ...TEMPLATE, note: '' } }] },
    ],
  ]) {
    test(`reports nothing for ${description}`, () => {
      assert.deepEqual(findPatterns(charges, options).unscheduledCharges, []);
    });
  }
});

describe('price increases', () => {
  test('reports the previous price and the first date of the new one', () => {
    const charges = buildPricedCharges(WEEKLY_DATES, [1000, 1000, 1200, 1200]);
    assert.deepEqual(findPatterns(charges).priceIncreases, [
      { charge: charges.at(-1), previousAmountMinor: 1000, increaseDate: '2027-03-06' },
    ]);
  });

  test('groups the rows of a schedule that has no note', () => {
    const charges = buildCharges(MONTHLY_DATES, (index) => ({
      note: '',
      scheduleId: 'rent',
      amountMinor: index < 2 ? 90000 : 95000,
    }));
    assert.equal(findPatterns(charges).priceIncreases.length, 1);
  });

  for (const [description, charges] of [
    ['a constant price', buildCharges(MONTHLY_DATES)],
    ['a decrease', buildPricedCharges(MONTHLY_DATES, [1299, 1299, 999])],
    ['a varying bill', buildPricedCharges(MONTHLY_DATES, [6100, 6650, 7020])],
    [
      'an old increase',
      buildPricedCharges(
        ['2026-11-08', '2026-12-08', ...MONTHLY_DATES],
        [999, 999, 1299, 1299, 1299],
      ),
    ],
  ]) {
    test(`reports nothing for ${description}`, () => {
      assert.deepEqual(findPatterns(charges).priceIncreases, []);
    });
  }
});
