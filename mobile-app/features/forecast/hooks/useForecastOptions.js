import {
  getForecastRange,
  getMonth,
  getMonthRange,
  selectCountedSummaries,
} from '@kinpurse/domain';
import { useMemo } from 'react';

import {
  useDocuments,
  useFirstTransactionDate,
  useIsCollectionLoaded,
  useReplicaQuery,
  useSession,
  useToday,
  useWorkspace,
} from '../../../services';
import { selectForecastRows } from '../services/selectForecastRows';

function useForecastDocuments(memberId) {
  const { userId } = useSession();
  const { baseCurrency } = useWorkspace();
  const accounts = useDocuments('accounts');
  const schedules = useDocuments('schedules');
  const summaries = useDocuments('accountSummaries');
  const rates = useDocuments('exchangeRates');

  return useMemo(() => {
    const isIncluded = ({ ownerUserId }) => !memberId || ownerUserId === memberId;
    const accountSummaries = selectCountedSummaries(summaries, {
      accounts: accounts.filter(isIncluded),
      baseCurrency,
      userId,
    });
    return {
      baseCurrency,
      rates,
      accounts,
      accountSummaries,
      schedules: schedules.filter(isIncluded),
    };
  }, [accounts, baseCurrency, memberId, rates, schedules, summaries, userId]);
}

/** `data` holds the options of `computeForecast` and `buildForecastLine` for `month`. */
export function useForecastOptions({ month, memberId = null }) {
  const today = useToday();
  const documents = useForecastDocuments(memberId);
  const areDocumentsLoaded = [
    useIsCollectionLoaded('schedules'),
    useIsCollectionLoaded('accountSummaries'),
    useIsCollectionLoaded('exchangeRates'),
  ].every(Boolean);

  const range = month === getMonth(today) ? getForecastRange(today) : getMonthRange(month);
  const filter = {
    ...range,
    memberId,
    baseCurrency: documents.baseCurrency,
    scheduledAmounts: documents.schedules.map(({ template }) => template.amountMinor),
    scheduledNotes: documents.schedules.map(({ template }) => template.note).filter(Boolean),
  };
  const {
    data: transactions,
    error,
    retry,
  } = useReplicaQuery(
    ['forecastRows', filter],
    (database) => selectForecastRows(database, filter),
    range,
  );

  // A row on the range's first day proves a full history, while older rows may still be downloading.
  const hasFullHistory = transactions?.some(({ date }) => date === range.fromDate);
  const storedFirstDate = useFirstTransactionDate().data;
  const firstTransactionDate = hasFullHistory ? range.fromDate : storedFirstDate;

  const data = useMemo(() => {
    if (!transactions || !areDocumentsLoaded || firstTransactionDate === undefined)
      return undefined;
    return { ...documents, today, month, transactions, firstTransactionDate };
  }, [areDocumentsLoaded, documents, firstTransactionDate, month, today, transactions]);
  return { data, error, retry };
}
