import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL = 'office';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Asks while the system allows it. The app works the same if she says no. */
export async function askForNotifications(channelName) {
  // Android 13 shows the question only once the app has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  // Android reports a permission that was never asked for as denied, so its status cannot decide.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}

/** Shows a local notification, and tells whether that was allowed. */
export async function showNotification({ title, body, data = {} }) {
  if (!(await Notifications.getPermissionsAsync()).granted) return false;
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
  return true;
}

/** Gives the `data` of each notification that she taps, once, from the tap that launched the app on. */
export function watchNotificationTaps(listener) {
  // The library keeps the last tap until it is cleared, and may also send it as an event.
  function takeTap() {
    const response = Notifications.getLastNotificationResponse();
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data ?? {});
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(takeTap);
  takeTap();
  return () => subscription.remove();
}

export const clearNotifications = () => Notifications.dismissAllNotificationsAsync();
