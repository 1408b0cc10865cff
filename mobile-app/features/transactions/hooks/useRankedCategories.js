import { rankCategories } from '@kinpurse/domain';
import { useMemo, useState } from 'react';

import {
  useDocuments,
  useIsCollectionLoaded,
  useReplicaQuery,
  useSession,
} from '../../../services';

// Scheduled and imported rows are left out, because nobody picks their category in the form.
const USE_COUNTS_SQL = `
  SELECT json_group_object(categoryId, useCount) FROM (
    SELECT categoryId, count(*) AS useCount
    FROM (SELECT categoryId, createdBy, source FROM transactions ORDER BY date DESC LIMIT 1000)
    WHERE categoryId IS NOT NULL AND createdBy = ? AND source NOT IN ('schedule', 'import')
    GROUP BY categoryId)`;

/** Returns the first result only, so that categories never move while the form is open. */
function useInitialUseCounts() {
  const { userId } = useSession();
  const isDownloaded = useIsCollectionLoaded('transactions');
  const { data, error } = useReplicaQuery('categoryUseCounts', (database) =>
    database.selectJson(USE_COUNTS_SQL, [userId]),
  );
  const [useCounts, setUseCounts] = useState(data);
  if (!useCounts && (data || error || !isDownloaded)) setUseCounts(data ?? {});
  return useCounts;
}

/**
 * Lists the categories of `kind`, with those that the user has lately picked most often first.
 * Returns `undefined` until that order is known.
 */
export function useRankedCategories(kind) {
  const categories = useDocuments('categories');
  const useCounts = useInitialUseCounts();
  return useMemo(() => {
    const categoriesOfKind = categories.filter((category) => category.kind === kind);
    return useCounts && rankCategories(categoriesOfKind, useCounts);
  }, [categories, kind, useCounts]);
}
