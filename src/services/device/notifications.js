// The system's list of notifications. Nothing but `matchNotifications` posts or removes one.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { parsed } from '../storage/records';

const CHANNELS = ['office', 'reminders'];
const ANSWERS = ['accept', 'decline'];
const OFFER_CATEGORY = 'offer';
// iOS refuses a time that has passed, and Android drops it.
const SOONEST_MS = 2000;
const LOOKS_MAX = 10;

export const HAS_NOTIFICATIONS = true;

// Asked only while the app is in front. Android shows no banner without its sound.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const isAloud = Boolean(request.content.data?.isAloud);
    return {
      shouldShowBanner: isAloud,
      shouldPlaySound: isAloud,
      shouldShowList: true,
      shouldSetBadge: false,
    };
  },
});

/** Names the channels and an offer's buttons. `labels` has a text for each. */
export async function labelNotifications(labels) {
  const importance = Notifications.AndroidImportance.HIGH;
  if (Platform.OS === 'android')
    for (const id of CHANNELS)
      await Notifications.setNotificationChannelAsync(id, { name: labels[id], importance });
  const buttons = ANSWERS.map((identifier) => ({
    identifier,
    buttonTitle: labels[identifier],
    options: { opensAppToForeground: true },
  }));
  await Notifications.setNotificationCategoryAsync(OFFER_CATEGORY, buttons);
}

/** Asks while the system allows it. Android 13 shows the question only once the app has a channel. */
export async function askForNotifications() {
  // Android reports a permission that was never asked for as denied, so its status cannot decide.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}

/** The channels on which nothing would show. */
export async function mutedChannels() {
  // On Android 13, `granted` can stay true with the app's notifications switched off.
  if ((await Notifications.getPermissionsAsync()).status !== 'granted') return CHANNELS;
  if (Platform.OS !== 'android') return [];
  return (await Notifications.getNotificationChannelsAsync())
    .filter(({ importance }) => importance === Notifications.AndroidImportance.NONE)
    .map(({ id }) => id);
}

// Each notification carries itself as JSON text, which both systems hand back unchanged.
const byId = (requests) => new Map(requests.map((it) => [it.identifier, it.content.data?.json]));
const readScheduled = async () => byId(await Notifications.getAllScheduledNotificationsAsync());
const readShown = async () =>
  byId((await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request));

function post({ id, channel: channelId, title, body, offer }, { json, isAloud, date }) {
  const type = Notifications.SchedulableTriggerInputTypes.DATE;
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { json, isAloud },
      sound: isAloud,
      interruptionLevel: isAloud ? 'active' : 'passive',
      ...(offer && { categoryIdentifier: OFFER_CATEGORY }),
    },
    trigger: date ? { type, date, channelId } : { channelId },
  });
}

/** Android answers a post before it shows it, and until then the post cannot be removed. */
async function untilShown(posted) {
  for (let looks = 0; posted.length > 0 && looks < LOOKS_MAX; looks += 1) {
    const shown = await readShown();
    if (posted.every(({ id, json }) => shown.get(id) === json)) return;
  }
}

// A forced stop on Android drops the alarms but not the library's list of them.
let areAlarmsSet = false;

/**
 * Makes the system's list match what `plan` gives, from the keys that are listed and the time. News
 * makes a sound only `isNewsAloud`, and a change of wording never does.
 */
export async function matchNotifications(plan, { isNewsAloud }) {
  // In this order, so that one that fires meanwhile is in at least one of them.
  const scheduled = await readScheduled();
  const shown = await readShown();
  const listed = [...scheduled.values(), ...shown.values()].flatMap((it) => parsed(it)?.keys ?? []);
  const now = Date.now();
  const wanted = plan(new Set(listed), now);
  const idsOf = (isMeant) => wanted.filter(isMeant).map(({ id }) => id);
  const toCome = new Set(idsOf(({ at }) => at > now));
  const toShow = new Set(idsOf(({ id }) => !toCome.has(id)));

  for (const id of scheduled.keys())
    if (!toCome.has(id)) await Notifications.cancelScheduledNotificationAsync(id);
  for (const id of shown.keys())
    if (!toShow.has(id)) await Notifications.dismissNotificationAsync(id);

  const posted = [];
  for (const { isNew, ...notification } of wanted) {
    const { id, at } = notification;
    const json = JSON.stringify(notification);
    if (toCome.has(id)) {
      if (areAlarmsSet && scheduled.get(id) === json) continue;
      const date = Math.max(at, Date.now() + SOONEST_MS);
      await post(notification, { json, isAloud: true, date });
    } else {
      const isLate = scheduled.has(id) && !shown.has(id);
      const isAloud = isLate || (isNew && isNewsAloud);
      if (!isAloud && shown.get(id) === json) continue;
      await post(notification, { json, isAloud });
      posted.push({ id, json });
    }
  }
  areAlarmsSet = true;
  await untilShown(posted);
  return wanted;
}

/**
 * Gives each notification that she taps, once, from the tap that launched the app on. With it comes
 * her `answer`, if she tapped a button.
 */
export function watchNotificationTaps(listener) {
  // The library keeps the last tap until it is cleared, and may also send it as an event.
  function takeTap() {
    const response = Notifications.getLastNotificationResponse();
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const notification = parsed(response.notification.request.content.data?.json);
    const answer = ANSWERS.find((it) => it === response.actionIdentifier);
    if (notification) listener(notification, answer);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(takeTap);
  takeTap();
  return () => subscription.remove();
}
