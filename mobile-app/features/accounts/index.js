export { AccountsCard } from './components/AccountsCard';
export { AccountTypeField } from './components/AccountTypeField';
export { VisibilityField } from './components/VisibilityField';
export { AccountScreen } from './screens/AccountScreen';
export { AccountsScreen } from './screens/AccountsScreen';
export { EditAccountScreen } from './screens/EditAccountScreen';
export { NewAccountScreen } from './screens/NewAccountScreen';
