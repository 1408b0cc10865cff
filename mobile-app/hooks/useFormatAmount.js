import { formatAmount } from '@kinpurse/domain';
import { useCallback } from 'react';

import { useSettings } from '../context/settingsStore';
import { useLocale } from '../i18n';

export const AMOUNT_MASK = '••••';

/**
 * Returns `formatAmount(amountMinor, currency, { showSign })`, which gives AMOUNT_MASK while the
 * hideAmounts setting is on.
 */
export function useFormatAmount() {
  const locale = useLocale();
  const hideAmounts = useSettings((settings) => settings.hideAmounts);
  return useCallback(
    (amountMinor, currency, options) =>
      hideAmounts ? AMOUNT_MASK : formatAmount(amountMinor, { ...options, currency, locale }),
    [hideAmounts, locale],
  );
}
