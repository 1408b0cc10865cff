import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

/**
 * Hides an unfocused screen from view, the tab order and screen readers, but keeps its layout, as
 * phones do. Under the navigators' own `display: none` every view measures zero, which makes a
 * FlashList mount all its items, and each return to the screen costs a full layout.
 */
export function ScreenContainer({ children }) {
  const isFocused = useIsFocused();
  return <View style={[styles.container, !isFocused && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({ container: { flex: 1 }, hidden: { visibility: 'hidden' } });
