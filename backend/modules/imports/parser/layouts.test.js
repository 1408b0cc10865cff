import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseLines } from '../testing/parseText.js';

/** `expectedRows` hold only the fields that each case is about. */
const CASES = [
  {
    title: 'YNAB',
    lines: [
      'Account,Flag,Date,Payee,Category Group/Category,Category Group,Category,Memo,Outflow,Inflow,Cleared',
      'Checking,,01/15/2027,Shop,Home: Rent,Home,Rent,May,"$1,200.00",$0.00,Cleared',
      'Checking,,01/16/2027,Transfer : Savings,,,,,$0.00,$50.00,Cleared',
    ],
    expectedRows: [
      {
        signedAmountMinor: -120000,
        note: 'Shop · May',
        accountName: 'Checking',
        categoryName: 'Rent',
      },
      { signedAmountMinor: 5000, kind: 'transfer', otherAccountName: 'Savings' },
    ],
  },
  {
    title: 'Actual Budget',
    lines: [
      '\uFEFFAccount,Date,Payee,Notes,Category_Group,Category,Amount,Split_Amount,Cleared',
      'Cash,2027-01-15,Shop,(SPLIT INTO 1),,,0,-9.5,Cleared',
      "Cash,2027-01-15,'=Shop,,Home,Food,-9.5,0,Cleared",
    ],
    expectedRows: [{ signedAmountMinor: -950, note: '=Shop', categoryName: 'Food' }],
    expectedReasons: ['splitParent'],
  },
  {
    title: 'Monarch',
    lines: [
      'Date,Merchant,Category,Account,Original Statement,Notes,Amount,Tags',
      '2027-01-15,Visa,Credit Card Payment,Checking,VISA 123,,-80.00,"Trip,Work"',
    ],
    expectedRows: [{ signedAmountMinor: -8000, kind: 'transfer', tagNames: ['Trip', 'Work'] }],
  },
  {
    title: 'Mint',
    lines: [
      'Date,Description,Original Description,Amount,Transaction Type,Category,Account Name,Labels,Notes',
      '1/2/27,Shop,SHOP 1,"1,000.00",debit,Food,Visa,,',
      '1/3/27,Pay,PAY 1,-20.00,credit,Income,Visa,,',
    ],
    expectedRows: [{ date: '2027-01-02', signedAmountMinor: -100000 }, { signedAmountMinor: 2000 }],
  },
  {
    title: 'Cashew',
    lines: [
      'account,amount,amount unpaid,currency,title,note,date,income,type,category name,subcategory name',
      'Wallet,-1280.0,,JPY,Ramen,,2027-01-15 23:30:00.000,false,null,Dining,',
    ],
    expectedRows: [
      { date: '2027-01-15', signedAmountMinor: -1280, currency: 'JPY', note: 'Ramen' },
    ],
  },
  {
    title: 'Splitwise',
    lines: [
      'Fecha,Descripción,Categoría,Coste,Moneda,Ana,Ben',
      '2027-01-15,Cena,General,40.00,EUR,20.00,-20.00',
      '2027-01-16,Ben pagó,Pago,20.00,EUR,-20.00,20.00',
      '2027-01-17,Total balance,,,EUR,0.00,0.00',
    ],
    expectedRows: [{ signedAmountMinor: -4000 }],
    expectedReasons: ['settlement', 'summary'],
  },
  {
    title: 'Revolut',
    lines: [
      'Type,Product,Started Date,Completed Date,Description,Amount,Fee,Currency,State,Balance',
      'ATM,Current,2027-01-15 10:00:00,2027-01-16 10:00:00,Cash,-100.00,2.00,CHF,COMPLETED,10.00',
      'CARD_PAYMENT,Current,2027-01-17 10:00:00,,Shop,-5.00,0.00,CHF,REVERTED,',
    ],
    expectedRows: [{ date: '2027-01-15', signedAmountMinor: -10200, currency: 'CHF' }],
    expectedReasons: ['notCompleted'],
  },
  {
    title: 'Wise balance statement',
    lines: [
      'TransferWise ID,Date,Amount,Currency,Description,Running Balance,Total fees',
      'CARD-1,03-04-2027,-7.20,GBP,Shop,92.80,0.20',
    ],
    expectedRows: [{ date: '2027-04-03', signedAmountMinor: -720, currency: 'GBP' }],
  },
  {
    title: 'Wise transaction history',
    lines: [
      'ID,Status,Direction,Created on,Source fee amount,Source name,Source amount (after fees),Source currency,Target name,Target amount (after fees),Target currency',
      'T1,COMPLETED,OUT,2027-01-15 10:00:00,0.50,Ana,10.00,EUR,Shop,11.00,USD',
      'T2,COMPLETED,NEUTRAL,2027-01-16 10:00:00,1.00,Ana,99.00,EUR,Ana,85.00,GBP',
      'T3,CANCELLED,IN,2027-01-17 10:00:00,,Ben,5.00,EUR,Ana,5.00,EUR',
    ],
    expectedRows: [
      { signedAmountMinor: -1050, currency: 'EUR', note: 'Shop', kind: null },
      { signedAmountMinor: -10000, currency: 'EUR', kind: 'transfer', transferKey: 'T2' },
      { signedAmountMinor: 8500, currency: 'GBP', kind: 'transfer', transferKey: 'T2' },
    ],
    expectedReasons: ['notCompleted'],
  },
  {
    title: 'Wise transaction history in German',
    lines: [
      'ID,Status,Richtung,Erstellt am,Betrag der Ausgangsgebühr,Quellenname,Ausgangsbetrag (nach Gebühren),Ausgangswährung,Name des Empfängers,Zielbetrag (nach Gebühren),Zielwährung,Referenz',
      'T1,COMPLETED,OUT,2027-01-15 10:00:00,0.50,Ana,10.00,EUR,Laden,11.00,USD,Mai',
      'T2,COMPLETED,IN,2027-01-16 10:00:00,,Ben,5.00,EUR,Ana,6.00,USD,',
    ],
    expectedRows: [
      { signedAmountMinor: -1050, currency: 'EUR', note: 'Laden · Mai' },
      { signedAmountMinor: 600, currency: 'USD', note: 'Ben' },
    ],
  },
  {
    title: 'Revolut in German',
    lines: [
      'Art,Produkt,Datum des Beginns,Datum des Abschlusses,Beschreibung,Betrag,Gebühr,Währung,Status,Kontostand',
      'Kartenbezahlung,Giro,2027-01-15 10:00:00,2027-01-16 10:00:00,Laden,-10.00,2.00,CHF,ABGESCHLOSSEN,10.00',
      'Kartenbezahlung,Giro,2027-01-17 10:00:00,,Laden,-5.00,0.00,CHF,AUSSTEHEND,',
    ],
    expectedRows: [{ date: '2027-01-15', signedAmountMinor: -1200, note: 'Laden' }],
    expectedReasons: ['notCompleted'],
  },
  {
    title: 'N26',
    lines: [
      'Booking Date,Value Date,Partner Name,Partner Iban,Type,Payment Reference,Account Name,Amount (EUR),Original Amount,Original Currency,Exchange Rate',
      '2027-01-15,,Shop,,Presentment,,Main,-9.1,10.0,USD,0.91',
    ],
    expectedRows: [{ signedAmountMinor: -910, currency: 'EUR', accountName: 'Main' }],
  },
  {
    title: 'OFX with entities, unsigned amounts and a missing end',
    lines: [
      '<OFX><CCSTMTRS><CURDEF>USD</CURDEF><ACCTID>99</ACCTID><BANKTRANLIST>',
      '<STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20270115<TRNAMT>4,50<NAME>B&amp;Q <3<MEMO><![CDATA[a <b>]]></STMTTRN>',
      '<STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20270116<TRNAMT>12',
    ],
    expectedRows: [
      { signedAmountMinor: -450, currency: 'USD', accountName: '99', note: 'B&Q <3 · a <b>' },
    ],
    expectedReasons: ['truncated'],
  },
  {
    title: 'QIF with lists, accounts, splits, transfers and investments',
    lines: [
      '!Type:Cat\nNFood\nDThings to eat\n^\n!Account\nNChecking\nTBank\n^\n!Type:Bank',
      'D25/01/2027\nT-30.00\nSHome:Food\n$-20.00\nSPets\n$-10.00\n^\nD26/01/2027\nT-5\nL[Savings]\n^',
      '!Type:Invst\nD27/01/2027\nNBuy\nT100\n^',
    ],
    expectedRows: [
      {
        accountName: 'Checking',
        splits: [
          { categoryName: 'Food', signedAmountMinor: -2000 },
          { categoryName: 'Pets', signedAmountMinor: -1000 },
        ],
      },
      { kind: 'transfer', otherAccountName: 'Savings' },
    ],
    expectedReasons: ['investment'],
  },
];

for (const { title, lines, expectedRows, expectedReasons = [] } of CASES) {
  test(title, async () => {
    const { rows, skippedRows, ambiguities } = await parseLines(lines);
    assert.deepEqual(
      rows,
      expectedRows.map((fields, index) => ({ ...rows[index], ...fields })),
    );
    assert.deepEqual(
      skippedRows.map(({ reason }) => reason),
      expectedReasons,
    );
    assert.deepEqual(ambiguities, []);
  });
}
