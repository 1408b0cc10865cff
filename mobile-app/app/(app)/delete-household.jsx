export { DeleteHouseholdScreen as default } from '../../features/members';
