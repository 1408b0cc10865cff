export { DeleteAccountScreen as default } from '../features/members';
