import {
  buildShoppingChange,
  getMonth,
  getSummaryRequestPath,
  mergeShoppingItems,
  addMonths,
  toLocalDate,
} from '@kinpurse/domain';

import { readMonthlyTotals } from '../database/totalsQueries';
import { createSyncScenario } from '../testing/createSyncScenario';
import { retryStalledTests } from '../testing/retryStalledTests';
import { waitUntil } from '../testing/waitUntil';
import { expireSignIn, switchUser } from './userChanges';

const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

let scenario;
let owner;
let phone;

retryStalledTests();

beforeEach(async () => {
  scenario = await createSyncScenario();
  ({ owner } = scenario);
  phone = await scenario.openDevice(owner);
});

afterEach(() => scenario.close());

const waitForRows = (device, expectedRows) =>
  waitUntil(async () => expect(await device.listRows()).toMatchObject(expectedRows));

async function reconnect(device) {
  device.network.setConnected(true);
  await device.waitUntilSynced();
}

/** Returns a second device of the owner, and a row that both devices have. */
async function shareRow(fields) {
  const tablet = await scenario.openDevice(owner);
  await phone.commit([scenario.buildRow(owner, fields)]);
  await Promise.all([phone.waitUntilSynced(), waitForRows(tablet, [{}])]);
  return { tablet, row: (await tablet.listRows())[0] };
}

function changeItem(device, itemId, values) {
  const { userId, deviceId, clockOffsetMs } = device.getState().metadata;
  const changes = device.listDocuments('shoppingItems');
  const options = { changes, userId, deviceId, now: device.clock.getTime() + clockOffsetMs };
  return device.commit(
    [buildShoppingChange({ id: itemId, listId: 'list' }, values, options)],
    'shoppingItems',
  );
}

test('a queued row survives a restart, and is stored once', async () => {
  phone.network.setConnected(false);
  await phone.commit([scenario.buildRow(owner, { amountMinor: 1250 })]);
  await phone.restart();
  expect(await phone.listRows()).toMatchObject([{ amountMinor: 1250, isPending: true }]);

  await reconnect(phone);
  expect(await phone.listRows()).toMatchObject([{ isPending: false }]);
  expect(await scenario.listServerRows()).toMatchObject([{ amountMinor: 1250 }]);
});

test('a replay after a lost acknowledgement does not restore a deleted row', async () => {
  const tablet = await scenario.openDevice(owner);
  phone.network.losesAcknowledgement = true;
  await phone.commit([scenario.buildRow(owner)]);
  await waitForRows(tablet, [{}]);
  await tablet.commit([{ ...(await tablet.listRows())[0], deleted: true }]);
  await tablet.waitUntilSynced();
  await waitUntil(() => expect(phone.status.isOnline).toBe(false));
  expect(phone.listEntries()).toHaveLength(1);

  await reconnect(phone);
  expect(phone.listEntries()).toEqual([]);
  expect(await phone.listRows()).toEqual([]);
  expect(await scenario.listServerRows()).toEqual([]);
});

test('a save from a fast clock loses to a later correction', async () => {
  phone.clockErrorMs = TWO_HOURS_MS;
  const { tablet, row } = await shareRow({ amountMinor: 2000 });
  await tablet.commit([{ ...row, amountMinor: 2600 }]);

  await waitForRows(phone, [{ amountMinor: 2600 }]);
  await waitForRows(tablet, [{ amountMinor: 2600, isPending: false }]);
});

test('an offline edit from a fast clock is ordered by its true time', async () => {
  const { tablet, row } = await shareRow();
  phone.network.setConnected(false);
  phone.clockErrorMs = TWO_HOURS_MS;
  await phone.commit([{ ...row, amountMinor: 2000 }]);
  tablet.clockErrorMs = 60_000;
  await tablet.commit([{ ...row, amountMinor: 2600 }]);
  await tablet.waitUntilSynced();

  await reconnect(phone);
  expect(phone.listEntries()).toEqual([]);
  expect(await phone.listRows()).toMatchObject([{ amountMinor: 2600 }]);
});

test('edits from a slow clock still follow the version that they edited', async () => {
  const { tablet, row } = await shareRow();
  tablet.clockErrorMs = -TWO_HOURS_MS;
  await tablet.commit([{ ...row, amountMinor: 1 }]);
  await tablet.commit([{ ...row, amountMinor: 2 }]);

  await waitForRows(phone, [{ amountMinor: 2 }]);
});

