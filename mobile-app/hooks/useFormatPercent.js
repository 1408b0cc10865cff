import { useLocale } from '../i18n';

const formatters = new Map();

/** Returns `formatPercent(ratio)`, which rounds to a whole percentage: 0.426 gives "43%". */
export function useFormatPercent() {
  const locale = useLocale();
  if (!formatters.has(locale)) {
    formatters.set(locale, new Intl.NumberFormat(locale, { style: 'percent' }).format);
  }
  return formatters.get(locale);
}
