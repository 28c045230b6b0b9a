// expo-notifications over the system's own lists, with the habits of its Kotlin and Swift.
import { setTimeout as sleep } from 'node:timers/promises';
import { device, isIos, listen, permission } from './device';

const IMPORTANCE = { NONE: 2, HIGH: 6 };
const IOS_SCHEDULED_MAX = 64;
const ANDROID_SHOWN_MAX = 25;
const FALLBACK_CHANNEL = 'miscellaneous';
const CALL_MS = 2;

const system = () => device.notifications;

/** Android 13 reports the permission as granted, with the status denied, once the app is switched off. */
function permissions() {
  if (!system().isSwitchedOff) return permission('notifications');
  return { status: 'denied', granted: !isIos(), canAskAgain: false };
}

function channelOf({ trigger }) {
  if (isIos()) return undefined;
  return system().channels.has(trigger?.channelId) ? trigger.channelId : FALLBACK_CHANNEL;
}

/** In front, the app's handler decides, and with no handler nothing shows. */
async function present(request) {
  const { identifier, content } = request;
  const { shown, alerts, channels, categories, handler } = system();
  const channel = channelOf(request);
  const isMuted = channels.get(channel)?.importance === IMPORTANCE.NONE;
  if (permissions().status !== 'granted' || isMuted) return;
  const behaviour =
    device.appState === 'active'
      ? await handler?.handleNotification({ request })
      : { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true };
  if (!behaviour?.shouldShowList) return;
  if (!isIos() && !shown.has(identifier) && shown.size >= ANDROID_SHOWN_MAX) return;
  shown.set(identifier, {
    ...request,
    channel,
    buttons: categories.get(content.categoryIdentifier),
  });
  const alertsHer = isIos()
    ? behaviour.shouldShowBanner && content.interruptionLevel !== 'passive'
    : behaviour.shouldPlaySound && content.sound !== false;
  if (alertsHer) alerts.push(content.title);
}

function schedule(request) {
  const { scheduled } = system();
  if (request.trigger.date <= Date.now()) {
    if (isIos()) throw new Error('time interval must be greater than 0');
    return scheduled.delete(request.identifier);
  }
  scheduled.set(request.identifier, { ...request, hasAlarm: true });
  const byTime = [...scheduled.values()].sort((a, b) => a.trigger.date - b.trigger.date);
  if (isIos()) byTime.slice(IOS_SCHEDULED_MAX).forEach((it) => scheduled.delete(it.identifier));
}

/** The system shows what has come due, whether or not the app runs. */
export async function fireDueNotifications() {
  for (const request of [...system().scheduled.values()]) {
    if (!request.hasAlarm || request.trigger.date > Date.now()) continue;
    system().scheduled.delete(request.identifier);
    await present(request);
  }
}

export function notifications() {
  let isKilled = false;
  listen('killed', () => {
    isKilled = true;
    system().handler = undefined;
  });
  // Each call takes a while, and one that is under way dies with the app.
  const native =
    (call) =>
    async (...input) => {
      await sleep(CALL_MS);
      return isKilled ? new Promise(() => {}) : call(...input);
    };
  return {
    AndroidImportance: IMPORTANCE,
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: (handler) => void (system().handler = handler),
    // Only she can change the importance of a channel that exists.
    setNotificationChannelAsync: native((id, { name, importance }) => {
      system().channels.set(id, { id, importance, ...system().channels.get(id), name });
    }),
    getNotificationChannelsAsync: native(() => [...system().channels.values()]),
    setNotificationCategoryAsync: native((id, buttons) => system().categories.set(id, buttons)),
    getPermissionsAsync: native(permissions),
    // She says yes, if she is asked. Android 13 asks nothing for an app with no channel.
    requestPermissionsAsync: native(() => {
      const canAsk = isIos() || system().channels.size > 0;
      if (canAsk && device.permissions.notifications === 'unasked')
        device.permissions.notifications = 'granted';
      return permissions();
    }),
    // One that is for now is shown only after the call has returned.
    scheduleNotificationAsync: native((request) => {
      if (request.trigger?.date) schedule(request);
      else sleep(2 * CALL_MS).then(() => present(request));
    }),
    getAllScheduledNotificationsAsync: native(() => [...system().scheduled.values()]),
    getPresentedNotificationsAsync: native(() =>
      [...system().shown.values()].map((request) => ({ request })),
    ),
    cancelScheduledNotificationAsync: native((id) => system().scheduled.delete(id)),
    dismissNotificationAsync: native((id) => system().shown.delete(id)),
    getLastNotificationResponse: () => system().lastTap,
    clearLastNotificationResponse: () => void (system().lastTap = null),
    addNotificationResponseReceivedListener: (listener) => listen('notificationTap', listener),
  };
}
