import { findPreposition } from '../terms/accounts.js';
import { containsTag, isContentTerm, isSubject } from '../terms/termList.js';
import { AMOUNT_RANK, containsAmount, findAmountTerm } from './amounts.js';
import { MONEY_VERB_TAGS, MOVEMENT_VERB_TAGS } from './verbTags.js';

const MAX_UNKNOWN_WORD_COUNT = 3;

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
  const isPurchase = containsAmount(terms, AMOUNT_RANK.introduced) && !containsTag(terms, 'add');
  if (containsTag(terms, 'otherList') && !isPurchase) return false;
  if (!amountTerm) return isEntryWithoutAmount(terms, unknownWords);
  if (containsTag(terms, ...MONEY_VERB_TAGS, ...MOVEMENT_VERB_TAGS)) return true;

  const { currencies, integer, isSpelled } = amountTerm.tags.number;
  if (currencies || (integer === null && !isSpelled)) return true;
  const namesPurchase = terms.some(isSubject) || containsTag(terms, 'account');
  const isConversation = containsTag(terms, 'offTopic') && !containsTag(terms, 'record');
  const isTerse = !isConversation && unknownWords.length <= MAX_UNKNOWN_WORD_COUNT;
  return isTerse || (namesPurchase && containsAmount(terms, AMOUNT_RANK.bare));
}
