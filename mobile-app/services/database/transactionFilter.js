import { foldText, getTransferRowIds, parseAmount, UNCATEGORIZED_ID } from '@kinpurse/domain';

import { selectDocuments } from './selectors';

const joinConditions = (operator, conditions) =>
  `(${conditions.filter(Boolean).join(` ${operator} `) || 'TRUE'})`;

function createConditionBuilder(state) {
  const params = [];
  const bind = (value) => `?${params.push(value)}`;
  const bindList = (values) => `(SELECT value FROM json_each(${bind(JSON.stringify(values))}))`;
  const matchList = (column, values) => values?.length > 0 && `${column} IN ${bindList(values)}`;

  const matchTags = (tagIds) =>
    tagIds?.length > 0 &&
    `(tagIds <> '[]' AND EXISTS (SELECT 1 FROM json_each(tagIds) AS tag WHERE ${matchList('tag.value', tagIds)}))`;

  function matchCategories(categoryIds) {
    if (!categoryIds?.length) return false;
    const knownIds = selectDocuments(state, 'categories').map(({ id }) => id);
    const matchPart = (column) =>
      joinConditions('OR', [
        matchList(column, categoryIds),
        categoryIds.includes(UNCATEGORIZED_ID) &&
          `coalesce(${column}, '') NOT IN ${bindList(knownIds)}`,
      ]);
    return `(iif(splits IS NULL, ${matchPart('categoryId')},
      EXISTS (SELECT 1 FROM json_each(splits) AS part WHERE ${matchPart("part.value ->> 'categoryId'")}))
      AND type IN ('expense', 'income'))`;
  }

  function matchAmountText(text, locale) {
    const currencies = new Set(selectDocuments(state, 'accounts').map(({ currency }) => currency));
    return [...currencies].map((currency) => {
      const { amountMinor } = parseAmount(text, { currency, locale });
      return (
        amountMinor && `(abs(amountMinor) = ${bind(amountMinor)} AND currency = ${bind(currency)})`
      );
    });
  }

  function matchSearchTerm(term, locale) {
    const listMatchingIds = (collectionName) =>
      selectDocuments(state, collectionName)
        .filter(({ name }) => foldText(name).includes(term))
        .map(({ id }) => id);
    return joinConditions('OR', [
      `instr(searchText, ${bind(term)})`,
      matchCategories(listMatchingIds('categories')),
      matchTags(listMatchingIds('tags')),
      matchList('accountId', listMatchingIds('accounts')),
      ...matchAmountText(term, locale),
    ]);
  }

  return { params, bind, bindList, matchList, matchTags, matchCategories, matchSearchTerm };
}

/**
 * Compiles `filter` to `{ condition, params }` over the `transactions` view. An empty list does
 * not restrict, except `ids`. Each word of `searchText` must match a note, a category, tag or
 * account name, or an amount as written in `locale`.
 */
export function compileTransactionFilter(filter, state) {
  const { params, bind, bindList, matchList, matchTags, matchCategories, matchSearchTerm } =
    createConditionBuilder(state);
  const searchTerms = foldText(filter.searchText ?? '').match(/\S+/g) ?? [];

  const condition = joinConditions('AND', [
    filter.ids && `id IN ${bindList(filter.ids)}`,
    filter.transferId && matchList('id', getTransferRowIds(filter.transferId)),
    filter.fromDate && `date >= ${bind(filter.fromDate)}`,
    filter.toDate && `date <= ${bind(filter.toDate)}`,
    matchList('accountId', filter.accountIds),
    matchList('createdBy', filter.memberIds),
    matchList('type', filter.types),
    filter.amountMinor != null && `amountMinor = ${bind(filter.amountMinor)}`,
    filter.hasCheckoutId && 'checkoutId IS NOT NULL',
    filter.importId && `importId = ${bind(filter.importId)}`,
    matchCategories(filter.categoryIds),
    matchTags(filter.tagIds),
    ...searchTerms.map((term) => matchSearchTerm(term, filter.locale)),
  ]);
  if (!filter.mergeTransfers) return { condition, params };

  // An incoming row is hidden only if its outgoing row is readable and matches too. Inside the
  // subquery, the unqualified columns of `condition` refer to `outgoing`.
  return {
    condition: `${condition} AND (fromAccountId IS NULL OR NOT EXISTS (
      SELECT 1 FROM transactions AS outgoing
      WHERE id = transactions.transferId AND accountId = transactions.fromAccountId AND ${condition}))`,
    params,
  };
}
