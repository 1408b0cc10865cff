import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';

import { ServicesContext } from './context/ServicesContext';
import { ThemeProvider } from './context/ThemeContext';
import { useAppForeground } from './hooks';
import { i18n, refreshLocale } from './i18n';

const routeContext = require.context('./app', true, /\.jsx$/);

export function App({ services, i18nInitialization }) {
  const [isI18nReady, setIsI18nReady] = useState(i18n.isInitialized);

  useAppForeground(() => i18nInitialization.then(refreshLocale));
  useEffect(() => {
    i18nInitialization.then(() => setIsI18nReady(true));
  }, [i18nInitialization]);

  if (!isI18nReady) return null;
  return (
    <ServicesContext value={services}>
      <ThemeProvider>
        <ExpoRoot context={routeContext} />
      </ThemeProvider>
    </ServicesContext>
  );
}
