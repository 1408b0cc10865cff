export { EditAccountScreen as default } from '../../../../features/accounts';
