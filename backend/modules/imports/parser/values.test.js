import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';

import { listAmounts, listRowValues, listSkippedLines, parseLines } from '../testing/parseText.js';

const parseAmounts = (texts, options) =>
  parseLines(['Date\tAmount', ...texts.map((text) => `2027-01-04\t${text}`)], options);
const parseDates = (texts, importMapping) =>
  parseLines(['Date\tAmount', ...texts.map((text) => `${text}\t-1.00`)], { importMapping });
const listDates = ({ rows }) => rows.map(({ date }) => date);
const listQuestions = ({ ambiguities }) =>
  ambiguities.map(({ field, options }) => [field, [...options].sort()]);

describe('amounts', () => {
  const spellings = [
    '-1234.5',
    '-1,234.50',
    '-1.234,50',
    '-1 234,50',
    '-1\u202f234,50 €',
    "-1'234.50",
    '(1,234.50)',
    '($1,234.50)',
    '1234.50-',
    '−1234,50',
    '– 1234.50',
    '-€1,234.50',
    '€ -1.234,50',
    'EUR -1234.50',
    '1,234.50 DR',
    '1.234,50 S',
    '-1.2345e3',
    '="-1234.50"',
    "'-1234.50",
    '-1234.4999999999',
    '-1234,50 kr.',
    '－１２３４．５０',
  ];
  for (const text of spellings) {
    test(text, async () => assert.deepEqual(listAmounts(await parseAmounts([text])), [-123450]));
  }

  test('the rest of the column decides 1.234', async () => {
    const statement = await parseAmounts(['-1.234', '-5,60']);
    assert.deepEqual([listAmounts(statement), statement.ambiguities], [[-123400, -560], []]);
  });

  test('a column that cannot decide is a question', async () => {
    assert.deepEqual(listQuestions(await parseAmounts(['-1.250', '-7'])), [
      ['decimalSeparator', [',', '.']],
    ]);
    const statement = await parseAmounts(['-1.250', '-7'], {
      importMapping: { decimalSeparator: '.' },
    });
    assert.deepEqual([listAmounts(statement), statement.ambiguities], [[-125, -700], []]);
  });

  test('minor units follow the currency', async () => {
    const yenStatement = await parseAmounts(['-1,280', '-12.5'], { currency: 'JPY' });
    assert.deepEqual(
      [listAmounts(yenStatement), listSkippedLines(yenStatement)],
      [[-1280], [[3, 'tooManyDecimals']]],
    );
    assert.deepEqual(
      listAmounts(await parseAmounts(['-1.275', '-0.500'], { currency: 'KWD' })),
      [-1275, -500],
    );
  });

  test('a currency beside the amount overrides the default', async () => {
    const { rows } = await parseAmounts(['-1280 JPY', '-£4.50', '-$2']);
    assert.deepEqual(
      rows.map((row) => [row.signedAmountMinor, row.currency]),
      [
        [-1280, 'JPY'],
        [-450, 'GBP'],
        [-200, 'EUR'],
      ],
    );
  });

  test('an unmarked amount beside CR amounts is a debit', async () => {
    assert.deepEqual(listAmounts(await parseAmounts(['12.00', '300.00 CR'])), [-1200, 30000]);
  });

  test('unsigned amounts are a question', async () => {
    assert.deepEqual(listQuestions(await parseAmounts(['4.50', '9.00'])), [
      ['amountSign', ['asWritten', 'inverted']],
    ]);
    const importMapping = { amountSign: 'inverted' };
    assert.deepEqual(
      listAmounts(await parseAmounts(['4.50', '-9.00'], { importMapping })),
      [-450, 900],
    );
  });

  test('each unreadable amount is listed', async () => {
    const statement = await parseAmounts([
      '-1.00',
      'about 4',
      '#DIV/0!',
      '1,2,3',
      '',
      '0.00',
      '-1000000000.00',
    ]);
    assert.deepEqual(
      statement.skippedRows.map(({ reason }) => reason),
      [
        'invalidAmount',
        'invalidAmount',
        'invalidAmount',
        'missingAmount',
        'zeroAmount',
        'amountTooLarge',
      ],
    );
  });
});

