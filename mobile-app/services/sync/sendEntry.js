import {
  correctFutureTimestamps,
  getAccountPath,
  getNextUpdatedAt,
  getSummaryRequestPath,
  getTransactionPath,
  getWorkspaceDocumentPath,
  inferDenialReason,
  isVersionSuperseded,
  listSummaryRequests,
  listWrittenAccountIds,
  toLocalDate,
} from '@kinpurse/domain';
import isDeepEqual from 'fast-deep-equal/es6';

import { selectDocuments } from '../database/selectors';
import { isPermissionDenied } from './cancellation';
import { acknowledgeEntry, failEntry, restoreRecords } from './outbox';

const isRefusal = (error) => isPermissionDenied(error) || error.code === 'invalid-argument';

function getWritePath(workspaceId, { collectionName, id, data }) {
  return collectionName === 'transactions'
    ? getTransactionPath(workspaceId, data.accountId, id)
    : getWorkspaceDocumentPath(workspaceId, collectionName, id);
}

/** Built at send time, because an account may have turned private while the entry was queued. */
function buildBatch({ workspaceId, writes }, state) {
  return {
    documents: writes.map((write) => ({
      path: getWritePath(workspaceId, write),
      data: write.data,
    })),
    summaryRequests: listSummaryRequests(writes, selectDocuments(state, 'accounts')).map(
      ({ accountId, months }) => ({ path: getSummaryRequestPath(workspaceId, accountId), months }),
    ),
  };
}

/** Refreshes the clock offset and the entry's accounts, and returns its records' server versions. */
async function readServerVersions({ workspaceId, writes }, { remote, recordWriter, syncClock }) {
  // This throws if the membership or the sign-in has ended, which leaves the entry pending.
  await syncClock();
  const readRecords = (paths) =>
    Promise.all(
      paths.map((path) =>
        remote
          .readDocument(path)
          .catch((error) => (isRefusal(error) ? null : Promise.reject(error))),
      ),
    );
  const [records, accountRecords] = await Promise.all([
    readRecords(writes.map((write) => getWritePath(workspaceId, write))),
    readRecords(listWrittenAccountIds(writes).map((id) => getAccountPath(workspaceId, id))),
  ]);
  await recordWriter.storeReply(accountRecords.filter(Boolean), workspaceId);
  return records.map((record) => record?.data ?? null);
}

/** Corrects what the device could not know: the time of the edit, and each row's stored month. */
function reviseEntry(entry, { serverVersions, clockOffsetMs, now }) {
  const editedVersions = serverVersions.filter(
    (version, index) => version?.updatedAt <= entry.writes[index].base?.updatedAt,
  );
  const updatedAt = getNextUpdatedAt(
    editedVersions,
    Math.min(entry.deviceTime + clockOffsetMs, now),
  );
  const writes = entry.writes.map((write, index) => ({
    ...write,
    data: correctFutureTimestamps(write.data, { updatedAt, now }),
    base: serverVersions[index] ? { ...write.base, date: serverVersions[index].date } : write.base,
  }));
  return { ...entry, writes };
}

/** Drops a denied entry if it is superseded, keeps it pending if it is revised, or else fails it. */
async function resolveDenial(draft, entry, { deniedBatch, serverVersions, deviceTime }) {
  const { clockOffsetMs, userId } = draft.state.metadata;
  const { writes } = entry;
  const now = deviceTime + clockOffsetMs;
  const revisedEntry = reviseEntry(entry, { serverVersions, clockOffsetMs, now });

  if (writes.every(({ data }, index) => isVersionSuperseded(data, serverVersions[index]))) {
    await draft.deleteEntry(entry.id);
  } else if (!isDeepEqual(buildBatch(revisedEntry, draft.state), deniedBatch)) {
    await draft.putEntry(revisedEntry);
  } else {
    const accounts = selectDocuments(draft.state, 'accounts');
    await failEntry(draft, entry, inferDenialReason(writes, { serverVersions, accounts, userId }));
  }
  await restoreRecords(draft, writes, serverVersions);
}

/** Sends `entry` once and stores the outcome. Throws if the server did not answer. */
export async function sendEntry(entry, connection, signal) {
  const { replica, remote, clock } = connection;
  const updateUnlessAborted = (task) => replica.update((draft) => signal.aborted || task(draft));
  const batch = buildBatch(entry, replica.getState());
  const today = toLocalDate(clock.getTime() + replica.getState().metadata.clockOffsetMs);
  try {
    await remote.commitBatch({ ...batch, today });
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const serverVersions = await readServerVersions(entry, connection);
    const denial = { deniedBatch: batch, serverVersions, deviceTime: clock.getTime() };
    await updateUnlessAborted((draft) => resolveDenial(draft, entry, denial));
    return;
  }
  await updateUnlessAborted((draft) => acknowledgeEntry(draft, entry));
}
