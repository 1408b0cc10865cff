import { compareText } from '../collections/index.js';
import { listDefaultCategories } from '../workspace/index.js';
import { foldText } from './foldText.js';

const MAX_PHRASE_WORD_COUNT = 3;
const MIN_PHRASE_LENGTH = 3;

// Digits separate words, because statement lines vary by date and reference number.
const splitWords = (note) => foldText(note).match(/\p{L}+/gu) ?? [];

/** Indexes how often and how recently each note was used with each category. */
export function buildNoteIndex(transactions) {
  const noteIndex = new Map();
  for (const { note, categoryId, type, date = '', deleted } of transactions) {
    const phrase = note && categoryId && !deleted && splitWords(note).join(' ');
    if (!phrase) continue;
    if (!noteIndex.has(phrase)) noteIndex.set(phrase, []);
    const usages = noteIndex.get(phrase);
    const usage = usages.find((candidate) => candidate.categoryId === categoryId);
    if (usage) {
      usage.useCount += 1;
      if (date > usage.lastDate) usage.lastDate = date;
    } else {
      usages.push({ categoryId, type, useCount: 1, lastDate: date });
    }
  }
  return noteIndex;
}

/** Lists the whole note, then each run of its words, longest first. */
function listPhrases(note) {
  const words = splitWords(note);
  const phrases = [words.join(' ')];
  for (
    let wordCount = Math.min(words.length - 1, MAX_PHRASE_WORD_COUNT);
    wordCount > 0;
    wordCount -= 1
  ) {
    for (let index = 0; index + wordCount <= words.length; index += 1) {
      const phrase = words.slice(index, index + wordCount).join(' ');
      if (phrase.length >= MIN_PHRASE_LENGTH) phrases.push(phrase);
    }
  }
  return phrases;
}

function compareUsages(left, right) {
  return right.useCount - left.useCount || compareText(right.lastDate, left.lastDate);
}

/**
 * Returns the category most often used with `note`, or with the longest known note inside it, or
 * `null`. `noteIndex` comes from `buildNoteIndex`. The optional `type` and `categoryIds` (a Set or
 * a Map) restrict the candidates.
 */
export function suggestCategoryId(note, { noteIndex, type, categoryIds }) {
  const isCandidate = (usage) =>
    (!type || !usage.type || usage.type === type) &&
    (!categoryIds || categoryIds.has(usage.categoryId));
  for (const phrase of listPhrases(note)) {
    const usages = noteIndex.get(phrase)?.filter(isCandidate);
    if (usages?.length) return usages.sort(compareUsages)[0].categoryId;
  }
  return null;
}

/**
 * Sorts `categories` by `useCounts[id]`, descending. Among equals, the household's own categories
 * come first, and then the default ones in their seeded order.
 */
export function rankCategories(categories, useCounts = {}) {
  const defaultKeys = listDefaultCategories('en').map(({ defaultKey }) => defaultKey);
  return [...categories].sort(
    (left, right) =>
      (useCounts[right.id] ?? 0) - (useCounts[left.id] ?? 0) ||
      defaultKeys.indexOf(left.defaultKey) - defaultKeys.indexOf(right.defaultKey),
  );
}
