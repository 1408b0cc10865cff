export { PremiumScreen } from './screens/PremiumScreen';
export { createHostedBilling } from './services/createHostedBilling';
