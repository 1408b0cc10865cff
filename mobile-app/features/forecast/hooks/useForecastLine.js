import { buildForecastLine } from '@kinpurse/domain';
import { useMemo } from 'react';

import { useForecastOptions } from './useForecastOptions';

/** `data` is `buildForecastLine` for the household, or for what `memberId` records and schedules. */
export function useForecastLine({ month, memberId }) {
  const { data: options, error, retry } = useForecastOptions({ month, memberId });
  const data = useMemo(() => options && buildForecastLine(options), [options]);
  return { data, error, retry };
}
