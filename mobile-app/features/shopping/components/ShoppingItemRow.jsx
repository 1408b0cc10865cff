import { computeItemTotalMinor, formatDecimal, getToggledValues } from '@kinpurse/domain';
import { Checkbox } from 'expo-checkbox';
import isDeepEqual from 'fast-deep-equal';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText, AppText, IconButton, SwipeRow, Touchable } from '../../../components';
import {
  createThemedStyles,
  playSelectionHaptic,
  showErrorToast,
  useLocale,
  useMemberName,
  useTheme,
} from '../../../hooks';
import { removeItems, updateItems } from '../services/shoppingItems';

export const ShoppingItemRow = memo(function ShoppingItemRow({ item, onEdit, ...touchableProps }) {
  const { t } = useTranslation('shopping');
  const styles = useStyles();
  const { colors } = useTheme();
  const locale = useLocale();
  const getMemberName = useMemberName();
  const { name, qty, checked, checkedBy, assigneeId, estPrice } = item;
  const caption = checked
    ? t('item.checkedBy', { name: getMemberName(checkedBy) })
    : assigneeId && t('item.assignedTo', { name: getMemberName(assigneeId) });

  function toggleItem() {
    playSelectionHaptic();
    updateItems([item], getToggledValues).catch(showErrorToast);
  }

  const deleteAction = {
    label: t('common:actions.delete'),
    icon: Trash,
    tone: 'expense',
    onPress: () => removeItems([item]).catch(showErrorToast),
  };
  return (
    <SwipeRow itemId={item.id} actions={[deleteAction]} style={styles.card}>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-checked={checked}
          feedback="opacity"
          style={styles.toggle}
          onPress={toggleItem}
          {...touchableProps}
        >
          {/* The whole row is the control, so the box itself takes no focus and no touch. */}
          <View inert aria-hidden style={[styles.indicator, !checked && styles.outline]}>
            {checked && <Checkbox value color={colors.primary} style={styles.checkbox} />}
          </View>
          <View style={[styles.content, !caption && styles.captionSpace]}>
            <View style={styles.text}>
              <AppText tone={checked ? 'muted' : 'default'} style={checked && styles.checkedName}>
                {name}
                {qty !== 1 && (
                  <AppText variant="label" tone={checked ? 'muted' : 'primary'}>
                    {` ×${formatDecimal(String(qty), { locale })}`}
                  </AppText>
                )}
              </AppText>
              {caption && (
                <AppText variant="caption" tone="muted" numberOfLines={1}>
                  {caption}
                </AppText>
              )}
            </View>
            {estPrice && (
              <AmountText
                amountMinor={computeItemTotalMinor(item)}
                currency={estPrice.currency}
                variant="bodySmall"
                tone="secondary"
              />
            )}
          </View>
        </Touchable>
        <IconButton
          icon={EllipsisVertical}
          iconSize={18}
          tone="muted"
          label={t('item.editNamed', { name })}
          onPress={() => onEdit(item)}
        />
      </View>
    </SwipeRow>
  );
}, isDeepEqual);

const useStyles = createThemedStyles(({ colors, radii, spacing, typography }) => ({
  card: {
    marginBottom: 6,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: spacing.sm,
    paddingLeft: 14,
  },
  // The outline is drawn here because an unchecked Checkbox is always white on the web.
  indicator: { width: 22, height: 22, borderRadius: 6, overflow: 'hidden', pointerEvents: 'none' },
  outline: { borderWidth: 2, borderColor: colors.textMuted },
  checkbox: { width: 22, height: 22 },
  // A wide price wraps to its own line instead of leaving the name no room.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  // Checking an item adds a caption, which must not change the row's height.
  captionSpace: { paddingVertical: typography.caption.lineHeight / 2 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  checkedName: { textDecorationLine: 'line-through' },
}));
