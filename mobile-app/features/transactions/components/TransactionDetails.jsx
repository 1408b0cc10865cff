import { formatDecimal } from '@kinpurse/domain';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, DetailRow, Notice, Screen, Section, Stack } from '../../../components';
import {
  navigateBack,
  useFormatAmount,
  useFormatDate,
  useLocale,
  useMemberName,
  useSingleRun,
} from '../../../hooks';
import { useDocumentMap, useDocuments, useSession } from '../../../services';
import { useBaseAmount } from '../hooks/useBaseAmount';
import { useTransactionLabels } from '../hooks/useTransactionLabels';
import { deleteTransaction } from '../services/deleteTransaction';
import { openRateForm } from '../services/navigation';
import { DeleteButton } from './DeleteButton';
import { TransactionAmount } from './TransactionAmount';
import { TransactionIcon } from './TransactionIcon';

/** The read-only screen of `rows`: one row, or the readable rows of a transfer. */
export function TransactionDetails({ rows }) {
  const { t } = useTranslation('transactions');
  const getMemberName = useMemberName();
  const transaction = rows.find((row) => !row.fromAccountId) ?? rows[0];
  const isOwner = transaction.ownerUserId === useSession().userId;
  const canDelete = isOwner && !transaction.isOpeningBalance;
  const { title, subtitle } = useTransactionLabels(transaction);
  const handleDelete = useSingleRun(async () => {
    const isDeleted = await deleteTransaction(transaction);
    if (isDeleted) navigateBack();
    return isDeleted;
  });
  const ownerMessageKey =
    transaction.type === 'adjustment' ? 'details.adjustment' : 'details.partialTransfer';

  return (
    <Screen
      title={t('details.title')}
      actions={canDelete && <DeleteButton onPress={handleDelete} />}
    >
      <Stack gap="xs" align="center">
        <TransactionIcon transaction={transaction} size={64} />
        <TransactionAmount transaction={transaction} variant="display" align="center" shrinkToFit />
        <AppText variant="subheading" align="center" selectable style={styles.fullWidth}>
          {title}
        </AppText>
        <AppText tone="muted" align="center" style={styles.fullWidth}>
          {subtitle}
        </AppText>
      </Stack>
      <Notice
        // The only focus target, without which a keyboard cannot scroll this screen.
        tabIndex={0}
        icon={isOwner ? undefined : Lock}
        message={t(isOwner ? ownerMessageKey : 'details.readOnly', {
          name: getMemberName(transaction.ownerUserId),
        })}
      />
      <DetailsCard transaction={transaction} rows={rows} />
      {transaction.splits && <SplitsSection transaction={transaction} />}
    </Screen>
  );
}

function DetailsCard({ transaction, rows }) {
  const { t } = useTranslation('transactions');
  const locale = useLocale();
  const formatAmount = useFormatAmount();
  const formatDate = useFormatDate();
  const getMemberName = useMemberName();
  const tags = useDocuments('tags').filter(({ id }) => transaction.tagIds.includes(id));
  const { amountBaseMinor, baseCurrency, rateUsed, isRateMissing } = useBaseAmount(transaction);
  const convertedRow = rows.find(({ currency }) => currency !== transaction.currency);
  return (
    <Card>
      <DetailRow
        label={t('fields.type')}
        value={t(transaction.isRefund ? 'refund' : `types.${transaction.type}`)}
      />
      <DetailRow label={t('fields.date')} value={formatDate(transaction.date, 'long')} />
      {convertedRow && (
        <DetailRow
          label={t('fields.amountReceived')}
          value={formatAmount(convertedRow.amountMinor, convertedRow.currency)}
        />
      )}
      {rateUsed && (
        <DetailRow
          label={t('details.converted', { rate: formatDecimal(rateUsed, { locale }) })}
          value={formatAmount(amountBaseMinor, baseCurrency)}
        />
      )}
      {tags.length > 0 && (
        <DetailRow label={t('fields.tags')} value={tags.map(({ name }) => name).join(', ')} />
      )}
      <DetailRow label={t('details.recordedBy')} value={getMemberName(transaction.createdBy)} />
      {isRateMissing && (
        <Notice
          tone="warning"
          message={t('details.rateMissing')}
          action={{ label: t('addRate'), onPress: () => openRateForm(transaction) }}
        />
      )}
    </Card>
  );
}

function SplitsSection({ transaction: { splits, currency } }) {
  const { t } = useTranslation('transactions');
  const formatAmount = useFormatAmount();
  const categories = useDocumentMap('categories');
  return (
    <Section title={t('details.parts')}>
      <Card>
        {splits.map(({ categoryId, amountMinor }, index) => (
          <DetailRow
            key={index}
            label={categories.get(categoryId)?.name ?? t('common:uncategorized')}
            value={formatAmount(amountMinor, currency)}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ fullWidth: { alignSelf: 'stretch' } });
