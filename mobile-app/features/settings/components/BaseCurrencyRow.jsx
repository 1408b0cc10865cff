import Coins from 'lucide-react-native/icons/coins';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { CurrencySheet, ListRow } from '../../../components';
import {
  requestConfirmation,
  showErrorToast,
  showToast,
  useLocale,
  useTheme,
} from '../../../hooks';
import { getCurrencyLabel } from '../../../i18n';
import { useOperation, useWorkspace } from '../../../services';

export function BaseCurrencyRow() {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const locale = useLocale();
  const { baseCurrency } = useWorkspace();
  const { run: updateWorkspace, isPending } = useOperation('updateWorkspace');
  const [isOpen, setIsOpen] = useState(false);

  async function changeBaseCurrency(currency) {
    if (currency === baseCurrency) return;
    const isConfirmed = await requestConfirmation({
      title: t('baseCurrency.confirmTitle', { currency }),
      message: t('baseCurrency.confirmMessage', { currency }),
      confirmLabel: t('baseCurrency.confirmAction', { currency }),
    });
    if (!isConfirmed) return;
    await updateWorkspace({ baseCurrency: currency });
    showToast({ message: t('baseCurrency.changed', { currency }) });
  }

  return (
    <>
      <ListRow
        icon={Coins}
        title={t('baseCurrency.title')}
        subtitle={getCurrencyLabel(baseCurrency, locale)}
        disabled={isPending}
        trailing={isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
        onPress={() => setIsOpen(true)}
      />
      <CurrencySheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('baseCurrency.title')}
        value={baseCurrency}
        onChange={(currency) => changeBaseCurrency(currency).catch(showErrorToast)}
      />
    </>
  );
}
