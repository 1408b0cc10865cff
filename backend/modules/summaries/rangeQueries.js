import { getRateIndex, getWorkspaceCollectionPath } from '@kinpurse/domain';
import { uniqBy } from 'es-toolkit';
import { filterByDateRange } from '../../shared/index.js';

/** Returns each document whose `date` is in one of `ranges`, once. */
export async function listDocumentsInRanges(store, collectionPath, ranges) {
  const documentsByRange = await Promise.all(
    ranges.map((range) =>
      store.listDocuments(collectionPath, (query) => filterByDateRange(query, range)),
    ),
  );
  return uniqBy(documentsByRange.flat(), ({ id }) => id);
}

/** Skip-scans the rate table for each pair's last rate before `date`, in two reads a pair. */
async function listRatesBefore(store, ratesPath, date) {
  async function findRateAfter(...cursor) {
    const [rate] = await store.listDocuments(ratesPath, (query) =>
      query
        .orderBy('fromCurrency')
        .orderBy('toCurrency')
        .orderBy('date', 'desc')
        .startAfter(...cursor)
        .limit(1),
    );
    return rate;
  }

  const rates = [];
  let rate = await findRateAfter('');
  while (rate) {
    const pair = [rate.fromCurrency, rate.toCurrency];
    const isBefore = rate.date < date;
    if (isBefore) rates.push(rate);
    rate = await (isBefore ? findRateAfter(...pair) : findRateAfter(...pair, date));
  }
  return rates;
}

/** Indexes the part of the rate table that decides every conversion dated in `ranges`. */
export async function loadRateIndex({ store, workspaceId }, ranges) {
  const ratesPath = getWorkspaceCollectionPath(workspaceId, 'exchangeRates');
  const rateLists = await Promise.all([
    listDocumentsInRanges(store, ratesPath, ranges),
    ...ranges.map(({ fromDate }) => listRatesBefore(store, ratesPath, fromDate)),
  ]);
  return getRateIndex(rateLists.flat());
}
