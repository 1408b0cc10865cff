import Lock from 'lucide-react-native/icons/lock';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Notice, Screen } from '../../../components';
import { showErrorToast } from '../../../hooks';
import { signOut, useSession } from '../../../services';
import { DeletionReview } from '../components/DeletionReview';
import { OwnerActions } from '../components/OwnerActions';
import { useConfirmedOperation } from '../hooks/useConfirmedOperation';
import { useHousehold } from '../hooks/useHousehold';
import { navigateBackInSession } from '../services/navigateBackInSession';

const EFFECTS = [
  { icon: UserX, tone: 'expense', textKey: 'deleteAccount.profile' },
  { icon: Lock, tone: 'expense', textKey: 'deleteAccount.privateAccounts' },
  { icon: Users, textKey: 'deleteAccount.sharedRecords' },
];

export function DeleteAccountScreen() {
  const { t } = useTranslation('members');
  const { email } = useSession();
  const { workspace, otherMembers, isOwner } = useHousehold();
  const { run, isPending } = useConfirmedOperation('deleteUser');
  const headerProps = {
    title: t('deleteAccount.title'),
    subtitle: email,
    onBack: navigateBackInSession,
  };

  async function deleteAccount() {
    if (await run()) await signOut().catch(showErrorToast);
  }

  if (isOwner) {
    return (
      <Screen {...headerProps}>
        <Notice
          title={t('deleteAccount.isOwner', { household: workspace.name })}
          message={t('errors.ownerCannotLeave')}
        />
        <OwnerActions otherMembers={otherMembers} />
      </Screen>
    );
  }
  return (
    <DeletionReview
      {...headerProps}
      effects={EFFECTS}
      isPending={isPending}
      onDelete={deleteAccount}
    />
  );
}
