import {
  CATEGORY_COLORS,
  foldText,
  groupItems,
  LIMITS,
  listDefaultCategories,
  SUPPORTED_LANGUAGES,
} from '@kinpurse/domain';

import { sumSignedAmounts } from '../aggregates.js';
import { isKeyword } from '../parser/values/keywordText.js';
import { getCreatedDocumentId, hashParts } from './fingerprints.js';
import { truncateText } from './truncateText.js';

const CATEGORY_KINDS_BY_ROW_KIND = { expense: 'expense', refund: 'expense', income: 'income' };

const toCategoryName = ({ categoryName }) => truncateText(categoryName, LIMITS.nameLength);

/** Returns a lookup by name. A default category also matches its name in the other languages. */
function createNameLookup(categories) {
  const translations = SUPPORTED_LANGUAGES.flatMap((language) => listDefaultCategories(language));
  const entries = [
    ...categories.map((category) => ({ name: category.name, category })),
    ...translations.flatMap(({ name, defaultKey }) =>
      categories
        .filter((item) => item.defaultKey === defaultKey)
        .map((category) => ({ name, category })),
    ),
  ];
  const entriesByName = groupItems(entries, ({ name }) => foldText(name));
  return (name, kind) =>
    entriesByName.get(foldText(name))?.find(({ category }) => category.kind === kind)?.category;
}

/** Splits the uses of one name by kind. Money coming back into a spending category is a refund. */
function splitUsesByKind(uses, findByName) {
  const name = toCategoryName(uses[0].part);
  const holdsRefunds =
    !findByName(name, 'income') &&
    (findByName(name, 'expense') || sumSignedAmounts(uses.map(({ part }) => part)) <= 0);
  const getKind = ({ part, rowKind }) =>
    CATEGORY_KINDS_BY_ROW_KIND[rowKind] ??
    (part.signedAmountMinor < 0 || holdsRefunds ? 'expense' : 'income');
  return [...groupItems(uses, getKind)].map(([kind, kindUses]) => ({
    key: hashParts(foldText(name), kind),
    name,
    kind,
    canCreate: !findByName(name, kind),
    parts: kindUses.map(({ part }) => part),
  }));
}

function listSources(rows, findByName) {
  const uses = rows
    .flatMap((row) => (row.splits ?? [row]).map((part) => ({ part, rowKind: row.kind })))
    .filter(({ part }) => part.categoryName);
  return [...groupItems(uses, ({ part }) => foldText(toCategoryName(part))).values()]
    .flatMap((nameUses) => splitUsesByKind(nameUses, findByName))
    .filter(({ name }) => !isKeyword('uncategorized', name))
    .sort((first, second) => second.parts.length - first.parts.length);
}

/**
 * Pairs each category name of the file with a household `category`, or null for none. `parts` are
 * the rows and splits that use it. Past the category limit, the rarest names get no category.
 */
export function resolveCategoryTargets(rows, categoryChoices, state) {
  const { categories } = state;
  const findByName = createNameLookup(categories);
  let categoryCount = categories.length;

  function createCategory({ key, name, kind }) {
    if (categoryCount >= LIMITS.categories) return null;
    categoryCount += 1;
    const color = CATEGORY_COLORS[categoryCount % CATEGORY_COLORS.length];
    return {
      id: getCreatedDocumentId(state, key),
      name,
      kind,
      color,
      icon: 'tag',
      defaultKey: null,
    };
  }

  return listSources(rows, findByName).map((source) => {
    const { action, categoryId } = categoryChoices[source.key] ?? {};
    const storedCategory =
      action !== 'skip' &&
      (categories.find(({ id }) => id === categoryId) ?? findByName(source.name, source.kind));
    if (storedCategory) {
      return {
        ...source,
        category: storedCategory,
        choice: { action: 'match', categoryId: storedCategory.id },
      };
    }
    const category = action === 'skip' ? null : createCategory(source);
    return { ...source, category, choice: { action: category ? 'create' : 'skip' } };
  });
}
