import {
  canReadAccount,
  getRecordKey,
  getSchedulesPath,
  getTransactionsPath,
  getWorkspaceCollectionPath,
  overridesLocalVersion,
} from '@kinpurse/domain';
import isDeepEqual from 'fast-deep-equal/es6';

import { selectUser, selectWorkspaceId } from '../database/selectors';
import { isLocalVersion, isRecordStorable, reapplyOutbox } from './outbox';

async function purgeDocuments(draft, collectionName, isPurged = () => true) {
  const documents = [...(draft.state.collections[collectionName]?.values() ?? [])];
  for (const document of documents.filter(isPurged)) {
    await draft.deleteVersion(collectionName, document);
  }
}

// A listener stays silent when access ends, so the document that ends it triggers the purge.
async function purgeUnreadableRecords(draft, { collectionName, id, data }) {
  const { userId } = draft.state.metadata;
  const workspaceId = selectWorkspaceId(draft.state);
  if (collectionName === 'accounts' && (data.deleted || !canReadAccount(data, userId))) {
    await draft.deleteAccountTransactions(id);
    await draft.deletePullState(getTransactionsPath(workspaceId, id));
    await purgeDocuments(draft, 'schedules', ({ accountId }) => accountId === id);
    await draft.deletePullState(getSchedulesPath(workspaceId, id));
  } else if (collectionName === 'workspaces' && data.ownerId !== userId) {
    await purgeDocuments(draft, 'invites');
    await draft.deletePullState(getWorkspaceCollectionPath(workspaceId, 'invites'));
  }
}

async function listChangedRecords(draft, records, isNewer) {
  const lastRecords = new Map(records.map((record) => [getRecordKey(record), record]));
  return (await draft.attachStoredVersions([...lastRecords.values()])).filter((record) => {
    const { id, data, stored } = record;
    if (!stored) return true;
    if (isLocalVersion(stored)) return overridesLocalVersion(data, stored);
    return isNewer(record) && !isDeepEqual(stored, { ...data, id, isPending: false });
  });
}

async function applyUserRecord(draft, record) {
  const hasMoved =
    !selectUser(draft.state) ||
    record.data.deleted ||
    record.data.workspaceId !== selectWorkspaceId(draft.state);
  if (hasMoved) await draft.deleteAllRecords();
  await draft.putRecords([record]);
  if (hasMoved) await reapplyOutbox(draft);
}

/**
 * Merges `records` from the server into the replica. Those under a workspace are dropped unless
 * `workspaceId` is the user's. `isNewer({ data, stored })` orders two server versions of a record.
 */
export async function applyServerRecords(draft, records, { workspaceId, isNewer }) {
  const { userId } = draft.state.metadata;
  const userRecords = records.filter(
    ({ collectionName, id }) => collectionName === 'users' && id === userId,
  );
  for (const record of await listChangedRecords(draft, userRecords, isNewer)) {
    await applyUserRecord(draft, record);
  }
  if (workspaceId !== selectWorkspaceId(draft.state)) return;

  const workspaceRecords = records.filter(({ collectionName }) => collectionName !== 'users');
  const changedRecords = await listChangedRecords(draft, workspaceRecords, isNewer);
  const controlsAccess = ({ collectionName }) =>
    ['accounts', 'workspaces'].includes(collectionName);
  const accessRecords = changedRecords.filter(controlsAccess);
  await draft.putRecords(accessRecords);
  for (const record of accessRecords) await purgeUnreadableRecords(draft, record);
  await draft.putRecords(
    changedRecords.filter(
      (record) => !controlsAccess(record) && isRecordStorable(draft.state, record),
    ),
  );
}
