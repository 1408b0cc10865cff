import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';

import { getSettings, showToast, updateSettings } from '../../../hooks';
import { i18n } from '../../../i18n';
import { authenticateUser } from '../services/deviceAuthentication';

/** Locks at start-up and in the background, and prompts once each time the app becomes active. */
export function useLockState() {
  const [isLocked, setIsLocked] = useState(() => getSettings().appLock);
  const [error, setError] = useState(null);
  const isPromptOpenRef = useRef(false);

  const requestUnlock = useCallback(async () => {
    if (isPromptOpenRef.current) return;
    isPromptOpenRef.current = true;
    try {
      const result = await authenticateUser();
      // Removing the passcode requires entering it, and a lock without one could never be opened.
      if (result === 'unavailable') {
        updateSettings({ appLock: false });
        showToast({ message: i18n.t('appLock:turnedOff'), tone: 'warning' });
      }
      setIsLocked(result === 'rejected');
      setError(null);
    } catch (authenticationError) {
      setError(authenticationError);
    } finally {
      isPromptOpenRef.current = false;
    }
  }, []);

  useEffect(() => {
    let isPromptDue = getSettings().appLock;

    function handleAppState(appState) {
      if (appState === 'background' && getSettings().appLock) {
        Keyboard.dismiss();
        setIsLocked(true);
        // Android's passcode prompt moves the app to the background, and must not prompt again.
        isPromptDue = !isPromptOpenRef.current;
      } else if (appState === 'active' && isPromptDue) {
        isPromptDue = false;
        requestUnlock();
      }
    }

    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => subscription.remove();
  }, [requestUnlock]);

  return { isLocked, error, requestUnlock };
}
