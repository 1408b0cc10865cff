import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { useEffect } from 'react';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
export function useAppSwitcherProtection(isEnabled) {
  useEffect(() => {
    if (!isEnabled) return undefined;
    const isIos = Platform.OS === 'ios';
    if (isIos) enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    else preventScreenCaptureAsync();
    return () => {
      if (isIos) disableAppSwitcherProtectionAsync();
      else allowScreenCaptureAsync();
    };
  }, [isEnabled]);
}
