import { showToast } from '../../../hooks';

// setTimeout fires at once for a longer delay.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

// Without a push service, a browser notifies only while the page is open.
export const CAN_NOTIFY_WHILE_CLOSED = false;

const pressListeners = new Set();
let timeoutIds = [];

export async function requestNotificationPermission() {
  return (await globalThis.Notification?.requestPermission()) === 'granted';
}

function showNotification({ title, body }) {
  try {
    new Notification(title, { body }).addEventListener('click', () => {
      window.focus();
      pressListeners.forEach((onPress) => onPress());
    });
  } catch {
    // Mobile browsers have the constructor, but allow notifications from a service worker only.
    showToast({ tone: 'info', message: `${title}: ${body}` });
  }
}

export async function replaceNotifications(notifications) {
  timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  timeoutIds = notifications
    .filter(({ time }) => time - Date.now() <= MAX_TIMEOUT_MS)
    .map((notification) =>
      setTimeout(showNotification, notification.time - Date.now(), notification),
    );
}

export function subscribeToNotificationPresses(onPress) {
  pressListeners.add(onPress);
  return () => pressListeners.delete(onPress);
}
