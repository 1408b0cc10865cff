import { getMonth, getProposalRange, proposeBudgetLimits } from '@kinpurse/domain';
import { useMemo } from 'react';

import { useDocuments, useMonthlyTotals, useToday, useWorkspace } from '../../../services';

/** Proposes limits for `month` from the last complete months before it. Empty while loading. */
export function useBudgetProposals(month) {
  const { baseCurrency } = useWorkspace();
  const categories = useDocuments('categories');
  const currentMonth = getMonth(useToday());
  const monthlyTotals = useMonthlyTotals(
    getProposalRange(month < currentMonth ? month : currentMonth),
  ).data;
  return useMemo(
    () => (monthlyTotals ? proposeBudgetLimits({ monthlyTotals, categories, baseCurrency }) : []),
    [baseCurrency, categories, monthlyTotals],
  );
}
