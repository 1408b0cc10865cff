import { screen, userEvent } from '@testing-library/react-native';

import { getToday } from '../../../services';
import { renderWithProviders } from '../../../testing';
import { UpcomingCard } from '../components/UpcomingCard';
import { openScheduleHousehold } from '../testing/openScheduleHousehold';
import { NewScheduleScreen } from './NewScheduleScreen';
import { ScheduledScreen } from './ScheduledScreen';

const mockCallOperation = jest.fn();

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-router', () => ({ router: { back: jest.fn(), canGoBack: () => true } }));
jest.mock('../../../services/session/operations', () => ({
  useOperation: (operation) => ({ run: async (input) => mockCallOperation(operation, input) }),
}));

const SCHEDULES = [
  { note: 'Water', dayOffset: -3 },
  { note: 'Rent', dayOffset: 0 },
  { note: 'Gym', dayOffset: 30, ownerUserId: 'sam' },
  { note: 'Tax', dayOffset: 31 },
];

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function renderScheduled(options) {
  await openScheduleHousehold(SCHEDULES, options);
  renderWithProviders(<ScheduledScreen />);
}

beforeEach(() => mockCallOperation.mockReset());

test('occurrences are grouped by urgency, and only the next 30 days are totalled', async () => {
  await renderScheduled();
  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings).toEqual(['Scheduled', 'Overdue', 'Due today', 'Next 30 days', 'Later']);
  expect(screen.getByText('3 days overdue')).toBeOnTheScreen();
  expect(screen.getByText('€135.00')).toBeOnTheScreen();
});

test("Home's card lists a repeating schedule only as far as the agenda does", async () => {
  await openScheduleHousehold([
    { note: 'Rent', dayOffset: 10, frequency: 'monthly' },
    { note: 'Tax', dayOffset: 200, frequency: 'yearly' },
  ]);
  renderWithProviders(<UpcomingCard />);
  expect(screen.getAllByText(/^(Rent|Tax)$/).map(({ props }) => props.children)).toEqual([
    'Rent',
    'Tax',
  ]);
});

test("Home's card lists the five soonest items", async () => {
  await openScheduleHousehold(
    [6, 5, 4, 3, 2, 1].map((dayOffset) => ({
      note: `Bill ${dayOffset}`,
      dayOffset,
      frequency: 'yearly',
    })),
  );
  renderWithProviders(<UpcomingCard />);
  expect(screen.getAllByText(/^Bill \d$/)).toHaveLength(5);
  expect(screen.queryByText('Bill 6')).toBeNull();
});

test('while one occurrence posts, no other can be pressed', async () => {
  mockCallOperation.mockReturnValue(new Promise(() => {}));
  await renderScheduled();
  await pressButton(/^Post: Rent/);
  await pressButton(/^Post: Water/);
  expect(mockCallOperation.mock.calls).toEqual([
    ['postOccurrence', { accountId: 'joint', scheduleId: 'Rent', occurrenceDate: getToday() }],
  ]);
});

test('a cancelled Skip changes nothing', async () => {
  await renderScheduled();
  await pressButton(/^Skip: Rent/);
  await pressButton('Cancel');
  expect(mockCallOperation).not.toHaveBeenCalled();
});

test("offline, another member's occurrence can be read but not posted or edited", async () => {
  await renderScheduled({ isOnline: false });
  await pressButton(/^Gym/);
  expect(screen.getByText('Only Sam can change this schedule.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Post: Gym/ })).toBeDisabled();
});

test('a calendar day lists only its own occurrences', async () => {
  await renderScheduled({
    transactions: [{ accountId: 'joint', amountMinor: 900, note: 'Music', scheduleId: 'music' }],
  });
  await userEvent.press(screen.getByRole('radio', { name: 'Calendar' }));
  await userEvent.press(await screen.findByRole('checkbox', { name: /2 scheduled items/ }));
  expect(screen.getByTestId('occurrence-row')).toHaveTextContent(/Rent/);
  expect(screen.getByTestId('transaction-row')).toHaveTextContent(/Music/);
});

test('a new schedule is monthly from today, and needs a valid interval', async () => {
  await openScheduleHousehold([]);
  renderWithProviders(<NewScheduleScreen />);
  await userEvent.paste(screen.getByLabelText('Amount'), '29');
  await userEvent.clear(screen.getByLabelText('Every'));
  await pressButton('Save');
  expect(await screen.findByText('Enter a whole number from 1 to 99.')).toBeOnTheScreen();

  await userEvent.paste(screen.getByLabelText('Every'), '2');
  await pressButton('Save');
  await screen.findByText('Schedule saved');
  expect(mockCallOperation.mock.calls).toMatchObject([
    [
      'saveSchedule',
      {
        frequency: 'monthly',
        interval: 2,
        startDate: getToday(),
        template: { amountMinor: 2_900 },
      },
    ],
  ]);
});
