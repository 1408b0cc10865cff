import { toAccountInput } from '@kinpurse/domain';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { OnlineButton, Stack } from '../../../components';
import {
  confirmDeletion,
  navigateBack,
  requestConfirmation,
  showErrorToast,
  showToast,
} from '../../../hooks';
import { useOperation } from '../../../services';
import { useHasTransactions } from '../hooks/useHasTransactions';

/** Archive, restore and delete. An account that has transactions is offered archiving instead. */
export function AccountOwnerActions({ account }) {
  const { t } = useTranslation('accounts');
  const hasTransactions = useHasTransactions(account.id);
  const saveAccount = useOperation('saveAccount');
  const deleteAccount = useOperation('deleteAccount');

  async function toggleArchived() {
    await saveAccount.run({ ...toAccountInput(account), archived: !account.archived });
    showToast({ message: t(account.archived ? 'archive.restored' : 'archive.done') });
  }

  async function refuseDeletion() {
    if (account.archived) {
      showToast({ tone: 'info', message: t('delete.refusedArchived') });
      return;
    }
    const shouldArchive = await requestConfirmation({
      title: t('delete.refusedTitle'),
      message: t('delete.refusedMessage'),
      confirmLabel: t('archive.action'),
    });
    if (shouldArchive) await toggleArchived();
  }

  async function confirmAndDelete() {
    const isConfirmed = await confirmDeletion({
      title: t('delete.title', { name: account.name }),
      message: t('delete.message'),
    });
    if (!isConfirmed) return;
    await deleteAccount.run({ accountId: account.id });
    showToast({ message: t('delete.done') });
    navigateBack();
  }

  const handleDelete = hasTransactions ? refuseDeletion : confirmAndDelete;
  return (
    <Stack gap="xs">
      <OnlineButton
        variant="outline"
        icon={account.archived ? ArchiveRestore : Archive}
        label={t(account.archived ? 'archive.restore' : 'archive.action')}
        isLoading={saveAccount.isPending}
        onPress={() => toggleArchived().catch(showErrorToast)}
      />
      <OnlineButton
        variant="dangerText"
        icon={Trash}
        label={t('delete.action')}
        isLoading={deleteAccount.isPending}
        onPress={() => handleDelete().catch(showErrorToast)}
      />
    </Stack>
  );
}
