import { randomUUID } from 'node:crypto';
import { getAccountPath, getSchedulePath, getSummaryRequestPath } from '@kinpurse/domain';
import { createTestHousehold } from '../../../testing/index.js';

/** Creates a household on `today` with a shared `account` and the owner's `privateAccount`. */
export async function createScheduleFixture(backend, today) {
  const setToday = (date) => backend.setTime(`${date}T12:00:00Z`);
  setToday(today);
  const household = await createTestHousehold(backend);
  const { workspaceId, owner } = household;
  const account = await household.addAccount(owner);
  const privateAccount = await household.addAccount(owner, { visibility: 'private_amounts' });
  const summaryRequest = backend.firestore.doc(
    getSummaryRequestPath(workspaceId, privateAccount.id),
  );

  /** Saves a monthly expense of 45.00 that starts on `today`. Returns `{ scheduleId, accountId }`. */
  function saveSchedule({ template, ...fields } = {}, client = owner) {
    return client.call('saveSchedule', {
      scheduleId: randomUUID(),
      template: {
        type: 'expense',
        accountId: account.id,
        amountMinor: 4500,
        currency: 'EUR',
        ...template,
      },
      frequency: 'monthly',
      startDate: today,
      ...fields,
    });
  }

  async function listPostedRows({ id } = account) {
    const rows = await household.listDocuments(`accounts/${id}/transactions`);
    return rows
      .filter((row) => row.scheduleId)
      .sort((left, right) => left.date.localeCompare(right.date));
  }

  /** Returns the private account's summary request, if any, and removes it as the trigger does. */
  async function takeSummaryRequest() {
    const request = (await summaryRequest.get()).data();
    await summaryRequest.delete();
    return request;
  }

  return {
    ...household,
    account,
    privateAccount,
    setToday,
    saveSchedule,
    listPostedRows,
    takeSummaryRequest,
    listPostedDates: async () => (await listPostedRows()).map((row) => row.date),
    getSchedule: ({ accountId, scheduleId }) =>
      backend.getDocument(getSchedulePath(workspaceId, accountId, scheduleId)),
    updateAccount: ({ id }, changes) =>
      backend.updateDocument(getAccountPath(workspaceId, id), changes),
  };
}
