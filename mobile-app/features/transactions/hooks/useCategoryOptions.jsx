import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '../../../components';

/** Returns OptionSheet options for `categories`, then Uncategorized with `uncategorizedValue`. */
export function useCategoryOptions(categories, uncategorizedValue = null) {
  const { t } = useTranslation('common');
  return [...categories, null].map((category) => ({
    value: category?.id ?? uncategorizedValue,
    label: category?.name ?? t('uncategorized'),
    leading: <CategoryIcon category={category} size={32} />,
  }));
}
