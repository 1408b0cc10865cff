import { addDays, getMonth, getMonthRange, toLocalDate } from '@kinpurse/domain';

import { runAbortable, waitForDelay } from './cancellation';

// Server timestamps are not in commit order, so each pull starts this long before its watermark.
const PULL_OVERLAP_MS = 5 * 60 * 1000;
const BURST_OVERLAP_MS = 10_000;
const PAGE_SIZE = 500;
const LISTENER_LIMIT = 300;

/** Keeps one collection path in step with the server. Settles only by an error or by `signal`. */
export async function pullSource(source, connection, signal) {
  const { replica, remote, clock, recordWriter, connectedAt, syncClock, limitDownloads } =
    connection;
  const getPullState = () => replica.getState().pullStates[source.path];
  const getWatermark = () => getPullState()?.watermark ?? 0;

  const storePage = (records, pullState) =>
    recordWriter.storePage({
      records,
      pullStates: pullState && { [source.path]: pullState },
      signal,
    });

  /** Downloads the next page by date: the current month first, then history. */
  async function downloadPage({ watermark, download }, fromDate) {
    const { cursor } = download;
    const records = await remote.readByDate(source, { fromDate, cursor, limit: PAGE_SIZE });
    const lastRecord = records.at(-1);
    const nextCursor = lastRecord ? { date: lastRecord.data.date, id: lastRecord.id } : cursor;
    // A full page may end in the middle of a day.
    const loadedFromDate = records.length === PAGE_SIZE ? addDays(nextCursor.date, 1) : fromDate;
    await storePage(records, {
      watermark,
      download: loadedFromDate ? { cursor: nextCursor, loadedFromDate } : null,
    });
  }

  async function downloadHistory() {
    const { fromDate } = getMonthRange(getMonth(toLocalDate(clock.getTime())));
    if (!getPullState()) {
      await downloadPage({ watermark: connectedAt, download: { cursor: null } }, fromDate);
    }
    while (getPullState().download) {
      const pullState = getPullState();
      await limitDownloads(() => downloadPage(pullState, null));
    }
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

  /** Pages through the changes since `fromTime`. Returns the server time before the first page. */
  async function pageChanges(fromTime) {
    const startedAt = await syncClock();
    let cursor = null;
    do {
      const page = await remote.readChanges(source, { fromTime, cursor, limit: PAGE_SIZE });
      await storePage(page.records);
      cursor = page.nextCursor;
    } while (cursor);
    return startedAt;
  }

  // A burst, such as an import, would overflow the full overlap again. Until it has left that
  // window, the overlap is short and the stored watermark stays put, so a later pass rereads it.
  async function followBurst(firstPagedAt) {
    let pagedAt = firstPagedAt;
    const listen = () =>
      listenUntilOverflow({
        fromTime: pagedAt - BURST_OVERLAP_MS,
        timeoutMs: PULL_OVERLAP_MS,
        storeRecords: storePage,
      });
    while (await listen()) {
      await waitForDelay(clock, BURST_OVERLAP_MS / 2, signal);
      pagedAt = await pageChanges(pagedAt - BURST_OVERLAP_MS);
    }
  }

  if (source.collectionName === 'transactions') await downloadHistory();
  for (;;) {
    await listenUntilOverflow({
      fromTime: getWatermark() - PULL_OVERLAP_MS,
      storeRecords(records) {
        const syncTimes = records.map(({ data }) => data.syncedAt);
        return storePage(records, {
          watermark: Math.max(getWatermark(), connectedAt, ...syncTimes),
        });
      },
    });
    const watermark = await pageChanges(getWatermark() - PULL_OVERLAP_MS);
    await storePage([], { watermark });
    await followBurst(watermark);
  }
}
