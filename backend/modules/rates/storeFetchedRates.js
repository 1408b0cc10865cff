import { addDays, findDateRange, getExchangeRateId, getExchangeRatePath } from '@kinpurse/domain';
import { listWorkspaceDocuments } from '../../shared/index.js';
import { requestRateSummaries } from './requestRateSummaries.js';

// The length of the ECB's short history feed. A longer feed would flood every device's replica.
const HISTORY_DAY_COUNT = 90;
const COLLECTIONS_WITH_CURRENCY = ['accounts', 'budgets', 'goals'];

async function listCurrenciesInUse(context) {
  const collections = await Promise.all(
    COLLECTIONS_WITH_CURRENCY.map((name) => listWorkspaceDocuments(context, name)),
  );
  return new Set([
    context.workspace.baseCurrency,
    ...collections.flat().map(({ currency }) => currency),
  ]);
}

const getInverseId = ({ fromCurrency, toCurrency, date }) =>
  getExchangeRateId({ fromCurrency: toCurrency, toCurrency: fromCurrency, date });

/** A manual rate of the same pair and date takes precedence, whichever its direction. */
function isUpdate(feedRate, storedRatesById) {
  const storedRate = storedRatesById.get(getExchangeRateId(feedRate));
  const inverseRate = storedRatesById.get(getInverseId(feedRate));
  const hasManualRate = [storedRate, inverseRate].some((rate) => rate?.source === 'manual');
  return !hasManualRate && storedRate?.rate !== feedRate.rate;
}

/**
 * Stores the recent `feedRates` of the workspace's currencies.
 * Returns `{ updatedCount, unavailableCurrencies }`, the latter being those that the feed lacks.
 */
export async function storeFetchedRates(context, feedRates) {
  const { store, workspaceId, today } = context;
  const currencies = await listCurrenciesInUse(context);
  if (currencies.size === 1) return { updatedCount: 0, unavailableCurrencies: [] };

  const fromDate = addDays(today, -HISTORY_DAY_COUNT);
  const recentRates = feedRates.filter(({ date }) => date >= fromDate);
  const storedRates = await listWorkspaceDocuments(context, 'exchangeRates', (query) =>
    query.where('date', '>=', fromDate),
  );
  const storedRatesById = new Map(storedRates.map((rate) => [rate.id, rate]));
  const updatedRates = recentRates.filter(
    (rate) => currencies.has(rate.toCurrency) && isUpdate(rate, storedRatesById),
  );

  for (const rate of updatedRates) {
    const path = getExchangeRatePath(workspaceId, getExchangeRateId(rate));
    store.setDocument(path, { ...rate, source: 'fetched' });
  }
  const firstUpdatedDate = findDateRange(updatedRates.map(({ date }) => date)).fromDate;
  if (firstUpdatedDate) await requestRateSummaries(context, firstUpdatedDate);

  const feedCurrencies = new Set(
    recentRates.flatMap((rate) => [rate.fromCurrency, rate.toCurrency]),
  );
  return {
    updatedCount: updatedRates.length,
    unavailableCurrencies: [...currencies].filter((code) => !feedCurrencies.has(code)).sort(),
  };
}
