import { groupCategorySlices, listCategoryShares } from '@kinpurse/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AmountText,
  AppText,
  Button,
  CategoryIcon,
  IconCircle,
  ListRow,
  UNCATEGORIZED_COLOR,
} from '../../../components';
import { DonutChart } from '../../../components/charts';
import { useFormatPercent } from '../../../hooks';
import { useDocumentMap, useWorkspace } from '../../../services';

const MAX_SLICE_COUNT = 7;
const MERGED_SLICE_COLOR = '#A5A1BF';
const MIN_DISPLAYED_SHARE = 0.01;

/** A donut of the largest expense categories in `totals`, above a list that expands to all of them. */
export function CategoryBreakdown({ totals, onOpenCategory }) {
  const { t } = useTranslation('insights');
  const { baseCurrency } = useWorkspace();
  const categories = useDocumentMap('categories');
  const formatPercent = useFormatPercent();
  const [isExpanded, setIsExpanded] = useState(false);

  const getCategoryName = (categoryId) =>
    categories.get(categoryId)?.name ?? t('common:uncategorized');
  const categoryShares = listCategoryShares(totals.categoryTotals);
  const isExpandable = categoryShares.length > MAX_SLICE_COUNT;
  const visibleShares =
    isExpandable && !isExpanded ? categoryShares.slice(0, MAX_SLICE_COUNT - 1) : categoryShares;

  const slices = groupCategorySlices(categoryShares, MAX_SLICE_COUNT).map(
    ({ categoryIds, amountMinor }) => {
      if (categoryIds.length > 1)
        return { amountMinor, label: t('categories.other'), color: MERGED_SLICE_COLOR };
      const [categoryId] = categoryIds;
      const color = categories.get(categoryId)?.color ?? UNCATEGORIZED_COLOR;
      return { amountMinor, label: getCategoryName(categoryId), color, categoryId };
    },
  );

  const mergedSlice = slices.find(({ categoryId }) => !categoryId);

  function describeShare(share) {
    if (share === null) return t('categories.refunded');
    return share < MIN_DISPLAYED_SHARE
      ? `< ${formatPercent(MIN_DISPLAYED_SHARE)}`
      : formatPercent(share);
  }

  return (
    <View>
      <DonutChart
        testID="category-chart"
        label={t('categories.title')}
        slices={slices}
        currency={baseCurrency}
        onPressSlice={({ categoryId }) =>
          categoryId ? onOpenCategory(categoryId) : setIsExpanded(true)
        }
      >
        <AppText variant="caption" tone="muted">
          {t('common:totals.expenses')}
        </AppText>
        <AmountText
          amountMinor={totals.expenseMinor}
          currency={baseCurrency}
          variant="heading"
          align="center"
          shrinkToFit
        />
      </DonutChart>
      {categoryShares.length === 0 && (
        <AppText variant="bodySmall" tone="secondary" align="center" style={styles.emptyMessage}>
          {t('categories.empty')}
        </AppText>
      )}
      {visibleShares.map(({ categoryId, amountMinor, share }) => (
        <ListRow
          key={categoryId}
          isInset={false}
          leading={<CategoryIcon category={categories.get(categoryId)} />}
          title={getCategoryName(categoryId)}
          subtitle={describeShare(share)}
          trailing={<AmountText amountMinor={amountMinor} currency={baseCurrency} />}
          style={styles.row}
          onPress={() => onOpenCategory(categoryId)}
        />
      ))}
      {mergedSlice && !isExpanded && (
        <ListRow
          isInset={false}
          leading={<IconCircle icon={Ellipsis} color={mergedSlice.color} />}
          title={mergedSlice.label}
          trailing={<AmountText amountMinor={mergedSlice.amountMinor} currency={baseCurrency} />}
          style={styles.row}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isExpandable && (
        <Button
          variant="secondary"
          size="small"
          label={
            isExpanded
              ? t('categories.showFewer')
              : t('categories.showAll', { categoryCount: categoryShares.length })
          }
          aria-expanded={isExpanded}
          style={styles.expandButton}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { marginVertical: 8 },
  row: { paddingVertical: 7 },
  expandButton: { marginTop: 8 },
});
