import { useAutoPost } from '../hooks/useAutoPost';
import { useBillReminders } from '../hooks/useBillReminders';

/** Mounted once while a member is signed in. */
export function ScheduleEffects() {
  useAutoPost();
  useBillReminders();
  return null;
}
