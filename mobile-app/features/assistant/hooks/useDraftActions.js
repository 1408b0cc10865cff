import { MAX_DRAFT_COUNT } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { playSuccessHaptic, showToast } from '../../../hooks';
import { useIsOnline } from '../../../services';
import { useAssistantOperation } from './useAssistantOperation';

const toInput = (drafts) => ({ draftIds: drafts.slice(0, MAX_DRAFT_COUNT).map(({ id }) => id) });

/** Each action resolves to whether it succeeded. */
export function useDraftActions() {
  const { t } = useTranslation('assistant');
  const isOnline = useIsOnline();
  const editedConfirmation = useAssistantOperation('confirmDraft');
  const confirmation = useAssistantOperation('confirmDrafts');
  const discarding = useAssistantOperation('discardDrafts');
  const isConfirming = editedConfirmation.isPending || confirmation.isPending;

  function reportConfirmation(isConfirmed) {
    if (isConfirmed) {
      playSuccessHaptic();
      showToast({ message: t('drafts.statuses.confirmed'), tone: 'success' });
    }
    return isConfirmed;
  }

  return {
    confirmEditedDraft: (draft, payload) =>
      editedConfirmation.run({ draftId: draft.id, payload }).then(reportConfirmation),
    confirmDrafts: (drafts) => confirmation.run(toInput(drafts)).then(reportConfirmation),
    discardDrafts: (drafts) => discarding.run(toInput(drafts)),
    isConfirming,
    isDiscarding: discarding.isPending,
    isDisabled: !isOnline || isConfirming || discarding.isPending,
  };
}
