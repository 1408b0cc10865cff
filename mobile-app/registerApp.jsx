import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { loadSettings } from './context/settingsStore';
import { initializeI18n } from './i18n';
import { startSession } from './services';

/**
 * Starts the app.
 * @param services.firebase `{ options, functionsRegion, onInitialize?(instances, sdks) }`
 * @param services.socialProviders `{ id, signIn(auth, authSdk) }` for each configured provider.
 * @param services.billing The implementation of the billing interface.
 * @param [services.SignInFooter] A component drawn below the sign-in form.
 * @param [services.RootOverlay] A component drawn above every screen.
 */
export function registerApp(services) {
  preventAutoHideAsync();
  const i18nInitialization = loadSettings().then(initializeI18n);
  startSession(services);
  registerRootComponent(() => <App services={services} i18nInitialization={i18nInitialization} />);
}
