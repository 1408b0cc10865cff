import { useSettings } from '../context/settingsStore';
import { AMOUNT_MASK } from './useFormatAmount';

/** Returns `maskNumerals(text)`, which masks the numerals in free text while amounts are hidden. */
export function useMaskNumerals() {
  const hideAmounts = useSettings((settings) => settings.hideAmounts);
  return (text) => (hideAmounts ? text.replace(/\d+([.,/-]\d+)*/g, AMOUNT_MASK) : text);
}
