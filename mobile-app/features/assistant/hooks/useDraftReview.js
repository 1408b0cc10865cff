import { useState } from 'react';

import { useDraftActions } from './useDraftActions';

/** The state of a review sheet, which opens when it mounts and closes once `draft` is resolved. */
export function useDraftReview(draft) {
  const [isOpen, setIsOpen] = useState(true);
  const { confirmEditedDraft, discardDrafts, isConfirming, isDiscarding, isDisabled } =
    useDraftActions();

  function closeIfResolved(isResolved) {
    if (isResolved) setIsOpen(false);
    return isResolved;
  }

  return {
    draft,
    isOpen,
    isConfirming,
    isDiscarding,
    isDisabled,
    closeReview: () => setIsOpen(false),
    confirmDraft: (payload) => confirmEditedDraft(draft, payload).then(closeIfResolved),
    discardDraft: () => discardDrafts([draft]).then(closeIfResolved),
  };
}
