import { getBudgetHistoryStart, listBudgetStatuses } from '@kinpurse/domain';
import { useMemo } from 'react';

import {
  useDocuments,
  useIsCollectionLoaded,
  useMonthlyTotals,
  useWorkspace,
} from '../../../services';

/** `data` is `listBudgetStatuses` for `month`. */
export function useBudgetStatuses(month) {
  const { baseCurrency } = useWorkspace();
  const budgets = useDocuments('budgets');
  const categories = useDocuments('categories');
  const schedules = useDocuments('schedules');
  const accounts = useDocuments('accounts');
  const rates = useDocuments('exchangeRates');
  const isLoaded = [useIsCollectionLoaded('budgets'), useIsCollectionLoaded('schedules')].every(
    Boolean,
  );

  const fromMonth = useMemo(() => getBudgetHistoryStart(budgets, month), [budgets, month]);
  const { data: monthlyTotals, error, retry } = useMonthlyTotals({ fromMonth, toMonth: month });

  const data = useMemo(() => {
    if (!monthlyTotals || !isLoaded) return undefined;
    return listBudgetStatuses({
      month,
      budgets,
      categories,
      monthlyTotals,
      schedules,
      accounts,
      baseCurrency,
      rates,
    });
  }, [
    accounts,
    baseCurrency,
    budgets,
    categories,
    isLoaded,
    month,
    monthlyTotals,
    rates,
    schedules,
  ]);
  return { data, error, retry };
}
