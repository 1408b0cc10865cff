import { memoize } from 'es-toolkit';
import Papa from 'papaparse';

import { findCurrencyInHeader, parseCurrencyText } from '../values/currencyText.js';
import { createDirectionParser, isBalanceLabel, isKeyword } from '../values/keywordText.js';
import { joinNoteParts } from '../values/text.js';
import { isBlankCell } from './profileColumns.js';
import { inferSignsFromBalance } from './runningBalance.js';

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

function createRowReader({ headers, columns, layout, isUnsigned, directionTexts, getSign }) {
  const amountIndex = columns.amount ?? columns.debit ?? columns.credit;
  const headerCurrency = findCurrencyInHeader(headers[amountIndex] ?? '');
  const getCurrency = memoize(parseCurrencyText);
  const getDirection = memoize(createDirectionParser(directionTexts));
  const getTagNames = memoize(parseTagNames);
  const isNotCompleted = memoize((status) => isKeyword('notCompleted', status));

  return ({ line, sheetName, cells, skipReason }, rowIndex) => {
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
      if (note ? isBalanceLabel(note) : cells.some(isBalanceLabel)) return 'summary';
      return !currency && /^[A-Z]{3,5}$/.test(currencyText) ? 'unknownCurrency' : null;
    }

    const record = {
      line,
      sheetName,
      cells,
      skipReason: skipReason ?? findSkipReason(),
      dateText: getValue(columns.date) ?? getValue(columns.fallbackDate) ?? '',
      amountText: getValue(columns.amount),
      debitText: getValue(columns.debit),
      creditText: getValue(columns.credit),
      feeText: getValue(columns.fee),
      sign: layout.isAmountUnsigned ? direction : getSign(rowIndex),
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
export function readRecords(rows, tableFormat) {
  const { columns, layout, isUnsigned } = tableFormat;
  const balanceSigns =
    isUnsigned && columns.direction === null
      ? inferSignsFromBalance(rows, {
          balanceIndex: columns.balance,
          amountIndexes: [columns.amount],
        })
      : null;
  const readRow = createRowReader({
    ...tableFormat,
    getSign: (rowIndex) => balanceSigns?.[rowIndex],
  });
  if (!layout.sides) return rows.map(readRow);

  const sideReaders = layout.sides.map((side) => ({
    matchesRow: ({ cells }) => side.pattern.test(cells[side.columnIndex] ?? ''),
    readRow: createRowReader({
      ...tableFormat,
      columns: { ...columns, ...side.columns },
      getSign: () => side.sign,
    }),
  }));
  return rows.flatMap((row) => {
    const records = sideReaders
      .filter((side) => side.matchesRow(row))
      .map((side) => side.readRow(row));
    return records.length > 0 ? records : { ...readRow(row), skipReason: 'unknownDirection' };
  });
}
