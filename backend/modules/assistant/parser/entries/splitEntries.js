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

  const firstIndex = clause.indexOf(numbers[0]);
  const startsWithCount = ranks[0] === AMOUNT_RANK.ambiguous && !isSubject(clause[firstIndex - 1]);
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
  if (!isSeparator(terms[index])) return 0;
  const [nextClause = []] = splitTerms(terms.slice(index), isSeparator);
  // In "coffee 3, cash, taxi 12" the account belongs to the entry before it.
  const isTrailingDetail =
    containsTag(nextClause, 'account') &&
    !nextClause.some(isContentTerm) &&
    !containsTag(nextClause, 'number');
  if (isTrailingDetail) return 1;
  if (containsTag(nextClause, ...ENTRY_TAGS)) return 4;
  if (hasTag(terms[index], 'and')) return 2;
  return terms[index].key === ',' ? 3 : 5;
}

/** Returns the index at which the entry of the amount at `rightIndex` starts. */
function findBoundary(terms, { leftIndex, rightIndex, isAmountFirst }) {
  const strengths = terms
    .slice(leftIndex, rightIndex)
    .map((_, offset) => getSeparatorStrength(terms, leftIndex + offset));
  const maxStrength = Math.max(...strengths);
  if (maxStrength > 0)
    return (
      leftIndex +
      (isAmountFirst ? strengths.lastIndexOf(maxStrength) : strengths.indexOf(maxStrength))
    );
  const subjectOffset = terms.slice(leftIndex, rightIndex).findIndex(isContentTerm);
  return isAmountFirst || subjectOffset < 0 ? rightIndex : leftIndex + subjectOffset;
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
    const isAmountFirst = !terms.slice(startIndexes.at(-1), leftIndex).some(isContentTerm);
    startIndexes.push(findBoundary(terms, { leftIndex, rightIndex, isAmountFirst }));
  }
  return startIndexes.map((startIndex, position) =>
    terms.slice(startIndex, startIndexes[position + 1]),
  );
}
