import { addDays, getMonth, getMonthRange, getTransactionsPath } from '@kinpurse/domain';

import {
  selectIsCollectionLoaded,
  selectIsRangeLoaded,
  selectWorkspaceId,
} from '../database/selectors';
import { readAccountBalances } from '../database/transactionQueries';
import { createSyncScenario } from '../testing/createSyncScenario';
import { retryStalledTests } from '../testing/retryStalledTests';
import { waitUntil } from '../testing/waitUntil';
import { listPullSources } from './pullSources';

const ONE_HOUR_MS = 60 * 60 * 1000;

let scenario;
let owner;
let member;

retryStalledTests();

beforeEach(async () => {
  scenario = await createSyncScenario();
  ({ owner, member } = scenario);
});

afterEach(() => scenario.close());

const buildRows = (rowCount, getFields = () => ({})) =>
  Array.from({ length: rowCount }, (_, index) => scenario.buildRow(owner, getFields(index)));

const waitForRowCount = (device, expectedCount) =>
  waitUntil(() =>
    expect(device.nodeDatabase.get('SELECT count(*) AS rowCount FROM transactions')).toEqual({
      rowCount: expectedCount,
    }),
  );

const dumpDatabase = ({ nodeDatabase }) =>
  JSON.stringify(
    ['documents', 'transactionVersions'].map((table) => nodeDatabase.all(`SELECT * FROM ${table}`)),
  );

describe('downloads', () => {
  test('a first download stores the current month first, and resumes after a restart', async () => {
    const { fromDate } = getMonthRange(getMonth(scenario.backend.getToday()));
    const history = buildRows(700, (index) => ({ date: addDays(fromDate, -40 - (index % 3)) }));
    await scenario.writeRows([...buildRows(3), ...history], { syncedAt: Date.now() - ONE_HOUR_MS });
    let pageCount = 0;
    const device = await scenario.startDevice(member, {
      configureNetwork: (network) => {
        network.onDownloadPage = () => (pageCount += 1) === 3 && new Promise(() => {});
      },
    });
    await waitUntil(() => expect(pageCount).toBe(3));
    expect(await device.listRows()).toHaveLength(503);
    expect(selectIsRangeLoaded(device.getState(), fromDate)).toBe(true);
    expect(selectIsRangeLoaded(device.getState())).toBe(false);

    await scenario.addTransaction(owner, scenario.account);
    device.network.readCount = 0;
    await device.restart();
    await waitForRowCount(device, 704);
    expect(device.network.readCount).toBeLessThan(300);
  });

  test('a month of more than one page is complete before any other download starts', async () => {
    await scenario.writeRows(buildRows(520), { syncedAt: Date.now() - ONE_HOUR_MS });
    let releasePage;
    const device = await scenario.startDevice(member, {
      configureNetwork: (network) => {
        network.onDownloadPage = ({ fromDate, cursor }) =>
          fromDate && cursor && new Promise((resolve) => (releasePage = resolve));
      },
    });
    await waitUntil(() => expect(releasePage).toBeDefined());
    expect(selectIsCollectionLoaded(device.getState(), 'tags')).toBe(false);

    device.network.onDownloadPage = null;
    releasePage();
    await device.waitUntilSynced();
    await waitForRowCount(device, 520);
  });

  test('an account created on this device leaves its figures complete without a pull', async () => {
    const device = await scenario.openDevice(owner);
    device.network.setConnected(false);
    const reply = await owner.request('saveAccount', {
      accountId: 'wallet',
      name: 'Wallet',
      type: 'cash',
      currency: 'EUR',
      visibility: 'household',
      archived: false,
      openingBalanceMinor: 5000,
    });
    await device.applyReply(reply.documents);
    const balances = await readAccountBalances(device.replica, scenario.backend.getToday());
    expect(balances.get('wallet')).toBe(5000);
    expect(selectIsRangeLoaded(device.getState())).toBe(true);
    expect(selectIsCollectionLoaded(device.getState(), 'schedules')).toBe(true);

    const rows = buildRows(1, () => ({ accountId: 'wallet' }));
    await scenario.writeRows(rows, { syncedAt: Date.now() - ONE_HOUR_MS });
    device.network.setConnected(true);
    await waitForRowCount(device, 2);
  });

  test('a row that commits after the watermark has passed its timestamp still arrives', async () => {
    const device = await scenario.openDevice(member);
    device.network.setConnected(false);
    await scenario.writeRows(buildRows(1), { syncedAt: Date.now() - 3 * 60 * 1000 });
    device.network.setConnected(true);

    await waitForRowCount(device, 1);
  });

  test('a burst with one timestamp arrives in full, and the listener outlives it', async () => {
    const device = await scenario.openDevice(member);
    await scenario.writeRows(buildRows(750), { syncedAt: Date.now() - 60_000 });
    await waitForRowCount(device, 750);

    await scenario.addTransaction(owner, scenario.account);
    await waitForRowCount(device, 751);
  });

  test('a row that commits late during a burst arrives when the burst ends', async () => {
    const device = await scenario.openDevice(member);
    await scenario.writeRows(buildRows(300), { syncedAt: Date.now() });
    await waitForRowCount(device, 300);

    const lateSyncedAt = Date.now();
    await scenario.writeRows(buildRows(300), { syncedAt: lateSyncedAt + 1 });
    await waitForRowCount(device, 600);
    await scenario.writeRows(buildRows(1), { syncedAt: lateSyncedAt });
    await waitForRowCount(device, 601);
  });

  test('a warm start with 8 accounts reads at most 50 documents, and a new row costs one', async () => {
    for (let index = 1; index < 8; index += 1) await scenario.addAccount(owner);
    const workspace = scenario.backend.firestore.doc(`workspaces/${scenario.workspaceId}`);
    for (const collection of await workspace.listCollections()) {
      const documents = (await collection.get()).docs.map((snapshot) => ({
        path: snapshot.ref.path,
        data: snapshot.data(),
      }));
      await scenario.writeDocuments(documents, { syncedAt: Date.now() - ONE_HOUR_MS });
    }
    const device = await scenario.openDevice(owner);
    device.network.readCount = 0;
    await device.restart();
    // One read for each collection, the user, the workspace and the clock.
    const expectedReadCount = listPullSources(device.getState()).length + 3;
    await waitUntil(() => expect(device.network.readCount).toBe(expectedReadCount));
    expect(expectedReadCount).toBeLessThanOrEqual(50);

    await scenario.addTransaction(member, scenario.account);
    await waitForRowCount(device, 1);
    expect(device.network.readCount).toBe(expectedReadCount + 1);
  });

  test('a reply is applied at once, unless the replica has a newer version', async () => {
    const device = await scenario.openDevice(owner);
    device.network.setConnected(false);
    const firstReply = await owner.request('saveTag', { tagId: 'trip', name: 'Trip' });
    const secondReply = await owner.request('saveTag', { tagId: 'trip', name: 'Holiday' });
    await device.applyReply(secondReply.documents);
    await device.applyReply(firstReply.documents);

    expect(device.listDocuments('tags')).toMatchObject([{ name: 'Holiday' }]);
  });

  test('a page that SQLite cannot store is reported and pulled again', async () => {
    const device = await scenario.openDevice(member);
    const setReadOnly = (value) =>
      device.replica.read((database) => database.execute(`PRAGMA query_only = ${value}`));
    await setReadOnly(true);
    await scenario.addTransaction(owner, scenario.account);
    await waitUntil(() => expect(device.status.error?.reason).toBe('sync.writeFailed'));

    await setReadOnly(false);
    await waitForRowCount(device, 1);
  });
});

