import { Platform } from 'react-native';

export const STACK_SCREEN_OPTIONS = {
  headerShown: false,
  // The web stack then leaves the hiding of covered screens to ScreenContainer.
  presentation: Platform.select({ web: 'transparentModal', default: 'card' }),
};
