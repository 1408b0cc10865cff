export { RatesScreen } from './screens/RatesScreen';
