import { readFileSync } from 'node:fs';

import { parseStatement } from '../parser/index.js';

export const SAMPLES_DIRECTORY = new URL('../parser/samples/', import.meta.url);

export const readSample = (fileName) => readFileSync(new URL(fileName, SAMPLES_DIRECTORY));

export const parseBytes = (bytes, options) =>
  parseStatement(bytes, { fileName: 'statement', currency: 'EUR', ...options });

export const parseLines = (lines, options) => parseBytes(Buffer.from(lines.join('\n')), options);

export const listAmounts = ({ rows }) => rows.map(({ signedAmountMinor }) => signedAmountMinor);

export const listSkippedLines = ({ skippedRows }) =>
  skippedRows.map(({ line, reason }) => [line, reason]);

export const listRowValues = ({ rows }) =>
  rows.map(({ date, signedAmountMinor, note }) => [date, signedAmountMinor, note]);
