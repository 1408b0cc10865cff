import { Platform, StyleSheet, View } from 'react-native';

import { AppLockContext } from '../../../context/AppLockContext';
import { useSettings } from '../../../hooks';
import { useAppSwitcherProtection } from '../hooks/useAppSwitcherProtection';
import { useLockState } from '../hooks/useLockState';
import { AppSwitcherCover } from './AppSwitcherCover';
import { LockScreen } from './LockScreen';

/** Hides `children` while the app is locked. They stay mounted, so unsaved input survives. */
export function AppLockGate({ children }) {
  const { isLocked, error, requestUnlock } = useLockState();
  const isEnabled = useSettings((settings) => settings.appLock);
  useAppSwitcherProtection(isEnabled);
  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        <AppLockContext value={isLocked}>{children}</AppLockContext>
      </View>
      {isLocked && <LockScreen error={error} onUnlock={requestUnlock} />}
      {isEnabled && !isLocked && Platform.OS === 'ios' && <AppSwitcherCover />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { opacity: 0 } });
