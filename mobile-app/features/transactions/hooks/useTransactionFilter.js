import { getMonthRange, monthSchema } from '@kinpurse/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import * as v from 'valibot';

import { useStableCallback } from '../../../hooks';

const toList = (value) => (value ? [value] : undefined);

/**
 * Builds the list's `filter` from the search text and from `selection`, the route parameters. Those
 * are the only filter state, so a link from another screen can set them.
 */
export function useTransactionFilter() {
  const {
    month: monthParam,
    type,
    accountId,
    categoryId,
    tagId,
    memberId,
  } = useLocalSearchParams();
  const month = v.is(monthSchema, monthParam) ? monthParam : undefined;
  const selection = { month, type, accountId, categoryId, tagId, memberId };
  const selectionKey = JSON.stringify(selection);
  const [search, setSearch] = useState({ searchText: '', selectionKey });
  const setSearchText = (searchText) => setSearch({ searchText, selectionKey });
  // A link replaces the whole filter, so an earlier search must not narrow its rows.
  if (search.selectionKey !== selectionKey) setSearchText('');
  const { searchText } = search;
  const query = searchText.trim();

  const filter = useMemo(
    () => ({
      ...(month && getMonthRange(month)),
      types: toList(type),
      accountIds: toList(accountId),
      categoryIds: toList(categoryId),
      tagIds: toList(tagId),
      memberIds: toList(memberId),
      searchText: query || undefined,
    }),
    [accountId, categoryId, memberId, month, query, tagId, type],
  );

  const changeSelection = useStableCallback((changes) => {
    setSearch({ searchText, selectionKey: JSON.stringify({ ...selection, ...changes }) });
    router.setParams(changes);
  });

  const clearFilter = useStableCallback(() => {
    setSearchText('');
    router.setParams(Object.fromEntries(Object.keys(selection).map((name) => [name, undefined])));
  });

  return { filter, selection, changeSelection, searchText, setSearchText, clearFilter };
}
