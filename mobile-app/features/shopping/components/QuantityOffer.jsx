import { formatDecimal, UNPURCHASED_ITEM_VALUES } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Notice, Row } from '../../../components';
import { spacing } from '../../../constants/theme';
import { showErrorToast, useLocale } from '../../../hooks';
import { updateItems } from '../services/shoppingItems';

/** Offers to store `increases`: listed items that were added again, each with its raised `qty`. */
export function QuantityOffer({ increases, onClose }) {
  const { t } = useTranslation('shopping');
  const locale = useLocale();
  const [{ name, qty }] = increases;
  const params = {
    count: increases.length,
    name,
    quantity: formatDecimal(String(qty), { locale }),
  };

  function raiseQuantities() {
    updateItems(increases, (item) => ({ ...UNPURCHASED_ITEM_VALUES, qty: item.qty })).catch(
      showErrorToast,
    );
    onClose();
  }

  return (
    <Notice role="status" message={t('add.alreadyListed', params)}>
      <Row wrap style={styles.buttons}>
        <Button size="small" label={t('add.raise', params)} onPress={raiseQuantities} />
        <Button variant="text" size="small" label={t('add.decline')} onPress={onClose} />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ buttons: { marginTop: spacing.xs } });
