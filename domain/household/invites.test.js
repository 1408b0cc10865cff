import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import {
  formatInviteCode,
  generateInviteCode,
  getInviteError,
  inviteCodeSchema,
} from './invites.js';

test('a generated code has no look-alike characters, and parses however it is typed', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(), { minLength: 8, maxLength: 8 }), ([...numbers]) => {
      const code = generateInviteCode((count) => numbers.pop() % count);
      assert.match(code, /^[^0O1ILBGSUZ]{8}$/);
      for (const text of [
        ` ${formatInviteCode(code).toLowerCase()}\n`,
        formatInviteCode(code).replace(' ', '-'),
        `Join us: kinpurse://join/${code} within 7 days.`,
      ]) {
        assert.equal(v.parse(inviteCodeSchema, text), code);
      }
    }),
    { seed: 1 },
  );
});

test('a malformed code is refused', () => {
  for (const text of ['', 'ACDE234', 'ACDE23456', 'ACDE/234', 12345678, null]) {
    assert.equal(v.safeParse(inviteCodeSchema, text).issues[0].message, 'members.codeMalformed');
  }
});

test('an invite is open until it is used, revoked or expired', () => {
  const invite = { expiresAt: 100, usedBy: null, deleted: false };
  assert.equal(getInviteError(invite, 99), null);
  assert.equal(getInviteError(invite, 100), 'members.inviteExpired');
  assert.equal(getInviteError({ ...invite, usedBy: 'user' }, 99), 'members.inviteUsed');
  assert.equal(getInviteError({ ...invite, deleted: true }, 99), 'members.inviteNotFound');
  assert.equal(getInviteError(null, 99), 'members.inviteNotFound');
});
