import { once } from 'node:events';
import { createServer } from 'node:http';
import { addDays, fromLocalDate, toLocalDate } from '@kinpurse/domain';

const HISTORY_DAY_COUNT = 90;
const WEEKEND_DAY_INDEXES = [0, 6];

/** Invented units per euro. They are not market data. */
const SAMPLE_RATES = {
  AUD: '1.65',
  BRL: '6.2',
  CAD: '1.5',
  CHF: '0.95',
  CNY: '7.9',
  CZK: '25',
  DKK: '7.46',
  GBP: '0.85',
  INR: '95',
  JPY: '165',
  MXN: '21',
  NOK: '11.6',
  PLN: '4.3',
  SEK: '11.2',
  TRY: '48',
  USD: '1.1',
};

function buildFeed(today) {
  const quotes = Object.entries(SAMPLE_RATES)
    .map(([currency, rate]) => `<Cube currency="${currency}" rate="${rate}"/>`)
    .join('');
  const days = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => addDays(today, -index))
    .filter((date) => !WEEKEND_DAY_INDEXES.includes(fromLocalDate(date).getDay()))
    .map((date) => `<Cube time="${date}">${quotes}</Cube>`);
  return `<?xml version="1.0" encoding="UTF-8"?>
<Envelope>
<Sender><name>Sample rates, not market data</name></Sender>
<Cube>
${days.join('\n')}
</Cube>
</Envelope>`;
}

/** Serves sample rates in the ECB's format on loopback. */
export async function startRateFeed({ port }) {
  const server = createServer((_request, response) => {
    response.writeHead(200, { 'content-type': 'text/xml' }).end(buildFeed(toLocalDate(Date.now())));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
}
