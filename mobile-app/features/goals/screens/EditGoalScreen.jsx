import { GoalLoader } from '../components/GoalLoader';
import { GoalFormScreen } from './GoalFormScreen';

export const EditGoalScreen = () => <GoalLoader component={GoalFormScreen} />;
