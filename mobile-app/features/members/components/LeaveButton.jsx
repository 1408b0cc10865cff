import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useIsOnline } from '../../../services';
import { useConfirmedOperation } from '../hooks/useConfirmedOperation';

export function LeaveButton({ workspaceId, householdName }) {
  const { t } = useTranslation('members');
  const isOnline = useIsOnline();
  const { run, isPending } = useConfirmedOperation('leaveWorkspace');
  return (
    <Button
      variant="dangerText"
      icon={LogOut}
      label={t('leave')}
      isLoading={isPending}
      disabled={!isOnline}
      onPress={() => run({ workspaceId }, { household: householdName })}
    />
  );
}
