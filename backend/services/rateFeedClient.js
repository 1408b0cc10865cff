import { exchangeRateInputSchema } from '@kinpurse/domain';
import * as v from 'valibot';

const FEED_BASE_CURRENCY = 'EUR';
const TIMEOUT_MS = 10_000;

async function parseFeed(xml) {
  const { XMLParser } = await import('fast-xml-parser');
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    processEntities: false,
    isArray: (tagName) => tagName === 'Cube',
  });
  const { Sender: sender, Cube: cubes } = parser.parse(xml).Envelope ?? {};
  const days = cubes?.[0]?.Cube ?? [];
  const quotes = days.flatMap(({ time, Cube: dayQuotes = [] }) =>
    dayQuotes.map(({ currency, rate }) => ({
      fromCurrency: FEED_BASE_CURRENCY,
      toCurrency: currency,
      rate,
      date: time,
    })),
  );
  return { sourceName: sender?.name ?? null, quotes };
}

/** @param url An XML feed in the format of the ECB's euro reference rates. */
export function createRateFeedClient({ url }) {
  return {
    /** Returns the publisher's `sourceName`, and its valid quotes as `rates`. */
    async fetchRates() {
      const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
      if (!response.ok) throw new Error(`The rate feed returned HTTP ${response.status}`);
      const { sourceName, quotes } = await parseFeed(await response.text());
      const rates = quotes.filter((quote) => v.is(exchangeRateInputSchema, quote));
      if (rates.length === 0) throw new Error('The rate feed holds no valid ECB-format quote');
      return { sourceName, rates };
    },
  };
}
