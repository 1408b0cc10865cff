import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Badge, ListRow, Row, Stack, Touchable } from '../../../components';
import { sizes, spacing } from '../../../constants/theme';
import { useFormatAmount, useFormatDate, useMemberName } from '../../../hooks';
import { useDocuments } from '../../../services';
import { useBaseAmount } from '../hooks/useBaseAmount';
import { useTransactionLabels } from '../hooks/useTransactionLabels';
import { joinLabels } from '../services/joinLabels';
import { openRateForm, openTransaction } from '../services/navigation';
import { TransactionAmount } from './TransactionAmount';
import { TransactionIcon } from './TransactionIcon';

/**
 * A stored row that opens its transaction.
 * @param props.showDate Adds the date, for a list without day headings.
 * @param props.isAccountView The list holds one account's rows, so a transfer has a direction.
 */
export const TransactionRow = memo(function TransactionRow({
  transaction,
  showDate = false,
  isAccountView,
}) {
  const { t } = useTranslation('transactions');
  const formatAmount = useFormatAmount();
  const formatDate = useFormatDate();
  const getMemberName = useMemberName();
  const hasOtherMembers = useDocuments('memberships').length > 1;
  const { title, subtitle } = useTransactionLabels(transaction, { isAccountView });
  const { amountBaseMinor, baseCurrency, rateUsed, isRateMissing } = useBaseAmount(transaction);
  const { date, createdBy, isPending, isRefund } = transaction;

  return (
    <>
      <ListRow
        testID="transaction-row"
        leading={<TransactionIcon transaction={transaction} />}
        title={title}
        titleLineCount={1}
        subtitle={
          <AppText variant="bodySmall" tone="muted" numberOfLines={1}>
            {joinLabels(showDate && formatDate(date, 'relative'), subtitle)}
          </AppText>
        }
        trailing={
          <Stack gap="xxs" align="flex-end">
            <TransactionAmount transaction={transaction} isAccountView={isAccountView} />
            {rateUsed && <Caption text={formatAmount(amountBaseMinor, baseCurrency)} />}
            {hasOtherMembers && <Caption text={getMemberName(createdBy)} style={styles.member} />}
          </Stack>
        }
        onPress={() => openTransaction(transaction)}
      >
        {(isPending || isRefund) && (
          <Row gap="xs" wrap style={styles.badges}>
            {isRefund && <Badge tone="income" label={t('refund')} />}
            {isPending && <Badge icon={Clock} label={t('pending')} />}
          </Row>
        )}
      </ListRow>
      {isRateMissing && (
        <Touchable style={styles.rateButton} onPress={() => openRateForm(transaction)}>
          <Badge tone="warning" icon={TriangleAlert} label={t('rateMissing')} />
        </Touchable>
      )}
    </>
  );
});

function Caption({ text, style }) {
  return (
    <AppText variant="caption" tone="muted" numberOfLines={1} style={style}>
      {text}
    </AppText>
  );
}

const TEXT_INSET = 68;

const styles = StyleSheet.create({
  member: { maxWidth: 88 },
  badges: { marginTop: spacing.xs },
  // A sibling of the row, because screen readers cannot reach a button inside a button.
  rateButton: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.minTouchTarget,
    marginLeft: TEXT_INSET,
    marginTop: -spacing.md,
  },
});
