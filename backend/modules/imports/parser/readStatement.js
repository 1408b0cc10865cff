import { LIMITS } from '@kinpurse/domain';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

import { COMMON_ENCODINGS, ENCODING_BY_CURRENCY } from './data/encodings.js';
import { readDelimitedSheets } from './formats/delimitedText.js';
import { readOfxStatement } from './formats/ofx.js';
import { readQifStatement } from './formats/qif.js';
import { StatementError } from './statementError.js';
import { readTableStatement } from './table/readTableStatement.js';

const SIGNATURE_LENGTH = 4096;
const BINARY_SIGNATURES = [
  { format: 'xlsx', pattern: /^504b0304/ },
  { format: 'xls', pattern: /^d0cf11e0/ },
  { format: 'pdf', pattern: /^25504446/ },
  { format: 'image', pattern: /^(89504e47|ffd8ff)/ },
  { format: 'gzip', pattern: /^1f8b/ },
];
const TEXT_SIGNATURES = [
  { format: 'ofx', pattern: /OFXHEADER ?[:=]|(^|>)[ \t]*<OFX[\s>]/im },
  { format: 'camt', pattern: /<(\w{1,20}:)?BkToCstmr/ },
  { format: 'qif', pattern: /^ {0,8}!(Type:|Account|Option:)|^D ?\d[^]*^\^/im },
  { format: 'markup', pattern: /^\s*<(\?xml|!doctype|html|table|meta|head|style|div)/i },
];

function findFormat(signatures, leadingText) {
  return signatures.find(({ pattern }) => pattern.test(leadingText))?.format;
}

function createFormatError(format, fileName) {
  // Banks also give the extension .xls to HTML tables, which a spreadsheet can save as XLSX.
  if (format === 'xls' || /\.xls$/i.test(fileName)) {
    return new StatementError(
      'legacyWorkbook',
      `${fileName} is a legacy or password-protected workbook. Save it as XLSX or CSV.`,
    );
  }
  return new StatementError(
    'unsupportedFormat',
    `${fileName} has the format ${format}. Expected CSV, TSV, XLSX, OFX, QFX, QIF or CAMT.053.`,
  );
}

function decodeText(buffer, { fileName, currency }) {
  const { encoding } = chardet.detect(buffer, {
    includeEncodings: COMMON_ENCODINGS.concat(ENCODING_BY_CURRENCY[currency] ?? []),
    maxBytes: LIMITS.importBytes,
  });
  if (!encoding) throw createFormatError('binary', fileName);
  // Without the suffix iconv-lite chooses the byte order, which jschardet reverses in numeric text.
  return iconv.decode(buffer, encoding.replace(/-[bl]e$/, ''));
}

/**
 * Reads a file into records whose dates and amounts are still text. The content decides the format,
 * because banks and phones give files the wrong extension.
 */
export async function readStatement(buffer, { fileName, currency, importMapping }) {
  const binaryFormat = findFormat(BINARY_SIGNATURES, buffer.toString('hex', 0, 4));
  if (binaryFormat === 'xlsx') {
    const { readWorkbookSheets } = await import('./formats/workbook.js');
    return {
      format: 'xlsx',
      ...readTableStatement(await readWorkbookSheets(buffer), importMapping),
    };
  }
  if (binaryFormat) throw createFormatError(binaryFormat, fileName);

  const text = decodeText(buffer, { fileName, currency }).replace(/\r\n?/g, '\n');
  const format = findFormat(TEXT_SIGNATURES, text.slice(0, SIGNATURE_LENGTH)) ?? 'csv';
  switch (format) {
    case 'csv':
      return { format, ...readTableStatement(readDelimitedSheets(text), importMapping) };
    case 'ofx':
      return { format, ...readOfxStatement(text) };
    case 'qif':
      return { format, ...readQifStatement(text) };
    case 'camt': {
      const { readCamtStatement } = await import('./formats/camt.js');
      return { format, ...readCamtStatement(text) };
    }
    default:
      throw createFormatError(format, fileName);
  }
}
