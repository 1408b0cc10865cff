import { Platform } from 'react-native';

import { i18n } from '../../../i18n';

const CHANNEL_ID = 'bills';

export const CAN_NOTIFY_WHILE_CLOSED = true;

// Loading the package throws in Expo Go on Android, so it loads only once reminders are in use.
const loadNotifications = () => require('expo-notifications');

let lastReplacement = Promise.resolve();

async function createChannel() {
  if (Platform.OS !== 'android') return;
  const Notifications = loadNotifications();
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('schedules:reminders.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export async function requestNotificationPermission() {
  // Android 13 and later show the permission prompt only once a channel exists.
  await createChannel();
  return (await loadNotifications().requestPermissionsAsync()).granted;
}

// The identifier covers the content, so an unchanged notification is never rescheduled.
const getIdentifier = ({ time, title, body }) => `${time} ${title} ${body}`;

async function applyNotifications(notifications) {
  const Notifications = loadNotifications();
  const missingNotifications = new Map(
    notifications.map((notification) => [getIdentifier(notification), notification]),
  );
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!missingNotifications.delete(identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (missingNotifications.size > 0) await createChannel();
  for (const [identifier, { time, title, body }] of missingNotifications) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: CHANNEL_ID,
      },
    });
  }
}

/** Makes `notifications` (`{ time, title, body }`) the only pending ones. Calls run in order. */
export function replaceNotifications(notifications) {
  const applyNext = () => applyNotifications(notifications);
  lastReplacement = lastReplacement.then(applyNext, applyNext);
  return lastReplacement;
}

/** Calls `onPress` for each tapped notification, including one that launched the app. */
export function subscribeToNotificationPresses(onPress) {
  const Notifications = loadNotifications();
  function handleResponse() {
    Notifications.clearLastNotificationResponse();
    onPress();
  }
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  if (Notifications.getLastNotificationResponse()) handleResponse();
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
