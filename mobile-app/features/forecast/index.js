export { LowBalanceCard } from './components/LowBalanceCard';
export { OutlookCard } from './components/OutlookCard';
export { useForecastLine } from './hooks/useForecastLine';
