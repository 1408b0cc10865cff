import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getMonth } from '../dates/index.js';
import { buildTransactionRows, summarizeTransactions } from '../ledger/index.js';
import { buildForecastSummary, computeForecast, listUnpostedOccurrences } from './forecast.js';
import { buildForecastLine } from './forecastLine.js';
import { advanceProgress } from './scheduleProgress.js';
import {
  ACCOUNTS,
  createDateArbitrary,
  createExpense,
  createRecurrenceArbitrary,
  createSchedule,
  PROPERTY_OPTIONS,
} from './testing/fixtures.js';

const MONTH = '2027-04';
const RATES = [
  { fromCurrency: 'USD', toCurrency: 'EUR', rate: '0.9137', date: '2027-02-01' },
  { fromCurrency: 'EUR', toCurrency: 'USD', rate: '1.0731', date: '2027-04-12' },
];

const dateArbitrary = fc.oneof(
  createDateArbitrary('2026-12-01', 170),
  createDateArbitrary('2027-04-01', 29),
);

const templateArbitrary = fc
  .record({
    account: fc.constantFrom(...ACCOUNTS),
    kind: fc.constantFrom(
      { type: 'income' },
      { type: 'expense' },
      { type: 'expense', isRefund: true },
    ),
    amountMinor: fc.oneof(fc.constant(4500), fc.integer({ min: 1, max: 99_999_999_999 })),
    categoryId: fc.constantFrom('housing', null),
    note: fc.constantFrom('', 'Rent'),
  })
  .map(({ account, kind, ...fields }) => ({
    accountId: account.id,
    currency: account.currency,
    ...kind,
    ...fields,
  }));

const optionsArbitrary = fc.record({
  today: createDateArbitrary('2027-04-01', 29),
  transactions: fc
    .array(fc.tuple(templateArbitrary, dateArbitrary), { maxLength: 25 })
    .map((rows) =>
      rows.map(([template, date], index) => ({ ...template, date, id: `row${index}` })),
    ),
  schedules: fc
    .array(fc.tuple(templateArbitrary, createRecurrenceArbitrary(dateArbitrary)), { maxLength: 6 })
    .map((schedules) =>
      schedules.map(([template, recurrence], index) =>
        createSchedule({ ...recurrence, template, id: `schedule${index}` }),
      ),
    ),
  baseCurrency: fc.constant('EUR'),
  rates: fc.constant(RATES),
});

/** Returns the options of a member who has summaries in place of the private account's records. */
function replacePrivateRecords(options) {
  const [, account] = ACCOUNTS;
  const selectRecords = (isPrivate) => ({
    ...options,
    transactions: options.transactions.filter(
      (row) => (row.accountId === account.id) === isPrivate,
    ),
    schedules: options.schedules.filter(
      ({ template }) => (template.accountId === account.id) === isPrivate,
    ),
  });
  const privateOptions = selectRecords(true);
  const monthRows = privateOptions.transactions.filter((row) => getMonth(row.date) === MONTH);
  return {
    ...selectRecords(false),
    accountSummaries: [
      buildForecastSummary({ ...privateOptions, account, asOfDate: options.today }),
      {
        kind: 'month',
        month: MONTH,
        baseCurrency: 'EUR',
        ...summarizeTransactions(monthRows, options),
      },
    ],
  };
}

test("posting one of this month's occurrences unedited does not move the forecast", () => {
  const property = fc.property(optionsArbitrary, fc.nat(), (options, index) => {
    const occurrences = listUnpostedOccurrences({ ...options, month: MONTH });
    fc.pre(occurrences.length > 0);
    const occurrence = occurrences[index % occurrences.length];
    const { id, date, schedule } = occurrence;
    const transactions = [
      ...options.transactions,
      ...buildTransactionRows(occurrence, { id, scheduleId: schedule.id }),
    ];
    const schedules = options.schedules.map((other) =>
      other === schedule ? { ...schedule, ...advanceProgress(schedule, [date]) } : other,
    );

    const { forecastMinor } = computeForecast(options);
    assert.equal(
      computeForecast({ ...options, transactions, schedules }).forecastMinor,
      forecastMinor,
    );
    assert.equal(computeForecast({ ...options, transactions }).forecastMinor, forecastMinor);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a private account's records and its summaries give the same forecast", () => {
  const property = fc.property(optionsArbitrary, (options) => {
    assert.deepEqual(computeForecast(replacePrivateRecords(options)), computeForecast(options));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the forecast line is actual to today, projected from today, and ends at the forecast', () => {
  const property = fc.property(optionsArbitrary.map(replacePrivateRecords), (options) => {
    const points = buildForecastLine(options);
    assert.equal(points.length, 30);
    assert.equal(points.at(-1).projectedMinor, computeForecast(options).forecastMinor);
    for (const { date, actualMinor, projectedMinor } of points) {
      assert.equal(Number.isInteger(actualMinor), date <= options.today);
      assert.equal(Number.isInteger(projectedMinor), date >= options.today);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the line of a past month is what happened, and of a later month what is planned', () => {
  const options = {
    today: '2027-04-10',
    transactions: [createExpense({ date: '2027-03-02', amountMinor: 700 })],
    schedules: [createSchedule({ startDate: '2027-03-02' })],
    baseCurrency: 'EUR',
  };
  const listFirstValues = (month) =>
    buildForecastLine({ ...options, month })
      .slice(0, 2)
      .map((point) => [point.actualMinor, point.projectedMinor]);
  assert.deepEqual(listFirstValues('2027-03'), [
    [0, null],
    [-700, null],
  ]);
  assert.deepEqual(listFirstValues('2027-05'), [
    [null, 0],
    [null, -1000],
  ]);
});
