export { EditGoalScreen as default } from '../../../../features/goals';
