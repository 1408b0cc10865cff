import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { AppText, EmptyState, ProgressBar, RecyclingList, Row, Stack } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useBottomClearance, useFormatAmount } from '../../../hooks';
import { useWorkspace } from '../../../services';
import { useItemOrder } from '../hooks/useItemOrder';
import { useShoppingEstimate } from '../hooks/useShoppingEstimate';
import { CheckoutConflicts } from './CheckoutConflicts';
import { ShoppingItemRow } from './ShoppingItemRow';

// With it enabled, the viewport would follow a checked row to the end of the list.
const VISIBLE_POSITION_OPTIONS = { disabled: true };

function ListSummary({ items }) {
  const { t } = useTranslation('shopping');
  const formatAmount = useFormatAmount();
  const { baseCurrency } = useWorkspace();
  const { totalMinor } = useShoppingEstimate(items, baseCurrency);
  const checkedCount = items.filter((item) => item.checked).length;
  const progressText = t('summary.checked', { checkedCount, itemCount: items.length });
  return (
    <>
      <Row wrap justify="space-between" gap="xs">
        <AppText variant="label">{progressText}</AppText>
        {totalMinor > 0 && (
          <AppText variant="label" tone="secondary">
            {t('summary.estimate', { amount: formatAmount(totalMinor, baseCurrency) })}
          </AppText>
        )}
      </Row>
      <ProgressBar label={progressText} progress={checkedCount / items.length} />
    </>
  );
}

/**
 * @param props.footer An element after the last row.
 * @param props.reachesTabBar False when the screen's own footer is below the list.
 */
export function ItemList({ items, footer, reachesTabBar, onEditItem }) {
  const { t } = useTranslation('shopping');
  const { orderedItems, lockOrder, unlockOrder } = useItemOrder(items);
  const bottomClearance = useBottomClearance();
  return (
    <RecyclingList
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
      // The return key adds an item, and iOS has no other key that closes the keyboard.
      keyboardDismissMode={Platform.select({ ios: 'on-drag' })}
      contentContainerStyle={{
        paddingHorizontal: spacing.md,
        paddingBottom: reachesTabBar ? bottomClearance : spacing.md,
      }}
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
