import { maxBy } from 'es-toolkit';
import { countMatches } from '../../aggregates.js';
import { parseAmountText, resolveAmountMinor } from '../values/amountText.js';

const COMPARED_ROW_COUNT = 200;
const MIN_AGREEMENT_SHARE = 0.6;
// Any currency with three decimals: the figures are only compared with each other.
const COMPARISON_CURRENCY = 'KWD';

function parseFigure(cell, decimalSeparator) {
  const amount = parseAmountText(cell ?? '');
  const format = { currency: COMPARISON_CURRENCY, decimalSeparator };
  return amount ? resolveAmountMinor(amount, format) * (amount.direction || 1) : NaN;
}

/**
 * For each row, -1 or 1 if the balance fell or rose by the row's amount, 0 if it changed by another
 * figure, and null if there is nothing to compare. The rows may be oldest or newest first.
 */
function compareBalances(rows, { balanceIndex, amountIndexes, feeIndex }, decimalSeparator) {
  const readFigure = (cell) => parseFigure(cell, decimalSeparator);
  const balances = rows.map(({ cells }) => readFigure(cells[balanceIndex]));
  const amounts = rows.map(
    ({ cells }) =>
      amountIndexes.map((index) => readFigure(cells[index])).find(Boolean) -
      Math.abs(readFigure(cells[feeIndex]) || 0),
  );
  const signLists = [-1, 1].map((previousOffset) =>
    amounts.map((amount, index) => {
      const change = balances[index] - balances[index + previousOffset];
      if (!amount || Number.isNaN(change)) return null;
      return Math.abs(change) === Math.abs(amount) ? Math.sign(change) : 0;
    }),
  );
  return maxBy(signLists, (signs) => countMatches(signs, Boolean));
}

/** The decimal separator is not decided yet, so `1.234` is read in the way that fits the balance. */
function listBalanceSigns(rows, indexes) {
  const leadingRows = rows.slice(0, COMPARED_ROW_COUNT);
  const decimalSeparator = maxBy(['.', ','], (separator) =>
    countMatches(compareBalances(leadingRows, indexes, separator), Boolean),
  );
  return compareBalances(rows, indexes, decimalSeparator);
}

/** True if one column changes from row to row by the others, and by `sign` if that is given. */
export function isRunningBalance(rows, { sign, ...indexes }) {
  const signs = listBalanceSigns(rows.slice(0, COMPARED_ROW_COUNT), indexes);
  return (
    countMatches(signs, (rowSign) => (sign ? rowSign === sign : rowSign)) >
    countMatches(signs, (rowSign) => rowSign !== null) * MIN_AGREEMENT_SHARE
  );
}

/** True if the balance shows that the fee comes on top of the amount. */
export function isFeeAdditional(rows, { feeIndex, ...indexes }) {
  const countAgreements = (options) => countMatches(listBalanceSigns(rows, options), Boolean);
  return countAgreements({ ...indexes, feeIndex }) > countAgreements(indexes);
}

/**
 * The sign of each unsigned amount as the balance shows it, with 0 where it does not. Returns null
 * unless the balance both falls and rises, because one answer from the user then fits every row.
 */
export function inferSignsFromBalance(rows, indexes) {
  if (!isRunningBalance(rows, indexes)) return null;
  const signs = listBalanceSigns(rows, indexes);
  return signs.includes(-1) && signs.includes(1) ? signs.map((sign) => sign ?? 0) : null;
}
