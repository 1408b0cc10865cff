export { ReminderSettingsRow } from './components/ReminderSettingsRow';
export { ScheduleEffects } from './components/ScheduleEffects';
export { UpcomingCard } from './components/UpcomingCard';
export { useDueCount } from './hooks/useDueCount';
export { EditOccurrenceScreen } from './screens/EditOccurrenceScreen';
export { EditScheduleScreen } from './screens/EditScheduleScreen';
export { NewScheduleScreen } from './screens/NewScheduleScreen';
export { ScheduledScreen } from './screens/ScheduledScreen';
