import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ListRow, Row, Stack } from '../../../../components';
import { useFormatDate } from '../../../../hooks';
import {
  DuplicateLookup,
  joinLabels,
  TransactionAmount,
  TransactionIcon,
  useTransactionLabels,
} from '../../../transactions';
import { useDraftActions } from '../../hooks/useDraftActions';
import { FlagNotice, OutcomeBadge } from './DraftNotices';

function DraftButtons({ draft, isFlagged, onEdit }) {
  const { t } = useTranslation('common');
  const { confirmDrafts, discardDrafts, isConfirming, isDiscarding, isDisabled } =
    useDraftActions();
  const buttonProps = { size: 'small', style: styles.button };
  return (
    <Row wrap>
      <Button
        {...buttonProps}
        variant="outline"
        label={t('actions.discard')}
        isLoading={isDiscarding}
        disabled={isDisabled}
        onPress={() => discardDrafts([draft])}
      />
      <Button
        {...buttonProps}
        variant={isFlagged ? 'primary' : 'secondary'}
        label={t('actions.edit')}
        onPress={onEdit}
      />
      <Button
        {...buttonProps}
        label={t('actions.confirm')}
        isLoading={isConfirming}
        disabled={isDisabled || isFlagged}
        onPress={() => confirmDrafts([draft])}
      />
    </Row>
  );
}

export function TransactionDraftRow({ draft, isPending, flagMessages, onEdit }) {
  const { t } = useTranslation('assistant');
  const formatDate = useFormatDate();
  const { payload } = draft;
  const { title, subtitle } = useTransactionLabels(payload);
  const isFlagged = flagMessages.length > 0;
  const isDestinationUnknown = payload.type === 'transfer' && !payload.toAccountId;

  return (
    <Stack gap="sm" testID="draft">
      <ListRow
        isInset={false}
        style={styles.summary}
        leading={<TransactionIcon transaction={payload} />}
        title={title}
        subtitle={joinLabels(
          payload.isRefund && t('transactions:refund'),
          !isDestinationUnknown && subtitle,
          payload.date && formatDate(payload.date, 'relative'),
        )}
        trailing={payload.amountMinor !== null && <TransactionAmount transaction={payload} />}
      />
      {isPending ? (
        <>
          {isFlagged ? <FlagNotice messages={flagMessages} /> : <DuplicateLookup input={payload} />}
          <DraftButtons draft={draft} isFlagged={isFlagged} onEdit={onEdit} />
        </>
      ) : (
        <OutcomeBadge draft={draft} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: 0 }, button: { flexGrow: 1 } });
