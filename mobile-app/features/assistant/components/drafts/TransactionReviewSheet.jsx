import { findAccount, findDefaultAccount } from '@kinpurse/domain';

import { useDocuments, useSession } from '../../../../services';
import { TransactionFields, useTransactionForm } from '../../../transactions';
import { useDraftReview } from '../../hooks/useDraftReview';
import { useFlagMessages } from '../../hooks/useFlagMessages';
import { FlagNotice } from './DraftNotices';
import { ReviewSheet } from './ReviewSheet';

/** Returns the drafted account, or one in the stated currency if only another account has that. */
function useProposedAccount({ accountId, currency }) {
  const accounts = useDocuments('accounts');
  const { userId } = useSession();
  const draftedAccount = findAccount(accounts, accountId);
  return (
    draftedAccount &&
    (findDefaultAccount(accounts, { userId, currency, lastAccountId: accountId }) ?? draftedAccount)
  );
}

export function TransactionReviewSheet({ draft }) {
  const review = useDraftReview(draft);
  const listFlagMessages = useFlagMessages();
  const account = useProposedAccount(draft.payload);
  const payload = { ...draft.payload, accountId: account?.id ?? null };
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
      <FlagNotice messages={listFlagMessages({ ...draft, payload })} />
      <TransactionFields
        form={form}
        flaggedFields={draft.flaggedFields.map((field) =>
          field === 'currency' ? 'accountId' : field,
        )}
      />
    </ReviewSheet>
  );
}
