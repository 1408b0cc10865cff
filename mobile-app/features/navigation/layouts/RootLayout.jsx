import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayHost } from '../../../components';
import { useServices } from '../../../hooks';
import { useSession } from '../../../services';
import { AppLockGate } from '../../appLock';
import { MembershipEndToast, PendingInviteRedirect } from '../../members';
import { RecoveryScreen } from '../../sync';
import { AppFrame } from '../components/AppFrame';
import { renderScreenLayout } from '../components/renderScreenLayout';
import { STACK_SCREEN_OPTIONS } from '../constants/stackOptions';
import { LaunchScreen } from '../screens/LaunchScreen';

const NAVIGABLE_STATUSES = ['signedOut', 'noWorkspace', 'ready'];

export function RootLayout() {
  const { RootOverlay } = useServices();
  const { status } = useSession();
  const isLoading = status === 'loading';

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  return (
    <AppFrame>
      <AppLockGate>
        {isLoading ? <LaunchScreen /> : <SessionContent status={status} />}
        {RootOverlay && <RootOverlay />}
        <OverlayHost />
      </AppLockGate>
    </AppFrame>
  );
}

/** Mounts once the session is known, so the guards never discard a deep link on start-up. */
function SessionContent({ status }) {
  // After a failed write the screens stay mounted, so a form keeps its input for another attempt.
  const [stackStatus, setStackStatus] = useState(status);
  if (status !== stackStatus && status !== 'writeFailed') setStackStatus(status);
  const needsRecovery = !NAVIGABLE_STATUSES.includes(status);
  return (
    <>
      <View style={needsRecovery ? styles.hiddenStack : styles.stack}>
        {NAVIGABLE_STATUSES.includes(stackStatus) && <SessionStack status={stackStatus} />}
      </View>
      {needsRecovery && <RecoveryScreen />}
    </>
  );
}

function SessionStack({ status }) {
  return (
    <>
      <Stack screenOptions={STACK_SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        <Stack.Protected guard={status === 'ready'}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'noWorkspace'}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signedOut'}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={status !== 'signedOut'}>
          <Stack.Screen name="delete-account" />
        </Stack.Protected>
      </Stack>
      <PendingInviteRedirect />
      <MembershipEndToast />
    </>
  );
}

const styles = StyleSheet.create({ stack: { flex: 1 }, hiddenStack: { display: 'none' } });
