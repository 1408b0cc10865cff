import { getAllowedDateRange } from '@kinpurse/domain';
import { getCurrencies } from './money.js';
import { resolveDate } from './resolveDate.js';
import { containsTag, hasTag, mergeTerms } from './termList.js';

const SLOT_PATTERN = /\{(\w+)\}/g;

/** Returns the integer at `index`, unless a currency marks it as money. */
function readBareInteger(terms, index) {
  const hasPrefix = getCurrencies(terms[index - 1]) && !hasTag(terms[index - 2], 'number');
  const hasSuffix = getCurrencies(terms[index + 1]) && !hasTag(terms[index + 2], 'number');
  return hasPrefix || hasSuffix ? null : terms[index].tags.number?.integer;
}

const SLOT_READERS = {
  ordinal: (terms, index) => (terms[index].tags.ordinal <= 31 ? terms[index].tags.ordinal : null),
  day(terms, index) {
    const day = terms[index].tags.ordinal ?? readBareInteger(terms, index);
    return day <= 31 ? day : null;
  },
  year(terms, index, { today }) {
    const year = readBareInteger(terms, index);
    const { fromDate, toDate } = getAllowedDateRange(today);
    return year >= parseInt(fromDate, 10) && year <= parseInt(toDate, 10) ? year : null;
  },
  count: (terms, index) => (hasTag(terms[index], 'article') ? 1 : readBareInteger(terms, index)),
  month: (terms, index, { language }) => language.months.get(terms[index].key),
  weekday: (terms, index, { language }) => language.weekdays.get(terms[index].key),
  unit: (terms, index, { language }) => language.timeUnits.get(terms[index].key),
};

function matchPattern(terms, startIndex, { elements, template }, context) {
  const slotValues = {};
  let index = startIndex;
  for (const { slot, keys, isOptional } of elements) {
    const isAvailable = index < terms.length && !hasTag(terms[index], 'date');
    const value =
      isAvailable &&
      (slot ? SLOT_READERS[slot](terms, index, context) : keys.includes(terms[index].key));
    if (!value && !isOptional) return null;
    if (value && slot) slotValues[slot] = value;
    if (value) index += 1;
  }
  const phrase = template.replace(SLOT_PATTERN, (_, slot) => slotValues[slot] ?? '').trim();
  return { length: index - startIndex, phrase };
}

/**
 * Tags date expressions with `date: { phrase, value }`, where `value` is null for an impossible date.
 * The vocabulary finds and translates each expression, and chrono resolves only that English phrase,
 * so it never takes an amount for a time.
 */
export function tagDates(terms, patterns, context) {
  const isPastTense = containsTag(terms, 'pastTense');
  function createTags(phrase, previousTerm) {
    // "Bought tickets for June 3" may name a day that is still to come.
    const isPast = isPastTense && !hasTag(previousTerm, 'price');
    return { date: { phrase, value: resolveDate(phrase, { ...context, isPast }) } };
  }

  return patterns.reduce(
    (currentTerms, pattern) =>
      mergeTerms(currentTerms, (_, index) => {
        const match = matchPattern(currentTerms, index, pattern, context);
        return (
          match && { length: match.length, tags: createTags(match.phrase, currentTerms[index - 1]) }
        );
      }),
    terms.map((term, index) =>
      term.kind === 'numericDate' && !hasTag(terms[index + 1], 'measure')
        ? { ...term, tags: createTags(term.text, terms[index - 1]) }
        : term,
    ),
  );
}
