import { buildShoppingChange, mergeShoppingItems } from '@kinpurse/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateSettings } from '../../hooks';
import { getDocuments } from '../../services';
import { getReplica } from '../../services/session/stores';
import { renderWithProviders } from '../../testing';
import { openTestHousehold } from '../../testing/openTestHousehold';
import { CheckoutScreen, ShoppingScreen } from '.';
import { addItems, updateItems } from './services/shoppingItems';

jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-router', () => ({
  router: {},
  useLocalSearchParams: () => ({ listId: 'weekly' }),
}));
jest.mock('../assistant', () => ({ ShoppingSuggestions: () => null }));

const DOLLAR_RATE = { fromCurrency: 'USD', toCurrency: 'EUR', rate: '0.8', date: '2020-01-01' };

const buildChange = (values, index) =>
  buildShoppingChange(
    { id: values.name, listId: 'weekly' },
    { removed: false, ...values },
    { changes: [], deviceId: 'phone', userId: 'sam', now: 1000 - index },
  );

const openHousehold = (itemValues, options) =>
  openTestHousehold({
    shoppingLists: [
      { id: 'weekly', name: 'Weekly', createdAt: 1 },
      { id: 'pharmacy', name: 'Pharmacy', createdAt: 2 },
    ],
    shoppingItems: itemValues.map(buildChange),
    ...options,
  });

async function renderList(itemValues) {
  await openHousehold(itemValues);
  renderWithProviders(<ShoppingScreen />);
}

async function submitText(text) {
  fireEvent.changeText(screen.getByLabelText('New item'), text);
  await act(async () =>
    fireEvent(screen.getByLabelText('New item'), 'submitEditing', { nativeEvent: { text } }),
  );
}

const listStoredItems = () => mergeShoppingItems(getDocuments('shoppingItems'));
const listRowNames = () =>
  screen.getAllByText(/^(rice|soap|tea)$/).map(({ props }) => props.children[0]);

afterEach(() => jest.useRealTimers());

test('a checked row moves down only after the last touch has ended', async () => {
  await renderList([{ name: 'rice' }, { name: 'soap' }, { name: 'tea' }]);
  jest.useFakeTimers();
  for (const eventName of ['pressIn', 'pressOut', 'press']) {
    fireEvent(screen.getByText('rice'), eventName);
  }
  fireEvent(screen.getByText('soap'), 'pressIn');
  await screen.findByText('Checked by Alex');
  act(() => jest.advanceTimersByTime(5000));
  expect(listRowNames()).toEqual(['rice', 'soap', 'tea']);

  fireEvent(screen.getByText('soap'), 'pressOut');
  act(() => jest.advanceTimersByTime(5000));
  expect(listRowNames()).toEqual(['soap', 'tea', 'rice']);
});

test('overlapping edits of one item keep both fields', async () => {
  await openHousehold([{ name: 'rice' }]);
  const items = listStoredItems();
  await Promise.all([
    updateItems(items, () => ({ checked: true })),
    updateItems(items, () => ({ qty: 3 })),
  ]);
  expect(listStoredItems()).toMatchObject([{ checked: true, qty: 3 }]);
});

test('overlapping additions of one name store one item', async () => {
  await openHousehold([]);
  const inputs = [{ name: 'rice', qty: 1 }];
  await Promise.all([addItems('weekly', inputs), addItems('weekly', inputs)]);
  expect(listStoredItems()).toHaveLength(1);
});

test('an item that outlived a check-out stays listed when it is checked', async () => {
  await renderList([{ name: 'rice', checked: false, checkoutId: 'earlier' }]);
  fireEvent.press(screen.getByText('rice'));
  expect(await screen.findByText('1 of 1 checked')).toBeOnTheScreen();
});

test('the return key adds an item and keeps the keyboard, and refused text stays', async () => {
  await renderList([]);
  await submitText('2 milk');
  expect(await screen.findByText('milk ×2')).toBeOnTheScreen();
  expect(screen.getByLabelText('New item')).toHaveProp('submitBehavior', 'submit');

  await submitText('0 eggs');
  expect(screen.getByText(/^eggs: Enter a quantity/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New item')).toHaveDisplayValue('0 eggs');
});

test('selecting a list hides the offer for the previous one, and survives a remount', async () => {
  await renderList([{ name: 'rice' }]);
  await submitText('Rice');
  expect(screen.getByText('Raise to 2')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Pharmacy' }));
  expect(screen.queryByText('Raise to 2')).toBeNull();

  screen.unmount();
  renderWithProviders(<ShoppingScreen />);
  expect(screen.getByRole('radio', { name: 'Pharmacy' })).toBeChecked();
});

test('the estimate follows a new rate, and hiding amounts covers every price', async () => {
  const estPrice = { amountMinor: 500, currency: 'USD' };
  await renderList([
    { name: 'rice', estPrice },
    { name: 'tea', estPrice, removed: true },
  ]);
  const rateRecord = { collectionName: 'exchangeRates', id: 'rate', data: DOLLAR_RATE };
  await act(() => getReplica().update((draft) => draft.putRecords([rateRecord])));
  expect(screen.getByText('About €4.00')).toBeOnTheScreen();
  expect(screen.getAllByText(/\d\.00/)).toHaveLength(3);

  act(() => updateSettings({ hideAmounts: true }));
  expect(screen.queryByText(/\d\.00/)).toBeNull();
});

test("a departed member's item is unassigned", async () => {
  await renderList([
    { name: 'rice', assigneeId: 'departed' },
    { name: 'tea', assigneeId: 'sam' },
  ]);
  expect(screen.getByText(/gets this/)).toHaveTextContent('Sam gets this');
});

test("Check out offers only an expense, estimated in the account's currency", async () => {
  await openHousehold(
    [{ name: 'rice', checked: true, estPrice: { amountMinor: 400, currency: 'EUR' } }],
    {
      accounts: [{ id: 'dollars', name: 'Dollars', currency: 'USD' }],
      exchangeRates: [{ id: 'rate', ...DOLLAR_RATE }],
    },
  );
  renderWithProviders(<CheckoutScreen />);
  await waitFor(() => expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5.00'));
  expect(screen.queryByText('Income')).toBeNull();
});
