import { containsKeyword, isBalanceLabel, isKeyword } from '../values/keywordText.js';

/** True for a date cell such as `Total 31 January 2026` or `Saldo 31.01.2026`. */
export function isSummaryDate(text) {
  return (
    /\p{L}{3}/u.test(text) && (containsKeyword('total', text) || containsKeyword('balance', text))
  );
}

export function hasSummaryLabel({ cells, dateText }) {
  return (
    isSummaryDate(dateText) ||
    cells.some((cell) => isKeyword('total', cell) || isBalanceLabel(cell))
  );
}

/**
 * Returns a predicate to call on each row in order. Total is also a fuel brand, so a dated row
 * is a total only if it equals the sum of the rows above it: of all, of the side that it names, or of
 * those since the last total.
 */
export function createTotalDetector() {
  let inflowMinor = 0;
  let outflowMinor = 0;
  let subtotalMinor = 0;
  let rowCount = 0;
  return ({ signedAmountMinor, note, kind }) => {
    const equalsSum =
      [inflowMinor + outflowMinor, subtotalMinor].includes(signedAmountMinor) ||
      (signedAmountMinor === inflowMinor && containsKeyword('inflow', note)) ||
      (signedAmountMinor === outflowMinor && containsKeyword('outflow', note));
    if (equalsSum && rowCount > 1 && !kind && containsKeyword('total', note)) {
      subtotalMinor = 0;
      return true;
    }
    inflowMinor += Math.max(signedAmountMinor, 0);
    outflowMinor += Math.min(signedAmountMinor, 0);
    subtotalMinor += signedAmountMinor;
    rowCount += 1;
    return false;
  };
}
