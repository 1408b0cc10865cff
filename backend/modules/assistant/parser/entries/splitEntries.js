import {
  containsTag,
  hasTag,
  isContentTerm,
  isSeparator,
  isSubject,
  splitTerms,
} from '../terms/termList.js';
import { AMOUNT_RANK, containsAmount, findAmountTerm, rankAmount } from './amounts.js';

const ENTRY_TAGS = ['expense', 'income', 'refund', 'transfer', 'withdrawal', 'deposit'];

const SEPARATOR_STRENGTH = { none: 0, beforeAccount: 1, and: 2, comma: 3, beforeVerb: 4, stop: 5 };

const hasSubject = (terms) => terms.some(isSubject);

/** Tells whether each of the `numbers` in `clause` has its own description: "coffee 3 taxi 12". */
function isEntryRun(clause, numbers) {
  const ranks = numbers.map((term) => rankAmount(clause, clause.indexOf(term)));
  const descriptions = splitTerms(clause, (term) => numbers.includes(term)).filter((terms) =>
    terms.some(isContentTerm),
  );
  if (descriptions.length < numbers.length) return false;
  if (ranks.every((rank) => rank >= AMOUNT_RANK.decimal)) return true;
  if (ranks.filter((rank) => rank >= AMOUNT_RANK.currency).length === 1) return false;

  const indexes = numbers.map((term) => clause.indexOf(term));
  // "Milk for 3 bread for 2" repeats one construction, so its first number is not a count.
  const isParallel =
    isSubject(clause[indexes[0] + 1]) &&
    indexes.every((index) => hasTag(clause[index - 1], 'price'));
  const startsWithCount =
    ranks[0] === AMOUNT_RANK.ambiguous && !isSubject(clause[indexes[0] - 1]) && !isParallel;
  return (
    !startsWithCount &&
    descriptions.every((terms) => hasSubject(terms) || terms.every(isContentTerm))
  );
}

function listClauseAmounts(clause) {
  const numbers = clause.filter((_, index) => rankAmount(clause, index) >= AMOUNT_RANK.ambiguous);
  return numbers.length > 1 && isEntryRun(clause, numbers) ? numbers : [findAmountTerm(clause)];
}

function getSeparatorStrength(terms, index) {
  if (!isSeparator(terms[index])) return SEPARATOR_STRENGTH.none;
  const [nextClause = []] = splitTerms(terms.slice(index), isSeparator);
  // In "coffee 3, cash, taxi 12" the account belongs to the entry before it.
  const isTrailingDetail =
    containsTag(nextClause, 'account') &&
    !nextClause.some(isContentTerm) &&
    !containsTag(nextClause, 'number');
  if (isTrailingDetail) return SEPARATOR_STRENGTH.beforeAccount;
  if (containsTag(nextClause, ...ENTRY_TAGS)) return SEPARATOR_STRENGTH.beforeVerb;
  if (hasTag(terms[index], 'and')) return SEPARATOR_STRENGTH.and;
  return terms[index].key === ',' ? SEPARATOR_STRENGTH.comma : SEPARATOR_STRENGTH.stop;
}

/** Returns the index at which the entry of the amount at `rightIndex` starts. */
function findBoundary(terms, { startIndex, leftIndex, rightIndex }) {
  const leadingTerms = terms.slice(startIndex, leftIndex);
  const isAmountFirst = !leadingTerms.some(isContentTerm);
  const strengths = terms
    .slice(leftIndex, rightIndex)
    .map((_, offset) => getSeparatorStrength(terms, leftIndex + offset));
  const maxStrength = Math.max(...strengths);
  if (maxStrength > SEPARATOR_STRENGTH.none)
    return (
      leftIndex +
      (isAmountFirst ? strengths.lastIndexOf(maxStrength) : strengths.indexOf(maxStrength))
    );
  // The next entry opens as this one did: "Monday taxi 22 Tuesday dinner 48".
  const opensEntry = (term) =>
    hasTag(term, 'date')
      ? containsTag(leadingTerms, 'date')
      : !isAmountFirst && isContentTerm(term);
  const offset = terms.slice(leftIndex, rightIndex).findIndex(opensEntry);
  return offset < 0 ? rightIndex : leftIndex + offset;
}

/** Leaves out an ambiguous number before the real amount, such as the 4 of "dinner for 4, 86.50". */
function listAmountTerms(terms) {
  const clauses = splitTerms(terms, isSeparator).filter((clause) => findAmountTerm(clause));
  return clauses.flatMap((clause, index) => {
    const nextClause = clauses[index + 1];
    const isAmbiguous = nextClause && !containsAmount(clause, AMOUNT_RANK.bare);
    return isAmbiguous && !(hasSubject(clause) && nextClause.some(isContentTerm))
      ? []
      : listClauseAmounts(clause);
  });
}

/** Splits `terms` into one group for each amount, so that "bread and milk 5" stays one entry. */
export function splitEntries(terms) {
  const amountIndexes = listAmountTerms(terms).map((term) => terms.indexOf(term));
  const startIndexes = [0];
  for (const [position, rightIndex] of amountIndexes.slice(1).entries()) {
    const leftIndex = amountIndexes[position];
    startIndexes.push(
      findBoundary(terms, { startIndex: startIndexes.at(-1), leftIndex, rightIndex }),
    );
  }
  return startIndexes.map((startIndex, position) =>
    terms.slice(startIndex, startIndexes[position + 1]),
  );
}
