import * as services from '@kinpurse/mobile-app/services';
import { router } from 'expo-router';

import { signInAs } from './standIns/emulatedFirebase';

/** Lets browser tests sign in, navigate and inspect the replica through `globalThis.kinpurseDev`. */
export function exposeTestInterface() {
  // The prototype keeps the services' exports lazy, so that start-up matches the production entry.
  globalThis.kinpurseDev = Object.assign(Object.create(services), {
    signInAs,
    navigate: (href) => router.navigate(href),
  });
}
