import { containsTag, findTagged, hasTag, isContentTerm } from '../terms/termList.js';
import { INCOME_CONCEPTS } from '../vocabulary/concepts.js';
import { findAmountTerm } from './amounts.js';

function isIncomeSubject({ tags }, { categories }) {
  const kind = categories.find(({ id }) => id === tags.categoryId)?.kind;
  return INCOME_CONCEPTS.has(tags.concept)
    ? kind !== 'expense'
    : kind === 'income' && !tags.concept;
}

function isTransfer(terms, context) {
  const mentions = terms.map(({ tags }) => tags.account).filter(Boolean);
  const destination = mentions.find(({ direction }) => direction === 'to');
  const hasSubject = containsTag(terms, 'concept', 'categoryId');
  if (
    mentions.length > 1 &&
    (destination ||
      (!hasSubject && (containsTag(terms, 'send') || mentions.some(({ direction }) => direction))))
  )
    return true;
  if (containsTag(terms, 'income') || terms.some((term) => isIncomeSubject(term, context)))
    return false;
  if (destination && containsTag(terms, 'transfer', 'send', 'saving', 'deposit')) return true;

  const isCard = ({ candidates }) => candidates[0]?.type === 'card';
  const isCardSettlement = terms.some(
    (term, index) =>
      hasTag(term, 'account') &&
      isCard(term.tags.account) &&
      hasTag(terms[index + 1], 'settlement'),
  );
  const hasOwnSubject = terms.some((term) => isContentTerm(term) && !hasTag(term, 'settlement'));
  if ((isCardSettlement || (destination && isCard(destination))) && !hasOwnSubject) return true;
  if (destination?.candidates[0]?.type === 'savings') return true;
  if (hasSubject) return false;
  if (mentions.length > 0 && containsTag(terms, 'topUp', 'deposit')) return true;
  if (containsTag(terms, 'put') && mentions.some((mention) => !isCard(mention))) return true;
  // Money transferred to or from a person leaves or enters the household.
  if (containsTag(terms, 'transfer')) return mentions.length > 0 || !hasOwnSubject;
  return containsTag(terms, 'withdrawal', 'saving');
}

/** Tells whether the amount is the direct object of a verb such as "got": "got 50 from grandma". */
function isAmountGained(terms) {
  const verbIndex = terms.findIndex((term) => hasTag(term, 'gain'));
  const amountIndex = terms.indexOf(findAmountTerm(terms));
  if (verbIndex < 0 || amountIndex < verbIndex) return false;
  const termsBetween = terms.slice(verbIndex + 1, amountIndex);
  return (
    !termsBetween.some((term) => isContentTerm(term) || hasTag(term, 'article')) &&
    !hasTag(terms[amountIndex + 1], 'price', 'worth')
  );
}

function isIncome(terms, context) {
  const verb = findTagged(terms, 'income', 'expense');
  const subjectIndex = terms.findIndex((term) => isIncomeSubject(term, context));
  // "Salary paid" is income, and "paid the nanny's salary" is not.
  if (subjectIndex >= 0 && !(verb && terms.indexOf(verb) < subjectIndex && !hasTag(verb, 'income')))
    return true;
  if (verb) return hasTag(verb, 'income') && !terms.some((term) => term.tags.concept === 'bills');
  const amountStart = findAmountTerm(terms)?.start ?? 0;
  const hasPlusSign = /(^|\s)\+$/.test(context.text.slice(0, amountStart));
  const isIncoming =
    containsTag(terms, 'deposit') || (containsTag(terms, 'transfer') && !containsTag(terms, 'to'));
  return hasPlusSign || isAmountGained(terms) || (isIncoming && !containsTag(terms, 'concept'));
}

function isRefund(terms, context) {
  if (terms.some((term) => isIncomeSubject(term, context))) return false;
  if (containsTag(terms, 'refund')) return true;
  const isRepayment =
    containsTag(terms, 'repayment') ||
    (containsTag(terms, 'back') && containsTag(terms, 'gain', 'income'));
  return isRepayment && containsTag(terms, 'concept', 'categoryId');
}

/** Returns 'expense', 'income', 'refund' or 'transfer'. */
export function classifyEntry(terms, context) {
  if (isRefund(terms, context)) return 'refund';
  if (isTransfer(terms, context)) return 'transfer';
  return containsTag(terms, 'repayment') || isIncome(terms, context) ? 'income' : 'expense';
}
