import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { AmountText, AppText, Card, Notice, Row, Skeleton, Stack } from '../../../components';
import { createThemedStyles, getErrorMessage, useTheme } from '../../../hooks';
import { useWorkspace } from '../../../services';

const CARD_HEIGHT = 192;

/**
 * One large amount in the base currency, with a sentence and a secondary figure below it.
 * @param [props.detail] `{ icon, label, amountMinor }`
 */
export function HeadlineCard({ label, amountMinor, caption, detail, ...cardProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { baseCurrency } = useWorkspace();
  return (
    <Card variant="gradient" style={styles.card} testID="outlook-card" {...cardProps}>
      <Stack gap="xxs">
        <Row>
          <AppText variant="label" style={[styles.mutedText, styles.label]}>
            {label}
          </AppText>
          {cardProps.onPress && <ChevronRight size={18} color={colors.onGradientMuted} />}
        </Row>
        <AmountText
          amountMinor={amountMinor}
          currency={baseCurrency}
          variant="display"
          tone="onGradient"
          shrinkToFit
        />
        <AppText variant="bodySmall" style={styles.mutedText}>
          {caption}
        </AppText>
      </Stack>
      {detail && (
        <Row wrap gap="xs" justify="space-between" style={styles.detail}>
          <Row style={styles.detailLabel}>
            <detail.icon size={18} color={colors.onGradientMuted} />
            <AppText variant="bodySmall" style={[styles.mutedText, styles.label]}>
              {detail.label}
            </AppText>
          </Row>
          <AmountText
            amountMinor={detail.amountMinor}
            currency={baseCurrency}
            tone="onGradient"
            showSign
          />
        </Row>
      )}
    </Card>
  );
}

/** Replaces a HeadlineCard whose `query` has no data. */
export function HeadlineFallback({ query: { error, retry } }) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  if (error) {
    return (
      <Notice
        tone="expense"
        title={t('states.errorTitle')}
        message={getErrorMessage(error)}
        action={{ label: t('actions.retry'), onPress: retry }}
      />
    );
  }
  // The gradient stays while another month loads, so switching months does not flash.
  return (
    <Card
      variant="gradient"
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={styles.card}
    >
      <Stack gap={12}>
        <Skeleton width="30%" height={14} style={styles.skeleton} />
        <Skeleton width="60%" height={36} style={styles.skeleton} />
      </Stack>
      <Skeleton height={46} style={styles.skeleton} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  card: { minHeight: CARD_HEIGHT, justifyContent: 'space-between' },
  label: { flex: 1 },
  skeleton: { backgroundColor: colors.gradientOverlay },
  mutedText: { color: colors.onGradientMuted },
  detail: {
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radii.control,
    backgroundColor: colors.gradientOverlay,
  },
  detailLabel: { flexGrow: 1, flexBasis: 110 },
}));
