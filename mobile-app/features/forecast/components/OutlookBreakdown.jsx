import { addDays, computeMonthEndBalance, divideRounded, getMonthRange } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useFormatAmount } from '../../../hooks';
import { useAccountBalances, useTransactions } from '../../../services';
import { SumTable } from './SumTable';

function useMonthEndBalance(options) {
  const { toDate } = getMonthRange(options.month);
  const balances = useAccountBalances().data;
  const futureRows = useTransactions({ fromDate: addDays(options.today, 1), toDate }).data;
  return balances && futureRows ? computeMonthEndBalance(options, { balances, futureRows }) : null;
}

export function OutlookBreakdown({ forecast, safeToSpend, options, caption }) {
  const { t } = useTranslation('forecast');
  const formatAmount = useFormatAmount();
  const monthEndBalanceMinor = useMonthEndBalance(options);
  const { baseCurrency } = options;
  const { historyDayCount, recordedDayCount, remainingDayCount } = forecast;

  const netTerm = { label: t('terms.currentNet'), amountMinor: forecast.currentNetMinor };
  const dailySpendMinor = divideRounded(forecast.discretionarySpendMinor, historyDayCount);
  const paceText = t('projection.pace', {
    amount: formatAmount(dailySpendMinor, baseCurrency),
    count: remainingDayCount,
  });
  const historyText =
    recordedDayCount < historyDayCount
      ? t('projection.shortHistory', { count: recordedDayCount, historyDayCount })
      : t('projection.history', { historyDayCount });

  return (
    <>
      <SumTable
        currency={baseCurrency}
        terms={[
          netTerm,
          { label: t('terms.scheduledIncome'), amountMinor: forecast.scheduledIncomeMinor },
          { label: t('terms.scheduledBills'), amountMinor: 0 - forecast.scheduledExpenseMinor },
          { label: t('terms.goals'), amountMinor: 0 - safeToSpend.goalNeedMinor },
        ]}
        total={{
          label: t('safeToSpend.title'),
          description: caption,
          amountMinor: safeToSpend.totalMinor,
        }}
      />
      <SumTable
        currency={baseCurrency}
        terms={[
          netTerm,
          { label: t('terms.scheduledNet'), amountMinor: forecast.scheduledNetMinor },
          {
            label: t('terms.projectedSpend'),
            description: `${paceText} ${historyText}`,
            amountMinor: 0 - forecast.projectedSpendMinor,
          },
        ]}
        total={{ label: t('projection.title'), amountMinor: forecast.forecastMinor }}
      />
      {monthEndBalanceMinor !== null && (
        <SumTable
          currency={baseCurrency}
          terms={[]}
          total={{
            label: t('projection.balance'),
            description: t('projection.balanceHint'),
            amountMinor: monthEndBalanceMinor,
          }}
        />
      )}
      {safeToSpend.missingRateCount > 0 && (
        <Notice
          tone="warning"
          message={t('breakdown.missingRates', { count: safeToSpend.missingRateCount })}
        />
      )}
    </>
  );
}
