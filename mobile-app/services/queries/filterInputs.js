import { getLocale } from '../../i18n';

/** Lists the collections whose documents decide what `filter` matches. */
export function listFilterCollections({ searchText, categoryIds }) {
  if (searchText) return ['categories', 'tags', 'accounts'];
  return categoryIds?.length > 0 ? ['categories'] : [];
}

/** Adds the locale in which an amount in `searchText` is written. */
export const localizeFilter = (filter) => ({ ...filter, locale: getLocale() });
