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
export async function showNotification(content) {
  if (!(await Notifications.getPermissionsAsync()).granted) return false;
  await Notifications.scheduleNotificationAsync({
    content,
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
  return true;
}

export const clearNotifications = () => Notifications.dismissAllNotificationsAsync();
