import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { mergeShoppingItems } from '@kinpurse/domain';

import { readMonthlyTotals } from './database/totalsQueries';
import { readAccountBalances } from './database/transactionQueries';
import { createSyncProject } from './testing/createSyncScenario';
import { retryStalledTests } from './testing/retryStalledTests';

// Release 1.0.0 wrote these files. Never edit them: a later release must open them as they are.
const readFixture = (name) =>
  readFileSync(join(__dirname, 'testing/storedData/1.0.0', name), 'utf8');

const reviveTimestamp = (_key, value) => (value?.timestampMs ? new Date(value.timestampMs) : value);

const documents = readFixture('firestore.jsonl')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line, reviveTimestamp));
const { ownerId } = documents.find(({ data }) => data.ownerId).data;

const EXPECTED_DOCUMENT_COUNTS = {
  accounts: 3,
  accountSummaries: 2,
  aiDrafts: 1,
  aiInsights: 1,
  budgets: 1,
  categories: 19,
  exchangeRates: 1,
  goalContributions: 1,
  goals: 1,
  importJobs: 1,
  invites: 1,
  memberships: 2,
  schedules: 1,
  shoppingItems: 1,
  shoppingLists: 1,
  subscriptions: 1,
  tags: 1,
  users: 1,
  workspaces: 1,
};

let project;

retryStalledTests();

beforeEach(async () => {
  project = await createSyncProject();
  await Promise.all(
    documents.map(({ path, data }) => project.backend.firestore.doc(path).set(data)),
  );
});

afterEach(() => project.close());

async function assertHouseholdIsReadable(device, { unsentExpenseMinor }) {
  const documentCounts = Object.keys(EXPECTED_DOCUMENT_COUNTS).map((name) => [
    name,
    device.listDocuments(name).length,
  ]);
  expect(Object.fromEntries(documentCounts)).toEqual(EXPECTED_DOCUMENT_COUNTS);
  expect(
    await readMonthlyTotals(device.replica, { fromMonth: '2027-01', toMonth: '2027-01' }),
  ).toMatchObject([
    {
      incomeMinor: 240000,
      expenseMinor: 64520 + unsentExpenseMinor,
      categoryTotals: { gifts: { expenseMinor: 9000 } },
    },
  ]);
  expect(Object.fromEntries(await readAccountBalances(device.replica, '2027-01-31'))).toEqual({
    checking: 276380 - unsentExpenseMinor,
    dollars: 9000,
  });
  expect(await device.listRows({ searchText: 'cafe' })).toMatchObject([{ id: 'split' }]);
  expect(mergeShoppingItems(device.listDocuments('shoppingItems'))).toMatchObject([
    { name: 'Rice', qty: 2, checked: true },
  ]);
}

test('the stored replica opens offline, and its pending entry is then sent', async () => {
  const device = await project.startDevice(
    { userId: ownerId },
    {
      databaseDump: readFixture('replica.sql'),
      configureNetwork: (network) => network.setConnected(false),
    },
  );
  await assertHouseholdIsReadable(device, { unsentExpenseMinor: 1250 });

  device.network.setConnected(true);
  await device.waitUntilSynced();
  expect(device.listEntries()).toMatchObject([{ failureReason: 'sync.accountUnavailable' }]);
  expect(await device.listRows({ ids: ['unsent'] })).toMatchObject([{ isPending: false }]);
});

test('a new device downloads the stored Firestore data, and can edit it', async () => {
  const device = await project.openDevice({ userId: ownerId });
  await assertHouseholdIsReadable(device, { unsentExpenseMinor: 0 });

  const rows = await device.listRows({ types: ['expense', 'income', 'transfer'] });
  await device.commit(rows.map((row) => ({ ...row, note: 'edited' })));
  await device.waitUntilSynced();
  expect(await device.listRows({ searchText: 'edited' })).toHaveLength(rows.length);
});

test('the functions post the stored schedule', async () => {
  const { backend } = project;
  const occurrence = { accountId: 'checking', scheduleId: 'rent', occurrenceDate: '2027-02-02' };
  await backend.createClient(ownerId).call('postOccurrence', occurrence);

  const { path } = documents.find((document) => document.path.endsWith('/schedules/rent'));
  expect(await backend.getDocument(path)).toMatchObject({ nextDate: '2027-03-02' });
});
