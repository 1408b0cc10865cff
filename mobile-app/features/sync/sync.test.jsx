import { act, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { discardFailedEntry, dismissWriteFailure, signOut } from '../../services';
import { renderWithProviders } from '../../testing';
import { confirmSignOut, RecoveryScreen, ScreenErrorBoundary, SyncScreen } from '.';

const mockEntry = {
  id: 'entry',
  workspaceId: 'former',
  failureReason: 'sync.leftHousehold',
  writes: [
    {
      collectionName: 'transactions',
      id: 'row',
      data: {
        type: 'expense',
        accountId: 'cash',
        amountMinor: 1250,
        currency: 'EUR',
        date: '2027-03-10',
        note: 'Bakery',
      },
    },
  ],
};

jest.mock('../../services', () => ({
  discardFailedEntry: jest.fn(async () => {}),
  dismissWriteFailure: jest.fn(),
  listOutboxEntries: () => [mockEntry],
  signOut: jest.fn(async () => {}),
  useDocumentMap: () => new Map(),
  useDocuments: () => [],
  useIsOnline: () => true,
  useOutboxEntries: () => [mockEntry],
  useSession: () => ({ status: 'writeFailed', userId: 'ana', workspaceId: 'home' }),
  useSyncStatus: () => ({ isOnline: true }),
  useToday: () => '2027-03-15',
}));

const pressButton = (name) => userEvent.press(screen.getAllByRole('button', { name }).at(-1));

test('signing out with an unsent entry needs a confirmation', async () => {
  renderWithProviders(<Text>Settings</Text>);
  await act(async () => void confirmSignOut());
  await pressButton('Stay signed in');
  expect(signOut).not.toHaveBeenCalled();

  await act(async () => void confirmSignOut());
  await pressButton('Erase and sign out');
  expect(signOut).toHaveBeenCalledTimes(1);
});

test('an entry of a former household cannot be retried, and is discarded only after a confirmation', async () => {
  renderWithProviders(<SyncScreen />);
  expect(screen.getByText('Bakery')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();

  await pressButton('Discard');
  expect(discardFailedEntry).not.toHaveBeenCalled();
  await pressButton('Discard');
  expect(discardFailedEntry).toHaveBeenCalledWith('entry');
});

test('a failed write says what to do, and leads back to the stored data', async () => {
  renderWithProviders(<RecoveryScreen />);
  expect(screen.getByText(/Free some space/)).toBeOnTheScreen();

  await pressButton('View what is saved');
  expect(dismissWriteFailure).toHaveBeenCalledTimes(1);
});

test('a screen that throws is replaced, and can be rendered again', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function UnstableScreen() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Budgets</Text>;
  }
  renderWithProviders(
    <ScreenErrorBoundary>
      <UnstableScreen />
    </ScreenErrorBoundary>,
  );
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();

  shouldThrow = false;
  await pressButton('Try again');
  expect(screen.getByText('Budgets')).toBeOnTheScreen();
  consoleSpy.mockRestore();
});
