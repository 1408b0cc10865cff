import { omit } from 'es-toolkit';
import { AMOUNT_RANK, findAmountTerm, rankAmount } from './entries/amounts.js';
import { containsTag, hasTag, isContentTerm, isSeparator, splitTerms } from './terms/termList.js';
import { PRODUCT_CONCEPTS } from './vocabulary/concepts.js';

const MAX_DESCRIPTION_TERM_COUNT = 6;
const SENTENCE_TAGS = ['subjectPronoun', 'auxiliary', 'howMuch', 'add', 'need', 'number'];
const CONVERSATION_TAGS = ['offTopic', 'otherList'];
const QUESTION_TAGS = ['question', 'interrogative', 'inquiry'];

/** Returns the words before the amount if the first clause is only those two, as "bike pump 15" is. */
function findTerseDescription(terms) {
  const [clause = []] = splitTerms(
    terms.filter((term) => !hasTag(term, 'date')),
    isSeparator,
  );
  const amountIndex = clause.indexOf(findAmountTerm(clause));
  const leadingTerms = clause.slice(0, Math.max(0, amountIndex));
  const nouns = leadingTerms.slice(0, -1).filter((term) => !hasTag(term, 'article'));
  // A compound noun has a price, as in "smoke alarm for 25", while "alarm for 7" has a time.
  const isPricedCompound =
    hasTag(leadingTerms.at(-1), 'price') && nouns.length === 2 && nouns.every(isContentTerm);
  const description = isPricedCompound ? nouns : leadingTerms;
  const isTerse =
    (isContentTerm(description.at(-1)) || hasTag(description.at(-1), 'list')) &&
    description.length <= MAX_DESCRIPTION_TERM_COUNT &&
    rankAmount(clause, amountIndex) >= AMOUNT_RANK.bare &&
    !containsTag(description, ...SENTENCE_TAGS) &&
    !clause.slice(amountIndex).some((term) => isContentTerm(term) || term.key === '?');
  return isTerse ? description : [];
}

/** Tells whether a list word introduces an item: "shopping list batteries 4" or "list eggs 12". */
const introducesItem = (term, nextTerm) =>
  nextTerm && (term.key.includes(' ') || PRODUCT_CONCEPTS.has(nextTerm.tags.concept));

/** Untags cue words that are part of what was bought: "smoke alarm 25", "laundry basket 15". */
export function dropIncidentalCues(terms) {
  const description = findTerseDescription(terms);
  return terms.map((term) => {
    const index = description.indexOf(term);
    if (index < 0) return term;
    const droppedTags = [
      ...CONVERSATION_TAGS,
      ...(containsTag(description.toSpliced(index, 1), 'report') ? [] : QUESTION_TAGS),
      ...(introducesItem(term, description[index + 1]) ? [] : ['list']),
    ];
    return { ...term, tags: omit(term.tags, droppedTags) };
  });
}
