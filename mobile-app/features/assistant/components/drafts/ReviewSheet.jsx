import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row, Sheet } from '../../../../components';
import { OfflineHint } from './DraftNotices';
import { RequestQuote } from './RequestQuote';

/** The frame of Draft review. `review` is the result of `useDraftReview`. */
export function ReviewSheet({ review, isDirty, onConfirm, children }) {
  const { t } = useTranslation('assistant');
  const { draft, isOpen, closeReview, discardDraft, isConfirming, isDiscarding, isDisabled } =
    review;
  return (
    <Sheet
      title={t('drafts.review')}
      isOpen={isOpen}
      isDirty={isDirty}
      isDismissible={!isConfirming}
      onClose={closeReview}
      footer={
        <>
          <OfflineHint />
          <Row>
            <Button
              variant="outline"
              label={t('common:actions.discard')}
              isLoading={isDiscarding}
              disabled={isDisabled}
              onPress={discardDraft}
            />
            <Button
              label={t('common:actions.confirm')}
              style={styles.confirm}
              isLoading={isConfirming}
              disabled={isDisabled}
              onPress={onConfirm}
            />
          </Row>
        </>
      }
    >
      <RequestQuote draft={draft} />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ confirm: { flex: 1 } });
