import { countMatches } from '../../collections.js';
import { EXCLUDING_ROLES, PARTIAL_MATCH_RANK } from './headerRoles.js';
import { findExactColumn, listColumnsByRole } from './profileColumns.js';
import { isRunningBalance } from './runningBalance.js';

const MAX_CANDIDATE_COUNT = 12;
const NON_AMOUNT_ROLES = [...EXCLUDING_ROLES, 'reference', 'account'];

const isNonZero = (cell) => /[1-9]/.test(cell);
const hasFigures = ({ cells }) => cells.some(isNonZero);

function findNamedColumns(profiles) {
  const numericProfiles = profiles.filter(
    ({ amountShare, values }) => amountShare >= 0.5 || values.length === 0,
  );
  const findOneSided = (role, oppositeRole) => {
    const matches = listColumnsByRole(numericProfiles, role).filter(
      ({ roles }) => !(oppositeRole in roles),
    );
    return matches.find(hasFigures) ?? matches[0];
  };
  const debit = findOneSided('debit', 'credit');
  // A card statement pairs `Charges` with `Payments and credits`.
  const credit =
    findOneSided('credit', 'debit') ?? (debit && listColumnsByRole(numericProfiles, 'credit')[0]);
  const amountProfiles = listColumnsByRole(numericProfiles, 'amount').filter(hasFigures);
  const filledProfiles = amountProfiles.filter(({ fillShare }) => fillShare >= 0.9);
  const amount = filledProfiles[0] ?? amountProfiles[0];
  const isExactAmount = amount?.roles.amount < PARTIAL_MATCH_RANK;

  const sides = debit && credit ? [debit, credit] : [];
  const prefersAmount = isExactAmount && (amount.negativeShare > 0 || !sides.every(hasFigures));
  if (sides.some(hasFigures) && !prefersAmount) {
    return { columns: { debit: debit.index, credit: credit.index } };
  }
  if (amount && amount !== debit) {
    const amountOptions = isExactAmount ? [] : filledProfiles.map(({ index }) => index);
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
    ({ fractionShare, negativeShare }) => fractionShare > 0 || negativeShare > 0,
  );
  const candidates = (monetaryProfiles.length > 0 ? monetaryProfiles : numericProfiles)
    .filter(({ roles }) => !NON_AMOUNT_ROLES.some((role) => role in roles))
    .slice(0, MAX_CANDIDATE_COUNT);
  const isBalance = (balance) =>
    candidates.some(
      (amount) =>
        amount !== balance &&
        isRunningBalance(rows, { balanceIndex: balance.index, amountIndex: amount.index }),
    );
  return candidates.filter((candidate) => !isBalance(candidate));
}

/** True if nearly every row has a figure in exactly one of the two columns. */
function areComplementary(first, second) {
  const isExclusive = (cell, rowIndex) => isNonZero(cell) !== isNonZero(second.cells[rowIndex]);
  return first.cells.filter(isExclusive).length >= first.cells.length * 0.9;
}

function findUnnamedColumns(profiles, rows) {
  const candidates = listUnnamedCandidates(profiles, rows);
  const pairIndex = candidates.findIndex(
    (candidate, index) => index > 0 && areComplementary(candidates[index - 1], candidate),
  );
  if (pairIndex !== -1) {
    const pair = candidates.slice(pairIndex - 1, pairIndex + 1);
    const [debit, credit] = pair[1].negativeShare > 0.5 ? pair.reverse() : pair;
    return {
      columns: { debit: debit.index, credit: credit.index },
      isSignUncertain: debit.negativeShare <= 0.5,
    };
  }
  const getScore = ({ cells, negativeShare }) =>
    countMatches(cells, isNonZero) / cells.length + (negativeShare > 0 ? 0.25 : 0);
  const rankedCandidates = candidates.sort((first, second) => getScore(second) - getScore(first));
  const [best] = rankedCandidates;
  const hasBothSigns = ({ negativeShare }) => negativeShare > 0 && negativeShare < 1;
  const isRival = (candidate) =>
    candidate.fillShare > 0.5 && (hasBothSigns(candidate) || !hasBothSigns(best));
  return {
    columns: { amount: best?.index ?? null },
    amountOptions: rankedCandidates.filter(isRival).map(({ index }) => index),
    isSignUncertain: best?.negativeShare === 0,
  };
}

/**
 * Finds either the amount column or the debit and credit columns: by header, or else by values.
 * `amountOptions` and `isSignUncertain` report what the values left undecided.
 */
export function detectAmountColumns(profiles, rows) {
  return findNamedColumns(profiles) ?? findUnnamedColumns(profiles, rows);
}
