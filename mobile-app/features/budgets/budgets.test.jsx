import { getMonth, shiftMonth } from '@kinpurse/domain';
import { screen, userEvent } from '@testing-library/react-native';

import { getToday } from '../../services';
import { renderWithProviders } from '../../testing';
import { openTestHousehold } from '../../testing/openTestHousehold';
import { BudgetRemainingHint, BudgetsCard, BudgetsScreen } from '.';

const mockRunOperation = jest.fn();

jest.mock('expo-router', () => ({ router: {}, useLocalSearchParams: () => ({}) }));
jest.mock('../../services/session/operations', () => ({
  useOperation: (operation) => ({
    run: (input) => mockRunOperation(operation, input),
    isPending: false,
  }),
}));

const month = getMonth(getToday());

const createBudget = (categoryId, fields) => ({
  id: categoryId,
  categoryId,
  fromMonth: month,
  limitMinor: 10_000,
  currency: 'EUR',
  rollover: false,
  ...fields,
});

function openHousehold(options) {
  return openTestHousehold({
    accounts: [{ id: 'joint', name: 'Joint' }],
    budgets: ['dining', 'gifts', 'groceries', 'pets'].map((categoryId) => createBudget(categoryId)),
    transactions: [
      { accountId: 'joint', categoryId: 'pets', amountMinor: 12_500 },
      { accountId: 'joint', categoryId: 'groceries', amountMinor: 8_000 },
      { accountId: 'joint', categoryId: 'gifts', amountMinor: 100 },
    ],
    ...options,
  });
}

async function openPetsBudget(options) {
  await openHousehold(options);
  renderWithProviders(<BudgetsScreen />);
  await screen.findByText('No limit yet');
  await userEvent.press(screen.getByRole('button', { name: /^Pets/ }));
}

beforeEach(() => mockRunOperation.mockReset());

test("Home's card shows the three budgets with the least room left", async () => {
  await openHousehold();
  renderWithProviders(<BudgetsCard month={month} />);
  const texts = await screen.findAllByText(/ (left|over)$/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    '€25.00 over',
    '€20.00 left',
    '€99.00 left',
  ]);
});

test('the hint follows the month of the date', async () => {
  await openHousehold();
  renderWithProviders(<BudgetRemainingHint categoryId="pets" date={getToday()} />);
  expect(await screen.findByText('Pets budget: €25.00 over')).toBeOnTheScreen();
  screen.rerender(<BudgetRemainingHint categoryId="pets" date={`${shiftMonth(month, 1)}-01`} />);
  expect(await screen.findByText('Pets budget: €100.00 left')).toBeOnTheScreen();
});

test('a refused save shows the reason and keeps the typed limit', async () => {
  mockRunOperation.mockRejectedValue({ reason: 'budgets.categoryUnavailable' });
  await openPetsBudget();
  await userEvent.paste(screen.getByLabelText('Monthly limit'), '150,50');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/This category was deleted/)).toBeOnTheScreen();
  expect(mockRunOperation).toHaveBeenCalledWith('saveBudgets', {
    budgets: [
      {
        categoryId: 'pets',
        fromMonth: month,
        limitMinor: 15_050,
        currency: 'EUR',
        rollover: false,
      },
    ],
  });
  expect(screen.getByLabelText('Monthly limit')).toHaveDisplayValue(/150.50/);
});

test('offline, a budget cannot be saved', async () => {
  await openPetsBudget({ isOnline: false });
  expect(screen.getByText('Changing a budget needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a limit with no rate to the base currency says what to do', async () => {
  await openPetsBudget({ budgets: [createBudget('pets', { currency: 'GBP' })] });
  expect(screen.getByText(/This limit is in GBP\. Add a rate to EUR/)).toBeOnTheScreen();
});
