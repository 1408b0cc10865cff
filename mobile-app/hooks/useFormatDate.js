import { countDaysBetween } from '@kinpurse/domain';
import { useCallback } from 'react';

import { formatDate, i18n, useLocale } from '../i18n';
import { useToday } from '../services';

const RELATIVE_DAY_KEYS = {
  '-1': 'common:dates.yesterday',
  0: 'common:dates.today',
  1: 'common:dates.tomorrow',
};

function formatRelativeDate(date, { locale, today }) {
  const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
  if (key) return i18n.t(key);
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, { locale, style: isCurrentYear ? 'weekdayDate' : 'medium' });
}

/**
 * Returns `formatDate(value, style = 'medium')`. The styles are those of i18n/formatDate.js, and
 * 'relative' for a date string: "Today", "Yesterday", "Tomorrow", "Mon, Jan 4" or "Jan 4, 2025".
 */
export function useFormatDate() {
  const locale = useLocale();
  const today = useToday();
  return useCallback(
    (value, style) =>
      style === 'relative'
        ? formatRelativeDate(value, { locale, today })
        : formatDate(value, { locale, style }),
    [locale, today],
  );
}
