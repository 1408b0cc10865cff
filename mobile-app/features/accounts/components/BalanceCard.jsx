import { AmountText, AppText, Card, Skeleton, Stack } from '../../../components';
import { typography } from '../../../constants/theme';

/** A screen's headline balance. `amountMinor` is undefined while it loads. */
export function BalanceCard({ label, amountMinor, currency, caption }) {
  return (
    <Card tone="primary" testID="balance-card">
      <Stack gap="xs">
        <AppText variant="label" tone="secondary">
          {label}
        </AppText>
        {amountMinor === undefined ? (
          <Skeleton width={180} height={typography.display.lineHeight} />
        ) : (
          <AmountText variant="display" amountMinor={amountMinor} currency={currency} shrinkToFit />
        )}
        {Boolean(caption) && (
          <AppText variant="bodySmall" tone="secondary">
            {caption}
          </AppText>
        )}
      </Stack>
    </Card>
  );
}
