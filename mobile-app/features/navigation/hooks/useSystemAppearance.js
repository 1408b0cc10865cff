import { useEffect } from 'react';
import { Appearance } from 'react-native';

import { useSettings } from '../../../hooks';

/** Makes native pickers and share sheets follow the theme setting. */
export function useSystemAppearance() {
  const theme = useSettings((settings) => settings.theme);
  useEffect(() => {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);
}
