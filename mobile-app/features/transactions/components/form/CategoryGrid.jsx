import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import {
  AppText,
  CategoryIcon,
  IconCircle,
  OptionSheet,
  Skeleton,
  Touchable,
} from '../../../../components';
import { createThemedStyles, playSelectionHaptic } from '../../../../hooks';
import { useCategoryOptions } from '../../hooks/useCategoryOptions';

const ROW_COUNT = 2;
const MIN_FOUR_COLUMN_WIDTH = 375;
const CELL_WIDTHS = { 3: '33.3%', 4: '25%' };
const ICON_SIZE = 32;
const SKELETON_HEIGHT = 146;

/** Two rows of the first `categories`, and a sheet with all. Pressing the selected one clears it. */
export function CategoryGrid({ categories, value, onChange }) {
  const { t } = useTranslation('transactions');
  const styles = useStyles();
  const options = useCategoryOptions(categories ?? []);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  if (!categories) return <Skeleton height={SKELETON_HEIGHT} />;

  const columnCount = width / fontScale >= MIN_FOUR_COLUMN_WIDTH ? 4 : 3;
  const cellCount = columnCount * ROW_COUNT;
  const hasOverflow = categories.length > cellCount;
  const visibleCategories = hasOverflow
    ? takeWithSelection(categories, cellCount - 1, value)
    : categories;

  function toggleCategory(categoryId) {
    playSelectionHaptic();
    onChange(categoryId === value ? null : categoryId);
  }

  return (
    <View role="radiogroup" aria-label={t('fields.category')} style={styles.grid}>
      {visibleCategories.map((category) => (
        <CategoryTile
          key={category.id}
          role="radio"
          label={category.name}
          icon={<CategoryIcon category={category} size={ICON_SIZE} />}
          isSelected={category.id === value}
          columnCount={columnCount}
          onPress={() => toggleCategory(category.id)}
        />
      ))}
      {hasOverflow && (
        <CategoryTile
          aria-label={t('form.moreCategories')}
          label={t('form.more')}
          icon={<IconCircle icon={Ellipsis} tone="secondary" size={ICON_SIZE} />}
          columnCount={columnCount}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('fields.category')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

/** Takes the first `count` categories. A later `selectedId` replaces the last of them. */
function takeWithSelection(categories, count, selectedId) {
  const selectedIndex = categories.findIndex(({ id }) => id === selectedId);
  return [...categories.slice(0, count - 1), categories[Math.max(selectedIndex, count - 1)]];
}

function CategoryTile({ label, icon, isSelected, columnCount, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-checked={isSelected}
      style={[styles.cell, { width: CELL_WIDTHS[columnCount] }]}
      {...touchableProps}
    >
      <View style={[styles.tile, isSelected && styles.selectedTile]}>
        {icon}
        <AppText
          variant="caption"
          tone={isSelected ? 'primary' : 'default'}
          align="center"
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { padding: 3 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  label: { letterSpacing: -0.2 },
}));
