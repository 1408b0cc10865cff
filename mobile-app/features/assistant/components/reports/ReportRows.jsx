import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AmountText,
  AppText,
  Avatar,
  Button,
  CategoryIcon,
  ProgressBar,
  Row,
  Stack,
} from '../../../../components';
import { useFormatAmount, useFormatDate } from '../../../../hooks';
import { useDocument } from '../../../../services';
import { joinLabels } from '../../../transactions';
import { useReportLabels } from '../../hooks/useReportLabels';

const COLLAPSED_ROW_COUNT = 5;
const ICON_SIZE = 32;
const BUDGET_TONES = { over: 'expense', atRisk: 'warning' };

function TargetProgress({ row, label, currency }) {
  const { t } = useTranslation('assistant');
  const formatAmount = useFormatAmount();
  const { amountMinor, targetMinor, scheduledMinor = 0, state } = row;
  const getRatio = (partMinor) => (targetMinor > 0 ? partMinor / targetMinor : 1);
  return (
    <>
      <ProgressBar
        label={label}
        tone={BUDGET_TONES[state]}
        progress={getRatio(amountMinor)}
        secondaryProgress={getRatio(amountMinor + scheduledMinor)}
      />
      <AppText variant="caption" tone="muted">
        {joinLabels(
          t('reports.progress', {
            amount: formatAmount(amountMinor, currency),
            target: formatAmount(targetMinor, currency),
          }),
          scheduledMinor > 0 &&
            t('reports.scheduled', { amount: formatAmount(scheduledMinor, currency) }),
        )}
      </AppText>
    </>
  );
}

function ReportRow({ row, currency }) {
  const formatDate = useFormatDate();
  const label = useReportLabels().getRowLabel(row);
  const category = useDocument('categories', row.categoryId);
  return (
    <Stack gap={6}>
      <Row gap={10}>
        {'categoryId' in row && <CategoryIcon category={category} size={ICON_SIZE} />}
        {'memberId' in row && <Avatar name={label} size={ICON_SIZE} />}
        <Stack gap={0} flex={1}>
          <AppText variant="bodySmall" numberOfLines={2}>
            {label}
          </AppText>
          {'date' in row && (
            <AppText variant="caption" tone="muted">
              {formatDate(row.date, 'relative')}
            </AppText>
          )}
        </Stack>
        <AmountText
          variant="label"
          amountMinor={row.leftMinor ?? row.amountMinor}
          currency={currency}
          showSign={'part' in row}
          tone={BUDGET_TONES[row.state]}
        />
      </Row>
      {'targetMinor' in row && <TargetProgress row={row} label={label} currency={currency} />}
    </Stack>
  );
}

export function ReportRows({ report: { rows, currency } }) {
  const { t } = useTranslation('common');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      {visibleRows.map((row, index) => (
        <ReportRow key={index} row={row} currency={row.currency ?? currency} />
      ))}
      {visibleRows.length < rows.length && (
        <Button
          size="small"
          variant="text"
          label={t('actions.seeAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
