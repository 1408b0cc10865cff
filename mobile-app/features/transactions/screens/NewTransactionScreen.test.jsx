import { addDays } from '@kinpurse/domain';
import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getSettings, updateSettings } from '../../../hooks';
import { commitWrites, getToday, listOutboxEntries, queryTransactions } from '../../../services';
import { getReplica } from '../../../services/session/stores';
import { renderWithProviders } from '../../../testing';
import { openTestHousehold } from '../../../testing/openTestHousehold';
import { buildTransactionWrites } from '../services/transactionWrites';
import { NewTransactionScreen } from './NewTransactionScreen';

jest.mock('../../budgets', () => ({ BudgetRemainingHint: () => null }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-router', () => ({
  router: { back: jest.fn(), canGoBack: () => true, navigate: jest.fn() },
  useLocalSearchParams: () => ({}),
}));

const ACCOUNTS = [
  { id: 'joint', name: 'Joint' },
  { id: 'yen', name: 'Yen', currency: 'JPY' },
];

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
const pressRadio = async (name) => userEvent.press(await screen.findByRole('radio', { name }));
const enterText = (label, text) => userEvent.paste(screen.getByLabelText(label), text);

async function renderScreen(household) {
  await openTestHousehold({ accounts: ACCOUNTS, ...household });
  renderWithProviders(<NewTransactionScreen />);
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Transaction saved');
  return listOutboxEntries().flatMap(({ writes }) => writes.map(({ data }) => data));
}

beforeEach(jest.clearAllMocks);

test('a double tap on Save stores one row and goes back once', async () => {
  await renderScreen();
  expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', true);
  await enterText('Amount', '23,70');
  await pressRadio('Groceries');
  await pressRadio('Yesterday');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await saveForm()).toMatchObject([
    {
      accountId: 'joint',
      amountMinor: 2370,
      categoryId: 'groceries',
      date: addDays(getToday(), -1),
    },
  ]);
  expect(router.back).toHaveBeenCalledTimes(1);
  expect(getSettings().lastAccountId).toBe('joint');
});

test('starts in the last used account, and refuses a fraction of its currency', async () => {
  updateSettings({ lastAccountId: 'yen' });
  await renderScreen();
  await enterText('Amount', '12.5');
  await pressButton('Save');

  expect(await screen.findByText('This currency has no decimals.')).toBeOnTheScreen();
  expect(await queryTransactions()).toEqual([]);
});

test("ranks categories by the user's own use, and keeps the first order it shows", async () => {
  const createExpense = (categoryId, userId) => ({
    accountId: 'joint',
    amountMinor: 100,
    categoryId,
    userId,
  });
  await renderScreen({
    transactions: [
      createExpense('pets', 'alex'),
      createExpense('kids', 'sam'),
      createExpense('kids', 'sam'),
    ],
  });

  function expectInitialOrder() {
    const [firstTile, secondTile] = within(screen.getByLabelText('Category')).getAllByRole('radio');
    expect(firstTile).toHaveTextContent('Pets');
    expect(secondTile).toHaveTextContent('Groceries');
  }

  expect(screen.queryByRole('radio', { name: 'Groceries' })).toBeNull();
  await screen.findByRole('radio', { name: 'Groceries' });
  expectInitialOrder();

  const input = {
    ...createExpense('groceries'),
    type: 'expense',
    currency: 'EUR',
    date: getToday(),
    note: 'Market',
  };
  await act(() => commitWrites([input, input].flatMap((fields) => buildTransactionWrites(fields))));
  // The suggestion for the new note proves that the form's queries have run again.
  await enterText('Note', 'Market');
  await screen.findByRole('radio', { name: 'Groceries', checked: true });
  expectInitialOrder();
});

test('a known note selects its category, but never replaces a chosen one', async () => {
  await renderScreen({
    transactions: [{ accountId: 'joint', amountMinor: 100, categoryId: 'pets', note: 'Vet' }],
  });
  await enterText('Note', 'vet');
  expect(await screen.findByRole('radio', { name: 'Pets', checked: true })).toBeOnTheScreen();

  await enterText('Note', 'vetiver');
  expect(screen.getByRole('radio', { name: 'Pets' })).not.toBeChecked();

  await pressRadio('Groceries');
  await enterText('Note', 'vet');
  expect(screen.getByRole('radio', { name: 'Groceries' })).toBeChecked();
});

test('a split is saved only when its parts add up', async () => {
  await renderScreen();
  await enterText('Amount', '100');
  await pressRadio('Groceries');
  await pressButton('Split');
  await enterText('Amount of part 1', '70');
  expect(screen.getByLabelText('Amount of part 2')).toHaveDisplayValue('30.00');

  await enterText('Amount of part 2', '20');
  await pressButton('Save');
  await screen.findByText('Check the fields marked in red.');
  expect(screen.getByText('€10.00 left to assign')).toBeOnTheScreen();

  await pressButton('Make the total €90.00');
  const splits = [
    { categoryId: 'groceries', amountMinor: 7000 },
    { categoryId: null, amountMinor: 2000 },
  ];
  expect(await saveForm()).toMatchObject([{ amountMinor: 9000, categoryId: null, splits }]);
});

test("warns of a partner's matching entry, and still saves", async () => {
  await renderScreen({
    transactions: [{ accountId: 'joint', amountMinor: 4200, note: 'Lidl', userId: 'sam' }],
  });
  await enterText('Amount', '42');

  expect(await screen.findByText('Lidl · €42.00 · Today')).toBeOnTheScreen();
  expect(await saveForm()).toHaveLength(1);
});

test('a failed write keeps the form open, and Save works again', async () => {
  await renderScreen();
  jest.spyOn(getReplica(), 'update').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await enterText('Amount', '5');
  await pressButton('Save');
  await screen.findByText('Something went wrong. Try again.');
  expect(router.back).not.toHaveBeenCalled();

  expect(await saveForm()).toMatchObject([{ amountMinor: 500 }]);
});

test('the repeat option is disabled offline', async () => {
  await renderScreen({ isOnline: false });
  await pressButton('More options');
  expect(screen.getByRole('button', { name: 'Repeat: Never' })).toBeDisabled();
});

test('asks for an account when the user can record in none', async () => {
  await renderScreen({
    accounts: [
      { id: 'private', name: 'Private', ownerUserId: 'sam', visibility: 'private_amounts' },
    ],
  });
  await pressButton('Add account');
  expect(router.navigate).toHaveBeenCalledWith('/accounts/new');
});
