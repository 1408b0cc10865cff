import { useDrawerStatus } from '@react-navigation/drawer';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawerContent } from './DrawerContent';

const CLOSE_ANIMATION_MS = 400;

/** Mounts the links only while the drawer is on screen, so they take no focus when it is closed. */
export function DrawerPanel({ navigation }) {
  const isOpen = useDrawerStatus() === 'open';
  const [isMounted, setIsMounted] = useState(false);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen || !isMounted) return undefined;
    const timer = setTimeout(() => setIsMounted(false), CLOSE_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isMounted, isOpen]);

  if (!isMounted) return null;
  return (
    <View role="navigation" aria-hidden={!isOpen} style={styles.panel}>
      <DrawerContent onNavigate={navigation.closeDrawer} />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1 } });
