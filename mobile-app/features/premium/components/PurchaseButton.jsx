import { useTranslation } from 'react-i18next';

import { AppText, OnlineButton } from '../../../components';
import { useFormatPrice } from '../hooks/useFormatPrice';

/** The checkout button for `offer`, above the terms that pressing it leads to. */
export function PurchaseButton({ offer, ...buttonProps }) {
  const { t } = useTranslation('premium');
  const price = useFormatPrice()(offer);
  const count = offer.trialDayCount;
  return (
    <>
      <OnlineButton label={count > 0 ? t('startTrial') : t('subscribe')} {...buttonProps} />
      <AppText variant="caption" tone="muted" align="center">
        {count > 0 ? t('trialTerms', { count, price }) : t('terms', { price })}
      </AppText>
    </>
  );
}
