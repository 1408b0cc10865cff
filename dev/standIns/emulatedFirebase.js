import { signInWithToken } from '@kinpurse/mobile-app/services';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { DEFAULT_PORTS, FUNCTIONS_REGION, PROJECT_ID } from '../devSettings.mjs';

/** The emulators run on the host that serves the bundle. */
const getHost = () =>
  Platform.OS === 'web' ? location.hostname : Constants.expoConfig.hostUri.split(':')[0];

let createCallable;

export const emulatedFirebase = {
  options: { projectId: PROJECT_ID, apiKey: 'emulator-api-key' },
  functionsRegion: FUNCTIONS_REGION,
  onInitialize(
    { auth, firestore, firestoreLite, functions },
    { authSdk, firestoreSdk, firestoreLiteSdk, functionsSdk },
  ) {
    const host = getHost();
    const ports = globalThis.kinpursePorts ?? DEFAULT_PORTS;
    authSdk.connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    firestoreSdk.connectFirestoreEmulator(firestore, host, ports.firestore);
    firestoreLiteSdk.connectFirestoreEmulator(firestoreLite, host, ports.firestore);
    functionsSdk.connectFunctionsEmulator(functions, host, ports.functions);
    createCallable = (functionName) => functionsSdk.httpsCallable(functions, functionName);
  },
};

/** Calls a function of the dev entry as the signed-in user. */
export const callDevFunction = (functionName, request) => createCallable(functionName)(request);

/** The Auth emulator accepts unsigned JSON claims as a custom token. */
export const signInAs = (userId) => signInWithToken(JSON.stringify({ uid: userId }));
