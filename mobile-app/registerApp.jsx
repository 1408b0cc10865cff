import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { enableScreens } from 'react-native-screens';

import { App } from './App';
import { loadSettings } from './context/settingsStore';
import { initializeI18n } from './i18n';
import { startSession } from './services';

/**
 * Starts the app.
 * @param services.firebase `{ options, functionsRegion, loadConfigurator? }`
 * @param services.socialProviders `{ id, signIn(auth) }` for each configured provider.
 * @param services.billing The implementation of the billing interface.
 * @param [services.SignInFooter] A component drawn below the sign-in form.
 * @param [services.RootOverlay] A component drawn above every screen.
 */
export function registerApp(services) {
  preventAutoHideAsync();
  // On the web, this removes inactive tabs from layout and from the keyboard's tab order.
  enableScreens();
  const i18nInitialization = loadSettings().then(initializeI18n);
  startSession(services);
  registerRootComponent(() => <App services={services} i18nInitialization={i18nInitialization} />);
}
