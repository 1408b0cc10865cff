import {
  addDays,
  buildEditedRows,
  buildShoppingChange,
  buildTombstoneRows,
  buildTransactionRows,
  canEditTransaction,
  getTransactionId,
  getTransactionPath,
  getTransferRowIds,
  toTransactionInput,
} from '@kinpurse/domain';

import { selectReadableAccounts } from '../../database/selectors';
import { readAllTimeTotals } from '../../database/totalsQueries';
import { readTransactions } from '../../database/transactionQueries';
import { HISTORY_DAY_COUNT } from './createWorld';

const ONE_DAY_MS = 24 * 60 * 60 * 1000;

// Editing only the last few rows makes a member's two devices collide often.
const RECENT_ROW_COUNT = 24;

const getRowOptions = (device) => ({
  accounts: device.listDocuments('accounts'),
  userId: device.userId,
  now: device.clock.getTime() + device.getState().metadata.clockOffsetMs,
});

function drawAccountFields({ device, random }, type) {
  const accounts = selectReadableAccounts(device.getState());
  const account = random.drawElement(accounts);
  const toAccount = random.drawElement(accounts.filter((other) => other !== account));
  return {
    accountId: account.id,
    currency: account.currency,
    toAccountId: type === 'transfer' ? toAccount.id : null,
  };
}

function drawVersionFields({ world, random, step }) {
  const amountMinor = 100 + step;
  return {
    amountMinor,
    toAmountMinor: amountMinor,
    date: addDays(world.today, random.drawInteger(-HISTORY_DAY_COUNT, 10)),
    categoryId: random.drawElement(['groceries', 'dining', null]),
    isRefund: random.drawBoolean(10),
    note: `note ${step}`,
  };
}

function buildNewRows(context, type) {
  const input = { type, ...drawAccountFields(context, type), ...drawVersionFields(context) };
  return buildTransactionRows(input, {
    ...getRowOptions(context.device),
    id: `row${context.step}`,
  });
}

async function commitEntry({ world, device }, documents, collectionName) {
  const entry = await device.commit(documents, collectionName);
  world.acceptedEntries.push({ device, entry });
  return entry;
}

async function commitRows(context, rows) {
  const { originalIds } = context.world;
  const { writes } = await commitEntry(context, rows);
  const originalId = writes[0].base ? originalIds.get(rows[0].id) : getTransactionId(rows[0]);
  rows.forEach(({ id }) => originalIds.set(id, originalId));
}

/** Commits `buildRows(storedRows)` for one of the member's transactions that match `filter`. */
async function changeTransaction(context, buildRows, filter) {
  const { world, device, random } = context;
  const candidates = await readTransactions(device.replica, {
    memberIds: [device.userId],
    ...(filter ?? { ids: [...world.originalIds.keys()].slice(-RECENT_ROW_COUNT) }),
  });
  const row = random.drawElement(candidates);
  const rows = row ? await device.listRows({ ids: getTransferRowIds(getTransactionId(row)) }) : [];
  if (rows.length > 0 && canEditTransaction(rows, device.userId)) {
    await commitRows(context, buildRows(rows));
  }
}

const editTransaction = (context, { isMove }) =>
  changeTransaction(context, (rows) => {
    const previousInput = toTransactionInput(rows);
    const input = {
      ...previousInput,
      ...(isMove && drawAccountFields(context, previousInput.type)),
      ...drawVersionFields(context),
    };
    context.world.parentAmounts.set(input.amountMinor, previousInput.amountMinor);
    return buildEditedRows(rows, input, {
      ...getRowOptions(context.device),
      newId: `row${context.step}`,
    });
  });

/** Has the other members delete their rows first, or the server would refuse most changes. */
async function changeVisibility(context) {
  const { world, random } = context;
  const { id, name, type, currency, ownerUserId } = random.drawElement(world.toggledAccounts);
  const visibility = random.drawElement(['household', 'private_amounts']);
  const onlineDevices = world.devices.filter(({ network }) => network.connectivity.isConnected());
  if (visibility === 'private_amounts') {
    for (const device of onlineDevices.filter(({ userId }) => userId !== ownerUserId)) {
      for (const row of await device.listRows({ accountIds: [id], memberIds: [device.userId] })) {
        await changeTransaction({ ...context, device }, buildTombstoneRows, { ids: [row.id] });
      }
    }
    await world.waitForOnlineOutboxes();
  }
  const client = world.clients.find(({ userId }) => userId === ownerUserId);
  try {
    await client.call('saveAccount', { accountId: id, name, type, currency, visibility });
    world.visibilityChanges.push(visibility);
  } catch (error) {
    if (error.details?.reason !== 'operation.accountHasSharedRecords') throw error;
  }
}

/** Stands for a slow server commit, whose timestamp is older than ones that devices have seen. */
async function commitLateRow(context) {
  const { world, random } = context;
  const { id: accountId, currency } = world.sharedAccount;
  const [{ id, ...data }] = buildNewRows(context, 'expense');
  const path = getTransactionPath(world.household.workspaceId, accountId, id);
  const syncedAt = Date.now() - random.drawInteger(1000, 60_000);
  await world.writeDocuments([{ path, data: { ...data, accountId, currency } }], { syncedAt });
}

function toggleShoppingItem(context) {
  const { device, random } = context;
  const change = buildShoppingChange(
    { id: `item${random.drawInteger(1, 4)}`, listId: 'list' },
    random.drawBoolean(70)
      ? { checked: random.drawBoolean(50) }
      : { qty: random.drawInteger(1, 9) },
    {
      ...getRowOptions(device),
      changes: device.listDocuments('shoppingItems'),
      deviceId: device.getState().metadata.deviceId,
    },
  );
  return commitEntry(context, [change], 'shoppingItems');
}

function changeClock({ device, random }) {
  const maxErrorMs = random.drawElement([0, 10 * 60 * 1000, ONE_DAY_MS]);
  device.clockErrorMs = random.drawInteger(-maxErrorMs, maxErrorMs);
}

/** `[weight, run({ world, device, random, step })]` pairs. */
export const WEIGHTED_OPERATIONS = [
  [14, (context) => commitRows(context, buildNewRows(context, 'expense'))],
  [4, (context) => commitRows(context, buildNewRows(context, 'income'))],
  [6, (context) => commitRows(context, buildNewRows(context, 'transfer'))],
  [24, (context) => editTransaction(context, { isMove: false })],
  [8, (context) => editTransaction(context, { isMove: true })],
  [10, (context) => changeTransaction(context, buildTombstoneRows)],
  [12, toggleShoppingItem],
  [2, changeVisibility],
  [2, commitLateRow],
  [
    1,
    ({ world, random }) =>
      world.saveRate(
        addDays(world.today, random.drawInteger(-HISTORY_DAY_COUNT, 0)),
        random.drawInteger(50, 99),
      ),
  ],
  [3, ({ device }) => readAllTimeTotals(device.replica)],
  [7, ({ device, random }) => device.network.setConnected(random.drawBoolean(60))],
  [2, ({ device }) => Object.assign(device.network, { losesAcknowledgement: true })],
  [2, ({ device }) => device.restart()],
  [3, changeClock],
];
