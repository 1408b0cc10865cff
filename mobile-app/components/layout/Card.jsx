import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, useTheme } from '../../hooks';
import { Touchable } from '../controls/Touchable';

/**
 * A rounded surface; a button when it has `onPress`.
 * @param props.variant 'default' (padded, with a gap between children), 'list' (for ListRows, no
 *   horizontal padding) or 'gradient' (violet; give its text tone="onGradient").
 * @param props.tone Fills the card with that tone's tint.
 */
export function Card({ variant = 'default', tone, onPress, style, children, ...viewProps }) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, styles[variant], tone && { backgroundColor: tones[tone].tint }, style]}
      {...(onPress && { onPress, feedback: 'opacity' })}
      {...viewProps}
    >
      {variant === 'gradient' && (
        <LinearGradient colors={colors.gradient} start={[0, 0]} end={[1, 1]} style={styles.fill} />
      )}
      {children}
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.sm,
  },
  default: { padding: spacing.md, gap: 12 },
  list: { paddingVertical: 6, overflow: 'hidden' },
  gradient: {
    // Without a stacking context, Fabric draws the fill behind the card's background.
    isolation: 'isolate',
    padding: 20,
    gap: 12,
    borderWidth: 0,
    backgroundColor: colors.gradient[0],
    boxShadow: shadows.lg,
  },
  fill: { ...StyleSheet.absoluteFillObject, zIndex: -1, borderRadius: radii.card },
}));
