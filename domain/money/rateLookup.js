import Big from 'big.js';
import { RATE_FRACTION_DIGITS } from './parseRate.js';

const PREFERRED_CROSS_CURRENCY = 'EUR';

const rateIndexes = new WeakMap();

function getOrCreate(map, key, createValue) {
  if (!map.has(key)) map.set(key, createValue());
  return map.get(key);
}

const createMap = () => new Map();

/** Orders quotes by date. On one date the preferred quote is last: direct, then manual. */
function compareQuotes(left, right) {
  if (left.record.date !== right.record.date) return left.record.date < right.record.date ? -1 : 1;
  if (left.isInverse !== right.isInverse) return left.isInverse ? -1 : 1;
  return Number(left.record.source === 'manual') - Number(right.record.source === 'manual');
}

function copyRecord({ fromCurrency, toCurrency, rate, date, source, deleted }) {
  return { fromCurrency, toCurrency, rate, date, source, deleted };
}

function isSameRecord(left, right) {
  return (
    left.fromCurrency === right.fromCurrency &&
    left.toCurrency === right.toCurrency &&
    left.rate === right.rate &&
    left.date === right.date &&
    left.source === right.source &&
    left.deleted === right.deleted
  );
}

/** Indexes each rate in both directions: source currency → target currency → sorted quotes. */
function buildRateIndex(records) {
  const quotesByPair = new Map();
  const addQuote = (fromCurrency, toCurrency, quote) =>
    getOrCreate(getOrCreate(quotesByPair, fromCurrency, createMap), toCurrency, () => []).push(
      quote,
    );

  for (const record of records) {
    if (record.deleted) continue;
    addQuote(record.fromCurrency, record.toCurrency, { record, isInverse: false });
    addQuote(record.toCurrency, record.fromCurrency, { record, isInverse: true });
  }
  for (const quotesByTarget of quotesByPair.values()) {
    for (const quotes of quotesByTarget.values()) quotes.sort(compareQuotes);
  }
  return { records, quotesByPair, resolvedRates: new Map() };
}

/**
 * Returns the cached index of `rates`, rebuilt if the array or an element has changed. That check
 * is linear, so a loop of conversions passes the index in place of `rates`. A caller whose array
 * never changes skips the check with `isImmutable`.
 */
export function getRateIndex(rates = [], { isImmutable = false } = {}) {
  if (!Array.isArray(rates)) return rates;
  const records = rateIndexes.get(rates)?.records;
  const isCurrent =
    records?.length === rates.length &&
    (isImmutable || records.every((record, index) => isSameRecord(record, rates[index])));
  if (!isCurrent) rateIndexes.set(rates, buildRateIndex(rates.map(copyRecord)));
  return rateIndexes.get(rates);
}

function findLatestQuote(quotes, date) {
  let lowIndex = 0;
  let highIndex = quotes.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (quotes[middleIndex].record.date <= date) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return quotes[lowIndex - 1];
}

function createDerivedRate(numerator, denominator, date) {
  const exponent = RATE_FRACTION_DIGITS + 1;
  const truncatedRate = new Big(
    `${(numerator * BigInt(10 ** exponent)) / denominator}e-${exponent}`,
  );
  return {
    rate: truncatedRate.round(RATE_FRACTION_DIGITS).toFixed(),
    date,
    numerator,
    denominator,
  };
}

function findPairRate(quotesByPair, fromCurrency, toCurrency, date) {
  const quote = findLatestQuote(quotesByPair.get(fromCurrency)?.get(toCurrency) ?? [], date);
  if (!quote) return null;
  const { rate, date: rateDate } = quote.record;
  const [integerDigits, fractionDigits = ''] = new Big(rate).toFixed().split('.');
  const numerator = BigInt(integerDigits + fractionDigits);
  const denominator = BigInt(`1${'0'.repeat(fractionDigits.length)}`);
  return quote.isInverse
    ? createDerivedRate(denominator, numerator, rateDate)
    : { rate, date: rateDate, numerator, denominator };
}

function findCrossRate(quotesByPair, fromCurrency, toCurrency, date) {
  const quotedCurrencies = [...(quotesByPair.get(fromCurrency)?.keys() ?? [])].sort();
  for (const crossCurrency of new Set([PREFERRED_CROSS_CURRENCY, ...quotedCurrencies])) {
    const first = findPairRate(quotesByPair, fromCurrency, crossCurrency, date);
    const second = first && findPairRate(quotesByPair, crossCurrency, toCurrency, date);
    if (second) {
      return createDerivedRate(
        first.numerator * second.numerator,
        first.denominator * second.denominator,
        first.date < second.date ? first.date : second.date,
      );
    }
  }
  return null;
}

/**
 * Finds the latest rate on or before `date`, in either direction, or else through one common
 * currency. Returns `{ rate, date, numerator, denominator }`, or `null`. The BigInt fraction is
 * exact. `rate` is for display, and is rounded for an inverse or a cross rate.
 */
export function findRate(rates, { fromCurrency, toCurrency, date }) {
  if (fromCurrency === toCurrency) return { rate: '1', date, numerator: 1n, denominator: 1n };
  const { quotesByPair, resolvedRates } = getRateIndex(rates);
  return getOrCreate(
    getOrCreate(resolvedRates, fromCurrency + toCurrency, createMap),
    date,
    () =>
      findPairRate(quotesByPair, fromCurrency, toCurrency, date) ??
      findCrossRate(quotesByPair, fromCurrency, toCurrency, date),
  );
}
