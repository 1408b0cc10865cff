import { findPreposition } from '../terms/accounts.js';
import {
  containsTag,
  hasTag,
  isContentTerm,
  isSubject,
  splitBefore,
  splitClauses,
} from '../terms/termList.js';
import { AMOUNT_RANK, containsAmount, findAmountTerm } from './amounts.js';
import { MONEY_VERB_TAGS, MOVEMENT_VERB_TAGS } from './verbTags.js';

const VERB_TAGS = [...MONEY_VERB_TAGS, ...MOVEMENT_VERB_TAGS, 'gain'];

function isNegated(clause) {
  const words = clause.filter((term) => !hasTag(term, 'filler'));
  return words.some(
    (term, index) =>
      hasTag(term, 'negation') &&
      hasTag(words[index + 1], ...VERB_TAGS, 'add', 'record', 'need') &&
      !containsAmount(words.slice(0, index)),
  );
}

/**
 * Tells whether the noun at `index` of `description`, the terms before the amount, says what the
 * amount is: "grocery budget 400" and "my balance is 90", but not "budget hotel 80".
 */
function namesPlannedFigure(description, index, { isHeadFinal }) {
  const noun = description[index];
  const [earlierTerms, laterTerms] = [description.slice(0, index), description.slice(index + 1)];
  if (isHeadFinal && isContentTerm(laterTerms[0])) return false;
  if (findPreposition(description, index) && earlierTerms.some(isContentTerm)) return false;

  const isTopic = (term) =>
    hasTag(term, 'categoryId', 'goalId') ||
    (noun.tags.report === 'budget' && hasTag(term, 'concept') && !hasTag(term, 'merchant'));
  const isLinkedToAmount = laterTerms.length > 0 && !isContentTerm(laterTerms.at(-1));
  return (
    isLinkedToAmount ||
    ![...earlierTerms, ...laterTerms].some(isContentTerm) ||
    (isHeadFinal ? description : laterTerms).some(isTopic)
  );
}

/** Tells whether the clause's amount is a plan, a debt or a balance: "Sam owes me 20". */
function isUnrealized(clause, language) {
  const amountTerm = findAmountTerm(clause);
  const description = amountTerm ? clause.slice(0, clause.indexOf(amountTerm)) : clause;
  const firstCue = description.find(
    (term, index) =>
      hasTag(term, 'unrealized', ...VERB_TAGS) ||
      (hasTag(term, 'planNoun') &&
        (!amountTerm || namesPlannedFigure(description, index, language))),
  );
  if (firstCue) return hasTag(firstCue, 'unrealized', 'planNoun');
  return Boolean(amountTerm) && hasTag(description.at(-1), 'state') && !clause.some(isSubject);
}

/** Drops the balance that ends a bank's message: "Purchase $45 at Lidl avail bal $1,200". */
function dropClosingBalance(terms) {
  const balanceIndex = terms.findIndex((term, index) => {
    if (!hasTag(term, 'balance') || hasTag(terms[index - 1], 'and')) return false;
    const [label, figure] = splitBefore(terms.slice(index), (laterTerm) =>
      hasTag(laterTerm, 'number'),
    );
    return (
      figure &&
      label.filter(isContentTerm).every((word) => hasTag(word, 'balance')) &&
      containsAmount(terms.slice(0, index), AMOUNT_RANK.decimal)
    );
  });
  return balanceIndex < 0 ? terms : terms.slice(0, balanceIndex);
}

/** Drops the clauses in which no money moved. A plan extends to the next clause with a verb. */
export function selectFactualTerms(terms, { language }) {
  let isInPlan = false;
  return splitClauses(dropClosingBalance(terms)).flatMap((clause) => {
    const isDropped =
      isUnrealized(clause, language) || (isInPlan && !containsTag(clause, ...VERB_TAGS));
    isInPlan = isDropped && (isInPlan || containsAmount(clause));
    return isDropped || isNegated(clause) ? [] : clause;
  });
}
