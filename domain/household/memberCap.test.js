import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getMemberCapUsage } from './memberCap.js';

const household = {
  workspace: { plan: 'premium', planRenewsAt: 50 },
  memberships: [{ status: 'active' }, { status: 'removed' }],
  invites: [
    { expiresAt: 100, usedBy: null },
    { expiresAt: 100, usedBy: 'user' },
  ],
};

for (const [title, now, expectedUsage] of [
  [
    'counts active members and open invites',
    49,
    { plan: 'premium', limit: 5, usedCount: 2, isFull: false },
  ],
  [
    'applies the free cap once Premium lapses',
    50,
    { plan: 'free', limit: 2, usedCount: 2, isFull: true },
  ],
  [
    'stops counting an expired invite',
    100,
    { plan: 'free', limit: 2, usedCount: 1, isFull: false },
  ],
]) {
  test(title, () => assert.deepEqual(getMemberCapUsage({ ...household, now }), expectedUsage));
}
