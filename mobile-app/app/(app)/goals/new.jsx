export { GoalFormScreen as default } from '../../../features/goals';
