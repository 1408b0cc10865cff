import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { MAX_FONT_SIZE_MULTIPLIER } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { FieldFrame, useFieldStyles } from './FieldFrame';

/**
 * A labelled TextInput; other props go to the input. `onChange` receives the text.
 * @param props.isLabelHidden Keeps `label` as the accessible name only.
 * @param props.leading, props.trailing Elements inside the box, around the input.
 */
export function TextField({
  label,
  isLabelHidden = false,
  value,
  onChange,
  onFocus,
  onBlur,
  error,
  hint,
  leading,
  trailing,
  disabled = false,
  style,
  boxStyle,
  inputStyle,
  ...inputProps
}) {
  const styles = useFieldStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame label={isLabelHidden ? null : label} error={error} hint={hint} style={style}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error && styles.invalid,
          disabled && styles.disabled,
          boxStyle,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-disabled={disabled}
          readOnly={disabled}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          cursorColor={colors.primary}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
