import { AMOUNT_MASK, useSettings } from '../../../hooks';

/** Returns a request's `text`, with its numerals masked while amounts are hidden. */
export function useMaskedText(text) {
  const hideAmounts = useSettings((settings) => settings.hideAmounts);
  return hideAmounts ? text.replace(/\d+([.,]\d+)*/g, AMOUNT_MASK) : text;
}
