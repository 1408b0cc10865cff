import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { updateSettings } from '../../hooks';
import * as services from '../../services';
import { renderWithProviders } from '../../testing';
import { ImportScreen } from '.';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ base64: async () => 'YWJj', delete: jest.fn() })),
}));
jest.mock('../../services');

const FILE = { name: 'bank.csv', contentBase64: 'YWJj' };
const ROW = { date: '2027-02-03', signedAmountMinor: -120, currency: 'EUR', note: 'Metro' };
const CHOICE = { action: 'match', accountId: 'checking', keepsBalance: false };
const ACCOUNT = {
  id: 'checking',
  name: 'Checking',
  type: 'bank',
  currency: 'EUR',
  visibility: 'household',
};
const JOB = {
  id: 'job',
  fileName: 'bank.csv',
  status: 'running',
  importedCount: 400,
  rowCount: 900,
  createdAt: 0,
};
const PREVIEW = {
  format: 'csv',
  fromDate: ROW.date,
  toDate: ROW.date,
  rowCount: 2,
  totals: [{ currency: 'EUR', inflowMinor: 0, outflowMinor: 240 }],
  sampleRows: [ROW],
  ambiguities: [],
  skippedRows: [{ line: 7, reason: 'summary', text: 'Total · -2.40' }],
  oldRows: [],
  accounts: [
    { key: 'source', currency: 'EUR', rowCount: 2, choice: CHOICE, balanceChangeMinor: -120 },
  ],
  categories: [],
  likelyMatches: [{ rowIndex: 1, row: ROW, storedRow: { ...ROW, note: 'tube' } }],
  newCount: 1,
  foldedCount: 0,
};

const runOperation = jest.fn();
const pressControl = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));
const getPreviewedOptions = () => services.callOperation.mock.lastCall[1].options;

function renderScreen({ jobs = [], isOnline = true } = {}) {
  const documents = { accounts: [ACCOUNT], categories: [], importJobs: jobs };
  services.useDocuments.mockImplementation((name) => documents[name]);
  services.useIsOnline.mockReturnValue(isOnline);
  services.useSyncStatus.mockReturnValue({ isOnline, pendingCount: 0 });
  renderWithProviders(<ImportScreen />);
}

async function pickFile() {
  renderScreen();
  await pressControl('button', 'Choose a file');
}

beforeEach(() => {
  jest.clearAllMocks();
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: FILE.name, size: 3, uri: 'file:///bank.csv' }],
  });
  runOperation.mockResolvedValue({ importedCount: 2 });
  services.callOperation.mockResolvedValue(PREVIEW);
  services.createId.mockReturnValue('import');
  services.useAccountBalances.mockReturnValue({ data: new Map([['checking', 10000]]) });
  services.useOperation.mockImplementation((name) => ({
    run: (input) => runOperation(name, input),
  }));
  services.useSession.mockReturnValue({ userId: 'ana' });
  services.useWorkspace.mockReturnValue({ baseCurrency: 'EUR' });
});

test('imports with the choices of every step, and retries under the same id', async () => {
  runOperation.mockRejectedValueOnce({ reason: 'imports.interrupted' });
  await pickFile();
  await pressControl('button', 'Continue');
  expect(screen.getByText('€98.80')).toBeOnTheScreen();
  await pressControl('switch', 'Keep today’s balance');
  expect(screen.getAllByText('€100.00')).toHaveLength(2);
  await pressControl('button', 'Continue');
  await pressControl('radio', 'Different, add it');
  expect(runOperation).not.toHaveBeenCalled();

  await pressControl('button', 'Import 2 transactions');
  await pressControl('button', 'Try again');
  expect(await screen.findByText('2 transactions imported')).toBeOnTheScreen();
  const options = {
    accountChoices: { source: { ...CHOICE, keepsBalance: true } },
    unmatchedRowIndexes: [1],
  };
  const expectedCall = ['runImport', { importId: 'import', file: FILE, options }];
  expect(runOperation.mock.calls).toMatchObject([expectedCall, expectedCall]);
});

test('choosing an existing account offers to keep its balance only after the new preview', async () => {
  const choice = { action: 'create', name: 'bank', type: 'bank', visibility: 'household' };
  let resolvePreview;
  services.callOperation
    .mockResolvedValueOnce({ ...PREVIEW, accounts: [{ ...PREVIEW.accounts[0], choice }] })
    .mockReturnValueOnce(new Promise((resolve) => (resolvePreview = resolve)));
  await pickFile();
  await pressControl('button', 'Continue');
  expect(screen.getByText(/already in Kinpurse, choose it/)).toBeOnTheScreen();
  await pressControl('button', /^Import into/);
  await pressControl('radio', 'Checking');
  expect(screen.queryByRole('switch')).toBeNull();

  await act(async () => resolvePreview(PREVIEW));
  expect(screen.getByRole('switch', { name: 'Keep today’s balance' })).not.toBeChecked();
});

test('an ambiguous file cannot continue until the question is answered', async () => {
  const examples = [{ line: 2, text: '03/04/2026', values: ['2026-04-03', '2026-03-04'] }];
  services.callOperation.mockResolvedValueOnce({
    ...PREVIEW,
    ambiguities: [{ field: 'dateOrder', options: ['dmy', 'mdy'], examples }],
  });
  await pickFile();
  expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
  await userEvent.press(screen.getByText('Mar 4, 2026'));
  expect(getPreviewedOptions().importMapping).toEqual({ dateOrder: 'mdy' });
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('undetected columns are mapped by hand, with both required ones', async () => {
  const table = {
    columns: ['When', 'Figure'].map((header, index) => ({ index, header, examples: [] })),
    columnsByRole: { date: 0, amount: null, note: [] },
  };
  services.callOperation.mockRejectedValueOnce({
    reason: 'imports.columnsNotFound',
    params: { table },
  });
  await pickFile();
  await pressControl('button', 'Choose the columns');
  await pressControl('button', 'Apply');
  expect(screen.getAllByText('Choose the column with the amount.')).not.toHaveLength(0);
  await pressControl('button', 'Amount column: None');
  await pressControl('radio', 'Figure');
  await pressControl('button', 'Apply');
  expect(getPreviewedOptions().importMapping.columns).toMatchObject({ date: 0, amount: 1 });
});

test('skipped lines show their number and reason, and no figures while amounts are hidden', async () => {
  updateSettings({ hideAmounts: true });
  await pickFile();
  await pressControl('button', /1 line skipped/);
  expect(screen.getByText('Line 7')).toBeOnTheScreen();
  expect(screen.getByText('A total or a balance')).toBeOnTheScreen();
  expect(screen.queryByText(/2\.40/)).toBeNull();
});

test('a file past the size limit is refused before any upload', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'huge.csv', size: 11 * 2 ** 20 }] });
  await pickFile();
  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(services.callOperation).not.toHaveBeenCalled();
});

test('an unfinished import resumes under its own id', async () => {
  renderScreen({ jobs: [JOB] });
  await pressControl('button', 'Resume');
  await pressControl('button', 'Choose the file');
  await waitFor(() =>
    expect(runOperation).toHaveBeenCalledWith('runImport', { importId: 'job', file: FILE }),
  );
});

test('offline, the history shows and nothing can start', () => {
  renderScreen({ jobs: [JOB], isOnline: false });
  expect(screen.getByText('Unfinished: 400 of 900')).toBeOnTheScreen();
  for (const name of ['Choose a file', 'Resume', 'Undo'])
    expect(screen.getByRole('button', { name })).toBeDisabled();
});
