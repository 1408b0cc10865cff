import AppWindow from 'lucide-react-native/icons/app-window';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../../components';
import { showErrorToast } from '../../../hooks';
import { dismissWriteFailure, rebuildReplica, retrySession, useSession } from '../../../services';
import { confirmSignOut } from '../services/confirmSignOut';

const RETRY = { labelKey: 'common:actions.retry', run: () => retrySession().catch(showErrorToast) };
const REPAIR = { labelKey: 'recovery.repair', run: () => rebuildReplica().catch(showErrorToast) };
const DISMISS = { labelKey: 'recovery.viewSavedData', run: () => dismissWriteFailure() };

const FAULTS = {
  otherTab: { icon: AppWindow, tone: 'primary', actions: [] },
  unreachable: { icon: CloudOff, tone: 'warning', actions: [RETRY] },
  damaged: { icon: Wrench, tone: 'warning', actions: [REPAIR, RETRY] },
  writeFailed: { icon: HardDrive, tone: 'warning', actions: [RETRY, DISMISS, REPAIR] },
};

/** Replaces the app while the session's status is one of `FAULTS`. */
export function RecoveryScreen() {
  const { t } = useTranslation('sync');
  const { status, userId } = useSession();
  const { icon, tone, actions } = FAULTS[status];
  const [primaryAction, ...otherActions] = actions.map(({ labelKey, run }) => ({
    label: t(labelKey),
    onPress: run,
  }));

  return (
    <Screen title={t('common:appName')} leading="none">
      <EmptyState
        role="alert"
        icon={icon}
        tone={tone}
        title={t(`recovery.${status}.title`)}
        message={t(`recovery.${status}.message`)}
        action={primaryAction}
      >
        {otherActions.map((action) => (
          <Button key={action.label} variant="text" {...action} />
        ))}
        {status === 'unreachable' && Boolean(userId) && (
          <Button variant="text" label={t('signOut.action')} onPress={confirmSignOut} />
        )}
      </EmptyState>
    </Screen>
  );
}
