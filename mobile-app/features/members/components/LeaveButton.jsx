import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { OnlineButton } from '../../../components';
import { useConfirmedOperation } from '../hooks/useConfirmedOperation';

export function LeaveButton({ workspaceId, householdName }) {
  const { t } = useTranslation('members');
  const { run, isPending } = useConfirmedOperation('leaveWorkspace');
  return (
    <OnlineButton
      variant="dangerText"
      icon={LogOut}
      label={t('leave')}
      isLoading={isPending}
      onPress={() => run({ workspaceId }, { household: householdName })}
    />
  );
}
