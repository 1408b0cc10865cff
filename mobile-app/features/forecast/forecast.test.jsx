import { addDays, computeForecast, formatAmount, getMonth, shiftMonth } from '@kinpurse/domain';
import { screen, userEvent } from '@testing-library/react-native';

import { updateSettings } from '../../hooks';
import { getToday, queryTransactions } from '../../services';
import { renderWithProviders } from '../../testing';
import { openTestHousehold } from '../../testing/openTestHousehold';
import { LowBalanceCard, OutlookCard } from '.';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const today = getToday();
const month = getMonth(today);
const RENT = {
  type: 'expense',
  accountId: 'joint',
  currency: 'EUR',
  categoryId: 'housing',
  note: 'Rent',
  amountMinor: 90_000,
};
const HOUSEHOLD = {
  accounts: [
    { id: 'joint', name: 'Joint' },
    { id: 'dollars', name: 'Dollars', currency: 'USD' },
  ],
  schedules: [
    {
      id: 'rent',
      accountId: 'joint',
      template: RENT,
      frequency: 'monthly',
      interval: 1,
      startDate: today,
      nextDate: today,
    },
  ],
  exchangeRates: [
    { id: 'rate', fromCurrency: 'USD', toCurrency: 'EUR', rate: '0.915', date: '2020-01-01' },
  ],
  goals: [],
  goalContributions: [],
};

test('the forecast from rows added up in SQL equals the one from every row', async () => {
  const transactions = [-120, -89, -40, 0].flatMap((dayOffset) =>
    [
      { note: 'LANDLORD' },
      { amountMinor: 88_000 },
      { note: '', amountMinor: 1_234 },
      { note: '', amountMinor: 4_321 },
      { note: '', amountMinor: 500, isRefund: true },
      { note: '', amountMinor: 700, scheduleId: 'gym' },
      { accountId: 'dollars', currency: 'USD', amountMinor: 110 },
      { accountId: 'dollars', currency: 'USD', amountMinor: 110 },
    ].map((fields) => ({ ...RENT, ...fields, date: addDays(today, dayOffset) })),
  );
  await openTestHousehold({ ...HOUSEHOLD, transactions });
  const { forecastMinor } = computeForecast({
    today,
    transactions: await queryTransactions(),
    schedules: HOUSEHOLD.schedules,
    baseCurrency: 'EUR',
    rates: HOUSEHOLD.exchangeRates,
  });

  renderWithProviders(<OutlookCard month={month} />);

  const card = await screen.findByTestId('outlook-card');
  const expectedAmount = formatAmount(forecastMinor, { currency: 'EUR', locale: 'en-US' });
  expect(card).toHaveTextContent(`Projected month end${expectedAmount}`, { exact: false });
  await userEvent.press(card);
  expect(await screen.findByText(/Based on the last 90 days/)).toBeOnTheScreen();
  expect(await screen.findByText('In your accounts by then')).toBeOnTheScreen();
});

test('a past month shows what happened, and a later one what is planned', async () => {
  const date = `${shiftMonth(month, -1)}-10`;
  const transactions = [
    { accountId: 'joint', type: 'income', amountMinor: 200_000, date },
    { accountId: 'joint', amountMinor: 150_000, date },
  ];
  await openTestHousehold({ ...HOUSEHOLD, transactions });

  renderWithProviders(<OutlookCard month={shiftMonth(month, -1)} />);
  expect(await screen.findByTestId('outlook-card')).toHaveTextContent(
    /€500\.00You kept 25% of your income$/,
  );

  screen.rerender(<OutlookCard month={shiftMonth(month, 1)} />);
  expect(await screen.findByTestId('outlook-card')).toHaveTextContent(/Planned so far-€900\.00/);
});

test('a past month is compared with the month before, if that has records', async () => {
  const transactions = [
    { accountId: 'joint', amountMinor: 10_000, date: `${shiftMonth(month, -1)}-10` },
    { accountId: 'joint', amountMinor: 25_000, date: `${shiftMonth(month, -2)}-10` },
  ];
  await openTestHousehold({ ...HOUSEHOLD, transactions });

  renderWithProviders(<OutlookCard month={shiftMonth(month, -1)} />);
  expect(await screen.findByTestId('outlook-card')).toHaveTextContent(
    /Against the month before\+€150\.00/,
  );
});

test('hidden amounts stay hidden in sentences', async () => {
  await openTestHousehold({
    ...HOUSEHOLD,
    transactions: [{ accountId: 'dollars', type: 'income', amountMinor: 500_000 }],
  });
  updateSettings({ hideAmounts: true });
  renderWithProviders(
    <>
      <OutlookCard month={month} />
      <LowBalanceCard />
    </>,
  );
  await screen.findByText('Joint may run short');
  await userEvent.press(await screen.findByTestId('outlook-card'));
  await screen.findByText('In your accounts by then');
  expect(screen.queryByText(/€/)).toBeNull();
});
