import { getMonth } from '@kinpurse/domain';
import { useState } from 'react';

import { useToday } from '../services';

/** Returns `[month, setMonth]`. While the current month is selected, it follows the calendar. */
export function useSelectedMonth() {
  const currentMonth = getMonth(useToday());
  const [otherMonth, setOtherMonth] = useState(null);
  const setMonth = (month) => setOtherMonth(month === currentMonth ? null : month);
  return [otherMonth ?? currentMonth, setMonth];
}
