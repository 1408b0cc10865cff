import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';

import { AppText, Row } from '../../../../components';
import { createThemedStyles, useMaskNumerals, useTheme } from '../../../../hooks';

/** The typed request or the transcript that `draft` came from. */
export function RequestQuote({ draft, lineCount }) {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const maskNumerals = useMaskNumerals();
  const { colors } = useTheme();
  const text = maskNumerals(draft.requestText ?? '');
  const Icon = draft.source === 'voice' ? Mic : MessageSquareText;
  if (!text) return null;
  return (
    <Row align="flex-start" style={styles.quote}>
      <Icon size={16} color={colors.textSecondary} style={styles.icon} />
      <AppText variant="bodySmall" tone="secondary" numberOfLines={lineCount} style={styles.text}>
        {t('drafts.quote', { text })}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  quote: {
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.input,
  },
  icon: { flexShrink: 0, marginTop: 2 },
  text: { flex: 1 },
}));
