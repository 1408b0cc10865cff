import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { parseUtterance } from '../index.js';

const readSample = (fileName) => readFile(new URL(fileName, import.meta.url), 'utf8');

/**
 * Formats drafts in the notation of phrases.tsv, joined by " | ": `item <qty> <name>`, or
 * `<type> <amountMinor> <[YYYY-]MM-DD> <accountId> <categoryId or toAccountId> [flagged currency]`.
 */
export function formatDrafts(drafts, today) {
  return drafts
    .map(({ kind, payload, flaggedFields }) => {
      if (kind === 'shopping_item') return `item ${payload.qty} ${payload.name.toLowerCase()}`;
      const type = payload.isRefund ? 'refund' : payload.type;
      const target = payload.toAccountId ?? payload.categoryId;
      const currency = flaggedFields.includes('currency') ? ` ${payload.currency}` : '';
      return `${type} ${payload.amountMinor} ${payload.date?.replace(today.slice(0, 5), '') ?? null} ${payload.accountId} ${target}${currency}`;
    })
    .join(' | ');
}

const listAmounts = (notation) => notation.split(' | ').map((draft) => draft.split(' ')[1]).join();

/** Parses the model-labelled phrases, and counts those whose amounts and whole drafts are right. */
export async function scoreSamples() {
  const { today, defaultAccountId, accountsByLocale, categoriesByLocale } = JSON.parse(await readSample('context.json'));
  const { data: samples } = Papa.parse(await readSample('phrases.tsv'), { header: true, delimiter: '\t', skipEmptyLines: true });

  const mismatches = [];
  for (const { locale, text, expected } of samples) {
    const { drafts } = await parseUtterance(text, { today, locale, defaultAccountId, accounts: accountsByLocale[locale], categories: categoriesByLocale[locale] });
    const actual = formatDrafts(drafts, today);
    if (actual.toLowerCase() !== expected.toLowerCase()) mismatches.push({ text, expected, actual });
  }
  const amountMismatches = mismatches.filter(({ expected, actual }) => listAmounts(expected) !== listAmounts(actual));
  return {
    sampleCount: samples.length,
    correctAmountCount: samples.length - amountMismatches.length,
    correctDraftCount: samples.length - mismatches.length,
    mismatches,
  };
}
