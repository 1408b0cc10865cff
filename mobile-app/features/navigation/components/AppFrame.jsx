import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../../../hooks';
import { useSystemAppearance } from '../hooks/useSystemAppearance';

function createNavigationTheme({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { primary, card, text, border, page: background } = colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, primary, card, text, border, background } };
}

/** Applies the theme to the navigators and the system UI, and centres the app in a wide window. */
export function AppFrame({ children }) {
  const styles = useStyles();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  useSystemAppearance();

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <View style={styles.window}>
        <View style={styles.column}>{children}</View>
      </View>
    </NavigationThemeProvider>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.window },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    overflow: 'hidden',
    backgroundColor: colors.page,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
}));
