import { signInWithToken } from '@kinpurse/mobile-app/services';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { DEFAULT_PORTS, FUNCTIONS_REGION, PROJECT_ID } from '../devSettings.mjs';

/** The emulators run on the host that serves the bundle. */
const getHost = () =>
  Platform.OS === 'web' ? location.hostname : Constants.expoConfig.hostUri.split(':')[0];

export const emulatedFirebase = {
  options: { projectId: PROJECT_ID, apiKey: 'emulator-api-key' },
  functionsRegion: FUNCTIONS_REGION,
  async loadConfigurator() {
    const host = getHost();
    const ports = globalThis.kinpursePorts ?? DEFAULT_PORTS;
    const [authSdk, firestoreSdk, firestoreLiteSdk, functionsSdk] = await Promise.all([
      import('firebase/auth'),
      import('firebase/firestore'),
      import('firebase/firestore/lite'),
      import('firebase/functions'),
    ]);
    return ({ auth, firestore, firestoreLite, functions }) => {
      authSdk.connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
      firestoreSdk.connectFirestoreEmulator(firestore, host, ports.firestore);
      firestoreLiteSdk.connectFirestoreEmulator(firestoreLite, host, ports.firestore);
      functionsSdk.connectFunctionsEmulator(functions, host, ports.functions);
    };
  },
};

/** The Auth emulator accepts unsigned JSON claims as a custom token. */
export const signInAs = (userId) => signInWithToken(JSON.stringify({ uid: userId }));
