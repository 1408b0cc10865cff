import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Divider, Row } from '../../../../components';
import { requestConfirmation } from '../../../../hooks';
import { useDraftActions } from '../../hooks/useDraftActions';

/** `readyDrafts` are those of the pending `drafts` that have no flag. */
export function BulkActions({ drafts, readyDrafts }) {
  const { t } = useTranslation('assistant');
  const { confirmDrafts, discardDrafts, isConfirming, isDiscarding, isDisabled } =
    useDraftActions();

  async function discardAll() {
    const isAccepted = await requestConfirmation({
      title: t('drafts.discardAllTitle'),
      message: t('drafts.discardAllMessage'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isAccepted) await discardDrafts(drafts);
  }

  return (
    <>
      <Divider />
      <Row wrap>
        <Button
          size="small"
          variant="text"
          style={styles.button}
          label={t('drafts.discardAll')}
          isLoading={isDiscarding}
          disabled={isDisabled}
          onPress={discardAll}
        />
        {readyDrafts.length > 0 && (
          <Button
            size="small"
            variant="secondary"
            style={styles.button}
            label={
              readyDrafts.length === drafts.length
                ? t('drafts.confirmAll')
                : t('drafts.confirmReady', {
                    readyCount: readyDrafts.length,
                    totalCount: drafts.length,
                  })
            }
            isLoading={isConfirming}
            disabled={isDisabled}
            onPress={() => confirmDrafts(readyDrafts)}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
