import { create } from 'zustand';

import { i18n } from '../i18n';

export const useConfirmationStore = create(() => ({ request: null }));

/**
 * Asks a question in a sheet, and resolves to whether the user confirmed.
 * @param {{ title: string, message?: string, confirmLabel?: string, cancelLabel?: string,
 *   isDestructive?: boolean }} options
 * @returns {Promise<boolean>}
 */
export function requestConfirmation(options) {
  resolveConfirmation(false);
  return new Promise((resolve) => {
    useConfirmationStore.setState({ request: { ...options, resolve } });
  });
}

export function resolveConfirmation(isConfirmed) {
  const { request } = useConfirmationStore.getState();
  useConfirmationStore.setState({ request: null });
  request?.resolve(isConfirmed);
}

/** Resolves to whether the user agrees to lose unsaved input. */
export function confirmDiscard() {
  return requestConfirmation({
    title: i18n.t('common:discard.title'),
    message: i18n.t('common:discard.message'),
    confirmLabel: i18n.t('common:actions.discard'),
    cancelLabel: i18n.t('common:discard.keepEditing'),
    isDestructive: true,
  });
}
