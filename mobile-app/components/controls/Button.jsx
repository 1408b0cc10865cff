import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { AppText } from '../display/AppText';
import { Touchable } from './Touchable';

const VARIANT_COLOR_NAMES = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primaryText' },
  outline: { background: 'card', foreground: 'text', border: 'inputBorder' },
  text: { foreground: 'primaryText' },
  danger: { background: 'expense', foreground: 'onPrimary' },
  dangerText: { foreground: 'expense' },
};

/**
 * @param props.variant primary, secondary, outline, text, danger or dangerText.
 * @param props.size 'regular' or 'small'.
 * @param props.icon A lucide component.
 * @param props.isLoading Shows a spinner and ignores presses.
 */
export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, foreground, border } = VARIANT_COLOR_NAMES[variant];
  const color = colors[foreground];
  return (
    <Touchable
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && Icon && (
        <Icon size={size === 'small' ? 18 : 20} color={color} style={styles.icon} />
      )}
      <AppText
        variant={size === 'small' ? 'label' : 'bodyStrong'}
        align="center"
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  regular: { minHeight: 52, paddingHorizontal: 20 },
  small: { minHeight: sizes.minTouchTarget, minWidth: sizes.minTouchTarget, paddingHorizontal: 12 },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
