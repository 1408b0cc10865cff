import { showToast } from '../../../hooks';
import { replaceNotifications, requestNotificationPermission } from './notifications.web';

jest.mock('../../../hooks', () => ({ showToast: jest.fn() }));
jest.useFakeTimers();

const DAY_MS = 24 * 60 * 60 * 1000;

const createNotification = (body, dayCount) => ({
  title: 'Due today',
  body,
  time: Date.now() + dayCount * DAY_MS,
});

afterEach(() => delete globalThis.Notification);

test('only the latest notifications fire, and a distant one does not fire early', async () => {
  globalThis.Notification = jest.fn(() => new EventTarget());
  await replaceNotifications([createNotification('Gym', 1)]);
  await replaceNotifications([createNotification('Rent', 2), createNotification('Tax', 90)]);
  jest.advanceTimersByTime(3 * DAY_MS);
  expect(Notification.mock.calls).toEqual([['Due today', { body: 'Rent' }]]);
});

test('a browser that cannot construct a notification shows a toast', async () => {
  globalThis.Notification = jest.fn(() => {
    throw new TypeError('Illegal constructor');
  });
  await replaceNotifications([createNotification('Rent', 1)]);
  jest.advanceTimersByTime(DAY_MS);
  expect(showToast).toHaveBeenCalledWith({ tone: 'info', message: 'Due today: Rent' });
});

test('a browser without the Notification API denies permission', async () => {
  expect(await requestNotificationPermission()).toBe(false);
});
