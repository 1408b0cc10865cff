import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import writeExcelFile from 'write-excel-file/node';

import {
  listAmounts,
  listRowValues,
  listSkippedLines,
  parseBytes,
  parseLines,
} from '../testing/parseText.js';

describe('column detection', () => {
  const cases = {
    'Spanish headers': [
      'F. VALOR;FECHA;CONCEPTO;IMPORTE;SALDO',
      '16/01/2027;15/01/2027;Shop;-4,50;95,50',
    ],
    'a negative debit column': ['Date;Libellé;Débit euros;Crédit euros', '15/01/2027;Shop;-4,50;'],
    'a zero in the unused column': ['Data,Descrizione,Entrate,Uscite', '15/01/2027,Shop,0.00,4.50'],
    'a direction column': ['Datum,Naam,Af Bij,Bedrag (EUR)', '20270115,Shop,Af,"4,50"'],
    'a foreign amount': ['Date,Original Amount,Amount,Payee', '2027-01-15,-5.20,-4.50,Shop'],
    'unknown headers': ['Dyddiad,Disgrifiad,Swm', '2027-01-15,Shop,-4.50'],
    'a cleared flag beside a signed amount': ['Date,Payee,Amount,Clr', '2027-01-15,Shop,-4.50,C'],
    'a space before each quote': ['Date, Payee, Amount', '"2027-01-15", "Shop", "-4,50"'],
    'a constant name that spells a currency': [
      'Date,Payee,Amount,Who',
      '2027-01-15,Shop,-4.50,Bob',
    ],
    'whole lines in one column': ['"Date,Payee,Amount"', '"2027-01-15,Shop,""-4,50"""'],
    'a separator hint and a title': [
      'sep=;',
      'My bank, January',
      '',
      'date;payee;amount;',
      '2027-01-15;Shop;-4.5;',
      ';;;',
    ],
  };
  for (const [title, lines] of Object.entries(cases)) {
    test(title, async () => {
      const statement = await parseLines(lines);
      assert.deepEqual(listRowValues(statement), [['2027-01-15', -450, 'Shop']]);
      assert.equal(statement.rows[0].currency, 'EUR');
      assert.equal(statement.skippedRows.length + statement.ambiguities.length, 0);
    });
  }

  test('a negative value in an unsigned debit column is a reversal', async () => {
    const lines = [
      'Date,Debit,Credit',
      '2027-01-15,4.50,',
      '2027-01-16,3.00,',
      '2027-01-17,-3.00,',
    ];
    assert.deepEqual(listAmounts(await parseLines(lines)), [-450, -300, 300]);
  });

  test('an unquoted comma in the description does not shift the amount', async () => {
    const lines = ['Date,Payee,Amount,Balance', '2027-01-15,Shop, Inc,-4.50,95.50'];
    assert.deepEqual(listRowValues(await parseLines(lines)), [['2027-01-15', -450, 'Shop, Inc']]);
  });

  test('a delimiter after every row is not an extra column', async () => {
    assert.deepEqual(
      listAmounts(await parseLines(['Date,Amount,Balance', '2027-01-15,-5,95.50,'])),
      [-500],
    );
  });

  test('a negative card repayment makes the sign a question', async () => {
    const lines = [
      'Date,Payee,Amount',
      '2027-01-15,Shop,4.50',
      '2027-01-16,PAYMENT - THANK YOU,-90',
    ];
    assert.equal((await parseLines(lines)).ambiguities[0].field, 'amountSign');
  });

  test('two equally likely amount columns are a question', async () => {
    const lines = ['2027-01-15,Shop,-4.50,-5.20', '2027-01-16,Cafe,-2.00,-2.31'];
    const [{ field, options }] = (await parseLines(lines)).ambiguities;
    assert.deepEqual([field, options], ['amountColumn', [2, 3]]);
    assert.deepEqual(
      listAmounts(await parseLines(lines, { importMapping: { amountColumn: 3 } })),
      [-520, -231],
    );
  });

  test('undetected columns are described in the error, and can be mapped', async () => {
    const lines = ['X,Y', '46402,-4.50'];
    const { reason, params } = await parseLines(lines).catch((error) => error);
    assert.equal(reason, 'imports.columnsNotFound');
    const columns = { ...params.table.columnsByRole, date: 0, amount: 1 };
    assert.deepEqual(listRowValues(await parseLines(lines, { importMapping: { columns } })), [
      ['2027-01-15', -450, ''],
    ]);
  });
});

test('each skipped row has its physical line and a reason', async () => {
  const statement = await parseLines([
    'Date,Status,Description,Amount',
    '2027-01-01,,Opening balance,100.00',
    '2027-01-02,,"Two',
    'lines",-1.00',
    '',
    '2027-01-03,,"Unclosed quote,-2.00',
    '2027-01-04,,"Shop",-3.00',
    '2027-01-05,Pending,Shop,-4.00',
    '2027-01-06,,Rent,-1,250.00',
    ',,Forgot the date,-5.00',
    '2027-01-07,,Total,-60.00',
    'Total,,,-66.00',
  ]);
  assert.deepEqual(listAmounts(statement), [-100, -200, -300, -6000]);
  assert.deepEqual(listSkippedLines(statement), [
    [2, 'summary'],
    [8, 'notCompleted'],
    [9, 'extraColumns'],
    [10, 'missingDate'],
    [12, 'summary'],
  ]);
});

test('sheets with the same header are joined, and other sheets are listed', async () => {
  const header = ['Date', 'Item', 'Amount'];
  const bytes = await writeExcelFile([
    { sheet: 'Notes', data: [['Our budget']] },
    { sheet: 'Expenses', data: [header, ['2027-01-15', 'Shop', 0.1 + 0.2]] },
    { sheet: 'Income', data: [header, ['2027-01-31', 'Pay', 2400]] },
  ]).toBuffer();
  const statement = await parseBytes(bytes);
  assert.deepEqual(listAmounts(statement), [-30, 240000]);
  assert.deepEqual(statement.skippedRows, [
    { line: 1, sheetName: 'Notes', reason: 'outsideTable', text: 'Our budget' },
  ]);
});
