import { addDays } from '@kinpurse/domain';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { getSettings, updateSettings } from '../../../hooks';
import { getToday, useSession } from '../../../services';
import { getReplica, runtimeStore } from '../../../services/session/stores';
import { renderWithProviders } from '../../../testing';
import { buildSchedule, openScheduleHousehold } from '../testing/openScheduleHousehold';
import { ReminderSettingsRow } from './ReminderSettingsRow';
import { ScheduleEffects } from './ScheduleEffects';

const mockRequests = new Map();
const mockPostDueSchedules = jest.fn(async () => ({ postedCount: 2 }));

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('../../../services/session/operations', () => ({
  useOperation: () => ({ run: mockPostDueSchedules }),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: async (identifier) => mockRequests.delete(identifier),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockRequests.values()],
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async (request) =>
    mockRequests.set(request.identifier, request),
  ),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const listBodies = () => [...mockRequests.values()].map(({ content }) => content.body);

function SignedInEffects() {
  return useSession().status === 'ready' && <ScheduleEffects />;
}

async function renderEffects(schedules) {
  await openScheduleHousehold(schedules, { isOnline: false });
  updateSettings({ reminderLeadDays: 2 });
  renderWithProviders(<SignedInEffects />);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockRequests.clear();
});

test("a day's bills share one reminder, which has no amount and no private name", async () => {
  await renderEffects([
    { note: 'Rent', dayOffset: 5 },
    { note: 'Ring', dayOffset: 5, accountId: 'own' },
    { note: 'Salary', dayOffset: 6, type: 'income' },
    { note: 'Water', dayOffset: 1 },
  ]);
  await waitFor(() =>
    expect([...mockRequests.values()]).toMatchObject([
      {
        content: { title: 'Due in 2 days', body: 'Rent, 1 scheduled payment' },
        trigger: { type: 'date', date: new Date(`${addDays(getToday(), 3)}T09:00`).getTime() },
      },
    ]),
  );
});

test("an autoPost request names its date, so a retry cannot replay an earlier day's reply", async () => {
  await openScheduleHousehold([]);
  renderWithProviders(<SignedInEffects />);
  await waitFor(() => expect(mockPostDueSchedules).toHaveBeenCalledWith({ today: getToday() }));
});

test('reminders stay within the iOS limit, and turning them off cancels them', async () => {
  await renderEffects([
    { note: 'Cleaner', dayOffset: 3, frequency: 'weekly' },
    { note: 'Tutor', dayOffset: 4, frequency: 'weekly' },
  ]);
  await waitFor(() => expect(mockRequests.size).toBe(60));
  act(() => updateSettings({ reminderLeadDays: null }));
  await waitFor(() => expect(mockRequests.size).toBe(0));
});

test("posting cancels only that bill's reminder, and signing out cancels the rest", async () => {
  const rent = { note: 'Rent', dayOffset: 5 };
  await renderEffects([rent, { note: 'Gym', dayOffset: 9 }]);
  await waitFor(() => expect(listBodies()).toEqual(['Rent', 'Gym']));

  const record = {
    collectionName: 'schedules',
    id: 'Rent',
    data: { ...buildSchedule(rent), nextDate: null },
  };
  await act(() => getReplica().update((draft) => draft.putRecords([record])));
  await waitFor(() => expect(listBodies()).toEqual(['Gym']));
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);

  await act(() => getReplica().update((draft) => draft.putMetadata({ userId: null })));
  await waitFor(() => expect(listBodies()).toEqual([]));
});

test('a reminder that launches the app opens Scheduled', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({});
  await renderEffects([]);
  expect(router.navigate).toHaveBeenCalledWith('/scheduled');
});

test('autoPost waits for a connection, and runs again only in the foreground', async () => {
  await renderEffects([]);
  expect(mockPostDueSchedules).not.toHaveBeenCalled();

  act(() => runtimeStore.setState({ isOnline: true }));
  expect(await screen.findByText('2 scheduled transactions were posted')).toBeOnTheScreen();
  act(() => runtimeStore.setState({ isOnline: false }));
  act(() => runtimeStore.setState({ isOnline: true }));
  expect(mockPostDueSchedules).toHaveBeenCalledTimes(1);

  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );
  expect(mockPostDueSchedules).toHaveBeenCalledTimes(2);
});

test.each([
  [true, 3, '3 days before'],
  [false, null, /^Allow notifications/],
])(
  'with permission granted=%s, choosing a lead time stores %s',
  async (granted, expectedLeadDays, expectedText) => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
    renderWithProviders(<ReminderSettingsRow />);
    await userEvent.press(screen.getByRole('button', { name: /Bill reminders/ }));
    await userEvent.press(screen.getByRole('radio', { name: '3 days before' }));
    await screen.findAllByText(expectedText);
    expect(getSettings().reminderLeadDays).toBe(expectedLeadDays);
  },
);
