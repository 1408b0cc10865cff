import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStableCallback } from './useStableCallback';

/** Calls `onForeground` each time the app becomes active again, but not on mount. */
export function useAppForeground(onForeground) {
  const handleForeground = useStableCallback(onForeground);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleForeground();
    });
    return () => subscription.remove();
  }, [handleForeground]);
}
