import { addDays, CHARGE_HISTORY_DAY_COUNT, findChargePatterns } from '@kinpurse/domain';
import { useMemo } from 'react';

import {
  useDocumentMap,
  useDocuments,
  useIsCollectionLoaded,
  useReplicaQuery,
  useToday,
} from '../../../services';

// A note with more rows than this repeats more often than weekly, so its rows are not loaded.
const MAX_SERIES_LENGTH = Math.ceil(CHARGE_HISTORY_DAY_COUNT / 6);

const CANDIDATE_CHARGES_SQL = `
  SELECT json_group_array(json_object(
    'id', id, 'type', type, 'accountId', accountId, 'date', date, 'amountMinor', amountMinor,
    'currency', currency, 'categoryId', categoryId, 'note', note, 'scheduleId', scheduleId,
    'createdBy', createdBy))
  FROM (
    SELECT *, count(*) OVER (PARTITION BY accountId, searchText, scheduleId) AS seriesLength
    FROM transactions
    WHERE date BETWEEN ? AND ? AND type = 'expense' AND NOT isRefund)
  WHERE seriesLength <= ${MAX_SERIES_LENGTH}`;

/** Queries `findChargePatterns` over the recent expenses of the active accounts. */
export function useChargePatterns({ memberId }) {
  const today = useToday();
  const accounts = useDocumentMap('accounts');
  const schedules = useDocuments('schedules');
  const areSchedulesLoaded = useIsCollectionLoaded('schedules');
  const fromDate = addDays(today, -CHARGE_HISTORY_DAY_COUNT);
  const query = useReplicaQuery(
    'candidateCharges',
    (database) => database.selectJson(CANDIDATE_CHARGES_SQL, [fromDate, today]),
    { fromDate, toDate: today },
  );

  const data = useMemo(() => {
    if (!query.data || !areSchedulesLoaded) return undefined;
    const charges = query.data.filter(
      ({ accountId, createdBy }) =>
        !accounts.get(accountId)?.archived && (!memberId || createdBy === memberId),
    );
    return findChargePatterns(charges, { schedules, today });
  }, [accounts, areSchedulesLoaded, memberId, query.data, schedules, today]);

  return { ...query, data };
}
