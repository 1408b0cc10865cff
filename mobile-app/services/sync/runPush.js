import { listSendableEntries } from '@kinpurse/domain';

import { selectPendingEntries } from '../database/selectors';
import { runAbortable } from './cancellation';
import { sendEntry } from './sendEntry';

const MAX_PARALLEL_ENTRY_COUNT = 4;

/** Sends pending outbox entries as they become sendable, until an error or `signal`. */
export function runPush(connection, signal) {
  const { replica } = connection;
  const inFlightIds = new Set();

  return runAbortable(signal, (_resolve, reject) => {
    function sendEntries() {
      if (signal.aborted) return;
      listSendableEntries(selectPendingEntries(replica.getState()))
        .filter(({ id }) => !inFlightIds.has(id))
        .slice(0, MAX_PARALLEL_ENTRY_COUNT - inFlightIds.size)
        .forEach((entry) => {
          inFlightIds.add(entry.id);
          sendEntry(entry, connection, signal).then(() => {
            inFlightIds.delete(entry.id);
            sendEntries();
          }, reject);
        });
    }

    sendEntries();
    return replica.subscribe((state, previousState) => {
      if (state.outbox !== previousState.outbox) sendEntries();
    });
  });
}
