import { rankCategories } from '@kinpurse/domain';
import { useMemo } from 'react';

import { useDocuments, useReplicaQuery, useSession } from '../../../services';

// Scheduled and imported rows are left out, because nobody picks their category in the form.
const USE_COUNTS_SQL = `
  SELECT json_group_object(categoryId, useCount) FROM (
    SELECT categoryId, count(*) AS useCount
    FROM (SELECT categoryId, createdBy, source FROM transactions ORDER BY date DESC LIMIT 1000)
    WHERE categoryId IS NOT NULL AND createdBy = ? AND source NOT IN ('schedule', 'import')
    GROUP BY categoryId)`;

/** Lists the categories of `kind`, with those that the user has lately picked most often first. */
export function useRankedCategories(kind) {
  const { userId } = useSession();
  const categories = useDocuments('categories');
  const { data: useCounts } = useReplicaQuery('categoryUseCounts', (database) =>
    database.selectJson(USE_COUNTS_SQL, [userId]),
  );
  return useMemo(
    () =>
      rankCategories(
        categories.filter((category) => category.kind === kind),
        useCounts,
      ),
    [categories, kind, useCounts],
  );
}
