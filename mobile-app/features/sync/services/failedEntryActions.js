import { buildSaveAsNewWrites } from '@kinpurse/domain';

import { requestConfirmation, showErrorToast, showToast } from '../../../hooks';
import { i18n } from '../../../i18n';
import {
  commitWrites,
  createId,
  discardFailedEntry,
  getCorrectedTime,
  getDocuments,
  getSession,
} from '../../../services';

export function retryEntry(entry) {
  return commitWrites(entry.writes, { replacedEntryId: entry.id }).catch(showErrorToast);
}

export function saveEntryAsNew(entry, replacementAccountId) {
  const writes = buildSaveAsNewWrites(entry.writes, {
    newId: createId(),
    replacementAccountId,
    now: getCorrectedTime(),
    accounts: getDocuments('accounts'),
    userId: getSession().userId,
  });
  return commitWrites(writes, { replacedEntryId: entry.id }).then(
    () => showToast({ message: i18n.t('sync:failed.savedAsNew') }),
    showErrorToast,
  );
}

export async function confirmDiscardEntry(entry) {
  const isConfirmed = await requestConfirmation({
    title: i18n.t('sync:failed.discardTitle'),
    message: i18n.t('sync:failed.discardMessage'),
    confirmLabel: i18n.t('common:actions.discard'),
    isDestructive: true,
  });
  if (isConfirmed) await discardFailedEntry(entry.id).catch(showErrorToast);
}
