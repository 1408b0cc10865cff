import { findPreposition } from '../terms/accounts.js';
import { containsTag, hasTag, isContentTerm, isSeparator, splitBefore } from '../terms/termList.js';
import { AMOUNT_RANK, containsAmount, findAmountTerm } from './amounts.js';

export const MONEY_VERB_TAGS = ['expense', 'income', 'refund', 'repayment', 'withdrawal'];

const MOVEMENT_VERB_TAGS = ['transfer', 'send', 'deposit', 'topUp', 'saving'];
const VERB_TAGS = [...MONEY_VERB_TAGS, ...MOVEMENT_VERB_TAGS, 'gain'];
const MAX_UNKNOWN_WORD_COUNT = 3;

const isSubject = (term) => hasTag(term, 'concept', 'categoryId');

const splitClauses = (terms) => splitBefore(terms, isSeparator);

function isNegated(clause) {
  const words = clause.filter((term) => !hasTag(term, 'filler'));
  return words.some(
    (term, index) =>
      hasTag(term, 'negation') &&
      hasTag(words[index + 1], ...VERB_TAGS, 'add', 'record', 'need') &&
      !containsAmount(words.slice(0, index)),
  );
}

/** Tells whether the clause's amount is a plan, a debt or a balance: "Sam owes me 20". */
function isUnrealized(clause) {
  const amountTerm = findAmountTerm(clause);
  const firstCue = clause.find(
    (term) => term === amountTerm || hasTag(term, 'unrealized', ...VERB_TAGS),
  );
  if (firstCue !== amountTerm) return hasTag(firstCue, 'unrealized');
  return hasTag(clause[clause.indexOf(amountTerm) - 1], 'state') && !clause.some(isSubject);
}

/** Drops the clauses in which no money moved. A plan extends to the next clause with a verb. */
export function selectFactualTerms(terms) {
  let isInPlan = false;
  return splitClauses(terms).flatMap((clause) => {
    const isDropped = isUnrealized(clause) || (isInPlan && !containsTag(clause, ...VERB_TAGS));
    isInPlan = isDropped && (isInPlan || containsAmount(clause));
    return isDropped || isNegated(clause) ? [] : clause;
  });
}

/** Applies a spoken correction: "spent 20 on lunch, no wait, 25" becomes "spent 25 on lunch". */
export function applyCorrections(terms) {
  const isCarrier = (term) => hasTag(term, 'number', 'date', 'account') || isContentTerm(term);
  return terms.reduce((keptTerms, term, index) => {
    const earlierTerm = hasTag(term, 'number') && keptTerms.findLast(({ tags }) => tags.number);
    const gapIndex = keptTerms.findLastIndex(isCarrier) + 1;
    const isCorrection =
      earlierTerm &&
      containsTag(keptTerms.slice(gapIndex), 'correction') &&
      ((keptTerms[gapIndex - 1] === earlierTerm && !keptTerms.some(isSubject)) ||
        !splitClauses(terms.slice(index))[0].some(isSubject));
    if (!isCorrection) return [...keptTerms, term];

    const currencies = term.tags.number.currencies ?? earlierTerm.tags.number.currencies;
    return keptTerms.slice(0, gapIndex).with(keptTerms.indexOf(earlierTerm), {
      ...earlierTerm,
      tags: { number: { ...term.tags.number, currencies } },
    });
  }, []);
}

/** With no amount, an entry needs a verb, or to name little but a purchase: "lunch with Sam". */
function isEntryWithoutAmount(terms, unknownWords) {
  const hasFewUnknownWords = unknownWords.length < MAX_UNKNOWN_WORD_COUNT;
  if (containsTag(terms, ...MONEY_VERB_TAGS)) return hasFewUnknownWords || terms.some(isSubject);
  if (containsTag(terms, 'transfer') && containsTag(terms, 'account')) return true;
  if (!terms.some(isSubject) || !hasFewUnknownWords || containsTag(terms, 'offTopic')) return false;
  return (
    containsTag(terms, 'date', 'gain') ||
    unknownWords.length === 0 ||
    terms.length <= 2 ||
    Boolean(findPreposition(terms, terms.indexOf(unknownWords[0])))
  );
}

/** Tells whether `terms` describe a transaction, as opposed to any sentence with a number in it. */
export function isAboutMoney(terms) {
  const unknownWords = terms.filter((term) => isContentTerm(term) && !isSubject(term));
  const amountTerm = findAmountTerm(terms);
  if (containsTag(terms, 'otherList')) return false;
  if (!amountTerm) return isEntryWithoutAmount(terms, unknownWords);
  if (containsTag(terms, ...MONEY_VERB_TAGS, ...MOVEMENT_VERB_TAGS)) return true;

  const { currencies, integer, isSpelled } = amountTerm.tags.number;
  if (currencies || (integer === null && !isSpelled)) return true;
  const namesPurchase = terms.some(isSubject) || containsTag(terms, 'account');
  const isConversation = containsTag(terms, 'offTopic') && !containsTag(terms, 'record');
  const isTerse = !isConversation && unknownWords.length <= MAX_UNKNOWN_WORD_COUNT;
  return isTerse || (namesPurchase && containsAmount(terms, AMOUNT_RANK.bare));
}
