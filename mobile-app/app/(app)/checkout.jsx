export { CheckoutScreen as default } from '../../features/shopping';
