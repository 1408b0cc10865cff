import { foldText } from '@kinpurse/domain';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { EmptyState } from '../feedback/EmptyState';
import { ListRow } from '../layout/ListRow';
import { Sheet } from '../overlays/Sheet';
import { SearchField } from './SearchField';

const MAX_UNSEARCHED_OPTION_COUNT = 12;

/**
 * A sheet of radio options that closes on a choice. A long list gets a search field.
 * @param {{ value, label: string, description?: string, icon?, leading? }[]} props.options
 */
export function OptionSheet({ isOpen, onClose, title, options, value, onChange }) {
  const { colors } = useTheme();
  const isSearchable = options.length > MAX_UNSEARCHED_OPTION_COUNT;

  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  const renderOption = (option) => (
    <ListRow
      key={String(option.value)}
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      leading={option.leading}
      showChevron={false}
      trailing={option.value === value && <Check size={20} color={colors.primaryText} />}
      onPress={() => selectOption(option)}
    />
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} scroll={!isSearchable}>
      {isSearchable ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <View role="radiogroup" style={styles.shortList}>
          {options.map(renderOption)}
        </View>
      )}
    </Sheet>
  );
}

function SearchableOptions({ options, renderOption }) {
  const { t } = useTranslation('common');
  const [searchText, setSearchText] = useState('');
  const query = foldText(searchText.trim());
  const matches = options.filter(({ label, description = '' }) =>
    foldText(`${label} ${description}`).includes(query),
  );
  return (
    <>
      <SearchField
        label={t('actions.search')}
        value={searchText}
        onChange={setSearchText}
        style={styles.search}
      />
      <FlatList
        role="radiogroup"
        data={matches}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('states.noMatches')}
            message={t('states.noMatchesHint')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  shortList: { marginHorizontal: -spacing.md },
  search: { marginHorizontal: spacing.md, marginTop: spacing.xxs, marginBottom: spacing.sm },
});
