import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { createRateFeedClient } from './rateFeedClient.js';

const wrapInEnvelope = (days) => `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01">
  <gesmes:Sender><gesmes:name>Central Bank</gesmes:name></gesmes:Sender>
  <Cube>${days}</Cube>
</gesmes:Envelope>`;

async function fetchFromServer(body, status = 200) {
  const server = createServer((_request, response) => response.writeHead(status).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const client = createRateFeedClient({ url: `http://127.0.0.1:${server.address().port}` });
  return client.fetchRates().finally(() => server.close());
}

test('reads each day as decimal strings, and skips invalid quotes', async () => {
  const feed = wrapInEnvelope(`
    <Cube time='2027-03-15'>
      <Cube currency='USD' rate='1.0850'/><Cube currency='CYP' rate='0.58'/><Cube currency='GBP' rate='N/A'/>
    </Cube>
    <Cube time='2027-03-12'><Cube currency='JPY' rate='165.10'/></Cube>`);
  const { sourceName, rates } = await fetchFromServer(feed);
  assert.equal(sourceName, 'Central Bank');
  assert.deepEqual(rates, [
    { fromCurrency: 'EUR', toCurrency: 'USD', rate: '1.0850', date: '2027-03-15' },
    { fromCurrency: 'EUR', toCurrency: 'JPY', rate: '165.10', date: '2027-03-12' },
  ]);
});

test('rejects an HTTP error and a page that is not a feed', async () => {
  await assert.rejects(fetchFromServer('', 503), /HTTP 503/);
  await assert.rejects(fetchFromServer('<html><body>Maintenance</body></html>'), /no valid/);
  await assert.rejects(fetchFromServer(wrapInEnvelope('')), /no valid/);
});
