import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Keyboard } from 'react-native';

import { useTheme } from '../../hooks';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { useFieldStyles } from './FieldFrame';

/** The box of a field whose value is chosen in a picker. Its accessible name is "label: text". */
export function PickerTrigger({
  label,
  text,
  placeholder,
  leading,
  icon: Icon = ChevronDown,
  isInvalid,
  disabled,
  onPress,
  style,
  testID,
}) {
  const styles = useFieldStyles();
  const { colors } = useTheme();

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      feedback="opacity"
      aria-label={`${label}: ${text ?? placeholder}`}
      disabled={disabled}
      testID={testID}
      style={[styles.box, isInvalid && styles.invalid, disabled && styles.disabled, style]}
      onPress={handlePress}
    >
      {leading}
      <AppText tone={text ? 'default' : 'muted'} numberOfLines={1} style={styles.value}>
        {text ?? placeholder}
      </AppText>
      <Icon size={18} color={colors.textMuted} />
    </Touchable>
  );
}
