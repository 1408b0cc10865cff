import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Row, Touchable } from '../../../components';
import { sizes, spacing } from '../../../constants/theme';
import { useFormatAmount, useFormatDate, useMemberName } from '../../../hooks';
import { useDocuments } from '../../../services';
import { useBaseAmount } from '../hooks/useBaseAmount';
import { useTransactionLabels } from '../hooks/useTransactionLabels';
import { joinLabels } from '../services/joinLabels';
import { openRateForm, openTransaction } from '../services/navigation';
import { TransactionAmount } from './TransactionAmount';
import { TransactionIcon } from './TransactionIcon';

const ICON_SIZE = 40;
const ICON_GAP = 12;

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
      <Touchable
        testID="transaction-row"
        feedback="opacity"
        style={styles.row}
        onPress={() => openTransaction(transaction)}
      >
        <TransactionIcon transaction={transaction} size={ICON_SIZE} />
        <View style={styles.content}>
          <Row justify="flex-end" wrap style={styles.line}>
            <AppText numberOfLines={1} style={[styles.label, styles.title]}>
              {title}
            </AppText>
            <TransactionAmount transaction={transaction} isAccountView={isAccountView} />
          </Row>
          <Row justify="flex-end" wrap style={styles.line}>
            <AppText variant="bodySmall" tone="muted" numberOfLines={1} style={styles.label}>
              {joinLabels(
                showDate && formatDate(date, 'relative'),
                isRefund && t('refund'),
                subtitle,
              )}
            </AppText>
            {rateUsed && <Caption text={formatAmount(amountBaseMinor, baseCurrency)} />}
            {isPending && <Badge icon={Clock} label={t('pending')} />}
            {!isPending && hasOtherMembers && (
              <Caption text={getMemberName(createdBy)} style={styles.member} />
            )}
          </Row>
        </View>
      </Touchable>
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

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: ICON_GAP,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  content: { flex: 1 },
  // As tall as a Badge, so the list does not move when a pending mark clears.
  line: { minHeight: 22, rowGap: 0 },
  // Below this width, a long amount wraps to its own line.
  label: { flex: 1, minWidth: 88 },
  title: { fontWeight: '500' },
  member: { maxWidth: 72 },
  // A sibling of the row, because screen readers cannot reach a button inside a button.
  rateButton: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.minTouchTarget,
    marginLeft: spacing.md + ICON_SIZE + ICON_GAP,
    marginTop: -spacing.md,
  },
});
