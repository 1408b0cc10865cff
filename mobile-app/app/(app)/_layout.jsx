export { HouseholdLayout as default } from '../../features/navigation';
