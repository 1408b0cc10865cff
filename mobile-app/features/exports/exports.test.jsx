import { buildTransactionRows } from '@kinpurse/domain';
import { screen, userEvent } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import * as services from '../../services';
import { renderWithProviders } from '../../testing';
import { exportHouseholdJson, ExportScreen } from '.';

const mockWriteFile = jest.fn();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: jest.fn(() => ({ exists: false, create: jest.fn() })),
  File: jest.fn((_directory, name) => ({ uri: `file:///${name}`, write: mockWriteFile })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../services');

const ACCOUNTS = [
  { id: 'checking', name: 'Checking', currency: 'EUR', visibility: 'household' },
  {
    id: 'gifts',
    name: 'Gift fund',
    currency: 'EUR',
    visibility: 'private_amounts',
    ownerUserId: 'ben',
  },
];
const ROWS = buildTransactionRows(
  {
    type: 'expense',
    accountId: 'checking',
    amountMinor: 1250,
    currency: 'EUR',
    date: '2027-02-03',
    note: '=a,b',
  },
  { id: 'row', userId: 'ana', now: 0 },
);

const pressControl = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));
const readWrittenFile = () => mockWriteFile.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  const getDocuments = (name) => (name === 'accounts' ? ACCOUNTS : []);
  const session = { userId: 'ana', user: { formerWorkspaceIds: ['old'] } };
  services.useDocuments.mockImplementation(getDocuments);
  services.getDocuments.mockImplementation(getDocuments);
  services.useSession.mockReturnValue(session);
  services.getSession.mockReturnValue(session);
  services.useIsCollectionLoaded.mockReturnValue(true);
  services.useToday.mockReturnValue('2027-03-15');
  services.getToday.mockReturnValue('2027-03-15');
  services.getCorrectedTime.mockReturnValue(0);
  services.getWorkspace.mockReturnValue({ id: 'home' });
  services.useSyncStatus.mockReturnValue({ isOnline: true });
  services.useTransactions.mockReturnValue({ data: ROWS });
  services.queryTransactions.mockResolvedValue(ROWS);
  services.listOutboxEntries.mockReturnValue([{ id: 'unsent' }]);
  services.callOperation.mockResolvedValue([{ workspace: { id: 'old' }, collections: {} }]);
});

test('shares the chosen period and account as CSV', async () => {
  renderWithProviders(<ExportScreen />);
  await pressControl('button', 'Period: All time');
  await pressControl('radio', 'Last month');
  await pressControl('button', 'Account: All accounts');
  expect(screen.queryByText('Gift fund')).toBeNull();
  await pressControl('radio', /Checking/);
  await pressControl('button', 'Export CSV');

  expect(services.queryTransactions).toHaveBeenCalledWith({
    fromDate: '2027-02-01',
    toDate: '2027-02-28',
    accountIds: ['checking'],
    mergeTransfers: false,
  });
  expect(readWrittenFile()).toMatch(
    /^\uFEFFDate,.*\r\n2027-02-03,Checking,expense,-12.50,EUR,,,"'=a,b"/,
  );
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///kinpurse-transactions-2027-03-15.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('offers no partial export while history is still downloading', () => {
  services.useIsCollectionLoaded.mockReturnValue(false);
  renderWithProviders(<ExportScreen />);
  expect(screen.getAllByRole('button', { name: /^Export/, disabled: true })).toHaveLength(2);
});

test('shows an error and shares nothing if a part cannot be read', async () => {
  services.callOperation.mockRejectedValue({ reason: 'sync.unreachable' });
  renderWithProviders(<ExportScreen />);
  await pressControl('button', 'Export JSON');
  expect(await screen.findByTestId('toast')).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a user without a household exports former accounts and unsent entries', async () => {
  services.getWorkspace.mockReturnValue(undefined);
  await exportHouseholdJson();
  expect(JSON.parse(readWrittenFile())).toMatchObject({
    household: null,
    formerHouseholds: [{ id: 'old' }],
    unsentEntries: [{ id: 'unsent' }],
  });
});

test('a device-only export makes no request', async () => {
  await exportHouseholdJson({ isDeviceOnly: true });
  expect(JSON.parse(readWrittenFile()).household.transactions).toHaveLength(1);
  expect(services.callOperation).not.toHaveBeenCalled();
});
