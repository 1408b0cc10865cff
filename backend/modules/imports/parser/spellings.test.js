import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import iconv from 'iconv-lite';

import { listAmounts, listRowValues, parseBytes } from '../testing/parseText.js';

const EXPECTED_ROWS = [
  ['2026-03-01', -450, 'Coffee'],
  ['2026-03-15', 250000, 'Salary'],
  ['2026-03-22', -120000, 'Rent'],
];

/** Parses the statement of `EXPECTED_ROWS` with the given parts replaced. */
function parseVariant({
  leadingLines = ['Date;Description;Amount'],
  dates = EXPECTED_ROWS.map(([date]) => date),
  notes = EXPECTED_ROWS.map(([, , note]) => note),
  amounts = ['-4.50', '2500.00', '-1200.00'],
  trailingLines = [],
  encoding = 'utf-8',
  currency = 'EUR',
}) {
  const rowLines = dates.map((date, index) => [date, notes[index], amounts[index]].join(';'));
  const text = [...leadingLines, ...rowLines, ...trailingLines].join('\n');
  return parseBytes(iconv.encode(text, encoding), { currency });
}

const createDateCase = (template) => [
  `dates as ${template}`,
  { dates: EXPECTED_ROWS.map(([date]) => template.replace('DD', date.slice(-2))) },
];

const createIndicatorCase = ([outflow, inflow]) => [
  `indicators ${outflow} and ${inflow}`,
  {
    leadingLines: ['Date;Description;Amount;Sign'],
    amounts: [`4.50;${outflow}`, `2500.00;${inflow}`, `1200.00;${outflow}`],
  },
];

describe('a variant gives the rows of the clean file and no ambiguity', () => {
  const cases = [
    ...[
      'DD. Mrz 2026',
      'DD.03.2026 10.15',
      '03/DD/2026 12:00:00 a. m.',
      '2026/03/DD(日)',
      'Sun Mar DD 2026 00:00:00 GMT+0100 (Central European Standard Time)',
    ].map(createDateCase),
    ...[
      ['C', 'A'],
      ['D', 'A'],
      ['Dare', 'Avere'],
      ['−', '+'],
    ].map(createIndicatorCase),
    ...Object.entries({
      'UTF-16 LE without a byte order mark': { leadingLines: [], encoding: 'utf-16le' },
      'UTF-16 BE without a byte order mark': { leadingLines: [], encoding: 'utf-16be' },
      'markers beside a running balance': {
        leadingLines: ['Date;Description;Amount;Balance'],
        amounts: ['4.50 DR;95.50', '2500.00 CR;2595.50', '1200.00 DR;1395.50'],
      },
      'markers without a header': {
        leadingLines: [],
        amounts: ['4,50 Soll', '2500,00 Haben', '1200,00 Soll'],
      },
      'debit and credit columns without a header': {
        leadingLines: [],
        amounts: ['4.50;', ';2500', '1200;'],
      },
      'serial dates without a header': { leadingLines: [], dates: ['46082', '46096', '46103'] },
      'title rows without a header': {
        leadingLines: ['Bank;Acme', 'Account;12345', 'Currency;EUR'],
        amounts: ['-4.5', '2500', '-1200'],
      },
      'grouping with an accent or a replacement character': {
        amounts: ['-4.50', '2´500.00', '-1\ufffd200.00'],
      },
      'dated totals of each side and a final balance': {
        trailingLines: [
          '2026-03-31;Total debits;-1204.50',
          '2026-03-31;Total credits;2500.00',
          '2026-03-31;Final balance;77.00',
        ],
      },
    }),
  ];
  for (const [title, variant] of cases) {
    test(title, async () => {
      const statement = await parseVariant(variant);
      assert.deepEqual(listRowValues(statement), EXPECTED_ROWS);
      assert.deepEqual(statement.ambiguities, []);
    });
  }
});

describe('the column decides three digits after a separator', () => {
  const cases = {
    'dinars with a point': [
      { currency: 'KWD', amounts: ['-KD 4.125', 'KD 25', '-KD 1.250'] },
      [-4125, 25000, -1250],
    ],
    'dinars with a comma': [
      { currency: 'KWD', amounts: ['-4,125', '25,000', '-1,250'] },
      [-4125, 25000, -1250],
    ],
    'dinars grouped with spaces': [
      { currency: 'KWD', amounts: ['-4,125', '25', '-1 200,250'] },
      [-4125, 25000, -1200250],
    ],
    'yen after an unnamed running balance': [
      { currency: 'JPY', leadingLines: [], amounts: ['-450;-450', '2.050;2.500', '850;-1.200'] },
      [-450, 2500, -1200],
    ],
  };
  for (const [title, [variant, expectedAmounts]] of Object.entries(cases)) {
    test(title, async () => {
      const statement = await parseVariant(variant);
      assert.deepEqual(listAmounts(statement), expectedAmounts);
      assert.deepEqual(statement.ambiguities, []);
    });
  }
});

describe('notes are kept as written', () => {
  const cases = {
    'words for a direction': { notes: ['Withdrawal', 'Deposit', 'Withdrawal'] },
    'French in Windows-1252': { notes: ['Dépôt', 'Hôtel', 'Pâtisserie'], encoding: 'windows-1252' },
    'a fuel brand whose amount equals the debits above it': {
      notes: ['Total', 'Salary', 'Total'],
      amounts: ['-50.00', '2500.00', '-50.00'],
    },
  };
  for (const [title, variant] of Object.entries(cases)) {
    test(title, async () => {
      const { rows } = await parseVariant(variant);
      assert.deepEqual(
        rows.map(({ note }) => note),
        variant.notes,
      );
    });
  }
});

test('a lower-case header names the currency', async () => {
  const { rows } = await parseVariant({ leadingLines: ['date;description;amount (usd)'] });
  assert.equal(rows[0].currency, 'USD');
});
