import { router } from 'expo-router';
import ListX from 'lucide-react-native/icons/list-x';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Row, Stack } from '../../../components';
import { showErrorToast } from '../../../hooks';
import { removeItems } from '../services/shoppingItems';

export function CheckoutBar({ listId, checkedItems }) {
  const { t } = useTranslation('shopping');
  return (
    <Row>
      <IconButton
        icon={ListX}
        variant="tinted"
        tone="primary"
        label={t('checkout.clearChecked')}
        onPress={() => removeItems(checkedItems).catch(showErrorToast)}
      />
      <Stack flex={1}>
        <Button
          label={t('checkout.start', { count: checkedItems.length })}
          onPress={() => router.navigate(`/checkout?listId=${listId}`)}
        />
      </Stack>
    </Row>
  );
}
