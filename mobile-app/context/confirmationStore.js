import { create } from 'zustand';

import { durations } from '../constants/theme';
import { i18n } from '../i18n';

const DISMISSAL_DURATION_MS = durations.sheetOutMs + 100;

export const useConfirmationStore = create(() => ({ request: null }));

/**
 * Asks a question in a sheet, and resolves to whether the user confirmed.
 * @param {{ title: string, message?: string, confirmLabel?: string, cancelLabel?: string,
 *   isDestructive?: boolean }} options
 * @param [options.waitsForDismissal] Resolves only after the sheet is gone. Set it when the next step
 *   presents a native picker or unmounts an enclosing sheet: otherwise iOS dismisses the wrong view
 *   controller, and leaves an invisible one that blocks every touch.
 * @returns {Promise<boolean>}
 */
export async function requestConfirmation({ waitsForDismissal = false, ...options }) {
  resolveConfirmation(false);
  const isConfirmed = await new Promise((resolve) => {
    useConfirmationStore.setState({ request: { ...options, resolve } });
  });
  if (waitsForDismissal) await new Promise((resolve) => setTimeout(resolve, DISMISSAL_DURATION_MS));
  return isConfirmed;
}

export function resolveConfirmation(isConfirmed) {
  const { request } = useConfirmationStore.getState();
  useConfirmationStore.setState({ request: null });
  request?.resolve(isConfirmed);
}

/** Resolves to whether the user agrees to lose unsaved input. */
export function confirmDiscard({ waitsForDismissal } = {}) {
  return requestConfirmation({
    waitsForDismissal,
    title: i18n.t('common:discard.title'),
    message: i18n.t('common:discard.message'),
    confirmLabel: i18n.t('common:actions.discard'),
    cancelLabel: i18n.t('common:discard.keepEditing'),
    isDestructive: true,
  });
}

/** Resolves to whether the user agrees to the deletion that `title` and `message` describe. */
export function confirmDeletion({ title, message }) {
  return requestConfirmation({
    title,
    message,
    confirmLabel: i18n.t('common:actions.delete'),
    isDestructive: true,
  });
}
