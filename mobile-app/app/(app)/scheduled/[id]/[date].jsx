export { EditOccurrenceScreen as default } from '../../../../features/schedules';