describe('dates', () => {
  const spellings = [
    '2027-03-31',
    '2027/3/31',
    '2027.03.31.',
    '20270331',
    '31032027',
    '31/03/2027',
    '3/31/27',
    '31.3.2027',
    '31. 3. 2027',
    '31-Mar-27',
    'March 31st, 2027',
    'Wed, 31 Mar 2027',
    '31. März 2027',
    '31 de marzo de 2027',
    '31 Μαρτίου 2027',
    '31 marca 2027',
    '2027年3月31日',
    '46477',
    '2027-03-31T23:30:00-08:00',
    '3/31/2027 11:30 PM',
    '20270331233000[-8:PST]',
  ];
  for (const text of spellings) {
    test(text, async () => {
      const statement = await parseDates([text]);
      assert.deepEqual([listDates(statement), statement.ambiguities], [['2027-03-31'], []]);
    });
  }

  test('one late row decides the whole column', async () => {
    assert.deepEqual(listDates(await parseDates(['03/04/2026', '03/25/2026'])), [
      '2026-03-04',
      '2026-03-25',
    ]);
  });

  test('a column that cannot decide is a question with examples', async () => {
    const { ambiguities } = await parseDates(['03/04/2026']);
    const example = {
      line: 2,
      text: '03/04/2026',
      currency: null,
      values: ['2026-04-03', '2026-03-04'],
    };
    assert.deepEqual(ambiguities, [
      { field: 'dateOrder', options: ['dmy', 'mdy'], examples: [example] },
    ]);
    assert.deepEqual(listDates(await parseDates(['03/04/2026'], { dateOrder: 'mdy' })), [
      '2026-03-04',
    ]);
  });

  test('a column that contradicts itself is a question', async () => {
    const statement = await parseDates(['25/03/2026', '26/03/2026', '03/27/2026']);
    assert.deepEqual(listQuestions(statement), [['dateOrder', ['dmy', 'mdy']]]);
  });

  test('dates that read the same in both orders are no question', async () => {
    assert.deepEqual((await parseDates(['03/03/2026'])).ambiguities, []);
  });

  test('a date that does not exist is listed', async () => {
    assert.deepEqual(listSkippedLines(await parseDates(['2027-02-28', '2027-02-29'])), [
      [3, 'invalidDate'],
    ]);
  });
});

test('a statement formatted for any locale reads back exactly', () => {
  const row = fc.record({
    instant: fc.date({
      min: new Date('2020-01-01'),
      max: new Date('2029-12-31'),
      noInvalidDate: true,
    }),
    amountMinor: fc.integer({ min: -99_999_999, max: -1 }),
    note: fc.stringMatching(/^Shop [a-z,;"|]{1,12}$/),
  });
  const format = fc.record({
    locale: fc.constantFrom(
      ...'en-US en-GB en-IN de de-CH fr es it pt nl el sv pl cs fi'.split(' '),
    ),
    dateStyle: fc.constantFrom('medium', 'long', 'full'),
    style: fc.constantFrom('decimal', 'currency'),
    currencySign: fc.constantFrom('standard', 'accounting'),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
  });

  async function assertRoundTrip(rows, { locale, dateStyle, style, currencySign, ...csvOptions }) {
    const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle, timeZone: 'UTC' });
    const amountFormat = new Intl.NumberFormat(locale, {
      style,
      currencySign,
      currency: 'EUR',
      minimumFractionDigits: 2,
    });
    const data = rows.map((item) => [
      dateFormat.format(item.instant),
      item.note,
      amountFormat.format(`${item.amountMinor}e-2`),
    ]);
    const text = Papa.unparse({ fields: ['Date', 'Description', 'Amount'], data }, csvOptions);
    const statement = await parseLines([text], { importMapping: { dateOrder: 'dmy' } });
    assert.deepEqual(
      listRowValues(statement),
      rows.map((item) => [item.instant.toISOString().slice(0, 10), item.amountMinor, item.note]),
    );
  }
  return fc.assert(fc.asyncProperty(fc.array(row, { minLength: 1 }), format, assertRoundTrip), {
    seed: 20270107,
    numRuns: 400,
  });
});
