import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { AmountText, AppText, Card, Divider, IconCircle, Row, Stack } from '../../../../components';
import { useFormatDate } from '../../../../hooks';

function Total({ label, ...amountProps }) {
  return (
    <Stack gap="xxs" flex={1}>
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
      <AmountText variant="heading" shrinkToFit {...amountProps} />
    </Stack>
  );
}

/** The file's row count, period and totals. Provisional figures wait until every question is answered. */
export function FileSummaryCard({ fileName, preview }) {
  const { t } = useTranslation('imports');
  const formatDate = useFormatDate();
  const { layoutName, format, rowCount, fromDate, toDate, totals, ambiguities } = preview;
  const showsFigures = rowCount > 0 && ambiguities.length === 0;
  return (
    <Card>
      <Row gap={12}>
        <IconCircle icon={FileText} size={48} />
        <Stack gap="xxs" flex={1}>
          <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </AppText>
          <AppText variant="bodySmall" tone="secondary">
            {`${layoutName ?? format.toUpperCase()} · ${t('rowCount', { count: rowCount })}`}
          </AppText>
          {showsFigures && (
            <AppText variant="bodySmall" tone="secondary">
              {[...new Set([fromDate, toDate])]
                .map((date) => formatDate(date, 'medium'))
                .join(' – ')}
            </AppText>
          )}
        </Stack>
      </Row>
      {showsFigures && <Divider />}
      {showsFigures &&
        totals.map(({ currency, inflowMinor, outflowMinor }) => (
          <Row key={currency} gap="md" align="flex-start">
            <Total label={t('moneyIn')} amountMinor={inflowMinor} currency={currency} tone="auto" />
            <Total label={t('moneyOut')} amountMinor={outflowMinor} currency={currency} />
          </Row>
        ))}
    </Card>
  );
}
