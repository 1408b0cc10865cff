import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { describe, test } from 'node:test';
import { isValidDate, LIMITS } from '@kinpurse/domain';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import {
  listRowValues,
  parseBytes,
  parseLines,
  readSample,
  SAMPLES_DIRECTORY,
} from '../testing/parseText.js';
import { StatementError } from './index.js';

const SEED = 20270107;
const SAMPLE_NAMES = readdirSync(SAMPLES_DIRECTORY).filter((name) => !name.startsWith('.'));
const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const EXPECTED_ROWS = [
  ['2027-01-04', -450, 'Café Aurora'],
  ['2027-01-15', 240000, 'Salary, January'],
  ['2027-01-18', -125075, 'Rent'],
  ['2027-02-03', -120, 'Metro'],
  ['2027-02-03', -120, 'Metro'],
  ['2027-02-21', 5500, 'Shoe refund'],
];

describe('every sample holds the same statement', () => {
  for (const fileName of SAMPLE_NAMES) {
    test(fileName, async () => {
      const statement = await parseBytes(readSample(fileName));
      assert.deepEqual(listRowValues(statement), EXPECTED_ROWS);
      assert.deepEqual([statement.skippedRows, statement.ambiguities], [[], []]);
    });
  }
});

describe('any bytes give valid rows or a StatementError', () => {
  async function assertRowsOrClearError(bytes) {
    const { rows } = await parseBytes(bytes).catch((error) => {
      if (error instanceof StatementError) return { rows: [] };
      throw error;
    });
    for (const { date, signedAmountMinor, note } of rows) {
      assert.ok(isValidDate(date), date);
      assert.ok(Number.isSafeInteger(signedAmountMinor) && signedAmountMinor !== 0);
      assert.equal(typeof note, 'string');
    }
  }
  const checkBytes = (arbitrary) =>
    fc.assert(fc.asyncProperty(arbitrary, assertRowsOrClearError), { seed: SEED, numRuns: 500 });

  test('random bytes after each signature', () => {
    const signatures = [
      '',
      '<OFX><STMTTRN>',
      '!Type:Bank\nD',
      '<BkToCstmrStmt>',
      'PK\x03\x04',
      'Date,Amount\n',
    ];
    return checkBytes(
      fc
        .tuple(fc.constantFrom(...signatures), fc.uint8Array({ maxLength: 300, size: 'max' }))
        .map(([signature, bytes]) => Buffer.concat([Buffer.from(signature), bytes])),
    );
  });

  test('samples with replaced byte ranges', () => {
    const edit = fc.record({ position: fc.nat(), deleteCount: fc.nat(40), text: fc.string() });
    function applyEdit(bytes, { position, deleteCount, text }) {
      const offset = position % bytes.length;
      return Buffer.concat([
        bytes.subarray(0, offset),
        Buffer.from(text),
        bytes.subarray(offset + deleteCount),
      ]);
    }
    return checkBytes(
      fc
        .tuple(fc.constantFrom(...SAMPLE_NAMES), fc.array(edit, { maxLength: 4 }))
        .map(([fileName, edits]) => edits.reduce(applyEdit, readSample(fileName))),
    );
  });
});

describe('refusals', () => {
  const replaceSheet = (content) =>
    zipSync({ ...unzipSync(readSample('statement.xlsx')), [SHEET_PATH]: content }, { level: 1 });
  const distantCell =
    '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>';
  const cases = {
    'an empty file': ['emptyFile', () => Buffer.alloc(0)],
    'a file past the size limit': ['fileTooLarge', () => Buffer.alloc(LIMITS.importBytes + 1)],
    'a PDF': ['unsupportedFormat', () => Buffer.from('%PDF-1.7')],
    'a web page': ['unsupportedFormat', () => Buffer.from('<!DOCTYPE html><p>Signed out</p>')],
    'a ZIP archive': ['unsupportedFormat', () => zipSync({ 'a.csv': readSample('plain.csv') })],
    'a legacy workbook': ['legacyWorkbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    'a truncated workbook': ['damagedFile', () => readSample('statement.xlsx').subarray(0, 900)],
    'a truncated CAMT file': ['damagedFile', () => readSample('camt053.xml').subarray(0, 900)],
    'a workbook that unpacks to 81 MB': [
      'workbookTooLarge',
      () => replaceSheet(new Uint8Array(81 * 2 ** 20)),
    ],
    'a workbook with one distant cell': [
      'workbookTooLarge',
      () => replaceSheet(strToU8(distantCell)),
    ],
  };
  for (const [title, [key, createBytes]] of Object.entries(cases)) {
    test(title, () => assert.rejects(parseBytes(createBytes()), { reason: `imports.${key}` }));
  }

  test('one row past the row limit', () => {
    const lines = Array(LIMITS.importRows + 1).fill('2027-01-04,-1');
    return assert.rejects(parseLines(lines), { reason: 'imports.tooManyRows' });
  });
});
