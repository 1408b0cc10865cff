import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getClientAddress } from './clientAddress.js';

const cases = [
  ['192.0.2.7', '192.0.2.7'],
  ['198.51.100.1, 192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2::'],
  ['198.51.100.1,2001:DB8:1:2::9', '2001:db8:1:2::'],
  ['', 'unknown'],
  [undefined, '127.0.0.1'],
];
for (const [header, expected] of cases) {
  test(`X-Forwarded-For "${header}" counts as ${expected}`, () => {
    const request = { headers: { 'x-forwarded-for': header }, ip: '127.0.0.1' };
    assert.equal(getClientAddress(request), expected);
  });
}
