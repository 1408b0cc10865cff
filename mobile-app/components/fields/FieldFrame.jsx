import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { createThemedStyles } from '../../hooks';
import { AppText } from '../display/AppText';

/** The label above a form control, and its `error` or `hint` below. All three are translated text. */
export function FieldFrame({ label, error, hint, style, children }) {
  const styles = useFieldStyles();

  // Only a browser announces the alert role.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={[styles.frame, style]}>
      {Boolean(label) && (
        <AppText variant="label" tone="secondary">
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error) && (
        <AppText role="alert" aria-live="polite" variant="bodySmall" tone="expense">
          {error}
        </AppText>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export const useFieldStyles = createThemedStyles(({ colors, radii, spacing, typography }) => ({
  frame: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.expense, boxShadow: `0 0 0 1px ${colors.expense}` },
  disabled: { opacity: 0.6 },
  value: { flex: 1 },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The surrounding box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: 14, textAlignVertical: 'top' },
}));
