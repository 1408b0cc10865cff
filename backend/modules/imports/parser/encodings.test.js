import assert from 'node:assert/strict';
import { test } from 'node:test';

import iconv from 'iconv-lite';

import { parseStatement } from './index.js';

for (const [encoding, currency, notes] of [
  ['windows-1252', 'EUR', ['Crèche', 'Prélèvement EDF', 'Péage']],
  ['windows-1252', 'DKK', ['Føtex', 'Åhléns', 'Husleje']],
  ['windows-1253', 'EUR', ['Καφές', 'Ενοίκιο', 'Lidl']],
  ['windows-1250', 'PLN', ['Żabka', 'Opłata', 'Księgarnia']],
  ['utf-8', 'EUR', ['Café', 'Rent', 'Metro']],
]) {
  test(`a short ${encoding} statement in ${currency} keeps its notes`, async () => {
    const lines = ['Date;Description;Amount', ...notes.map((note) => `2026-03-14;${note};-4,50`)];
    const { rows } = await parseStatement(iconv.encode(lines.join('\r\n'), encoding), { currency });
    assert.deepEqual(
      rows.map(({ note }) => note),
      notes,
    );
  });
}
