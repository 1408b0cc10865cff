import { useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';

/**
 * Pads its bottom edge by the part of it that the keyboard covers. Takes View's props.
 * @param props.bottomInset The height of the children's own bottom padding, which may be covered.
 */
export function KeyboardSafeView({ bottomInset = 0, ...viewProps }) {
  const [isEnabled, setIsEnabled] = useState(true);

  // On edge-to-edge Android, the `screenY` of keyboardDidHide omits the system bars, and
  // KeyboardAvoidingView would keep their height as padding.
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsEnabled(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsEnabled(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isEnabled}
      keyboardVerticalOffset={-bottomInset}
      {...viewProps}
    />
  );
}
