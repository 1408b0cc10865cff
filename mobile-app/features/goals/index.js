export { GoalsCard } from './components/GoalsCard';
export { EditGoalScreen } from './screens/EditGoalScreen';
export { GoalFormScreen } from './screens/GoalFormScreen';
export { GoalScreen } from './screens/GoalScreen';
export { GoalsScreen } from './screens/GoalsScreen';
