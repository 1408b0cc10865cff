import { useState } from 'react';
import { View } from 'react-native';

import { SYSTEM_FONT_FAMILY } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { useFieldStyles } from './FieldFrame';

// Without a maximum, the browser accepts six-digit years.
const LAST_DATE = '9999-12-31';

/** The browser's date input. An incomplete date is not reported, and reverts on blur. */
export function DateInput({ label, value, onChange, minDate, maxDate, isInvalid, disabled }) {
  const styles = useFieldStyles();
  const { colors, isDark, typography } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isIncomplete, setIsIncomplete] = useState(false);

  function handleChange({ target }) {
    setIsIncomplete(target.value === '');
    if (target.value !== '') onChange(target.value);
  }

  function handleBlur() {
    setIsFocused(false);
    setIsIncomplete(false);
  }

  return (
    <View
      style={[
        styles.box,
        styles.value,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        disabled && styles.disabled,
      ]}
    >
      <input
        type="date"
        aria-label={label}
        aria-invalid={isInvalid}
        value={isIncomplete ? '' : (value ?? '')}
        min={minDate}
        max={maxDate ?? LAST_DATE}
        disabled={disabled}
        onChange={handleChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={{
          flex: 1,
          alignSelf: 'stretch',
          minWidth: 0,
          padding: 0,
          border: 'none',
          outline: 'none',
          background: 'none',
          color: value ? colors.text : colors.textMuted,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: SYSTEM_FONT_FAMILY,
          fontSize: typography.body.fontSize,
        }}
      />
    </View>
  );
}
