import { View } from 'react-native';

import { AmountText, AppText, Divider, Stack } from '../../../components';
import { createThemedStyles } from '../../../hooks';

/** Signed `terms` above their `total`. Each is `{ label, description?, amountMinor }`. */
export function SumTable({ terms, total, currency }) {
  const styles = useStyles();
  return (
    <Stack gap={12} style={styles.table}>
      {terms.map((term) => (
        <SumLine key={term.label} {...term} currency={currency} />
      ))}
      {terms.length > 0 && <Divider />}
      <SumLine {...total} currency={currency} isTotal />
    </Stack>
  );
}

function SumLine({ label, description, amountMinor, currency, isTotal = false }) {
  const styles = useStyles();
  return (
    <View accessible>
      <View style={styles.line}>
        <AppText variant={isTotal ? 'bodyStrong' : 'bodySmall'} style={styles.label}>
          {label}
        </AppText>
        <AmountText
          amountMinor={amountMinor}
          currency={currency}
          variant={isTotal ? 'bodyStrong' : 'bodySmall'}
          tone={isTotal ? 'primary' : 'auto'}
          showSign={!isTotal}
        />
      </View>
      {description && (
        <AppText variant="caption" tone="muted">
          {description}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  table: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.input },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
}));
