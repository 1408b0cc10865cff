import { sumValues } from '../collections/index.js';
import { convertAmount, getRateIndex } from '../money/index.js';

/**
 * Computes what the household can still spend this month. `forecast` is the result of
 * `computeForecast`, and `goalNeeds` lists `{ amountMinor, currency }` that goals still need this
 * month. The daily amount is rounded down, so the days never add up to more than the total.
 */
export function computeSafeToSpend({ forecast, goalNeeds, today, baseCurrency, rates }) {
  const conversion = { toCurrency: baseCurrency, date: today, rates: getRateIndex(rates) };
  const convertedNeeds = goalNeeds
    .filter(({ amountMinor }) => amountMinor > 0)
    .map(({ amountMinor, currency: fromCurrency }) =>
      convertAmount(amountMinor, { ...conversion, fromCurrency }),
    );
  const goalNeedMinor = sumValues(convertedNeeds);
  const totalMinor = forecast.currentNetMinor + forecast.scheduledNetMinor - goalNeedMinor;
  const dayCount = forecast.remainingDayCount + 1;
  return {
    totalMinor,
    dailyMinor: totalMinor > 0 ? (totalMinor - (totalMinor % dayCount)) / dayCount : 0,
    dayCount,
    goalNeedMinor,
    missingRateCount:
      forecast.missingRateCount + convertedNeeds.filter((needMinor) => needMinor === null).length,
  };
}
