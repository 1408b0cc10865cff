// The Admin SDK bypasses the rules, so operations must enforce ownership themselves.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getAccountPath, getSchedulePath, getTransactionPath } from '@kinpurse/domain';
import { HttpsError } from 'firebase-functions/https';
import {
  createBankFile,
  createImportHousehold,
} from './modules/imports/testing/createImportHousehold.js';
import { createScheduleFixture } from './modules/schedules/testing/createScheduleFixture.js';
import { createTestBackend, createTestHousehold } from './testing/index.js';

const backend = createTestBackend();
after(backend.close);

const PRIVATE_FIELDS = { visibility: 'private_amounts' };
const STATEMENT_FILE = createBankFile(['2027-02-03,Jeweller,-90.00']);

/** `sendRequest` may succeed or be refused, but must not change the document at `path`. */
async function assertDocumentUnchanged(path, sendRequest) {
  const expectedDocument = await backend.requireDocument(path);
  await sendRequest().catch((error) => {
    if (!(error instanceof HttpsError) || error.code === 'invalid-argument') throw error;
  });
  assert.deepEqual(await backend.getDocument(path), expectedDocument);
}

test("reusing a departed member's importId does not take over their private account", async () => {
  const { importFile, previewFile, listDocuments, member, workspaceId } =
    await createImportHousehold(backend);
  const { accounts: sources } = await previewFile(STATEMENT_FILE);
  const choice = { action: 'create', name: 'Personal', type: 'bank', ...PRIVATE_FIELDS };
  const options = { importId: 'reused', accountChoices: { [sources[0].key]: choice } };
  await importFile(STATEMENT_FILE, { ...options, client: member });
  await member.call('leaveWorkspace', { workspaceId });

  const [account] = await listDocuments('accounts');
  await assertDocumentUnchanged(getAccountPath(workspaceId, account.id), () =>
    importFile(STATEMENT_FILE, options),
  );
});

test("an import does not overwrite another member's row whose date has moved", async () => {
  const { addAccount, importFile, listRows, owner, member, workspaceId } =
    await createImportHousehold(backend);
  const account = await addAccount(owner);
  await importFile(STATEMENT_FILE, { client: member });
  const [row] = await listRows(account);
  const path = getTransactionPath(workspaceId, account.id, row.id);
  await backend.updateDocument(path, { date: '2026-02-03' });

  await assertDocumentUnchanged(path, () => importFile(STATEMENT_FILE));
});

test("a change of visibility does not write a note into another member's row", async () => {
  const { addAccount, addTransaction, owner, member, workspaceId } =
    await createTestHousehold(backend);
  const privateAccount = await addAccount(owner, PRIVATE_FIELDS);
  const outgoingRow = await addTransaction(owner, await addAccount(owner), {
    type: 'transfer',
    toAccountId: privateAccount.id,
  });
  const memberAccount = await addAccount(member, PRIVATE_FIELDS);
  await backend.setDocument(getTransactionPath(workspaceId, memberAccount.id, outgoingRow.id), {
    ...outgoingRow,
    accountId: memberAccount.id,
    ownerUserId: member.userId,
    note: 'Same transferId',
  });

  await assertDocumentUnchanged(
    getTransactionPath(workspaceId, privateAccount.id, `${outgoingRow.id}_in`),
    () => addAccount(member, { accountId: memberAccount.id, visibility: 'household' }),
  );
});

test("deleting an account does not delete another member's private schedule", async () => {
  const { account, addAccount, saveSchedule, owner, member, workspaceId } =
    await createScheduleFixture(backend, backend.getToday());
  const memberAccount = await addAccount(member, PRIVATE_FIELDS);
  const template = { type: 'transfer', accountId: memberAccount.id, toAccountId: account.id };
  const { scheduleId } = await saveSchedule({ template }, member);

  await assertDocumentUnchanged(getSchedulePath(workspaceId, memberAccount.id, scheduleId), () =>
    owner.call('deleteAccount', { accountId: account.id }),
  );
});
