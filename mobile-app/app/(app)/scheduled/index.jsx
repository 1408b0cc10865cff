export { ScheduledScreen as default } from '../../../features/schedules';
