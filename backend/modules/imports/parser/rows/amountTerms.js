import { parseAmountText } from '../values/amountText.js';

/**
 * The amounts that add up to a record's effect on the balance, or null if one is unreadable.
 * A term's `sign` overrides the written sign. Its `direction` is what a debit or credit column,
 * a type column or a `CR` marker says, under which a row may still be a reversal.
 */
export function parseAmountTerms(record) {
  const terms = [
    { text: record.amountText, direction: record.direction, sign: record.sign },
    { text: record.debitText, direction: -1 },
    { text: record.creditText, direction: 1 },
    { text: record.feeText, direction: -1, isFee: true },
  ]
    .filter(({ text }) => text)
    .map(({ text, direction, sign, isFee }) => {
      const amount = parseAmountText(text);
      const termDirection = amount?.direction || direction || 0;
      return { line: record.line, text, amount, sign, isFee, direction: termDirection };
    });
  return terms.every(({ amount }) => amount) ? terms : null;
}

/** Banks write a debit column either unsigned or negative. The rarer sign marks a reversal. */
function findUsualSign(terms, direction) {
  const balance = terms
    .filter((term) => term.direction === direction)
    .reduce((sum, { amount }) => sum + (amount.isNegative ? -1 : 1), 0);
  return balance < 0 ? -1 : 1;
}

/**
 * Learns the sign convention from all terms, and returns the function that gives a term's signed
 * value. That function returns null where the file does not say which way the money went.
 */
export function createSignResolver(terms) {
  const isNonZero = ({ amount }) => /[1-9]/.test(amount.digits);
  const mainTerms = terms.filter((term) => !term.isFee && isNonZero(term));
  const directions = new Set(mainTerms.map(({ direction }) => direction).filter(Boolean));
  // Without debits beside it, a credit column with negative values is a signed amount column.
  const creditSign = directions.has(-1) ? findUsualSign(mainTerms, 1) : 1;
  const usualSigns = { [-1]: findUsualSign(mainTerms, -1), 1: creditSign };
  const usualFeeSign = findUsualSign(
    terms.filter((term) => term.isFee && isNonZero(term)),
    -1,
  );
  const isSigned =
    directions.size === 0 ||
    usualSigns[-1] < 0 ||
    mainTerms.some(({ amount, direction }) => amount.isNegative && !direction);

  return (term, writtenMinor, directionText) => {
    if (writtenMinor === 0) return 0;
    if (term.isFee) return -usualFeeSign * writtenMinor;
    if (term.sign !== undefined) return term.sign ? term.sign * Math.abs(writtenMinor) : null;
    if (term.direction) return term.direction * usualSigns[term.direction] * writtenMinor;
    // Beside positive debits, the sign of a row of an unknown type could mean either direction.
    if (directionText && directions.has(-1) && usualSigns[-1] > 0) return null;
    if (isSigned) return writtenMinor;
    // Card statements mark the credits only, so an unmarked amount goes the other way.
    return directions.size === 1 && !directionText ? -[...directions][0] * writtenMinor : null;
  };
}
