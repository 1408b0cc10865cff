import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { AppText } from './AppText';

/** A short status label. `icon` is a lucide component. */
export function Badge({ label, icon: Icon, tone = 'secondary', style, ...viewProps }) {
  const { color, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }, style]} {...viewProps}>
      {Icon && <Icon size={12} color={color} strokeWidth={2.5} />}
      <AppText variant="captionStrong" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
