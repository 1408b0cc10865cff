import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../../hooks';
import { useAppSwitcherProtection } from '../hooks/useAppSwitcherProtection';
import { useLockState } from '../hooks/useLockState';
import { LockScreen } from './LockScreen';

/** Hides `children` while the app is locked. They stay mounted, so unsaved input survives. */
export function AppLockGate({ children }) {
  const { isLocked, error, requestUnlock } = useLockState();
  useAppSwitcherProtection(useSettings((settings) => settings.appLock));
  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && <LockScreen error={error} onUnlock={requestUnlock} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { opacity: 0 } });
