import { formatInviteCode } from '@kinpurse/domain';
import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import { Share } from 'react-native';

import { showToast } from '../../../hooks';
import { i18n } from '../../../i18n';

async function copyText(text, successKey) {
  const isCopied = await setStringAsync(text);
  showToast({
    message: i18n.t(isCopied ? successKey : 'members:errors.copyFailed'),
    tone: isCopied ? 'success' : 'error',
  });
}

export const copyInviteCode = (code) => copyText(code, 'members:invite.codeCopied');

/** Opens the share sheet, or copies the invitation where there is none. */
export async function shareInvite(code, householdName) {
  const message = i18n.t('members:invite.message', {
    household: householdName,
    code: formatInviteCode(code),
    link: createURL(`join/${code}`),
  });
  try {
    await Share.share({ message });
  } catch (error) {
    // A browser reports a dismissed share sheet as an AbortError.
    if (error.name !== 'AbortError') await copyText(message, 'members:invite.messageCopied');
  }
}
