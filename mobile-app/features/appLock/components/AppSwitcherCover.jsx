import { useEffect, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Logo, Stack } from '../../../components';
import { useTheme } from '../../../hooks';

/** Covers the iOS window while the app is inactive. The native blur leaves open sheets visible. */
export function AppSwitcherCover() {
  const { colors } = useTheme();
  const [appState, setAppState] = useState(AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  if (appState !== 'inactive') return null;
  return (
    <FullWindowOverlay>
      <Stack
        testID="app-switcher-cover"
        align="center"
        justify="center"
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}
      >
        <Logo size={88} />
      </Stack>
    </FullWindowOverlay>
  );
}
