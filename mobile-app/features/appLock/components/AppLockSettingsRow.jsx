import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { SwitchField } from '../../../components';
import { showErrorToast, showToast, updateSettings, useSettings } from '../../../hooks';
import { authenticateUser } from '../services/deviceAuthentication';

/** Turns the lock on or off after the user authenticates. A browser has no device lock. */
export function AppLockSettingsRow() {
  const { t } = useTranslation('appLock');
  const isEnabled = useSettings((settings) => settings.appLock);
  if (Platform.OS === 'web') return null;

  async function changeAppLock(appLock) {
    const result = await authenticateUser();
    if (result === 'authenticated') updateSettings({ appLock });
    if (result === 'unavailable') showToast({ message: t('passcodeRequired'), tone: 'warning' });
  }

  return (
    <SwitchField
      isInset
      icon={LockKeyhole}
      label={t('setting')}
      hint={t('settingHint')}
      value={isEnabled}
      onChange={(appLock) => changeAppLock(appLock).catch(showErrorToast)}
    />
  );
}
