import { formatAmount } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../../hooks';

/** Returns `formatPrice(offer)`. Hide-amounts does not apply, because a buyer must see the price. */
export function useFormatPrice() {
  const { t } = useTranslation('premium');
  const locale = useLocale();
  return ({ plan, priceMinor, currency }) =>
    t(`plans.${plan}.price`, { amount: formatAmount(priceMinor, { currency, locale }) });
}
