import { getMonth } from '@kinpurse/domain';
import { useEffect } from 'react';

import { useIsCollectionLoaded, useMonthlyTotals, useToday } from '../../../services';

const PRELOADED_ROUTE_NAMES = ['transactions', 'insights'];
const PRELOAD_INTERVAL_MS = 350;

/**
 * Renders the most used tabs in the background, one at a time. It waits for the first download and
 * for the totals that Home shows, so it delays neither.
 */
export function useTabPreloading(navigation) {
  const isDownloaded = useIsCollectionLoaded('transactions');
  const month = getMonth(useToday());
  const { data: totals } = useMonthlyTotals({ fromMonth: month, toMonth: month });
  const isHomeLoaded = isDownloaded && Boolean(totals);

  useEffect(() => {
    if (!isHomeLoaded) return undefined;
    const timers = PRELOADED_ROUTE_NAMES.map((routeName, index) =>
      setTimeout(() => preloadTab(navigation, routeName), (index + 1) * PRELOAD_INTERVAL_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [isHomeLoaded, navigation]);
}

function preloadTab(navigation, routeName) {
  const { routes, index } = navigation.getState();
  // `preload` clears the route's params, which hold the filter of the selected tab.
  if (routes[index].name !== routeName) navigation.preload(routeName);
}
