import { formatDecimal } from '@kinpurse/domain';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, ListRow, Row, Stack } from '../../../../components';
import { useFormatAmount, useLocale } from '../../../../hooks';
import { useDocument } from '../../../../services';
import { joinLabels } from '../../../transactions';
import { useDraftActions } from '../../hooks/useDraftActions';
import { FlagNotice, OutcomeBadge } from './DraftNotices';

export function ItemDraftRow({ draft, isPending, flagMessages, onEdit }) {
  const { t } = useTranslation('assistant');
  const locale = useLocale();
  const formatAmount = useFormatAmount();
  const { confirmDrafts, discardDrafts, isDisabled } = useDraftActions();
  const { name, qty, estPrice, listId } = draft.payload;
  const list = useDocument('shoppingLists', listId);

  return (
    <Stack gap="sm" testID="draft">
      <Row>
        <ListRow
          isInset={false}
          style={styles.summary}
          title={name}
          subtitle={joinLabels(
            qty && `× ${formatDecimal(String(qty), { locale })}`,
            estPrice && formatAmount(estPrice.amountMinor, estPrice.currency),
            list?.name ?? t('drafts.item.list'),
          )}
          showChevron={false}
          onPress={isPending ? onEdit : undefined}
        />
        {isPending ? (
          <>
            <IconButton
              icon={X}
              variant="tinted"
              tone="secondary"
              iconSize={20}
              label={t('drafts.item.discard', { name })}
              disabled={isDisabled}
              onPress={() => discardDrafts([draft])}
            />
            <IconButton
              icon={Check}
              variant="filled"
              iconSize={20}
              label={t('drafts.item.confirm', { name })}
              disabled={isDisabled || flagMessages.length > 0}
              onPress={() => confirmDrafts([draft])}
            />
          </>
        ) : (
          <OutcomeBadge draft={draft} />
        )}
      </Row>
      {isPending && <FlagNotice messages={flagMessages} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1, minHeight: 44, paddingVertical: 0 } });
