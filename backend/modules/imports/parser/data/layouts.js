import { TRANSACTION_CSV_COLUMNS } from '@kinpurse/domain';

/**
 * Exports whose meaning the headers alone do not show. The first layout whose `headers` are all
 * present applies.
 *
 * - `columns`: headers by role, over the detected ones. The first present header counts, except
 *   that all `note` headers are joined. An empty list turns a role off.
 * - `rules`: the first rule whose `pattern` matches its `column` sets `fields` on the record. Named
 *   groups of the pattern become fields too.
 * - `sides`: a line gives one record for each matching side, read from the side's `columns`.
 * - `translations`: what localized exports write in place of a header.
 * - `dateOrder` and `decimalSeparator` apply only where the values leave them open.
 */
export const LAYOUTS = [
  {
    name: 'Kinpurse',
    headers: Object.values(TRANSACTION_CSV_COLUMNS),
    columns: {
      account: [TRANSACTION_CSV_COLUMNS.account],
      category: [TRANSACTION_CSV_COLUMNS.category],
      note: [TRANSACTION_CSV_COLUMNS.note],
      status: [],
      direction: [],
      transferKey: [TRANSACTION_CSV_COLUMNS.transferId],
      splitKey: [TRANSACTION_CSV_COLUMNS.splitId],
    },
    rules: [
      {
        column: TRANSACTION_CSV_COLUMNS.kind,
        pattern: /^(?<kind>expense|income|refund|transfer|adjustment|opening_balance)$/,
      },
    ],
    decimalSeparator: '.',
  },
  {
    name: 'YNAB',
    headers: ['Account', 'Flag', 'Date', 'Payee', 'Outflow', 'Inflow'],
    columns: { category: ['Sub Category', 'Category'], note: ['Payee', 'Memo'], direction: [] },
    rules: [
      {
        column: 'Payee',
        pattern: /^Transfer ?: (?<otherAccountName>.+)$/,
        fields: { kind: 'transfer' },
      },
      { column: 'Payee', pattern: /^Starting Balance$/, fields: { kind: 'opening_balance' } },
      { column: 'Payee', pattern: /Balance Adjustment$/, fields: { kind: 'adjustment' } },
    ],
  },
  {
    name: 'Actual Budget',
    headers: ['Account', 'Date', 'Payee', 'Notes', 'Category', 'Amount', 'Cleared'],
    columns: { category: ['Category'], amount: ['Amount'], note: ['Payee', 'Notes'] },
    rules: [
      { column: 'Notes', pattern: /^\(SPLIT INTO \d+\)/, fields: { skipReason: 'splitParent' } },
      { column: 'Payee', pattern: /^Starting Balance$/, fields: { kind: 'opening_balance' } },
    ],
  },
  {
    name: 'Monarch',
    headers: ['Date', 'Merchant', 'Category', 'Account', 'Original Statement', 'Amount'],
    columns: { note: ['Merchant', 'Notes'] },
    rules: [
      {
        column: 'Category',
        pattern: /^(Transfer|Credit Card Payment)$/i,
        fields: { kind: 'transfer' },
      },
    ],
  },
  {
    name: 'Mint',
    headers: ['Date', 'Description', 'Original Description', 'Amount', 'Transaction Type'],
    columns: { note: ['Description', 'Notes'], direction: ['Transaction Type'] },
    rules: [
      {
        column: 'Category',
        pattern: /^(Transfer|Credit Card Payment)$/i,
        fields: { kind: 'transfer' },
      },
    ],
    dateOrder: 'mdy',
    isAmountUnsigned: true,
  },
  {
    name: 'Cashew',
    headers: ['account', 'amount', 'currency', 'note', 'date', 'income', 'category name'],
    columns: {
      amount: ['amount'],
      note: ['title', 'name', 'note'],
      category: ['category name'],
      direction: [],
    },
    rules: [
      { column: 'category name', pattern: /^Balance Correction$/i, fields: { kind: 'transfer' } },
    ],
  },
  ...[
    ['Date', 'Description', 'Category', 'Cost', 'Currency'],
    ['Fecha', 'Descripción', 'Categoría', 'Coste', 'Moneda'],
  ].map(([date, description, category, cost, currency]) => ({
    name: 'Splitwise',
    headers: [date, description, category, cost, currency],
    columns: { amount: [cost], note: [description] },
    rules: [
      { column: category, pattern: /^(Payment|Pago)$/i, fields: { skipReason: 'settlement' } },
    ],
    amountSign: 'inverted',
  })),
  {
    name: 'Revolut',
    headers: ['Type', 'Product', 'Started Date', 'Completed Date', 'Amount', 'Fee', 'State'],
    columns: { date: ['Started Date'], fee: ['Fee'], account: ['Product'], direction: [] },
    rules: [
      {
        column: 'State',
        pattern: /^(?!(COMPLETED|ABGESCHLOSSEN)$)/i,
        fields: { skipReason: 'notCompleted' },
      },
    ],
    translations: {
      Type: ['Art'],
      Product: ['Produkt'],
      'Started Date': ['Datum des Beginns'],
      'Completed Date': ['Datum des Abschlusses'],
      Amount: ['Betrag'],
      Fee: ['Gebühr'],
      State: ['Status'],
    },
  },
  {
    name: 'Wise',
    headers: ['TransferWise ID', 'Date', 'Amount', 'Currency'],
    columns: { note: ['Description', 'Payment Reference', 'Note'], direction: [] },
    dateOrder: 'dmy',
  },
  {
    name: 'Wise',
    headers: [
      'Direction',
      'Created on',
      'Source amount (after fees)',
      'Target amount (after fees)',
    ],
    columns: { date: ['Created on'], transferKey: ['ID'], direction: [] },
    sides: [
      {
        column: 'Direction',
        pattern: /^(OUT|NEUTRAL)$/i,
        sign: -1,
        columns: {
          amount: ['Source amount (after fees)'],
          fee: ['Source fee amount'],
          currency: ['Source currency'],
          note: ['Target name', 'Reference', 'Note'],
        },
      },
      {
        column: 'Direction',
        pattern: /^(IN|NEUTRAL)$/i,
        sign: 1,
        columns: {
          amount: ['Target amount (after fees)'],
          fee: [],
          currency: ['Target currency'],
          note: ['Source name', 'Reference', 'Note'],
        },
      },
    ],
    rules: [
      { column: 'Status', pattern: /^(?!COMPLETED$)/i, fields: { skipReason: 'notCompleted' } },
      { column: 'Direction', pattern: /^NEUTRAL$/i, fields: { kind: 'transfer' } },
    ],
    translations: {
      Direction: ['Richtung'],
      'Created on': ['Erstellt am'],
      'Source name': ['Quellenname'],
      'Source amount (after fees)': ['Ausgangsbetrag (nach Gebühren)'],
      'Source fee amount': ['Betrag der Ausgangsgebühr'],
      'Source currency': ['Ausgangswährung'],
      'Target name': ['Name des Empfängers'],
      'Target amount (after fees)': ['Zielbetrag (nach Gebühren)'],
      'Target currency': ['Zielwährung'],
      Reference: ['Referenz'],
    },
  },
  {
    name: 'N26',
    headers: ['Booking Date', 'Value Date', 'Partner Name', 'Partner Iban', 'Payment Reference'],
    columns: { note: ['Partner Name', 'Payment Reference'], direction: [] },
  },
  {
    name: 'N26',
    headers: ['Datum', 'Empfänger', 'Transaktionstyp', 'Verwendungszweck', 'Fremdwährung'],
    columns: { note: ['Empfänger', 'Verwendungszweck'], direction: [] },
  },
  // Card issuers that write a purchase as a positive amount.
  {
    name: 'American Express',
    headers: ['Date', 'Amount', 'Appears On Your Statement As'],
    columns: { note: ['Description'] },
    amountSign: 'inverted',
  },
  { name: 'American Express', headers: ['Date', 'Card Member', 'Amount'], amountSign: 'inverted' },
  {
    name: 'Apple Card',
    headers: ['Transaction Date', 'Clearing Date', 'Merchant', 'Type', 'Amount (USD)'],
    columns: { note: ['Merchant'], direction: [] },
    amountSign: 'inverted',
  },
  {
    name: 'Discover',
    headers: ['Trans. Date', 'Post Date', 'Description', 'Amount', 'Category'],
    amountSign: 'inverted',
  },
];
