import { getMonth } from '@kinpurse/domain';
import { screen, userEvent, within } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';

import { getToday } from '../../../services';
import { renderWithProviders } from '../../../testing';
import { openTestHousehold } from '../../../testing/openTestHousehold';
import { AccountScreen, AccountsScreen, EditAccountScreen, NewAccountScreen } from '../index';

const mockCallOperation = jest.fn(async () => ({ differenceMinor: 0 }));

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-router', () => ({
  router: { back: jest.fn(), canGoBack: () => true },
  useLocalSearchParams: jest.fn(),
}));
jest.mock('../../../services/session/operations', () => ({
  useOperation: (operation) => ({ run: (input) => mockCallOperation(operation, input) }),
}));

const HOUSEHOLD = {
  accounts: [
    { id: 'own', name: 'Own', visibility: 'private_amounts' },
    { id: 'dollars', name: 'Dollars', currency: 'USD', ownerUserId: 'sam' },
    { id: 'hidden', name: 'Hidden', visibility: 'private_amounts', ownerUserId: 'sam' },
  ],
  transactions: [
    { type: 'income', accountId: 'own', amountMinor: 10000 },
    { type: 'income', accountId: 'dollars', amountMinor: 2000 },
  ],
  accountSummaries: [
    {
      id: 'summary',
      kind: 'month',
      accountId: 'hidden',
      month: getMonth(getToday()),
      baseCurrency: 'EUR',
      missingRateCount: 0,
      categoryTotals: { gifts: { incomeMinor: 0, expenseMinor: 11500 } },
    },
  ],
};

const pressButton = async (name) =>
  userEvent.press((await screen.findAllByRole('button', { name, disabled: false })).at(-1));

async function renderScreen(element, { id, isOnline } = {}) {
  useLocalSearchParams.mockReturnValue({ id });
  await openTestHousehold({ ...HOUSEHOLD, isOnline });
  renderWithProviders(element);
}

beforeEach(() => mockCallOperation.mockClear());

test("the total says what it leaves out, and Mine hides other members' accounts", async () => {
  await renderScreen(<AccountsScreen />);
  expect(await within(screen.getByTestId('balance-card')).findByText('€100.00')).toBeOnTheScreen();
  expect(screen.getByText(/Accounts in USD are left out/)).toBeOnTheScreen();
  expect(screen.getByText(/private accounts/)).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('radio', { name: 'Mine' }));
  expect(screen.queryByText(/Dollars|Hidden|left out|private accounts/)).toBeNull();
});

test("another member's private account shows only category totals", async () => {
  await renderScreen(<AccountScreen />, { id: 'hidden' });
  expect(screen.getByText('Gifts')).toBeOnTheScreen();
  expect(screen.getByText('€115.00')).toBeOnTheScreen();
  expect(screen.queryByTestId('balance-card')).toBeNull();
  expect(screen.queryByRole('button', { name: /Reconcile|Edit|Delete/ })).toBeNull();
});

test('a malformed opening balance is refused, and an empty one is zero', async () => {
  await renderScreen(<NewAccountScreen />);
  await userEvent.paste(screen.getByLabelText('Name'), 'Wallet');
  await userEvent.paste(screen.getByLabelText('Opening balance'), '1,2,3');
  await pressButton('Save');
  await screen.findByText('Enter a number, such as 12.50.');

  await userEvent.clear(screen.getByLabelText('Opening balance'));
  await pressButton('Save');
  await screen.findByText('Account saved');
  expect(mockCallOperation.mock.calls).toMatchObject([
    ['saveAccount', { name: 'Wallet', openingBalanceMinor: 0 }],
  ]);
});

test('sharing a private account needs a confirmation', async () => {
  await renderScreen(<EditAccountScreen />, { id: 'own' });
  await screen.findByRole('button', { name: /^Currency/, disabled: true });
  await userEvent.press(screen.getByRole('radio', { name: 'Shared' }));
  await pressButton('Save');
  await screen.findByText(/will see its balance and all its past transactions/);
  expect(mockCallOperation).not.toHaveBeenCalled();

  await pressButton('Share');
  await screen.findByText('Account saved');
  expect(mockCallOperation.mock.calls).toMatchObject([
    ['saveAccount', { accountId: 'own', visibility: 'household' }],
  ]);
});

test('reconciling shows the difference, and is disabled offline', async () => {
  await renderScreen(<AccountScreen />, { id: 'own', isOnline: false });
  await pressButton('Reconcile');
  await userEvent.paste(await screen.findByLabelText('Real balance'), '-4,50');

  expect(screen.getByText('Difference: -€104.50')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm balance' })).toBeDisabled();
});
