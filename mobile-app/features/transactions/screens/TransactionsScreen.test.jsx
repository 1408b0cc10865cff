import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';

import { updateSettings } from '../../../hooks';
import { getToday } from '../../../services';
import { renderWithProviders } from '../../../testing';
import { openTestHousehold } from '../../../testing/openTestHousehold';
import { TransactionsScreen } from './TransactionsScreen';

// FlashList renders no row without a native layout pass.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock('expo-router', () => ({
  router: { navigate: jest.fn() },
  useLocalSearchParams: jest.fn(),
}));

const SPLITS = [
  { categoryId: 'groceries', amountMinor: 7000 },
  { categoryId: 'pets', amountMinor: 3000 },
];

async function renderScreen(params = {}) {
  useLocalSearchParams.mockReturnValue(params);
  await openTestHousehold({
    accounts: [
      { id: 'joint', name: 'Joint' },
      { id: 'cash', name: 'Cash' },
      { id: 'dollars', name: 'Dollars', currency: 'USD' },
    ],
    transactions: [
      { accountId: 'joint', amountMinor: 10000, splits: SPLITS, userId: 'sam' },
      { accountId: 'joint', amountMinor: 5000, type: 'transfer', toAccountId: 'cash' },
      { accountId: 'dollars', amountMinor: 1000, note: 'Café' },
    ],
  });
  renderWithProviders(<TransactionsScreen />);
  return screen.findAllByTestId('transaction-row');
}

test('lists a transfer once, and names who recorded each row', async () => {
  const rows = await renderScreen({ month: 'malformed' });
  expect(rows).toHaveLength(3);
  expect(rows[1]).toHaveTextContent(/€50.00Joint → CashAlex/);
  expect(rows[2]).toHaveTextContent(/Groceries, Pets-€100.00JointSam/);
});

test('signs a transfer when the list holds one account', async () => {
  const [row] = await renderScreen({ accountId: 'cash' });
  expect(row).toHaveTextContent(/\+€50.00/);
});

test("the total of a category filter counts only that category's part of a split", async () => {
  await renderScreen({ categoryId: 'pets' });
  expect(await within(screen.getByTestId('filter-totals')).findByText('-€30.00')).toBeOnTheScreen();
});

test('the rate badge of a found row opens the rate form for its date', async () => {
  await renderScreen();
  await userEvent.paste(screen.getByLabelText('Search transactions'), 'cafe');
  await waitFor(() => expect(screen.getAllByTestId('transaction-row')).toHaveLength(1));
  await userEvent.press(screen.getByRole('button', { name: 'Rate missing' }));

  expect(router.navigate).toHaveBeenCalledWith({
    pathname: '/rates',
    params: { currency: 'USD', date: getToday() },
  });
});

test('the hideAmounts setting masks rows and totals', async () => {
  updateSettings({ hideAmounts: true });
  await renderScreen({ accountId: 'joint' });
  await within(screen.getByTestId('filter-totals')).findByText('••••');
  expect(screen.queryByText(/€/)).toBeNull();
});
