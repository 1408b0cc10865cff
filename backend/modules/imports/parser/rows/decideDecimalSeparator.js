import { getCurrencyDigits } from '@kinpurse/domain';

import { isAmountAmbiguous, parseAmountText, resolveAmountMinor } from '../values/amountText.js';
import { createAmbiguity } from './ambiguity.js';

const getOtherSeparator = (separator) => (separator === '.' ? ',' : '.');

/**
 * Decides how to read amounts such as `1.234` from all `{ amount, currency }` terms of the file.
 * An amount that shows its own decimal separator is always read by it.
 */
export function decideDecimalSeparator(
  terms,
  { chosenSeparator, defaultSeparator, balanceTexts = [] },
) {
  const ambiguousTerms = terms.filter(({ amount }) => isAmountAmbiguous(amount));
  if (ambiguousTerms.length === 0) return { decimalSeparator: null };
  if (chosenSeparator) return { decimalSeparator: chosenSeparator };

  const evidentSeparators = [terms.map(({ amount }) => amount), balanceTexts.map(parseAmountText)]
    .map((amounts) => new Set(amounts.flatMap((amount) => amount?.decimalSeparator ?? [])))
    .find(({ size }) => size > 0);
  if (evidentSeparators?.size === 1) return { decimalSeparator: [...evidentSeparators][0] };

  const [{ amount, currency }] = ambiguousTerms;
  const writtenSeparator = amount.digits.includes('.') ? '.' : ',';
  if (writtenSeparator === defaultSeparator) return { decimalSeparator: defaultSeparator };
  const options = [getOtherSeparator(writtenSeparator), writtenSeparator];
  if (ambiguousTerms.every((term) => getCurrencyDigits(term.currency) === 0)) {
    return { decimalSeparator: options[0] };
  }
  if (getCurrencyDigits(currency) === 3) {
    // With three decimals, grouping is plausible only for a comma beside amounts without one.
    const hasOnlyPoints = !terms.some((term) => term.amount.digits.includes(','));
    const hasFixedDecimals = terms.every((term) => term.amount.digits.includes(writtenSeparator));
    if (hasFixedDecimals || hasOnlyPoints) return { decimalSeparator: writtenSeparator };
    options.reverse();
  }
  return {
    decimalSeparator: options[0],
    ambiguity: createAmbiguity(
      'decimalSeparator',
      options,
      ambiguousTerms,
      (term, decimalSeparator) =>
        resolveAmountMinor(term.amount, { currency: term.currency, decimalSeparator }),
    ),
  };
}
