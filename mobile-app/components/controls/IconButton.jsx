import { StyleSheet } from 'react-native';

import { radii, sizes } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { Touchable } from './Touchable';

/**
 * @param props.icon A lucide component.
 * @param props.label The accessible name.
 * @param props.variant 'plain', 'tinted' (the tone's tint) or 'filled' (the primary colour).
 */
export function IconButton({
  icon: Icon,
  label,
  tone = 'default',
  variant = 'plain',
  iconSize = 22,
  disabled = false,
  style,
  children,
  ...touchableProps
}) {
  const { colors, tones } = useTheme();
  const backgroundColor = { tinted: tones[tone].tint, filled: colors.primary }[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, { backgroundColor }, disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon size={iconSize} color={variant === 'filled' ? colors.onPrimary : tones[tone].color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.minTouchTarget,
    height: sizes.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.35 },
});
