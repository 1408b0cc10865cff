import { AMOUNT_MASK, useSettings } from '../../../hooks';

/** Returns a function that masks the figures in a file's raw text while amounts are hidden. */
export function useFileText() {
  const hideAmounts = useSettings((settings) => settings.hideAmounts);
  return (text) => (hideAmounts ? text.replace(/\d[\d.,/-]*/g, AMOUNT_MASK) : text);
}
