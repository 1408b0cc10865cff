import { addDays } from '@kinpurse/domain';

import { runAbortable, waitForDelay } from './cancellation';
import { MONTH_COLLECTIONS, waitForMonthFigures } from './downloadPriority';

// Server timestamps are not in commit order, so each pull starts this long before its watermark.
const PULL_OVERLAP_MS = 5 * 60 * 1000;
const BURST_OVERLAP_MS = 10_000;
const BURST_POLL_INTERVAL_MS = 500;
const PAGE_SIZE = 500;
const LISTENER_LIMIT = 300;

const listSyncTimes = (records) => records.map(({ data }) => data.syncedAt);

/** Keeps one collection path in step with the server. Settles only by an error or by `signal`. */
export async function pullSource(source, connection, signal) {
  const { replica, remote, clock, recordWriter, getConnectedAt, syncClock } = connection;
  const getPullState = () => replica.getState().pullStates[source.path];
  const getWatermark = () => getPullState()?.watermark ?? 0;

  let latestSyncedAt = 0;

  function storePage(records, pullState) {
    latestSyncedAt = Math.max(latestSyncedAt, ...listSyncTimes(records));
    const pullStates = pullState && { [source.path]: pullState };
    return recordWriter.storePage({ records, pullStates, signal });
  }

  /** Downloads the next page by date: the current month first, then history. */
  async function downloadPage(fromDate) {
    const cursor = getPullState()?.download.cursor ?? null;
    const records = await remote.readByDate(source, { fromDate, cursor, limit: PAGE_SIZE });
    const lastRecord = records.at(-1);
    const nextCursor = lastRecord ? { date: lastRecord.data.date, id: lastRecord.id } : cursor;
    // A full page may end in the middle of a day.
    const loadedFromDate = records.length === PAGE_SIZE ? addDays(nextCursor.date, 1) : fromDate;
    await storePage(records, {
      watermark: getPullState()?.watermark ?? (await getConnectedAt()),
      download: loadedFromDate ? { cursor: nextCursor, loadedFromDate } : null,
    });
  }

  /** Pages through the changes since `fromTime`. `getNewWatermark` is stored with the last page. */
  async function pageChanges(fromTime, getNewWatermark) {
    let cursor = null;
    do {
      const page = await remote.readChanges(source, { fromTime, cursor, limit: PAGE_SIZE });
      cursor = page.nextCursor;
      const pullState = !cursor && getNewWatermark && { watermark: await getNewWatermark() };
      await storePage(page.records, pullState);
    } while (cursor);
  }

  async function downloadTransactions({ monthStartDate, limitDownloads }) {
    while (!getPullState() || getPullState().download?.loadedFromDate > monthStartDate) {
      await downloadPage(monthStartDate);
    }
    await waitForMonthFigures(connection, signal);
    while (getPullState().download) await limitDownloads(() => downloadPage(null));
  }

  // A first page is requested without waiting for the clock, whose timeout is far below the overlap.
  async function download({ collectionName }) {
    if (collectionName === 'transactions') return downloadTransactions(connection);
    // Accounts wait for nothing: they start the other downloads, and end one that is denied.
    if (collectionName === 'accounts') return getPullState() ?? pageChanges(0, () => 0);
    if (!MONTH_COLLECTIONS.includes(collectionName)) await waitForMonthFigures(connection, signal);
    if (!getPullState()) await pageChanges(0, getConnectedAt);
    await waitForMonthFigures(connection, signal);
  }

  /** Resolves to true when the listener overflows, or to false after `timeoutMs`. */
  function listenUntilOverflow({ fromTime, timeoutMs, storeRecords }) {
    return runAbortable(signal, (resolve, reject) => {
      const cancelTimer = timeoutMs ? clock.startTimer(() => resolve(false), timeoutMs) : null;
      const unsubscribe = remote.listenToChanges(source, {
        fromTime,
        limit: LISTENER_LIMIT,
        onRecords: (records) => storeRecords(records).catch(reject),
        onOverflow: () => resolve(true),
        onError: reject,
      });
      return () => {
        cancelTimer?.();
        unsubscribe();
      };
    });
  }

  /** Polls, because each overflowing listener would read its documents only to discard them. */
  async function pollUntilQuiet() {
    for (let quietMs = 0; quietMs < BURST_OVERLAP_MS; quietMs += BURST_POLL_INTERVAL_MS) {
      const previousSyncedAt = latestSyncedAt;
      await pageChanges(previousSyncedAt + 1);
      if (latestSyncedAt > previousSyncedAt) quietMs = 0;
      await waitForDelay(clock, BURST_POLL_INTERVAL_MS, signal);
    }
  }

  // A burst, such as an import, would overflow the full overlap again. Until it has left that
  // window, the overlap is short and the stored watermark stays put, so a later pass rereads it.
  async function followBurst(firstPagedAt) {
    let fromTime = firstPagedAt - BURST_OVERLAP_MS;
    while (
      await listenUntilOverflow({ fromTime, timeoutMs: PULL_OVERLAP_MS, storeRecords: storePage })
    ) {
      // New records come first. The overlap is reread for late commits once the burst has ended.
      await pollUntilQuiet();
      const pagedAt = await syncClock();
      await pageChanges(fromTime);
      fromTime = pagedAt - BURST_OVERLAP_MS;
    }
  }

  await download(source);
  const connectedAt = await getConnectedAt();
  for (;;) {
    await listenUntilOverflow({
      fromTime: getWatermark() - PULL_OVERLAP_MS,
      storeRecords: (records) =>
        storePage(records, {
          watermark: Math.max(getWatermark(), connectedAt, ...listSyncTimes(records)),
        }),
    });
    const pagedAt = await syncClock();
    await pageChanges(getWatermark() - PULL_OVERLAP_MS, () => pagedAt);
    await followBurst(pagedAt);
  }
}
