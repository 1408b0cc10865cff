import { sumValues } from '@kinpurse/domain';
import Big from 'big.js';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';

import { assertRowCount, MAX_LINE_COUNT } from '../limits.js';
import { StatementError } from '../statementError.js';
import { cleanText } from '../values/text.js';
import { splitSingleColumnRows } from './delimitedText.js';

const MAX_UNPACKED_BYTES = 80 * 1024 * 1024;
const MAX_GRID_CELL_COUNT = 10_000_000;
const SPREADSHEET_PRECISION = 15;
const CELL_WITH_VALUE_PATTERN = /<(?:\w+:)?c [^<>]{0,80}?\br="([A-Z]+)\d+"[^<>]{0,80}(?<!\/)>/g;
const ROW_NUMBER_PATTERN = /\br="[A-Z]*(\d+)"/g;

function createSizeError(message) {
  return new StatementError('workbookTooLarge', message);
}

/** Inflates each XML part to its declared size at most, so a false size cannot exhaust memory. */
function unpackXmlParts(bytes) {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += originalSize;
      if (unpackedBytes > MAX_UNPACKED_BYTES) {
        throw createSizeError(`The workbook unpacks to more than ${MAX_UNPACKED_BYTES} bytes.`);
      }
      return true;
    },
  });
}

function findMaxCapture(text, pattern, toNumber) {
  let max = 1;
  for (const [, capture] of text.matchAll(pattern)) max = Math.max(max, toNumber(capture));
  return max;
}

function parseColumnLetters(letters) {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** The reader allocates a dense grid, so one distant cell costs as much as a full sheet. */
function countGridCells(partBytes) {
  const xml = strFromU8(partBytes);
  return (
    findMaxCapture(xml, ROW_NUMBER_PATTERN, Number) *
    findMaxCapture(xml, CELL_WITH_VALUE_PATTERN, parseColumnLetters)
  );
}

function repackWorkbook(bytes) {
  const parts = unpackXmlParts(bytes);
  if (!parts['xl/workbook.xml']) {
    throw new StatementError('unsupportedFormat', 'The ZIP archive is not an XLSX workbook.');
  }
  const cellCount = sumValues(Object.values(parts), countGridCells);
  if (cellCount > MAX_GRID_CELL_COUNT) {
    throw createSizeError(
      `The sheets span ${cellCount} cells; the limit is ${MAX_GRID_CELL_COUNT}.`,
    );
  }
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}

/** Drops binary noise, and pads three decimals to four so that they cannot be read as grouping. */
function formatNumberCell(numberText) {
  if (!Number.isFinite(Number.parseFloat(numberText))) return numberText;
  const decimalText = new Big(Number.parseFloat(numberText)).prec(SPREADSHEET_PRECISION).toFixed();
  return /\.\d{3}$/.test(decimalText) ? `${decimalText}0` : decimalText;
}

function formatCell(value) {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  return cleanText(String(value ?? ''));
}

/** Reads an XLSX workbook as sheets of non-blank `{ line, cells }` rows. */
export async function readWorkbookSheets(bytes) {
  let sheets;
  try {
    sheets = await readExcelFile(repackWorkbook(bytes), { parseNumber: formatNumberCell });
  } catch (cause) {
    if (cause instanceof StatementError) throw cause;
    throw new StatementError('damagedFile', `The workbook is damaged: ${cause.message}`, { cause });
  }
  return sheets.map(({ sheet, data }) => {
    const rows = data
      .map((values, rowIndex) => ({ line: rowIndex + 1, cells: values.map(formatCell) }))
      .filter(({ cells }) => cells.some(Boolean));
    assertRowCount(rows.length, MAX_LINE_COUNT);
    return { name: sheets.length > 1 ? sheet : null, rows: splitSingleColumnRows(rows) };
  });
}
