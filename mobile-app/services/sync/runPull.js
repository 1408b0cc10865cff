import { getMonth, getMonthRange, toLocalDate } from '@kinpurse/domain';
import pLimit from 'p-limit';

import { getRetryDelayMs, isPermissionDenied, runAbortable, waitForDelay } from './cancellation';
import { pullSource } from './pullSource';
import { listPullSources } from './pullSources';

const MAX_PARALLEL_DOWNLOAD_COUNT = 2;

// A denial means that access is ending. The document that says so then removes the source.
async function pullUntilAborted(source, connection, signal) {
  for (let denialCount = 0; ; denialCount += 1) {
    try {
      await pullSource(source, connection, signal);
    } catch (error) {
      if (!isPermissionDenied(error)) throw error;
      await waitForDelay(connection.clock, getRetryDelayMs(denialCount), signal);
    }
  }
}

/** Pulls every readable collection, following changes of access, until an error or `signal`. */
export function runPull(connection, signal) {
  const { replica, clock } = connection;
  const sourceConnection = {
    ...connection,
    monthStartDate: getMonthRange(getMonth(toLocalDate(clock.getTime()))).fromDate,
    limitDownloads: pLimit(MAX_PARALLEL_DOWNLOAD_COUNT),
  };

  return runAbortable(signal, (_resolve, reject) => {
    const controllersByKey = new Map();

    function setSources(sources) {
      for (const [key, controller] of controllersByKey) {
        if (sources.some((source) => source.key === key)) continue;
        controller.abort();
        controllersByKey.delete(key);
      }
      for (const source of sources.filter(({ key }) => !controllersByKey.has(key))) {
        const controller = new AbortController();
        controllersByKey.set(source.key, controller);
        pullUntilAborted(source, sourceConnection, controller.signal).catch((error) => {
          if (!controller.signal.aborted) reject(error);
        });
      }
    }

    // This runs before the next update, so no page of a purged account is stored after its purge.
    const unsubscribe = replica.subscribe((state, previousState) => {
      if (state.collections !== previousState.collections) setSources(listPullSources(state));
    });
    setSources(listPullSources(replica.getState()));
    return () => {
      unsubscribe();
      setSources([]);
    };
  });
}
