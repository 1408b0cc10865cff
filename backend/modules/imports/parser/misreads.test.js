import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import iconv from 'iconv-lite';

import { listAmounts, listRowValues, parseBytes, parseLines } from '../testing/parseText.js';

/** Puts a date column before each line, and parses the lines as one file. */
const parseDatedLines = ([header, ...lines]) =>
  parseLines([...(header ? [`Date,${header}`] : []), ...lines.map((line) => `2027-01-15,${line}`)]);
const listQuestionFields = ({ ambiguities }) => ambiguities.map(({ field }) => field);

describe('a file that decides its own reading', () => {
  const cases = {
    'a running total beside the amount': [
      ['Cost,Total', '-4.50,95.50', '-100,-4.50'],
      [-450, -10000],
    ],
    'a running total beside two sides': [
      ['In,Out,Total', ',4.50,-4.50', '3,,-1.50'],
      [-450, 300],
    ],
    'net before tax': [['Net,VAT,Gross', '-10,-2,-12'], [-1200]],
    'net after a fee': [['Lordo,Tariffa,Netto', '-20,-1,-21'], [-2100]],
    'a fee on top of the amount': [
      ['Betrag,Gebühr,Saldo', '-4,0,96', '-10,1,85'],
      [-400, -1100],
    ],
    'a fee within the amount': [
      ['Amount,Fee,Balance', '-4,0,96', '-10,1,86'],
      [-400, -1000],
    ],
    'a refund under the type Expense': [
      ['Type,Amount', 'Expense,-4.50', 'Expense,3', 'Income,20'],
      [-450, 300, 2000],
    ],
    'accounts named Debit and Credit': [
      ['Account,Amount', 'Debit,-4', 'Credit,-3'],
      [-400, -300],
    ],
    'one known side': [
      ['Cost,Income', '4.50,', ',90'],
      [-450, 9000],
    ],
    'account numbers under Debit and Credit': [
      ['Debit,Credit,Amount paid', '6583,1020,-4.50'],
      [-450],
    ],
    'a foreign amount beside one filled side': [['Amount,Debit,Credit', '5.20,4.50,'], [-450]],
    'unnamed sides with a balance': [
      [null, 'Shop,4.50,,95.50', 'Pay,,8,103.50', 'Shop,9.25,,94.25', 'Pay,,1.25,95.50'],
      [-450, 800, -925, 125],
    ],
    'mostly credits with a balance': [
      ['Payee,Amount,Balance', 'Ana,5,5', 'Ben,6,11', 'Eva,7,18', 'Shop,-1,17'],
      [500, 600, 700, -100],
    ],
    'only income': [
      ['Payee,Amount', 'Salary,2400', 'Salary,2500'],
      [240000, 250000],
    ],
    'unsigned amounts with a balance': [
      ['Amount,Balance', '4.50,95.50', '800,895.50', '9,886.50'],
      [80000, -900],
      ['unknownDirection'],
    ],
    'a dated total': [
      ['Payee,Amount', 'Shop,-4.50', 'Cafe,-8', 'Total,-12.50'],
      [-450, -800],
      ['summary'],
    ],
    'a dated balance': [
      ['Payee,Amount', 'Shop,-4.50', 'Kontostand vom 31.01.2027,1000'],
      [-450],
      ['summary'],
    ],
    'a balance named in another column': [
      ['Type,Payee,Amount', 'Opening balance,,100', 'POS,Shop,-4.50'],
      [-450],
      ['summary'],
    ],
    'an unquoted house number': [
      ['Payee,Amount', 'Main Street, 12,-4.50', 'Cafe,-3'],
      [-300],
      ['extraColumns'],
    ],
    'unquoted grouping without a header': [
      [null, 'Rent,-1,250.00', 'Cafe,-3.00', 'Shop,-2.00'],
      [-300, -200],
      ['extraColumns'],
    ],
    'an unquoted comma that moves a debit under Credit': [
      ['Payee,Ref,Debit,Credit', 'Cafe,,3,', 'Pay,,,8', 'Shop, Inc,,4.50,'],
      [-300, 800, -450],
    ],
    'two stray quotes': [
      ['Payee,Amount', '"Shop,-4.50', 'Cafe,-3', 'TV 55",-2'],
      [-450, -300, -200],
    ],
    'notes that resemble OFX and QIF': [
      ['Note,Amount', 'An <OFX> file,-4', '"Up\n^\n",-3'],
      [-400, -300],
    ],
  };
  for (const [title, [lines, expectedAmounts, expectedReasons = []]] of Object.entries(cases)) {
    test(title, async () => {
      const statement = await parseDatedLines(lines);
      assert.deepEqual(listAmounts(statement), expectedAmounts);
      assert.deepEqual(
        statement.skippedRows.map(({ reason }) => reason),
        expectedReasons,
      );
      assert.deepEqual(statement.ambiguities, []);
    });
  }

  test('a total with a date in its label', async () => {
    const statement = await parseLines([
      'Date,Amount',
      '2027-01-15,-4',
      'Total 31 January 2027,-9',
    ]);
    assert.deepEqual(listAmounts(statement), [-400]);
  });

  test('a summary table above the transactions', async () => {
    const lines = ['Date,Total', '2027-01-31,500', 'Date,Payee,Amount', '2027-01-15,Shop,-4.50'];
    assert.deepEqual(listAmounts(await parseLines(lines)), [-450]);
  });

  test('other columns decide the date order and the decimal separator', async () => {
    const statement = await parseLines([
      'Date;Value date;Amount;Balance',
      '03/04/2026;03/13/2026;-1.250;3.750,50',
    ]);
    assert.deepEqual(listRowValues(statement), [['2026-03-04', -125000, '']]);
    assert.deepEqual(statement.ambiguities, []);
  });
});

describe('positive purchases are a question', () => {
  const cases = {
    'one row': ['Payee,Amount', 'Shop,4.50'],
    'a purchase and a payment': ['Payee,Amount', 'Shop,4.50', 'Payment,-90'],
    'a card balance': ['Payee,Amount,Balance', 'Shop,4,4', 'Cafe,6,10', 'Online payment,-9,1'],
    'Debit and Credit as payment methods': ['Payment method,Cost', 'Debit,4.50', 'Credit,3'],
  };
  for (const [title, lines] of Object.entries(cases)) {
    test(title, async () =>
      assert.deepEqual(listQuestionFields(await parseDatedLines(lines)), ['amountSign']),
    );
  }
});

test('an undecided dotted date is a question, except beside a decimal comma', async () => {
  const listFields = async (amountText) =>
    listQuestionFields(await parseLines(['Date;Amount', `03.04.2026;${amountText}`]));
  assert.deepEqual([await listFields('-4.50'), await listFields('-4,50')], [['dateOrder'], []]);
});

describe('a file with one non-ASCII character and no byte order mark', () => {
  for (const encoding of ['utf8', 'windows-1252', 'utf16le']) {
    test(encoding, async () => {
      const asciiLines = Array(6000).fill('2027-01-15,Payment to the shop on the corner,-1.00');
      const text = ['Date,Description,Amount', ...asciiLines, '2027-01-16,Café Aurora,-4.50'].join(
        '\n',
      );
      const { rows } = await parseBytes(iconv.encode(text, encoding));
      assert.equal(rows.at(-1).note, 'Café Aurora');
    });
  }
});
