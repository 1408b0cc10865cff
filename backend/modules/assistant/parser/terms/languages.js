import { foldText, getSupportedLanguage } from '@kinpurse/domain';
import { maxBy } from 'es-toolkit';
import { VOCABULARIES } from '../vocabulary/index.js';
import { BRANDS, CURRENCY_SIGNS, LOANWORDS } from '../vocabulary/shared.js';
import { addLexiconEntry, tagPhrases } from './lexicon.js';
import { isUntagged } from './termList.js';
import { listPhraseKeys, toPhraseKey } from './tokenize.js';

const SLOT_NAME_PATTERN = /^\{(\w+)\}/;

const compiledLanguages = new Map();

function addTable(lexicon, table, createTags) {
  for (const [name, phraseList] of Object.entries(table)) {
    for (const key of listPhraseKeys(phraseList)) addLexiconEntry(lexicon, key, createTags(name));
  }
}

function buildLexicon({ cues, keywords, currencies, accountTypes, reports, numberWords }) {
  const lexicon = new Map();
  const createCurrencyTags = (codes) => ({ currencies: codes.split(' ') });
  addTable(lexicon, cues, (cue) => ({ [cue]: true }));
  addTable(lexicon, keywords, (concept) => ({ concept }));
  addTable(lexicon, LOANWORDS, (concept) => ({ concept }));
  addTable(lexicon, BRANDS, (concept) => ({ concept, merchant: true }));
  addTable(lexicon, currencies, createCurrencyTags);
  addTable(lexicon, CURRENCY_SIGNS, createCurrencyTags);
  addTable(lexicon, accountTypes, (types) => ({ accountTypes: types.split(' ') }));
  addTable(lexicon, reports, (report) => ({ report }));
  // An entry without tags makes one term of a phrase such as "half a million".
  for (const phrase of Object.keys(numberWords)) addLexiconEntry(lexicon, toPhraseKey(phrase), {});
  return lexicon;
}

/** Maps the names of a calendar `field` in `locale` to their English names. */
function buildCalendarNames(locale, { field, dates, formats }) {
  const englishFormat = new Intl.DateTimeFormat('en', { [field]: 'long' });
  return new Map(
    formats.flatMap((options) => {
      const format = new Intl.DateTimeFormat(locale, options);
      return dates.map((date) => [
        toPhraseKey(format.formatToParts(date).find(({ type }) => type === field).value),
        englishFormat.format(date).toLowerCase(),
      ]);
    }),
  );
}

function buildMonthNames(code) {
  // en-GB abbreviates September as "Sept", and a day selects the Greek genitive.
  return new Map(
    [code, `${code}-GB`].flatMap((locale) => [
      ...buildCalendarNames(locale, {
        field: 'month',
        dates: Array.from({ length: 12 }, (_, index) => new Date(2024, index, 15)),
        formats: [{ month: 'long' }, { month: 'long', day: 'numeric' }, { month: 'short' }],
      }),
    ]),
  );
}

function buildWeekdayNames(code) {
  return buildCalendarNames(code, {
    field: 'weekday',
    dates: Array.from({ length: 7 }, (_, index) => new Date(2024, 0, 1 + index)),
    formats: [{ weekday: 'long' }],
  });
}

const invertTable = (table = {}) =>
  Object.entries(table).flatMap(([name, phraseList]) =>
    listPhraseKeys(phraseList).map((key) => [key, name]),
  );

const foldKeys = (entries = []) => [...entries].map(([word, value]) => [toPhraseKey(word), value]);

function compilePatterns(patterns) {
  return patterns.map(([pattern, template]) => ({
    template,
    elements: pattern.split(' ').map((element) => ({
      isOptional: element.endsWith('?'),
      slot: SLOT_NAME_PATTERN.exec(element)?.[1],
      keys: foldText(element).replace('?', '').split('|'),
    })),
  }));
}

function compileLanguage(code) {
  const vocabulary = VOCABULARIES[code];
  const language = {
    code,
    ...vocabulary.traits,
    lexicon: buildLexicon(vocabulary),
    cardinals: new Map([
      ...foldKeys(vocabulary.numerals?.CardinalNumberMap),
      ...foldKeys(Object.entries(vocabulary.numberWords)),
    ]),
    ordinals: new Map(foldKeys(vocabulary.numerals?.OrdinalNumberMap)),
    ordinalSuffixes: listPhraseKeys(vocabulary.ordinalSuffixes),
    months: new Map([...buildMonthNames(code), ...invertTable(vocabulary.monthAliases)]),
    weekdays: new Map([...buildWeekdayNames(code), ...invertTable(vocabulary.weekdayAliases)]),
    timeUnits: new Map(invertTable(vocabulary.timeUnits)),
    datePatterns: compilePatterns(vocabulary.dates),
    periodPatterns: compilePatterns(vocabulary.periods),
  };
  const { cardinals, months, weekdays, timeUnits, datePatterns } = language;
  const dateWords = [
    ...[months, weekdays, timeUnits].flatMap((table) => [...table.keys()]),
    ...datePatterns.flatMap(({ elements }) => elements.flatMap(({ keys }) => keys)),
  ];
  return { ...language, dateWords, reservedWords: new Set([...dateWords, ...cardinals.keys()]) };
}

/** Returns every compiled vocabulary, that of `locale` first. */
export function listLanguages(locale) {
  return [...new Set([getSupportedLanguage(locale), ...Object.keys(VOCABULARIES)])].map((code) => {
    if (!compiledLanguages.has(code)) compiledLanguages.set(code, compileLanguage(code));
    return compiledLanguages.get(code);
  });
}

function countKnownLetters(tokens, { lexicon, reservedWords }) {
  return tagPhrases(tokens, [lexicon])
    .filter((term) => term.kind === 'word' && (!isUntagged(term) || reservedWords.has(term.key)))
    .reduce((letterCount, { key }) => letterCount + key.length, 0);
}

/** Returns the language that knows most of `tokens`. That of `locale` wins a tie. */
export function detectLanguage(tokens, locale) {
  return maxBy(listLanguages(locale), (language) => countKnownLetters(tokens, language));
}
