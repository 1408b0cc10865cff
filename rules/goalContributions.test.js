import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { buildContribution, getPath, getRelativeDate } from './support/documents.js';
import { createRulesEnvironment } from './support/environment.js';

const { clients, seedDocuments } = await createRulesEnvironment();

await seedDocuments({
  [getPath('goals/deleted')]: { currency: 'EUR', deleted: true },
  [getPath('goals/tokyo')]: { currency: 'JPY', deleted: false },
});

const addContribution = (overrides) =>
  clients.member
    .collection(getPath('goalContributions'))
    .add(buildContribution('member', overrides));

for (const [name, overrides] of Object.entries({
  'a withdrawal': { amountMinor: -40_000 },
  'a contribution that was queued before its goal was deleted': { goalId: 'deleted' },
})) {
  test(`accepts ${name}`, () => assertSucceeds(addContribution(overrides)));
}

for (const [name, overrides] of Object.entries({
  'a zero amount': { amountMinor: 0 },
  'a fractional amount': { amountMinor: 0.5 },
  'an amount below the range': { amountMinor: -100_000_000_000 },
  "an amount above the range of the goal's currency": { goalId: 'tokyo', amountMinor: 10 ** 9 },
  'a goal that never existed': { goalId: 'missing' },
  'a null goal': { goalId: null },
  'a date out of range': { date: getRelativeDate(800) },
})) {
  test(`denies ${name}`, () => assertFails(addContribution(overrides)));
}
