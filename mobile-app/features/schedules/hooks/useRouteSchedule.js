import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useDocument } from '../../../services';

/**
 * Returns the route's schedule as it was when first found. A form thereby stays mounted, with its
 * typed values, when its own save or another device changes or deletes the schedule.
 */
export function useRouteSchedule() {
  const storedSchedule = useDocument('schedules', useLocalSearchParams().id);
  const [schedule, setSchedule] = useState(storedSchedule);
  if (storedSchedule && storedSchedule.id !== schedule?.id) setSchedule(storedSchedule);
  return schedule;
}
