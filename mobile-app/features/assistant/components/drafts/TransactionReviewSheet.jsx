import { useDocument } from '../../../../services';
import { TransactionFields, useTransactionForm } from '../../../transactions';
import { useDraftReview } from '../../hooks/useDraftReview';
import { useFlagMessages } from '../../hooks/useFlagMessages';
import { FlagNotice } from './DraftNotices';
import { ReviewSheet } from './ReviewSheet';

export function TransactionReviewSheet({ draft }) {
  const { payload } = draft;
  const review = useDraftReview(draft);
  const listFlagMessages = useFlagMessages();
  const account = useDocument('accounts', payload.accountId);
  // An amount in another currency starts blank, so that $8 is never saved as €8.
  const isCurrencyFlagged = account && account.currency !== payload.currency;
  const { form, submit, isDirty } = useTransactionForm({
    initialValues: isCurrencyFlagged
      ? { ...payload, currency: account.currency, amountMinor: null }
      : payload,
    onSubmit: review.confirmDraft,
  });

  return (
    <ReviewSheet review={review} isDirty={isDirty} onConfirm={submit}>
      <FlagNotice messages={listFlagMessages(draft)} />
      <TransactionFields form={form} flaggedFields={draft.flaggedFields} />
    </ReviewSheet>
  );
}
