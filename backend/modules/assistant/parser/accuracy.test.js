import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import Papa from 'papaparse';
import { formatDrafts } from '../testing/parserAssertions.js';
import { parseUtterance } from './index.js';

const readSample = (fileName) => readFile(new URL(`samples/${fileName}`, import.meta.url), 'utf8');

const listAmounts = (notation) =>
  notation
    .split(' | ')
    .map((draft) => draft.split(' ')[1])
    .join();

/** Parses each model-labelled phrase of `fileName`. Returns `{ text, expected, actual }` for each. */
async function parseSamples(fileName) {
  const { accountsByLocale, categoriesByLocale, ...options } = JSON.parse(
    await readSample('context.json'),
  );
  const { data: samples } = Papa.parse(await readSample(fileName), {
    header: true,
    delimiter: '\t',
    skipEmptyLines: true,
  });
  return Promise.all(
    samples.map(async ({ locale, text, expected }) => {
      const { drafts } = await parseUtterance(text, {
        ...options,
        locale,
        accounts: accountsByLocale[locale],
        categories: categoriesByLocale[locale],
      });
      return { text, expected, actual: formatDrafts(drafts, options.today) };
    }),
  );
}

function assertAccuracy(testContext, results, { isCorrect, minShare }) {
  const mismatches = results.filter((result) => !isCorrect(result));
  const correctCount = results.length - mismatches.length;
  testContext.diagnostic(`${correctCount} of ${results.length}`);
  assert.ok(correctCount >= minShare * results.length, JSON.stringify(mismatches, null, 2));
}

test('at least 98% of amounts and 90% of whole drafts are right', async (testContext) => {
  const results = await parseSamples('phrases.tsv');
  assert.ok(results.length >= 300);
  assertAccuracy(testContext, results, {
    isCorrect: ({ expected, actual }) => listAmounts(actual) === listAmounts(expected),
    minShare: 0.98,
  });
  assertAccuracy(testContext, results, {
    isCorrect: ({ expected, actual }) => actual.toLowerCase() === expected.toLowerCase(),
    minShare: 0.9,
  });
});

test('at least 95% of entries that contain a cue word have the right amount', async (testContext) => {
  assertAccuracy(testContext, await parseSamples('cueWords.tsv'), {
    isCorrect: ({ expected, actual }) => listAmounts(actual) === expected,
    minShare: 0.95,
  });
});
