import { shiftMonth } from '@kinpurse/domain';
import { memo, useDeferredValue } from 'react';

import { Deferred, MonthSwitcher, Stack } from '../../../components';
import { useSelectedMonth } from '../../../hooks';
import { useMonthlyTotals } from '../../../services';
import { AccountsCard } from '../../accounts';
import { AssistantBar, PendingDraftsCard } from '../../assistant';
import { BudgetsCard } from '../../budgets';
import { LowBalanceCard, OutlookCard } from '../../forecast';
import { GoalsCard } from '../../goals';
import { UpcomingCard } from '../../schedules';
import { CheckoutConflicts } from '../../shopping';
import { RecentTransactionsCard } from '../../transactions';
import { MonthTotals } from './MonthTotals';

export function MonthOverview() {
  const [month, setMonth] = useSelectedMonth();
  const deferredMonth = useDeferredValue(month);
  return (
    <>
      <Stack gap="xs">
        <MonthSwitcher month={month} onChange={setMonth} />
        <OutlookCard month={month} />
      </Stack>
      <MonthTotals month={month} />
      <Deferred>
        <SecondaryCards month={deferredMonth} />
        <TotalsPrefetch month={shiftMonth(deferredMonth, -1)} />
        <TotalsPrefetch month={shiftMonth(deferredMonth, -2)} />
      </Deferred>
    </>
  );
}

/** Keeps the totals of `month` cached. A past month's headline also needs the month before it. */
function TotalsPrefetch({ month }) {
  useMonthlyTotals({ fromMonth: month, toMonth: month });
  return null;
}

/** In order of urgency. Each card renders null when it has nothing to show. */
const SecondaryCards = memo(function SecondaryCards({ month }) {
  return (
    <>
      <CheckoutConflicts />
      <LowBalanceCard />
      <AssistantBar />
      <PendingDraftsCard />
      <UpcomingCard />
      <BudgetsCard month={month} />
      <RecentTransactionsCard month={month} />
      <AccountsCard />
      <GoalsCard />
    </>
  );
});
