import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

/** Says that totals leave out `count` transactions without an exchange rate. */
export function MissingRateNotice({ count }) {
  const { t } = useTranslation('common');
  if (!count) return null;
  return (
    <Notice
      tone="warning"
      message={t('missingRates.message', { count })}
      action={{ label: t('missingRates.action'), onPress: () => router.navigate('/rates') }}
    />
  );
}
