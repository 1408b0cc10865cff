import { getMonthRange } from '@kinpurse/domain';

import { useReplicaQuery, useTransactions } from '../../../services';

const POSTED_IDS_SQL = `
  SELECT json_group_array(id) FROM transactions
  WHERE date BETWEEN ? AND ? AND scheduleId IS NOT NULL AND fromAccountId IS NULL`;

/** Lists the transactions in `month` that schedules posted, newest first. Empty while loading. */
export function usePostedRows(month) {
  const range = getMonthRange(month);
  const { data: ids = [] } = useReplicaQuery(
    ['postedIds', month],
    (database) => database.selectJson(POSTED_IDS_SQL, [range.fromDate, range.toDate]),
    range,
  );
  return useTransactions({ ...range, ids }).data ?? [];
}
