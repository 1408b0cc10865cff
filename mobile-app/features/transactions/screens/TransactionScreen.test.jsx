import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { listOutboxEntries, queryTransactions } from '../../../services';
import { renderWithProviders } from '../../../testing';
import { openTestHousehold } from '../../../testing/openTestHousehold';
import { deleteTransaction } from '../services/deleteTransaction';
import { TransactionScreen } from './TransactionScreen';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-router', () => ({
  router: { back: jest.fn(), canGoBack: () => true },
  useLocalSearchParams: () => ({ id: 'stored' }),
}));

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function renderScreen(fields) {
  await openTestHousehold({
    accounts: [
      { id: 'joint', name: 'Joint' },
      { id: 'cash', name: 'Cash' },
    ],
    transactions: [
      { id: 'stored', accountId: 'joint', amountMinor: 1250, note: 'Bakery', ...fields },
    ],
  });
  renderWithProviders(<TransactionScreen />);
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Transaction saved');
}

test('a change of account queues a tombstone and a new row as one entry', async () => {
  await renderScreen();
  await pressButton('Account: Joint');
  await userEvent.press(await screen.findByRole('radio', { name: /Cash/ }));
  await saveForm();

  expect(listOutboxEntries()).toMatchObject([
    {
      writes: [
        { id: 'stored', data: { accountId: 'joint', deleted: true } },
        { data: { accountId: 'cash', amountMinor: 1250, note: 'Bakery', deleted: false } },
      ],
    },
  ]);
});

test('an edit of a row that was deleted meanwhile is saved as a new row', async () => {
  await renderScreen();
  await userEvent.paste(await screen.findByLabelText('Amount'), '26');
  await act(async () => deleteTransaction((await queryTransactions())[0]));
  await saveForm();

  expect(await queryTransactions()).toMatchObject([{ amountMinor: 2600, note: 'Bakery' }]);
});

test('Undo restores both rows of a deleted transfer under a new id', async () => {
  await renderScreen({ type: 'transfer', toAccountId: 'cash' });
  await pressButton('Delete');
  await pressButton('Undo');
  await waitFor(() => expect(listOutboxEntries()).toHaveLength(2));

  const [incomingRow, outgoingRow, ...otherRows] = await queryTransactions();
  expect(outgoingRow.id).not.toBe('stored');
  expect(incomingRow).toMatchObject({
    transferId: outgoingRow.id,
    accountId: 'cash',
    note: 'Bakery',
  });
  expect(otherRows).toEqual([]);
});

test('deleting a row that is too old to restore asks first', async () => {
  await renderScreen({ date: '2015-01-01' });
  await pressButton('Delete');

  expect(await screen.findByText(/cannot be undone/)).toBeOnTheScreen();
  expect(listOutboxEntries()).toEqual([]);
});

test("another member's row is read-only, and says who can change it", async () => {
  await renderScreen({ userId: 'sam' });

  expect(
    await screen.findByText('Only Sam can change or delete this transaction.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Save|Delete/ })).toBeNull();
});

test('an unknown id shows that nothing was found', async () => {
  await renderScreen({ id: 'other' });
  expect(await screen.findByText('Transaction not found')).toBeOnTheScreen();
});
