import { randomUUID } from 'node:crypto';

import {
  buildTransactionRows,
  findAccount,
  getAccountPath,
  getOpeningBalanceId,
  getTransactionPath,
  getWorkspaceCollectionPath,
  getWorkspaceDocumentPath,
  getWorkspacePath,
} from '@kinpurse/domain';

import {
  createDocumentReader,
  runStoreTransaction,
  writeTransactionRows,
} from '../../backend/shared/index.js';
import { callOperation, getAdminAuth, getAdminFirestore, getToday } from './emulatorClient.mjs';

const ROWS_PER_COMMIT = 500;
const DAY_MS = 24 * 60 * 60 * 1000;

const runTransaction = (work) => runStoreTransaction(getAdminFirestore(), work);

/** Backdates `syncedAt`, so that a device does not read seeded history again as a recent change. */
function writeHistory(work) {
  const syncedAt = new Date(Date.now() - DAY_MS);
  return runTransaction((store) =>
    work({
      ...store,
      setDocument: (path, { id, ...fields }) =>
        store.setUnsyncedDocument(path, { deleted: false, ...fields, syncedAt }),
    }),
  );
}

/** Creates a user who belongs to no household. */
export async function createUser({
  userId = randomUUID(),
  displayName = 'Ana',
  email = `${userId}@kinpurse.test`,
} = {}) {
  await getAdminAuth().createUser({ uid: userId, email, emailVerified: true });
  return { userId, displayName, email };
}

function createHouseholdClient({ workspaceId, users, baseCurrency, backdatesRecords }) {
  const writeRecords = backdatesRecords ? writeHistory : runTransaction;
  const [owner] = users;
  const reader = createDocumentReader(getAdminFirestore());
  /** `relativePath` is under the workspace, such as 'goals' or 'accounts/a/transactions'. */
  const listDocuments = (relativePath) =>
    reader.listDocuments(getWorkspaceCollectionPath(workspaceId, relativePath));

  async function addAccount({ user = owner, id = randomUUID(), openingDate, ...fields } = {}) {
    const defaults = { name: 'Checking', type: 'bank', visibility: 'household', archived: false };
    const input = { ...defaults, currency: baseCurrency, openingBalanceMinor: 0, ...fields };
    await callOperation(user, 'saveAccount', { ...input, accountId: id });
    if (openingDate && input.openingBalanceMinor) {
      const openingPath = getTransactionPath(workspaceId, id, getOpeningBalanceId(id));
      await runTransaction((store) => store.updateDocument(openingPath, { date: openingDate }));
    }
    return reader.getDocument(getAccountPath(workspaceId, id));
  }

  /**
   * Stores transaction inputs and returns their rows. Only `accountId` and `amountMinor` are
   * required. An input may also hold `user` and the options of `buildTransactionRows`.
   */
  async function addTransactions(inputs) {
    const accounts = await listDocuments('accounts');
    const rows = inputs.flatMap(({ user, ...fields }) => {
      const { currency, ownerUserId } = findAccount(accounts, fields.accountId);
      const userId = user?.userId ?? ownerUserId;
      return buildTransactionRows(
        { type: 'expense', currency, date: getToday(), ...fields },
        { id: randomUUID(), accounts, userId, now: Date.now(), ...fields },
      );
    });
    for (let index = 0; index < rows.length; index += ROWS_PER_COMMIT) {
      const commitRows = rows.slice(index, index + ROWS_PER_COMMIT);
      await writeRecords((store) =>
        writeTransactionRows({ store, workspaceId }, commitRows, accounts),
      );
    }
    return rows;
  }

  return {
    workspaceId,
    users,
    owner,
    call: callOperation,
    addAccount,
    addTransactions,
    listDocuments,
    getWorkspace: () => reader.getDocument(getWorkspacePath(workspaceId)),
    updateWorkspace: (changes) =>
      runTransaction((store) => store.updateDocument(getWorkspacePath(workspaceId), changes)),
    /** Stores each of `documents` (`{ id, ...fields }`) directly, without rules or validation. */
    setDocuments: (relativePath, documents) =>
      writeRecords((store) => {
        for (const document of documents) {
          store.setDocument(
            getWorkspaceDocumentPath(workspaceId, relativePath, document.id),
            document,
          );
        }
      }),
  };
}

/** Creates a household on the emulators. `members` are `createUser` options; the first owns it. */
export async function createHousehold({
  name = 'Our home',
  baseCurrency = 'EUR',
  plan = 'free',
  members = [{}],
  backdatesRecords = false,
} = {}) {
  const users = await Promise.all(members.map(createUser));
  const [owner, ...invitedUsers] = users;
  const workspaceInput = { name, baseCurrency, displayName: owner.displayName };
  const { workspaceId } = await callOperation(owner, 'createWorkspace', workspaceInput);
  const household = createHouseholdClient({ workspaceId, users, baseCurrency, backdatesRecords });
  if (plan === 'premium') {
    await household.updateWorkspace({ plan, planRenewsAt: Date.now() + 365 * DAY_MS });
  }
  for (const user of invitedUsers) {
    const { code } = await callOperation(owner, 'createInvite', {});
    await callOperation(user, 'joinWorkspace', { code, displayName: user.displayName });
  }
  return household;
}
