import { shiftMonth } from '@kinpurse/domain';

import { useMonthlyTotals } from '../../../services';

const TREND_MONTH_COUNT = 6;

/** Queries the monthly totals of the six months that end with `month`. */
export function useTrendTotals({ month, memberId }) {
  const fromMonth = shiftMonth(month, 1 - TREND_MONTH_COUNT);
  return useMonthlyTotals({ fromMonth, toMonth: month, memberId });
}
