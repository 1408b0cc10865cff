export { FormerHouseholdCard } from './components/FormerHouseholdCard';
export { JoinHouseholdForm } from './components/JoinHouseholdForm';
export { MembershipEndToast } from './components/MembershipEndToast';
export { PendingInviteRedirect } from './components/PendingInviteRedirect';
export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
export { DeleteHouseholdScreen } from './screens/DeleteHouseholdScreen';
export { JoinScreen } from './screens/JoinScreen';
export { MembersScreen } from './screens/MembersScreen';
