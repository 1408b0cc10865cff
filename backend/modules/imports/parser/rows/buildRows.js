import { getAmountRange } from '@kinpurse/domain';

import { parseAmountText, resolveAmountMinor } from '../values/amountText.js';
import { parseDateText } from '../values/dateText.js';
import { createSignResolver, parseAmountTerms } from './amountTerms.js';
import { decideAmountSign, invertRow } from './decideAmountSign.js';
import { decideDateOrder } from './decideDateOrder.js';
import { decideDecimalSeparator } from './decideDecimalSeparator.js';
import { mergeSplitRows } from './mergeSplitRows.js';
import { createTotalDetector, hasSummaryLabel, isSummaryDate } from './summaryRows.js';

const MAX_SKIPPED_TEXT_LENGTH = 160;

function describeSkippedRecord({ line, sheetName = null, cells }, reason) {
  const text = cells.filter(Boolean).join(' · ').slice(0, MAX_SKIPPED_TEXT_LENGTH);
  return { line, sheetName, reason, text };
}

function findUnreadableReason(record, { readings, terms }) {
  if (!readings) {
    if (hasSummaryLabel(record)) return 'summary';
    return record.dateText ? 'invalidDate' : 'missingDate';
  }
  if (!terms) return 'invalidAmount';
  return terms.every(({ isFee }) => isFee) ? 'missingAmount' : null;
}

/** Reads each record's values as far as one value can be read without the rest of its column. */
function parseRecords(records, defaultCurrency) {
  const datesByText = new Map();
  const entries = records.map((record) => {
    if (record.skipReason) return { record, skipReason: record.skipReason };
    const { line, dateText: text } = record;
    if (!datesByText.has(text)) {
      datesByText.set(text, {
        line,
        text,
        readings: isSummaryDate(text) ? null : parseDateText(text, { allowBareNumber: true }),
      });
    }
    const { readings } = datesByText.get(text);
    const terms = parseAmountTerms(record);
    const statedCurrency = record.currency ?? terms?.[0]?.amount.currency;
    const currency = statedCurrency ?? defaultCurrency;
    for (const term of terms ?? []) term.currency = currency;
    const skipReason = findUnreadableReason(record, { readings, terms });
    return { record, skipReason, readings, statedCurrency, currency, terms };
  });
  return { entries, dates: [...datesByText.values()] };
}

/** The record's splits, or null unless they are readable and add up to its amount. */
function resolveSplits(splits, totalMinor, format) {
  if (!splits || splits.length < 2) return null;
  const resolvedSplits = splits.map(({ categoryName, amountText }) => {
    const amount = parseAmountText(amountText);
    return {
      categoryName: categoryName || null,
      signedAmountMinor: amount && resolveAmountMinor(amount, format),
    };
  });
  const sumMinor = resolvedSplits.reduce((sum, split) => sum + (split.signedAmountMinor ?? NaN), 0);
  return sumMinor === totalMinor ? resolvedSplits.filter((split) => split.signedAmountMinor) : null;
}

/** Returns `{ row }` or `{ skipReason }`. */
function resolveEntry(
  { record, readings, currency, terms },
  { dateOrder, decimalSeparator, resolveSign },
) {
  const date = readings[dateOrder ?? 'ymd'];
  if (!date) return { skipReason: 'invalidDate' };

  const format = { currency, decimalSeparator: decimalSeparator ?? '.' };
  let signedAmountMinor = 0;
  for (const term of terms) {
    const writtenMinor = resolveAmountMinor(term.amount, format);
    if (writtenMinor === null) return { skipReason: 'tooManyDecimals' };
    const termMinor = resolveSign(term, writtenMinor, record.directionText);
    if (termMinor === null) return { skipReason: 'unknownDirection' };
    signedAmountMinor += termMinor;
  }
  if (signedAmountMinor === 0) return { skipReason: 'zeroAmount' };
  if (Math.abs(signedAmountMinor) > getAmountRange(currency).maxMinor)
    return { skipReason: 'amountTooLarge' };

  return {
    row: {
      line: record.line,
      date,
      signedAmountMinor,
      currency,
      note: record.note,
      kind: record.kind ?? null,
      accountName: record.accountName || null,
      otherAccountName: record.otherAccountName ?? null,
      categoryName: record.categoryName || null,
      tagNames: record.tagNames ?? [],
      splits: resolveSplits(record.splits, signedAmountMinor, format),
      splitKey: record.splitKey ?? null,
      transferKey: record.transferKey ?? null,
    },
  };
}

/**
 * Turns a reader's records into rows. Formats are decided from whole columns, and every record
 * ends up in either `rows` or `skippedRows`.
 */
export function buildRows(statement, { currency, importMapping }) {
  const { records, defaults } = statement;
  const { entries, dates } = parseRecords(records, currency);
  const readableEntries = entries.filter(({ skipReason }) => !skipReason);
  const terms = readableEntries.flatMap((entry) => entry.terms);
  const { dateOrder, ambiguity: dateAmbiguity } = decideDateOrder(dates, {
    chosenOrder: importMapping.dateOrder,
    defaultOrder: defaults.dateOrder,
    otherDateTexts: statement.otherDateTexts,
    hasDecimalComma: terms.some(({ amount }) => amount.decimalSeparator === ','),
  });
  const { decimalSeparator, ambiguity: decimalAmbiguity } = decideDecimalSeparator(terms, {
    chosenSeparator: importMapping.decimalSeparator,
    defaultSeparator: defaults.decimalSeparator,
    balanceTexts: statement.balanceTexts,
  });
  const conventions = { dateOrder, decimalSeparator, resolveSign: createSignResolver(terms) };

  const rows = [];
  const skippedRows = [];
  const isTotalRow = createTotalDetector();
  for (const entry of entries) {
    const { row, skipReason } = entry.skipReason ? entry : resolveEntry(entry, conventions);
    if (row && !isTotalRow(row)) rows.push(row);
    else skippedRows.push(describeSkippedRecord(entry.record, skipReason ?? 'summary'));
  }

  const { amountSign, ambiguity: signAmbiguity } = decideAmountSign(rows, {
    chosenSign: importMapping.amountSign,
    defaultSign: defaults.amountSign,
    hasDirections: terms.some(({ direction }) => direction),
    hasRunningBalance: statement.hasRunningBalance,
    isSignUncertain: statement.isSignUncertain,
  });
  return {
    rows: mergeSplitRows(amountSign === 'inverted' ? rows.map(invertRow) : rows),
    skippedRows,
    ambiguities: [dateAmbiguity, decimalAmbiguity, signAmbiguity].filter(Boolean),
    conventions: { dateOrder, decimalSeparator, amountSign },
    usesDefaultCurrency: readableEntries.some(({ statedCurrency }) => !statedCurrency),
  };
}
