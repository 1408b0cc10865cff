import { ActivityIndicator } from 'react-native';

import { AppText, Row } from '../../../../components';
import { createThemedStyles, useMaskNumerals, useTheme } from '../../../../hooks';

export function RequestBubble({ text }) {
  const styles = useStyles();
  const maskNumerals = useMaskNumerals();
  return (
    <Row style={[styles.bubble, styles.request]}>
      <AppText selectable tone="onGradient" style={styles.text}>
        {maskNumerals(text)}
      </AppText>
    </Row>
  );
}

export function ReplyBubble({ text, isLoading = false }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row style={[styles.bubble, styles.reply]}>
      {isLoading && <ActivityIndicator aria-hidden color={colors.primaryText} />}
      <AppText style={styles.text}>{text}</AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bubble: { maxWidth: '80%', paddingHorizontal: spacing.md, paddingVertical: 10, borderRadius: 20 },
  request: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 6,
    backgroundColor: colors.gradient[0],
  },
  reply: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 6,
    backgroundColor: colors.primaryTint,
  },
  text: { flexShrink: 1 },
}));
