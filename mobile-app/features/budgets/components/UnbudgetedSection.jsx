import { getCategoryExpense } from '@kinpurse/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Card, CategoryIcon, IconCircle, ListRow, Section } from '../../../components';
import { useFormatAmount } from '../../../hooks';
import { useMonthlyTotals, useWorkspace } from '../../../services';

/** The expense `categories` that have no limit in `month`, highest spending first. */
export function UnbudgetedSection({ categories, month, action, onSelect }) {
  const { t } = useTranslation('budgets');
  const formatAmount = useFormatAmount();
  const { baseCurrency } = useWorkspace();
  const totals = useMonthlyTotals({ fromMonth: month, toMonth: month }).data?.[0];
  if (categories.length === 0 || !totals) return null;

  const rows = categories
    .map((category) => ({ category, spentMinor: getCategoryExpense(totals, category.id) }))
    .sort((left, right) => right.spentMinor - left.spentMinor);
  return (
    <Section title={t('unbudgeted.title')} action={action}>
      <Card variant="list">
        {rows.map(({ category, spentMinor }) => (
          <ListRow
            key={category.id}
            leading={<CategoryIcon category={category} />}
            title={category.name}
            subtitle={
              spentMinor === 0
                ? ''
                : t('summary.spent', { amount: formatAmount(spentMinor, baseCurrency) })
            }
            trailing={<IconCircle icon={Plus} size={32} />}
            accessibilityHint={t('unbudgeted.hint')}
            onPress={() => onSelect(category)}
          />
        ))}
      </Card>
    </Section>
  );
}
