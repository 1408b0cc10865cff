export { ScreenErrorBoundary } from './components/ScreenErrorBoundary';
export { RecoveryScreen } from './screens/RecoveryScreen';
export { SyncScreen } from './screens/SyncScreen';
export { confirmSignOut } from './services/confirmSignOut';
