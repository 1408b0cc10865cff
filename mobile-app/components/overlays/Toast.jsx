import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast } from '../../context/toastStore';
import { createThemedStyles, useTheme } from '../../hooks';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { getToneIcon } from '../feedback/Notice';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
const THEME_TONES = { success: 'income', error: 'expense', warning: 'warning', info: 'info' };

export function Toast({ toast }) {
  const styles = useStyles();
  const { sizes, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const tone = THEME_TONES[toast.tone];
  const Icon = getToneIcon(tone);

  useEffect(() => {
    const isBrief = toast.tone === 'success' && !toast.action;
    const timer = setTimeout(dismissToast, isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleActionPress() {
    dismissToast();
    toast.action.onPress();
  }

  return (
    <View style={[styles.container, { top: insets.top + sizes.header }]}>
      <View role={toast.tone === 'error' ? 'alert' : 'status'} testID="toast" style={styles.toast}>
        <View style={styles.content}>
          <Icon size={20} color={tones[tone].color} />
          <AppText variant="bodySmall" style={styles.message}>
            {toast.message}
          </AppText>
        </View>
        {toast.action && (
          <Button
            variant="text"
            size="small"
            label={toast.action.label}
            onPress={handleActionPress}
          />
        )}
      </View>
    </View>
  );
}

// Only the action takes presses, so the content below the toast stays usable.
const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth - spacing.xl,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.lg,
    pointerEvents: 'box-none',
  },
  content: { flex: 1, flexDirection: 'row', gap: 10, padding: 14, pointerEvents: 'none' },
  message: { flex: 1, fontWeight: '500' },
}));
