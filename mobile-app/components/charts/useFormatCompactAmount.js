import { toDecimalString } from '@kinpurse/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AMOUNT_MASK, useLocale, useSettings } from '../../hooks';

const SIGNIFICANT_DIGIT_COUNT = 3;
const MAGNITUDES = [
  { divisor: 1e9, key: 'charts.billions' },
  { divisor: 1e6, key: 'charts.millions' },
  { divisor: 1e3, key: 'charts.thousands' },
];

/** Returns a formatter for rounded chart labels such as "1.25k". Hermes has no compact notation. */
export function useFormatCompactAmount(currency) {
  const { t } = useTranslation('common');
  const locale = useLocale();
  const hideAmounts = useSettings((settings) => settings.hideAmounts);
  return useMemo(() => {
    const { format } = new Intl.NumberFormat(locale);
    return (amountMinor) => {
      if (hideAmounts) return AMOUNT_MASK;
      const exactAmount = Number(toDecimalString(Math.round(amountMinor), currency));
      const amount = Number(exactAmount.toPrecision(SIGNIFICANT_DIGIT_COUNT));
      const magnitude = MAGNITUDES.find(({ divisor }) => Math.abs(amount) >= divisor);
      return magnitude
        ? t(magnitude.key, { value: format(amount / magnitude.divisor) })
        : format(amount);
    };
  }, [currency, hideAmounts, locale, t]);
}
