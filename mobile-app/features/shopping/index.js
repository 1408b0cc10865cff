export { CheckoutConflicts } from './components/CheckoutConflicts';
export { CheckoutScreen } from './screens/CheckoutScreen';
export { ShoppingScreen } from './screens/ShoppingScreen';
