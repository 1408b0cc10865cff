import Papa from 'papaparse';

import { memoize } from '../../collections.js';
import { findCurrencyInHeader, parseCurrencyText } from '../values/currencyText.js';
import { isBalanceLabel, isKeyword, parseDirectionText } from '../values/keywordText.js';
import { joinNoteParts } from '../values/text.js';
import { isBlankCell } from './profileColumns.js';

function parseTagNames(text) {
  const [names = []] = Papa.parse(text, { delimiter: ',' }).data;
  return names.map((name) => name.trim()).filter(Boolean);
}

function applyRules(rules, cells) {
  for (const { columnIndex, pattern, fields } of rules) {
    const match = pattern.exec(cells[columnIndex] ?? '');
    if (match) return { skipReason: null, ...fields, ...match.groups };
  }
  return null;
}

/** An unquoted `1,250.00` or `12,50` becomes two cells, and the first alone reads as an amount. */
function hasSplitAmount(cells, rowWidth, amountIndexes) {
  return (
    cells.length > rowWidth &&
    amountIndexes.some(
      (index) =>
        /^\D*\d+(\.\d{3})*$/.test(cells[index]) && /^\d{1,3}(\.\d+)?\W*$/.test(cells[index + 1]),
    )
  );
}

/** The cell count of a well-formed row. Some banks end each row, but not the header, with a delimiter. */
function findRowWidth(rows, headers) {
  if (headers.length === 0) return Infinity;
  const hasTrailingDelimiter = rows.every(
    ({ cells }) => cells.length < headers.length || cells[headers.length] === '',
  );
  return headers.length + (hasTrailingDelimiter ? 1 : 0);
}

function createRowReader({ headers, rowWidth, columns, layout, isUnsigned, sign }) {
  const amountIndexes = [columns.amount, columns.debit, columns.credit].filter(Number.isInteger);
  const headerCurrency = findCurrencyInHeader(headers[amountIndexes[0]] ?? '');
  const getCurrency = memoize(parseCurrencyText);
  const getDirection = memoize(parseDirectionText);
  const getTagNames = memoize(parseTagNames);
  const isNotCompleted = memoize((status) => isKeyword('notCompleted', status));

  return ({ line, sheetName, cells }) => {
    const getCell = (index) => cells[index] ?? '';
    const getValue = (index) => (isBlankCell(cells[index]) ? undefined : cells[index]);
    const note = joinNoteParts(columns.note.map(getValue));
    const currencyText = getValue(columns.currency);
    const currency = headerCurrency ?? getCurrency(currencyText ?? '');
    const directionText = columns.direction === null ? null : getCell(columns.direction);
    // A home-made workbook may keep unsigned amounts on sheets named Expenses and Income.
    const direction = getDirection(directionText ?? (isUnsigned ? sheetName : null) ?? '');

    function findSkipReason() {
      if (isNotCompleted(getCell(columns.status))) return 'notCompleted';
      if (isBalanceLabel(note)) return 'summary';
      if (hasSplitAmount(cells, rowWidth, amountIndexes)) return 'extraColumns';
      return !currency && /^[A-Z]{3,5}$/.test(currencyText) ? 'unknownCurrency' : null;
    }

    const record = {
      line,
      sheetName,
      cells,
      skipReason: findSkipReason(),
      dateText: getValue(columns.date) ?? getValue(columns.fallbackDate) ?? '',
      amountText: getValue(columns.amount),
      debitText: getValue(columns.debit),
      creditText: getValue(columns.credit),
      feeText: getValue(columns.fee),
      sign: layout.isAmountUnsigned ? direction : sign,
      direction,
      directionText,
      currency,
      note,
      accountName: getValue(columns.account),
      categoryName: getValue(columns.category),
      tagNames: getTagNames(getValue(columns.tags) ?? ''),
      transferKey: getValue(columns.transferKey),
      splitKey: getValue(columns.splitKey),
    };
    return Object.assign(record, applyRules(layout.rules, cells));
  };
}

/** Turns table rows into records, whose dates and amounts are still text. */
export function readRecords(rows, { headers, columns, layout, isUnsigned }) {
  const tableFormat = {
    headers,
    columns,
    layout,
    isUnsigned,
    rowWidth: findRowWidth(rows, headers),
  };
  const readRow = createRowReader(tableFormat);
  if (!layout.sides) return rows.map(readRow);

  const sideReaders = layout.sides.map((side) => ({
    matchesRow: ({ cells }) => side.pattern.test(cells[side.columnIndex] ?? ''),
    readRow: createRowReader({
      ...tableFormat,
      columns: { ...columns, ...side.columns },
      sign: side.sign,
    }),
  }));
  return rows.flatMap((row) => {
    const records = sideReaders
      .filter((side) => side.matchesRow(row))
      .map((side) => side.readRow(row));
    return records.length > 0 ? records : { ...readRow(row), skipReason: 'unknownDirection' };
  });
}
