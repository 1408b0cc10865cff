import { isRenewingSubscription } from '@kinpurse/domain';
import { Redirect, router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { getCorrectedTime, useDocument } from '../../../services';
import { DeletionReview } from '../components/DeletionReview';
import { useConfirmedOperation } from '../hooks/useConfirmedOperation';
import { useHousehold } from '../hooks/useHousehold';

const RECORDS_EFFECT = { icon: Trash, tone: 'expense', textKey: 'deleteHousehold.records' };
const MEMBERS_EFFECT = { icon: Users, textKey: 'deleteHousehold.members' };
const SIGN_IN_EFFECT = { icon: UserCheck, textKey: 'deleteHousehold.signIn' };

export function DeleteHouseholdScreen() {
  const { t } = useTranslation('members');
  const { workspaceId, workspace, otherMembers, isOwner } = useHousehold();
  const subscription = useDocument('subscriptions', 'current');
  const { run, isPending } = useConfirmedOperation('deleteWorkspace');
  if (!isOwner) return <Redirect href="/members" />;

  return (
    <DeletionReview
      title={t('deleteHousehold.title')}
      subtitle={workspace.name}
      effects={[
        RECORDS_EFFECT,
        ...(otherMembers.length > 0 ? [MEMBERS_EFFECT] : []),
        SIGN_IN_EFFECT,
      ]}
      isPending={isPending}
      onDelete={() => run({ workspaceId }, { household: workspace.name })}
    >
      {isRenewingSubscription(subscription, getCorrectedTime()) && (
        <Notice
          tone="warning"
          message={t('deleteHousehold.subscription')}
          action={{ label: t('premium:manage'), onPress: () => router.push('/premium') }}
        />
      )}
    </DeletionReview>
  );
}
