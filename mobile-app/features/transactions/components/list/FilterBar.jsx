import {
  canReadAccount,
  getMonth,
  listMonths,
  shiftMonth,
  TRANSACTION_INPUT_TYPES,
  UNCATEGORIZED_ID,
} from '@kinpurse/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Chip, ChipRow, OptionSheet } from '../../../../components';
import { useFormatDate, useLocale } from '../../../../hooks';
import { capitalizeText } from '../../../../i18n';
import { useDocuments, useFirstTransactionDate, useSession, useToday } from '../../../../services';
import { ACCOUNT_TYPE_ICONS } from '../../constants/accountTypeIcons';
import { useCategoryOptions } from '../../hooks/useCategoryOptions';

function useMonthOptions(selectedMonth) {
  const formatDate = useFormatDate();
  const today = useToday();
  const firstDate = useFirstTransactionDate().data ?? today;
  const bounds = [
    getMonth(firstDate),
    getMonth(today),
    shiftMonth(getMonth(today), 1),
    selectedMonth,
  ]
    .filter(Boolean)
    .sort();
  return listMonths(bounds[0], bounds.at(-1))
    .reverse()
    .map((month) => ({ value: month, label: capitalizeText(formatDate(month, 'monthYear')) }));
}

/** Returns the options of each filter, by the name of its route parameter. */
function useFilterOptions(selectedMonth) {
  const { t } = useTranslation('transactions');
  const { userId } = useSession();
  const memberships = useDocuments('memberships');
  const collator = new Intl.Collator(useLocale());
  const categories = [...useDocuments('categories')].sort((left, right) =>
    collator.compare(left.name, right.name),
  );
  return {
    month: useMonthOptions(selectedMonth),
    accountId: useDocuments('accounts')
      .filter((account) => canReadAccount(account, userId))
      .map(({ id, name, type }) => ({ value: id, label: name, icon: ACCOUNT_TYPE_ICONS[type] })),
    categoryId: useCategoryOptions(categories, UNCATEGORIZED_ID),
    memberId: (memberships.length > 1 ? memberships : []).map(({ id, displayName }) => ({
      value: id,
      label: displayName,
      leading: <Avatar name={displayName} size={32} />,
    })),
    type: [...TRANSACTION_INPUT_TYPES, 'adjustment'].map((type) => ({
      value: type,
      label: t(`types.${type}`),
    })),
    tagId: useDocuments('tags').map(({ id, name }) => ({ value: id, label: name })),
  };
}

/** One chip for each route parameter in the props. Active ones come first, to stay in view. */
export const FilterBar = memo(function FilterBar({ onChange, ...selection }) {
  const optionsByName = useFilterOptions(selection.month);
  const names = Object.keys(optionsByName);
  const activeNames = names.filter((name) => selection[name]);
  const inactiveNames = names.filter((name) => !selection[name] && optionsByName[name].length > 0);
  const scrollRef = useRef(null);

  function changeSelection(name, value) {
    onChange({ [name]: value });
    scrollRef.current?.scrollTo({ x: 0 });
  }

  return (
    <ChipRow ref={scrollRef}>
      {[...activeNames, ...inactiveNames].map((name) => (
        <FilterChip
          key={name}
          name={name}
          options={optionsByName[name]}
          value={selection[name] || undefined}
          onChange={(value) => changeSelection(name, value)}
        />
      ))}
    </ChipRow>
  );
});

function FilterChip({ name, options, value, onChange }) {
  const { t } = useTranslation('transactions');
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`filters.${name}.title`);
  const allOptions = [{ value: undefined, label: t(`filters.${name}.all`) }, ...options];
  const selectedLabel = allOptions.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        role="button"
        aria-label={`${title}: ${selectedLabel}`}
        label={value ? selectedLabel : title}
        isSelected={Boolean(value)}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={allOptions}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
