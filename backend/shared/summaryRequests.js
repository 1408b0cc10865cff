import { getSummaryRequestPath, isPrivateAccount } from '@kinpurse/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { listAccounts } from './readableRecords.js';

function writeSummaryRequest({ store, workspaceId, today }, account, fields) {
  store.setUnsyncedDocument(
    getSummaryRequestPath(workspaceId, account.id),
    { ...fields, ...(today && { today }), requestedAt: FieldValue.serverTimestamp() },
    { merge: true },
  );
}

/** Requests new summaries of `months` and of the forecast. Does nothing for a household account. */
export function requestSummary(context, account, months = []) {
  if (!isPrivateAccount(account)) return;
  // arrayUnion needs at least one element.
  const fields = months.length > 0 ? { months: FieldValue.arrayUnion(...new Set(months)) } : {};
  writeSummaryRequest(context, account, fields);
}

/** Requests every summary of `account`, or their removal if it is deleted or no longer private. */
export function requestFullSummary(context, account) {
  writeSummaryRequest(context, account, { isFullRebuild: true });
}

/** Requests every summary of every private account, after a change of base currency. */
export async function requestWorkspaceSummaries(context) {
  for (const account of (await listAccounts(context)).filter(isPrivateAccount)) {
    requestFullSummary(context, account);
  }
}