test('an edit of a deleted row fails visibly and blocks no other record', async () => {
  const { tablet, row } = await shareRow();
  phone.network.setConnected(false);
  await tablet.commit([{ ...row, deleted: true }]);
  await tablet.waitUntilSynced();
  phone.clockErrorMs = 60_000;
  await phone.commit([{ ...row, note: 'first edit' }]);
  await phone.commit([{ ...row, note: 'second edit' }]);
  await phone.commit([scenario.buildRow(owner, { note: 'unrelated' })]);

  await reconnect(phone);
  expect(phone.listEntries()).toMatchObject([
    { failureReason: 'sync.recordDeleted', writes: [{ data: { note: 'second edit' } }] },
  ]);
  expect(await phone.listRows()).toMatchObject([{ note: 'unrelated', isPending: false }]);
});

test('two offline moves of one row do not duplicate it, even if a copy is then edited', async () => {
  const savings = await scenario.addAccount(owner);
  const { tablet, row } = await shareRow();
  tablet.network.setConnected(false);
  await phone.commit([
    { ...row, deleted: true },
    { ...row, id: 'first', accountId: savings.id },
  ]);
  await tablet.commit([
    { ...row, deleted: true },
    { ...row, id: 'second', accountId: savings.id },
  ]);
  await tablet.commit([{ ...row, id: 'second', accountId: savings.id, note: 'edited' }]);
  await phone.waitUntilSynced();

  await reconnect(tablet);
  await waitForRows(tablet, [{ id: 'first' }]);
  expect(tablet.listEntries()).toMatchObject([{ failureReason: 'sync.recordDeleted' }]);
});

test('a queued edit requests summaries for an account and a month that changed meanwhile', async () => {
  const { tablet, row } = await shareRow();
  const earlierDate = addMonths(row.date, -2);
  phone.network.setConnected(false);
  await tablet.commit([{ ...row, date: earlierDate }]);
  await tablet.waitUntilSynced();
  await scenario.setVisibility(owner, scenario.account, 'private_amounts');
  const requestPath = getSummaryRequestPath(scenario.workspaceId, scenario.account.id);
  await scenario.backend.firestore.doc(requestPath).delete();
  phone.clockErrorMs = 60_000;
  await phone.commit([{ ...row, amountMinor: 777 }]);

  await reconnect(phone);
  expect(await scenario.listServerRows()).toMatchObject([{ amountMinor: 777, date: row.date }]);
  expect(await scenario.backend.getDocument(requestPath)).toMatchObject({
    months: [earlierDate, row.date].map(getMonth),
    today: toLocalDate(Date.now()),
  });
});

test('a queued row in a category deleted elsewhere counts as uncategorized', async () => {
  await phone.commit([
    scenario.buildRow(owner, { categoryId: 'groceries', amountMinor: 20000 }),
    scenario.buildRow(owner, { categoryId: 'pets', amountMinor: 5000 }),
  ]);
  await phone.waitUntilSynced();
  phone.network.setConnected(false);
  await phone.commit([scenario.buildRow(owner, { categoryId: 'pets', amountMinor: 1000 })]);
  await scenario.member.call('deleteCategory', { categoryId: 'pets' });

  await reconnect(phone);
  const month = getMonth(scenario.backend.getToday());
  await waitUntil(async () =>
    expect(
      await readMonthlyTotals(phone.replica, { fromMonth: month, toMonth: month }),
    ).toMatchObject([
      { expenseMinor: 26000, categoryTotals: { uncategorized: { expenseMinor: 6000 } } },
    ]),
  );
});

test('offline check-offs from a fast clock merge with another member’s quantity', async () => {
  const partner = await scenario.openDevice(scenario.member);
  await changeItem(phone, 'rice', { name: 'Rice' });
  await changeItem(phone, 'soap', { name: 'Soap' });
  await phone.waitUntilSynced();
  phone.network.setConnected(false);
  phone.clockErrorMs = TWO_HOURS_MS;
  await changeItem(phone, 'rice', { checked: true });
  await changeItem(phone, 'soap', { checked: true });
  await changeItem(partner, 'rice', { qty: 3 });

  await reconnect(phone);
  for (const device of [phone, partner]) {
    await waitUntil(() =>
      expect(mergeShoppingItems(device.listDocuments('shoppingItems'))).toMatchObject([
        { name: 'Rice', checked: true, qty: 3 },
        { name: 'Soap', checked: true },
      ]),
    );
  }
});

test('an expired sign-in erases the records and keeps unsent entries for the same user', async () => {
  phone.network.setConnected(false);
  await phone.commit([scenario.buildRow(owner, { note: 'unsent' })]);
  await phone.replica.update(expireSignIn);
  expect(await phone.listRows()).toEqual([]);
  await phone.replica.update((draft) => switchUser(draft, { userId: scenario.member.userId }));
  expect(phone.listEntries()).toEqual([]);

  await phone.restart((draft) => switchUser(draft, { userId: owner.userId }));
  await reconnect(phone);
  expect(await scenario.listServerRows()).toMatchObject([{ note: 'unsent' }]);
  expect(await phone.listRows()).toMatchObject([{ note: 'unsent', isPending: false }]);
});
