const NOW = Date.parse('2027-03-15T12:00:00Z');
const SESSION = { userId: 'ana', workspaceId: 'home' };
const NO_DOCUMENTS = [];

/** The state behind this stand-in for the `services` module. */
export const mockState = {};

export const callOperation = jest.fn();

export function resetMockServices() {
  callOperation.mockReset().mockResolvedValue({ isAvailable: true });
  // A new workspace starts a new conversation.
  SESSION.workspaceId = createId();
  Object.assign(mockState, {
    isOnline: true,
    workspace: { baseCurrency: 'EUR', plan: 'free', aiQuotaUsed: 0, aiQuotaResetAt: null },
    collections: {
      accounts: [
        { id: 'checking', name: 'Checking', type: 'bank', currency: 'EUR', ownerUserId: 'ana' },
      ],
    },
  });
}

export function createDraft(id, payloadFields, fields) {
  const payload = {
    type: 'expense',
    accountId: 'checking',
    amountMinor: 400,
    currency: 'EUR',
    date: '2027-03-15',
    note: 'Coffee',
    ...payloadFields,
  };
  return {
    id,
    kind: 'transaction',
    status: 'pending',
    source: 'ai',
    createdAt: NOW,
    position: 0,
    flaggedFields: [],
    requestText: 'coffee 4',
    payload,
    ...fields,
  };
}

export const createId = () => crypto.randomUUID();
export const getCorrectedTime = () => NOW;
export const getSession = () => SESSION;
export const getDocuments = (name) => mockState.collections[name] ?? NO_DOCUMENTS;
export const useSession = getSession;
export const useDocuments = getDocuments;
export const useDocument = (name, id) => getDocuments(name).find((document) => document.id === id);
export const useDocumentMap = (name) =>
  new Map(getDocuments(name).map((document) => [document.id, document]));
export const useIsCollectionLoaded = () => true;
export const useWorkspace = () => mockState.workspace;
export const useIsOnline = () => mockState.isOnline;
export const useSyncStatus = () => ({ isOnline: mockState.isOnline });
export const useToday = () => '2027-03-15';
export const useOperation = (operation) => ({ run: (input) => callOperation(operation, input) });
export const useTransactions = () => ({ data: NO_DOCUMENTS });
export const useReplicaQuery = () => ({});
export const useMonthlyTotals = () => ({});
