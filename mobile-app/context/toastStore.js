import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { getErrorMessage } from '../i18n';

export const useToastStore = create(() => ({ toast: null }));

/**
 * Shows a message at the top of the screen, replacing the previous one.
 * @param {{ message: string, tone?: 'success' | 'error' | 'warning' | 'info',
 *   action?: { label: string, onPress: () => void } }} toast
 */
export function showToast({ message, tone = 'success', action }) {
  useToastStore.setState({ toast: { message, tone, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error) {
  showToast({ message: getErrorMessage(error), tone: 'error' });
}

export function dismissToast() {
  useToastStore.setState({ toast: null });
}
