export { BudgetRemainingHint } from './components/BudgetRemainingHint';
export { BudgetsCard } from './components/BudgetsCard';
export { BudgetsScreen } from './screens/BudgetsScreen';
