import { findPreposition } from '../terms/accounts.js';
import { containsTag, findTagged, hasTag, isContentTerm, isSubject } from '../terms/termList.js';
import { INCOME_CONCEPTS, RECEIVABLE_CONCEPTS } from '../vocabulary/concepts.js';
import { findAmountTerm } from './amounts.js';

const TRAILING_PLUS_SIGN_PATTERN = /(^|\s)\+$/;

function findIncomeSubject(terms, { categories }) {
  return terms.find(({ tags }, index) => {
    if (tags.twoWay && terms.slice(0, index).some(isSubject)) return false;
    const kind = categories.find(({ id }) => id === tags.categoryId)?.kind;
    return INCOME_CONCEPTS.has(tags.concept)
      ? kind !== 'expense'
      : kind === 'income' && !tags.concept && !tags.refund;
  });
}

const getMentionType = (mention) => mention?.candidates[0]?.type;

const hasDescription = (terms) =>
  terms.some((term) => isContentTerm(term) && !hasTag(term, 'settlement'));

/** "Card bill 250", "paid the card 250" and "paid 200 to Visa" settle a card; "paid by card" does not. */
function isCardSettlement(terms) {
  const isDirectObject = (index) =>
    !findPreposition(terms, index) &&
    hasTag(
      terms.slice(0, index).findLast((term) => !hasTag(term, 'filler')),
      'pay',
    );
  const isSettledCard = ({ tags: { account } }, index) =>
    getMentionType(account) === 'card' &&
    (account.direction === 'to' || hasTag(terms[index + 1], 'settlement') || isDirectObject(index));
  return terms.some(isSettledCard) && !hasDescription(terms);
}

/** Tells whether a verb moves money between accounts, in an entry that names no purchase. */
function hasTransferVerb(terms, mentions) {
  if (containsTag(terms, 'withdrawal', 'saving')) return true;
  // Money transferred to or from a person leaves or enters the household.
  if (mentions.length === 0) return containsTag(terms, 'transfer') && !hasDescription(terms);
  const isPutOnCard = mentions.every((mention) => getMentionType(mention) === 'card');
  return (
    containsTag(terms, 'transfer', 'topUp', 'deposit') ||
    (containsTag(terms, 'put') && !isPutOnCard)
  );
}

function isTransfer(terms, incomeSubject) {
  const mentions = terms.map(({ tags }) => tags.account).filter(Boolean);
  const destination = mentions.find(({ direction }) => direction === 'to');
  const namesPurchase = terms.some(isSubject);
  const isDirected = containsTag(terms, 'send') || mentions.some(({ direction }) => direction);
  if (mentions.length > 1 && (destination || (isDirected && !namesPurchase))) return true;
  if (incomeSubject || containsTag(terms, 'income') || isFromPayer(terms)) return false;
  if (destination && containsTag(terms, 'transfer', 'send', 'saving', 'deposit')) return true;
  return (
    getMentionType(destination) === 'savings' ||
    isCardSettlement(terms) ||
    (!namesPurchase && hasTransferVerb(terms, mentions))
  );
}

/** Tells whether the amount is the direct object of a verb such as "got": "got 50 from grandma". */
function isAmountGained(terms) {
  const verbIndex = terms.findIndex((term) => hasTag(term, 'gain'));
  const amountIndex = terms.indexOf(findAmountTerm(terms));
  if (verbIndex < 0 || amountIndex < verbIndex) return false;
  const termsBetween = terms.slice(verbIndex + 1, amountIndex);
  // "Got 20 of petrol" and "got 2 for 5" are purchases.
  const isQuantity =
    hasTag(terms[amountIndex + 1], 'worth') ||
    (hasTag(terms[amountIndex + 1], 'price') && hasTag(terms[amountIndex + 2], 'number'));
  return (
    !isQuantity &&
    !termsBetween.some((term) => isContentTerm(term) || hasTag(term, 'article', 'number'))
  );
}

/** "50 from Jake" and "rent from the tenant", but not "firewood from the neighbor". */
function namesOrigin(terms) {
  const originIndex = terms.findIndex((term) => hasTag(term, 'origin'));
  if (originIndex < 0) return false;
  const originTerms = terms.slice(originIndex).filter(isContentTerm);
  const isReceivable = (term) =>
    hasTag(term, 'remittance') || (isSubject(term) && containsTag(originTerms, 'payer'));
  return (
    originTerms.length > 0 &&
    !isSubject(originTerms[0]) &&
    terms.slice(0, originIndex).filter(isContentTerm).every(isReceivable)
  );
}

/** Tells whether someone outside the household paid, and not for a purchase: "Dad gave 100". */
function isFromPayer(terms) {
  if (terms.some((term) => isSubject(term) && !RECEIVABLE_CONCEPTS.has(term.tags.concept)))
    return false;
  const verbIndex = terms.findIndex((term) =>
    hasTag(term, 'expense', 'send', 'transfer', 'withdrawal'),
  );
  if (verbIndex < 0) return namesOrigin(terms);
  // An auxiliary may precede the verb: "le locataire a payé".
  const agentIndex = verbIndex - (hasTag(terms[verbIndex - 1], 'auxiliary') ? 2 : 1);
  return (
    hasTag(terms[verbIndex], 'pay', 'send', 'transfer') &&
    hasTag(terms[agentIndex], 'payer') &&
    !findPreposition(terms, agentIndex)
  );
}

function isIncome(terms, incomeSubject, { text }) {
  if (isFromPayer(terms)) return true;
  const verb = findTagged(terms, 'income', 'expense');
  const isIncomeVerb = hasTag(verb, 'income');
  // "Salary paid" is income, and "paid the nanny's salary" is not.
  if (incomeSubject) return !verb || isIncomeVerb || verb.start >= incomeSubject.start;
  if (verb) return isIncomeVerb && !terms.some((term) => term.tags.concept === 'bills');

  const hasPlusSign = TRAILING_PLUS_SIGN_PATTERN.test(
    text.slice(0, findAmountTerm(terms)?.start ?? 0),
  );
  const isIncoming =
    containsTag(terms, 'deposit') || (containsTag(terms, 'transfer') && !containsTag(terms, 'to'));
  return hasPlusSign || isAmountGained(terms) || (isIncoming && !containsTag(terms, 'concept'));
}

/** Being paid back is a refund only of a named purchase. */
function isRefund(terms) {
  const isRepayment =
    containsTag(terms, 'repayment') ||
    (containsTag(terms, 'back') && containsTag(terms, 'gain', 'income'));
  return containsTag(terms, 'refund') || (isRepayment && terms.some(isSubject));
}

/** Returns 'expense', 'income', 'refund' or 'transfer'. */
export function classifyEntry(terms, context) {
  const incomeSubject = findIncomeSubject(terms, context);
  if (!incomeSubject && isRefund(terms)) return 'refund';
  if (isTransfer(terms, incomeSubject)) return 'transfer';
  return containsTag(terms, 'repayment') || isIncome(terms, incomeSubject, context)
    ? 'income'
    : 'expense';
}
