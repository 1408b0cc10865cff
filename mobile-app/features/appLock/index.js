export { AppLockGate } from './components/AppLockGate';
export { AppLockSettingsRow } from './components/AppLockSettingsRow';
