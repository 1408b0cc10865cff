import { countMatches } from '../../aggregates.js';
import { EXCLUDING_ROLES, PARTIAL_MATCH_RANK } from './headerRoles.js';
import { findExactColumn, listColumnsByRole } from './profileColumns.js';
import { isRunningBalance } from './runningBalance.js';

const MAX_CANDIDATE_COUNT = 12;
const NON_AMOUNT_ROLES = [...EXCLUDING_ROLES, 'reference', 'account'];

const isNonZero = (cell) => /[1-9]/.test(cell);
const hasFigures = ({ cells }) => cells.some(isNonZero);
const isExactAmount = ({ roles }) => roles.amount < PARTIAL_MATCH_RANK;
const mayHoldAmounts = ({ roles }) => !NON_AMOUNT_ROLES.some((role) => role in roles);

function isBalanceOf(rows, balance, amountProfiles, sign) {
  const amountIndexes = amountProfiles.map(({ index }) => index);
  return (
    !amountProfiles.includes(balance) &&
    isRunningBalance(rows, { balanceIndex: balance.index, amountIndexes, sign })
  );
}

/** The share of rows in which exactly `figureCount` of the two columns hold a figure. */
function measureFigureShare(first, second, figureCount) {
  const rowCount = first.cells.filter(
    (cell, rowIndex) => countMatches([cell, second.cells[rowIndex]], isNonZero) === figureCount,
  ).length;
  return rowCount / first.cells.length;
}

function areComplementary(first, second) {
  return measureFigureShare(first, second, 2) === 0 && measureFigureShare(first, second, 1) >= 0.9;
}

/** Finds the debit and credit columns. A header that names one of them is enough. */
function findSides(numericProfiles) {
  const findOneSided = (role, oppositeRole) => {
    const matches = listColumnsByRole(numericProfiles, role).filter(
      ({ roles }) => !(oppositeRole in roles),
    );
    return matches.find(hasFigures) ?? matches[0];
  };
  const findComplement = (side) =>
    side && hasFigures(side)
      ? numericProfiles.find(
          (other) => hasFigures(other) && mayHoldAmounts(other) && areComplementary(side, other),
        )
      : undefined;
  const debit = findOneSided('debit', 'credit');
  // A card statement pairs `Charges` with `Payments and credits`.
  const credit =
    findOneSided('credit', 'debit') ?? (debit && listColumnsByRole(numericProfiles, 'credit')[0]);
  return { debit: debit ?? findComplement(credit), credit: credit ?? findComplement(debit) };
}

function shouldUseSides(debit, credit, amount) {
  const sides = [debit, credit];
  if (!sides.some(hasFigures)) return false;
  if (!amount || sides.includes(amount)) return true;
  // Columns that are mostly both filled hold something else, such as account numbers.
  if (measureFigureShare(debit, credit, 2) > 0.5) return false;
  const coversRows = sides.every(hasFigures) || areComplementary(debit, credit);
  return !isExactAmount(amount) || (amount.negativeShare === 0 && coversRows);
}

function findNamedColumns(profiles, rows) {
  const numericProfiles = profiles.filter(
    ({ amountShare, values }) => amountShare >= 0.5 || values.length === 0,
  );
  const { debit, credit } = findSides(numericProfiles);
  const namedProfiles = listColumnsByRole(numericProfiles, 'amount').filter(hasFigures);
  const termProfiles = [debit, credit, ...namedProfiles].filter(
    (profile) => profile && !('total' in profile.roles),
  );
  const amountProfiles = namedProfiles.filter(
    (profile) => !isBalanceOf(rows, profile, termProfiles),
  );
  const filledProfiles = amountProfiles.filter(({ fillShare }) => fillShare >= 0.9);
  // A payment processor credits the amount after its fee. Elsewhere, net means before tax.
  const netProfile = findExactColumn(profiles, 'fee') && findExactColumn(filledProfiles, 'net');
  const amount = netProfile ?? filledProfiles[0] ?? amountProfiles[0];

  if (debit && credit && shouldUseSides(debit, credit, amount)) {
    return {
      columns: { debit: debit.index, credit: credit.index },
      isSignUncertain: 'debit' in credit.roles && !('credit' in credit.roles),
    };
  }
  if (amount && amount !== debit) {
    const amountOptions = isExactAmount(amount) ? [] : filledProfiles.map(({ index }) => index);
    return { columns: { amount: amount.index }, amountOptions };
  }
  if (debit && hasFigures(debit)) return { columns: { debit: debit.index } };
  if (credit && hasFigures(credit)) return { columns: { credit: credit.index } };
  const unreadableAmount = findExactColumn(
    profiles.filter(({ fillShare }) => fillShare > 0),
    'amount',
  );
  return unreadableAmount && { columns: { amount: unreadableAmount.index } };
}

function listUnnamedCandidates(profiles, rows) {
  const numericProfiles = profiles.filter(
    (profile) => profile.amountShare >= 0.6 && hasFigures(profile),
  );
  const monetaryProfiles = numericProfiles.filter(
    ({ hasNumberSeparator, isUnsigned }) => hasNumberSeparator || !isUnsigned,
  );
  const isCandidate = (profile) =>
    monetaryProfiles.length === 0 ||
    monetaryProfiles.some((other) => other === profile || areComplementary(other, profile));
  const candidates = numericProfiles
    .filter(isCandidate)
    .filter(mayHoldAmounts)
    .slice(0, MAX_CANDIDATE_COUNT);
  return candidates.filter(
    (candidate) => !candidates.some((amount) => isBalanceOf(rows, candidate, [amount])),
  );
}

function findUnnamedColumns(profiles, rows) {
  const candidates = listUnnamedCandidates(profiles, rows);
  const pairIndex = candidates.findIndex(
    (candidate, index) => index > 0 && areComplementary(candidates[index - 1], candidate),
  );
  if (pairIndex !== -1) {
    const pair = candidates.slice(pairIndex - 1, pairIndex + 1);
    const [debit, credit] = pair[1].negativeShare > 0.5 ? pair.reverse() : pair;
    // A balance that rises with the first column proves nothing: a card's balance is a debt.
    const lowersBalance = profiles.some((profile) => isBalanceOf(rows, profile, [debit], -1));
    return {
      columns: { debit: debit.index, credit: credit.index },
      isSignUncertain: debit.negativeShare <= 0.5 && !lowersBalance,
    };
  }
  const getScore = ({ cells, negativeShare }) =>
    countMatches(cells, isNonZero) / cells.length + (negativeShare > 0 ? 0.25 : 0);
  const rankedCandidates = candidates.sort((first, second) => getScore(second) - getScore(first));
  const [best] = rankedCandidates;
  const hasBothSigns = ({ negativeShare }) => negativeShare > 0 && negativeShare < 1;
  const isAlternative = (candidate) =>
    candidate.fillShare > 0.5 && (hasBothSigns(candidate) || !hasBothSigns(best));
  return {
    columns: { amount: best?.index ?? null },
    amountOptions: rankedCandidates.filter(isAlternative).map(({ index }) => index),
    isSignUncertain: best?.isUnsigned,
  };
}

/**
 * Finds either the amount column or the debit and credit columns: by header, or else by values.
 * `amountOptions` and `isSignUncertain` report what the values left undecided.
 */
export function detectAmountColumns(profiles, rows) {
  return findNamedColumns(profiles, rows) ?? findUnnamedColumns(profiles, rows);
}
