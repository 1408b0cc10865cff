import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Badge, Row, SwipeRow } from '../../../../components';
import { createThemedStyles, useFormatDate } from '../../../../hooks';
import { capitalizeText } from '../../../../i18n';
import { useSession, useToday } from '../../../../services';
import { deleteTransaction } from '../../services/deleteTransaction';
import { openTransaction } from '../../services/navigation';
import { TransactionRow } from '../TransactionRow';

/** One segment of a day's card. The first of a day also holds the day's heading. */
export const TransactionListItem = memo(function TransactionListItem({
  transaction,
  isFirstOfDay,
  isLastOfDay,
  isAccountView,
}) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const isOwner = transaction.ownerUserId === useSession().userId;
  const actions = [
    isOwner &&
      transaction.type !== 'adjustment' && {
        label: t('actions.edit'),
        icon: Pencil,
        onPress: () => openTransaction(transaction),
      },
    isOwner &&
      !transaction.isOpeningBalance && {
        label: t('actions.delete'),
        icon: Trash,
        tone: 'expense',
        onPress: () => deleteTransaction(transaction),
      },
  ].filter(Boolean);

  return (
    <>
      {isFirstOfDay && <DayHeading date={transaction.date} />}
      <View
        style={[
          styles.segment,
          isFirstOfDay && styles.firstSegment,
          isLastOfDay && styles.lastSegment,
        ]}
      >
        <SwipeRow itemId={transaction.id} actions={actions}>
          <TransactionRow transaction={transaction} isAccountView={isAccountView} />
        </SwipeRow>
      </View>
    </>
  );
});

function DayHeading({ date }) {
  const { t } = useTranslation('transactions');
  const styles = useStyles();
  const formatDate = useFormatDate();
  const isUpcoming = date > useToday();
  return (
    <Row style={styles.heading}>
      <AppText role="heading" aria-level={2} variant="label" tone="secondary">
        {capitalizeText(formatDate(date, 'relative'))}
      </AppText>
      {isUpcoming && <Badge tone="info" label={t('upcoming')} />}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  heading: { paddingHorizontal: 20, paddingTop: spacing.md, paddingBottom: spacing.sm },
  segment: {
    overflow: 'hidden',
    marginHorizontal: spacing.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
