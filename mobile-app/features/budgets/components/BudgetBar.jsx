import { getMonthPace } from '@kinpurse/domain';

import { ProgressBar } from '../../../components';
import { useToday } from '../../../services';

/** Spending as a solid bar, scheduled bills as a lighter one, and a mark at today's pace. */
export function BudgetBar({ status, month, ...barProps }) {
  const today = useToday();
  const { availableMinor, spentMinor, scheduledMinor } = status;
  // Earlier overspending can leave a month with nothing available.
  const getRatio = (amountMinor) => (availableMinor > 0 ? amountMinor / availableMinor : 1);
  return (
    <ProgressBar
      progress={getRatio(spentMinor)}
      secondaryProgress={getRatio(spentMinor + scheduledMinor)}
      marker={getMonthPace(month, today)}
      {...barProps}
    />
  );
}
