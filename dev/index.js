import { registerApp } from '@kinpurse/mobile-app/registerApp';

import { exposeTestInterface } from './exposeTestInterface';
import { createFakeBilling, FakeBillingSheet } from './standIns/billing';
import { emulatedFirebase } from './standIns/emulatedFirebase';
import { socialProviders } from './standIns/socialProviders';
import { TestLogins } from './standIns/TestLogins';

exposeTestInterface();

registerApp({
  firebase: emulatedFirebase,
  socialProviders,
  billing: createFakeBilling(),
  RootOverlay: FakeBillingSheet,
  SignInFooter: TestLogins,
});
