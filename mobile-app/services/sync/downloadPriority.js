import { selectIsCollectionLoaded, selectIsRangeLoaded } from '../database/selectors';
import { runAbortable, waitForDelay } from './cancellation';

/** The inputs of the month's figures, besides its transactions. */
export const MONTH_COLLECTIONS = [
  'accounts',
  'categories',
  'memberships',
  'exchangeRates',
  'accountSummaries',
];

// Long enough for Home to query and paint the month before the other downloads start.
const PAINT_DELAY_MS = 150;

/** Resolves once the replica holds every input of the current month's figures. */
export async function waitForMonthFigures({ replica, clock, monthStartDate }, signal) {
  const selectIsMonthLoaded = (state) =>
    MONTH_COLLECTIONS.every((name) => selectIsCollectionLoaded(state, name)) &&
    selectIsRangeLoaded(state, monthStartDate);
  if (selectIsMonthLoaded(replica.getState())) return;
  await runAbortable(signal, (resolve) =>
    replica.subscribe((state) => selectIsMonthLoaded(state) && resolve()),
  );
  await waitForDelay(clock, PAINT_DELAY_MS, signal);
}
