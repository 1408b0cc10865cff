import { FlashList } from '@shopify/flash-list';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, EmptyState, ProgressBar, Row, Stack } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useBottomClearance, useFormatAmount } from '../../../hooks';
import { useItemOrder } from '../hooks/useItemOrder';
import { useShoppingEstimate } from '../hooks/useShoppingItems';
import { CheckoutConflicts } from './CheckoutConflicts';
import { ShoppingItemRow } from './ShoppingItemRow';

// With it enabled, the viewport would follow a checked row to the end of the list.
const VISIBLE_POSITION_OPTIONS = { disabled: true };

function ListSummary({ items }) {
  const { t } = useTranslation('shopping');
  const formatAmount = useFormatAmount();
  const { totalMinor, currency } = useShoppingEstimate(items);
  const checkedCount = items.filter((item) => item.checked).length;
  const progressText = t('summary.checked', { checkedCount, itemCount: items.length });
  return (
    <>
      <Row wrap justify="space-between" gap="xs">
        <AppText variant="label">{progressText}</AppText>
        {totalMinor > 0 && (
          <AppText variant="label" tone="secondary">
            {t('summary.estimate', { amount: formatAmount(totalMinor, currency) })}
          </AppText>
        )}
      </Row>
      <ProgressBar label={progressText} progress={checkedCount / items.length} />
    </>
  );
}

/** @param props.footer An element after the last row. */
export function ItemList({ items, footer, onEditItem }) {
  const { t } = useTranslation('shopping');
  const { orderedItems, lockOrder, unlockOrder } = useItemOrder(items);
  return (
    <FlashList
      data={orderedItems}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <ShoppingItemRow
          item={item}
          onEdit={onEditItem}
          onPressIn={lockOrder}
          onPressOut={unlockOrder}
        />
      )}
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.md, paddingBottom: useBottomClearance() }}
      ListHeaderComponent={
        <Stack gap="sm" style={styles.header}>
          <CheckoutConflicts />
          {items.length > 0 && <ListSummary items={items} />}
        </Stack>
      }
      ListEmptyComponent={
        <EmptyState
          icon={ShoppingBasket}
          title={t('emptyList.title')}
          message={t('emptyList.message')}
        />
      }
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.sm, paddingBottom: 14 } });