describe('purges', () => {
  test.each([true, false])(
    'visibility changes apply in both directions (isOnline: %s)',
    async (isOnline) => {
      const { account, backend, workspaceId } = scenario;
      const rows = buildRows(1, () => ({ note: 'watch', amountMinor: 9000 }));
      await scenario.writeRows(rows, { syncedAt: Date.now() - ONE_HOUR_MS });
      await owner.call('saveSchedule', {
        scheduleId: 'rent',
        accountId: null,
        template: {
          type: 'expense',
          accountId: account.id,
          amountMinor: 100,
          currency: 'EUR',
          note: 'watch',
        },
        frequency: 'monthly',
        interval: 1,
        startDate: addDays(backend.getToday(), 5),
        endDate: null,
        autoPost: false,
      });
      const device = await scenario.openDevice(member);
      expect(dumpDatabase(device)).toContain('watch');

      async function changeVisibility(visibility) {
        device.network.setConnected(isOnline);
        await scenario.setVisibility(owner, account, visibility);
        device.network.setConnected(true);
      }

      await changeVisibility('private_amounts');
      await waitUntil(() => expect(device.listDocuments('schedules')).toEqual([]));
      expect(dumpDatabase(device)).not.toContain('watch');
      expect(
        device.getState().pullStates[getTransactionsPath(workspaceId, account.id)],
      ).toBeUndefined();

      await changeVisibility('household');
      await waitForRowCount(device, 1);
      await waitUntil(() => expect(device.listDocuments('schedules')).toHaveLength(1));
      expect((await readAccountBalances(device.replica, backend.getToday())).get(account.id)).toBe(
        -9000,
      );
    },
  );

  test('an entry queued for an account that turned private fails visibly', async () => {
    const device = await scenario.openDevice(member);
    device.network.setConnected(false);
    await device.commit([scenario.buildRow(member)]);
    await scenario.setVisibility(owner, scenario.account, 'private_amounts');
    device.network.setConnected(true);
    await device.waitUntilSynced();

    expect(device.listEntries()).toMatchObject([{ failureReason: 'sync.accountUnavailable' }]);
    expect(await device.listRows()).toEqual([]);
  });

  test('a removed member keeps only their user document and unsent entries', async () => {
    await scenario.addTransaction(owner, scenario.account);
    const device = await scenario.openDevice(member);
    device.network.setConnected(false);
    await device.commit([scenario.buildRow(member, { note: 'unsent' })]);
    await owner.call('removeMember', { userId: member.userId });
    device.network.setConnected(true);

    await waitUntil(() => expect(selectWorkspaceId(device.getState())).toBeNull());
    await device.restart();
    expect(Object.keys(device.getState().collections)).toEqual(['users']);
    expect(await device.listRows()).toEqual([]);
    expect(device.listEntries()).toMatchObject([
      { failureReason: 'sync.leftHousehold', writes: [{ data: { note: 'unsent' } }] },
    ]);
  });

  test('a former owner loses the invites', async () => {
    await scenario.backend.setDocument(`workspaces/${scenario.workspaceId}/invites/open`, {
      code: 'ABCD2345',
    });
    const device = await scenario.openDevice(owner);
    expect(device.listDocuments('invites')).toHaveLength(1);

    await owner.call('transferOwnership', { userId: member.userId });
    await waitUntil(() => expect(dumpDatabase(device)).not.toContain('ABCD2345'));
  });
});
