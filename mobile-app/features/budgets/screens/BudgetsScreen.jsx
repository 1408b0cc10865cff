import { getAllowedDateRange, getMonth, monthSchema } from '@kinpurse/domain';
import { useLocalSearchParams } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import {
  Card,
  EmptyState,
  ErrorState,
  MonthSwitcher,
  Screen,
  SkeletonList,
} from '../../../components';
import { useSheet } from '../../../hooks';
import { useDocuments, useToday } from '../../../services';
import { BudgetRow } from '../components/BudgetRow';
import { BudgetSheet } from '../components/BudgetSheet';
import { BudgetSummaryCard } from '../components/BudgetSummaryCard';
import { ProposalsSheet } from '../components/ProposalsSheet';
import { UnbudgetedSection } from '../components/UnbudgetedSection';
import { useBudgetProposals } from '../hooks/useBudgetProposals';
import { useBudgetStatuses } from '../hooks/useBudgetStatuses';

const findByCategory = (items, { id }) => items?.find(({ category }) => category.id === id);

export function BudgetsScreen() {
  const { t } = useTranslation('budgets');
  const today = useToday();
  const params = useLocalSearchParams();
  const [month, setMonth] = useState(
    v.is(monthSchema, params.month) ? params.month : getMonth(today),
  );
  const budgetSheet = useSheet(BudgetSheet);
  const [areProposalsOpen, setAreProposalsOpen] = useState(false);
  const { data: statuses, error, retry } = useBudgetStatuses(month);
  const categories = useDocuments('categories');
  const proposals = useBudgetProposals(month);

  const isUnbudgeted = (category) =>
    category.kind === 'expense' && !findByCategory(statuses, category);
  const newProposals = proposals.filter(({ category }) => isUnbudgeted(category));
  const proposalAction =
    newProposals.length > 0
      ? {
          label: t('proposals.action'),
          icon: WandSparkles,
          onPress: () => setAreProposalsOpen(true),
        }
      : null;
  const { fromDate, toDate } = getAllowedDateRange(today);

  function openEditor(category) {
    budgetSheet.open({
      category,
      status: findByCategory(statuses, category),
      proposal: findByCategory(proposals, category),
    });
  }

  return (
    <Screen title={t('title')}>
      <MonthSwitcher
        month={month}
        onChange={setMonth}
        minMonth={getMonth(fromDate)}
        maxMonth={getMonth(toDate)}
      />
      {error && <ErrorState error={error} onRetry={retry} />}
      {!error && !statuses && <SkeletonList rowCount={6} />}
      {statuses?.length === 0 && (
        <EmptyState
          icon={Gauge}
          title={t('empty.title')}
          message={t('empty.message')}
          action={proposalAction}
        />
      )}
      {statuses?.length > 0 && (
        <>
          <BudgetSummaryCard statuses={statuses} month={month} />
          <Card variant="list" testID="budget-list">
            {statuses.map((status) => (
              <BudgetRow
                key={status.category.id}
                status={status}
                month={month}
                onPress={() => openEditor(status.category)}
              />
            ))}
          </Card>
        </>
      )}
      {statuses && (
        <UnbudgetedSection
          categories={categories.filter(isUnbudgeted)}
          month={month}
          action={statuses.length > 0 ? proposalAction : null}
          onSelect={openEditor}
        />
      )}
      {budgetSheet.render({ month })}
      <ProposalsSheet
        isOpen={areProposalsOpen}
        onClose={() => setAreProposalsOpen(false)}
        month={month}
        proposals={newProposals}
      />
    </Screen>
  );
}
