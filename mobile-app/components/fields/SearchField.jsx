import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { IconButton } from '../controls/IconButton';
import { TextField } from './TextField';

/** A TextField with a clear button. `label` is the accessible name and the default placeholder. */
export function SearchField({ label, value, onChange, ...textFieldProps }) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChange={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={styles.box}
      leading={<Search size={18} color={colors.textMuted} />}
      trailing={
        Boolean(value) && (
          <IconButton
            icon={X}
            iconSize={18}
            tone="muted"
            label={t('actions.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({ box: { minHeight: sizes.touchTarget, paddingRight: 2 } });
