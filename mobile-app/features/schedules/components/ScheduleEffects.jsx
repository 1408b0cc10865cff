import { useSettings } from '../../../hooks';
import { useAutoPost } from '../hooks/useAutoPost';
import { BillReminders } from './BillReminders';

/** Mounted once while a member is signed in. Draws nothing. */
export function ScheduleEffects() {
  const leadDays = useSettings((settings) => settings.reminderLeadDays);
  useAutoPost();
  return leadDays === null ? null : <BillReminders leadDays={leadDays} />;
}
