import { computeBalance, getTransactionsPath, sumValues } from '@kinpurse/domain';

// Every row but an adjustment is in exactly one group. An outgoing row has no fromAccountId.
const ROW_GROUPS = [
  { type: 'income', field: 'isRefund', value: false, sign: 1 },
  { type: 'expense', field: 'isRefund', value: false, sign: -1 },
  { type: 'expense', field: 'isRefund', value: true, sign: 1 },
  { type: 'transfer', field: 'fromAccountId', value: null, sign: -1 },
  { type: 'transfer', field: 'toAccountId', value: null, sign: 1 },
];

/** Equals `computeBalance` of all the account's rows, but Firestore adds them: none is loaded. */
export async function queryBalance({ store, workspaceId, today }, accountId) {
  const path = getTransactionsPath(workspaceId, accountId);

  async function sumGroup({ type, field, value, sign }) {
    const totalMinor = await store.sumField(path, 'amountMinor', (query) =>
      query.where('type', '==', type).where(field, '==', value).where('date', '<=', today),
    );
    return sign * totalMinor;
  }

  const [adjustments, ...groupTotals] = await Promise.all([
    store.listDocuments(path, (query) => query.where('type', '==', 'adjustment')),
    ...ROW_GROUPS.map(sumGroup),
  ]);
  return computeBalance(adjustments, { accountId, today }) + sumValues(groupTotals);
}
