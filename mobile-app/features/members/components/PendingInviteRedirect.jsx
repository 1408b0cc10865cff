import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { setPendingInviteCode, usePendingInvite } from '../services/pendingInvite';

const PATHS_AFTER_SIGN_IN = ['/', '/onboarding'];

/** Reopens an invite link once its recipient has signed in. */
export function PendingInviteRedirect() {
  const { code } = usePendingInvite();
  const hasSignedIn = PATHS_AFTER_SIGN_IN.includes(usePathname());

  useEffect(() => {
    if (!code || !hasSignedIn) return;
    setPendingInviteCode(null);
    router.push({ pathname: '/join/[code]', params: { code } });
  }, [code, hasSignedIn]);

  return null;
}
