import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { i18n } from '../../../i18n';

/**
 * Prompts for the device's biometrics, with its passcode as the fallback.
 * @returns {Promise<'authenticated' | 'rejected' | 'unavailable'>} 'unavailable' if it has neither.
 */
export async function authenticateUser() {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
  const { success } = await authenticateAsync({
    promptMessage: i18n.t('appLock:prompt'),
    cancelLabel: i18n.t('common:actions.cancel'),
  });
  return success ? 'authenticated' : 'rejected';
}
