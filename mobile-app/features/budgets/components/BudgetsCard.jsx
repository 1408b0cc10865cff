import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '../../../components';
import { useBudgetStatuses } from '../hooks/useBudgetStatuses';
import { BudgetRow } from './BudgetRow';

const VISIBLE_BUDGET_COUNT = 3;

const getLeftRatio = ({ leftMinor, limitMinor }) => (limitMinor ? leftMinor / limitMinor : 0);

/** The budgets of `month` with the least room left. */
export function BudgetsCard({ month }) {
  const { t } = useTranslation('budgets');
  const { data: statuses } = useBudgetStatuses(month);
  if (!statuses?.length) return null;

  const openBudgets = () => router.navigate({ pathname: '/budgets', params: { month } });
  const visibleStatuses = [...statuses]
    .sort((left, right) => getLeftRatio(left) - getLeftRatio(right))
    .slice(0, VISIBLE_BUDGET_COUNT);
  return (
    <Section
      title={t('title')}
      action={{ label: t('common:actions.seeAll'), onPress: openBudgets }}
    >
      <Card variant="list">
        {visibleStatuses.map((status) => (
          <BudgetRow key={status.category.id} status={status} month={month} onPress={openBudgets} />
        ))}
      </Card>
    </Section>
  );
}
