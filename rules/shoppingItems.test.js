import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  EDIT_TIME,
  buildShoppingChange,
  buildShoppingFields,
  buildTransaction,
  getPath,
} from './support/documents.js';
import { commitBatch, createRulesEnvironment } from './support/environment.js';

const { clients } = await createRulesEnvironment();

const writeFields = (fields, changeId = `rice_${randomUUID()}`) =>
  clients.member
    .doc(getPath(`shoppingItems/${changeId}`))
    .set(buildShoppingChange('member', { fields }));

const ALL_FIELDS = buildShoppingFields({
  name: 'ρ'.repeat(60),
  qty: 1.5,
  estPrice: { amountMinor: 189, currency: 'EUR' },
  checked: true,
  removed: true,
  assigneeId: 'owner',
  checkoutId: 'checkout',
  purchaseCount: 3,
});

test('accepts cleared optional fields', () =>
  assertSucceeds(
    writeFields(buildShoppingFields({ estPrice: null, assigneeId: null, checkoutId: null })),
  ));

for (const [name, values] of Object.entries({
  'an unknown field': { aisle: 4 },
  'a blank name': { name: ' ' },
  'a name of 61 characters': { name: 'r'.repeat(61) },
  'a zero quantity': { qty: 0 },
  'a quantity of 10,000': { qty: 10_000 },
  'a quantity that is not a number': { qty: Number.NaN },
  'a bare price': { estPrice: 189 },
  'a fractional price': { estPrice: { amountMinor: 1.89, currency: 'EUR' } },
  'a negative price': { estPrice: { amountMinor: -189, currency: 'EUR' } },
  'a malformed currency': { estPrice: { amountMinor: 189, currency: 'euro' } },
  'a currency that devices cannot format': { estPrice: { amountMinor: 189, currency: 'ZZZ' } },
  'a non-boolean check mark': { checked: 'yes' },
  'a non-boolean removal': { removed: 1 },
  'a numeric assignee': { assigneeId: 1 },
  'a numeric checkoutId': { checkoutId: 1 },
  'a negative purchase count': { purchaseCount: -1 },
})) {
  test(`denies ${name}`, () => assertFails(writeFields(buildShoppingFields(values))));
}

for (const [name, entry] of Object.entries({
  'a bare value': true,
  'a value with no time': { value: true },
  'a value from the future': { value: true, updatedAt: EDIT_TIME + 7_200_000 },
  'a value with an extra key': { value: true, updatedAt: EDIT_TIME, userId: 'owner' },
})) {
  test(`denies ${name}`, () => assertFails(writeFields({ checked: entry })));
}

test('denies a document id that names another item', () =>
  assertFails(writeFields(ALL_FIELDS, 'soap_phone')));

test('accepts the check-out of a full list in one batch', async () => {
  const changes = Array.from({ length: 500 }, (_, index) => [
    getPath(`shoppingItems/item${index}_phone`),
    buildShoppingChange('member', { itemId: `item${index}`, fields: ALL_FIELDS }),
  ]);
  await assertSucceeds(
    commitBatch(clients.member, {
      ...Object.fromEntries(changes),
      [getPath('accounts/joint/transactions/receipt')]: buildTransaction('member', {
        checkoutId: 'checkout',
      }),
    }),
  );
});
