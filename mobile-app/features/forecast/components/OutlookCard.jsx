import { getMonth, shiftMonth, summarizeSharedOccurrences } from '@kinpurse/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../components';
import { useFormatAmount, useFormatPercent } from '../../../hooks';
import {
  useDocuments,
  useIsCollectionLoaded,
  useMonthlyTotals,
  useToday,
  useWorkspace,
} from '../../../services';
import { useOutlook } from '../hooks/useOutlook';
import { HeadlineCard, HeadlineFallback } from './HeadlineCard';
import { OutlookBreakdown } from './OutlookBreakdown';

const getNetMinor = ({ incomeMinor, expenseMinor }) => incomeMinor - expenseMinor;
const getTrendIcon = (amountMinor) => (amountMinor < 0 ? TrendingDown : TrendingUp);

/** Home's headline: what is safe to spend, how a past month ended, or what a later one holds. */
export function OutlookCard({ month }) {
  const currentMonth = getMonth(useToday());
  if (month === currentMonth) return <CurrentMonthCard />;
  return month < currentMonth ? <PastMonthCard month={month} /> : <FutureMonthCard month={month} />;
}

function CurrentMonthCard() {
  const { t } = useTranslation('forecast');
  const formatAmount = useFormatAmount();
  const [isBreakdownOpen, setIsBreakdownOpen] = useState(false);
  const query = useOutlook();
  if (!query.data) return <HeadlineFallback query={query} />;
  const { forecast, safeToSpend, options } = query.data;

  function getCaption() {
    if (safeToSpend.totalMinor > 0) {
      const amount = formatAmount(safeToSpend.dailyMinor, options.baseCurrency);
      return t('safeToSpend.daily', { amount, count: safeToSpend.dayCount });
    }
    const hasIncome = forecast.currentIncomeMinor + forecast.scheduledIncomeMinor > 0;
    return hasIncome ? t('safeToSpend.usedUp') : t('safeToSpend.noIncome');
  }

  return (
    <>
      <HeadlineCard
        label={t('safeToSpend.title')}
        amountMinor={safeToSpend.totalMinor}
        caption={getCaption()}
        detail={{
          icon: getTrendIcon(forecast.forecastMinor),
          label: t('projection.title'),
          amountMinor: forecast.forecastMinor,
        }}
        accessibilityHint={t('breakdown.hint')}
        onPress={() => setIsBreakdownOpen(true)}
      />
      <Sheet
        isOpen={isBreakdownOpen}
        onClose={() => setIsBreakdownOpen(false)}
        title={t('breakdown.title')}
      >
        <OutlookBreakdown {...query.data} caption={getCaption()} />
      </Sheet>
    </>
  );
}

function PastMonthCard({ month }) {
  const { t } = useTranslation('forecast');
  const formatPercent = useFormatPercent();
  const query = useMonthlyTotals({ fromMonth: month, toMonth: month });
  const previousMonth = shiftMonth(month, -1);
  const previousQuery = useMonthlyTotals({ fromMonth: previousMonth, toMonth: previousMonth });
  if (!query.data) return <HeadlineFallback query={query} />;
  if (!previousQuery.data) return <HeadlineFallback query={previousQuery} />;
  const [totals] = query.data;
  const [previousTotals] = previousQuery.data;
  const netMinor = getNetMinor(totals);
  const changeMinor = netMinor - getNetMinor(previousTotals);
  const hasPreviousRecords = previousTotals.incomeMinor !== 0 || previousTotals.expenseMinor !== 0;

  function getCaption() {
    if (netMinor < 0) return t('past.overspentCaption');
    if (totals.incomeMinor === 0) return t('past.noIncome');
    return t('past.keptShare', {
      percent: formatPercent(Math.min(1, netMinor / totals.incomeMinor)),
    });
  }

  return (
    <HeadlineCard
      label={t('past.title')}
      amountMinor={netMinor}
      caption={getCaption()}
      detail={
        hasPreviousRecords && {
          icon: getTrendIcon(changeMinor),
          label: t('past.change'),
          amountMinor: changeMinor,
        }
      }
    />
  );
}

function FutureMonthCard({ month }) {
  const { t } = useTranslation('forecast');
  const query = useMonthlyTotals({ fromMonth: month, toMonth: month });
  const areSchedulesLoaded = useIsCollectionLoaded('schedules');
  const scheduledTotals = summarizeSharedOccurrences({
    month,
    schedules: useDocuments('schedules'),
    accounts: useDocuments('accounts'),
    baseCurrency: useWorkspace().baseCurrency,
    rates: useDocuments('exchangeRates'),
  });
  if (!query.data || !areSchedulesLoaded) return <HeadlineFallback query={query} />;

  return (
    <HeadlineCard
      label={t('future.title')}
      amountMinor={getNetMinor(query.data[0]) + getNetMinor(scheduledTotals)}
      caption={t('future.caption')}
      detail={{
        icon: CalendarClock,
        label: t('future.bills'),
        amountMinor: 0 - scheduledTotals.expenseMinor,
      }}
    />
  );
}
