import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// Both calls reject on a device without a haptic engine, where there is nothing to recover.
const ignoreUnavailableEngine = () => {};

export function playSuccessHaptic() {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreUnavailableEngine);
}

export function playSelectionHaptic() {
  selectionAsync().catch(ignoreUnavailableEngine);
}
