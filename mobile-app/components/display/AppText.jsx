import { Platform, StyleSheet, Text } from 'react-native';

import { MAX_FONT_SIZE_MULTIPLIER, typography } from '../../constants/theme';
import { createThemedStyles } from '../../hooks';

/**
 * @param props.variant display, title, heading, subheading, body, bodyStrong, bodySmall, label,
 *   caption or captionStrong.
 * @param props.tone default, secondary, muted, primary, income, expense, warning, info or onGradient.
 * @param props.align 'center' or 'right'.
 */
export function AppText({ variant = 'body', tone = 'default', align, style, ...textProps }) {
  const toneStyles = useToneStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      style={[
        styles[variant],
        toneStyles[tone],
        styles[align],
        textProps.numberOfLines > 0 && styles.truncated,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  // CSS truncation clips overflow, and the accent of an initial Greek capital extends to the left.
  truncated: Platform.select({
    web: { marginLeft: -3, paddingLeft: 3, maxWidth: 'calc(100% + 3px)' },
    default: {},
  }),
});

const useToneStyles = createThemedStyles(({ tones }) =>
  Object.fromEntries(Object.entries(tones).map(([tone, { color }]) => [tone, { color }])),
);
