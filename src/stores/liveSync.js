// Tells the services of the connection, the foreground and the background task.
import { defineBackgroundWork, scheduleBackgroundWork } from '../services/device/background';
import {
  currentConnection,
  isAppActive,
  isInForeground,
  watchAppActivity,
  watchAppState,
  watchConnection,
} from '../services/device/connection';
import { report } from '../services/device/crashReports';
import { account, startUp } from './account';
import { askToNotify, withNotifications } from './notifications';
import { currentServices as services, useSessionStore } from './sessionStore';
import { useSettingsStore } from './settingsStore';

const NEWS_PATIENCE_MS = 2000;

let connection = { online: true };

function passOnConnection() {
  const wifiOnly = Boolean(useSettingsStore.getState().wifiOnly);
  services()?.photos.setWifiOnly(wifiOnly);
  services()?.photos.waitForWifi(wifiOnly && Boolean(connection.mobileData));
  services()?.hintOnline(connection.online);
}
[useSettingsStore, useSessionStore].forEach((store) => store.subscribe(passOnConnection));

function hearConnection(next) {
  connection = next;
  passOnConnection();
}

/** Keeps a session's services in step with the office while its screens are up. */
export function goLive(live) {
  const follow = (isInFront) => (isInFront ? live.wake() : live.sleep());
  const stopWatching = [
    watchConnection(hearConnection),
    watchAppState(follow),
    watchAppActivity(live.photos.setAppActive),
  ];
  live.photos.setAppActive(isAppActive());
  // The screens can be mounted before the app has come to the front.
  if (isInForeground()) live.wake();
  askToNotify().catch(report);
  scheduleBackgroundWork().catch(report);
  return () => stopWatching.forEach((stop) => stop());
}

/** Runs `answer` once the office has been asked for news, or without that on a slow link or as she leaves. */
export async function afterLatestNews(answer) {
  let stopWatching;
  await new Promise((resolve) => {
    stopWatching = watchAppState((isInFront) => isInFront || resolve());
    setTimeout(resolve, NEWS_PATIENCE_MS);
    services()?.engine.feed.check().then(resolve);
  });
  stopWatching();
  await answer();
  // Nobody is there to tap Undo, and no timer will end the wait for it.
  if (!isInForeground()) await services()?.sleep();
}

defineBackgroundWork(async () => {
  await withNotifications(async () => {
    hearConnection(await currentConnection());
    await startUp();
    services()?.photos.setAppActive(isAppActive());
    await services()?.catchUp();
    // A 401 has then finished ending her session.
    await account.idle();
  });
  // Last, since uploads can outlast the time that the system gives.
  await services()?.photos.sync();
});
