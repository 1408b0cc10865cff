import { requestConfirmation, showErrorToast } from '../../../hooks';
import { i18n } from '../../../i18n';
import { listOutboxEntries, signOut } from '../../../services';

/** Signs out, asking first if that would erase unsent entries. */
export async function confirmSignOut() {
  const count = listOutboxEntries().length;
  const isConfirmed =
    count === 0 ||
    (await requestConfirmation({
      title: i18n.t('sync:signOut.title', { count }),
      message: i18n.t('sync:signOut.message', { count }),
      confirmLabel: i18n.t('sync:signOut.confirm'),
      cancelLabel: i18n.t('sync:signOut.cancel'),
      isDestructive: true,
    }));
  if (isConfirmed) await signOut().catch(showErrorToast);
}
