import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from '../constants/theme';
import { useSettings } from './settingsStore';

const ThemeContext = createContext(lightTheme);
const ReducedMotionContext = createContext(false);

export function ThemeProvider({ children }) {
  const preference = useSettings((settings) => settings.theme);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => {
      if (isEnabled) setIsMotionReduced(true);
    });
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => listener?.remove();
  }, []);

  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </ThemeContext>
  );
}

/** Returns `{ isDark, colors, tones, spacing, radii, sizes, typography, shadows }`. */
export const useTheme = () => useContext(ThemeContext);

export const useIsMotionReduced = () => useContext(ReducedMotionContext);

/** Returns a `useStyles` hook. `buildStyles(theme)` runs once for each theme, on first use. */
export function createThemedStyles(buildStyles) {
  const stylesByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    return stylesByTheme.get(theme);
  };
}
