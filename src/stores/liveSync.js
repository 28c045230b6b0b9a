// Tells the services of the connection, the foreground and the background task.
import i18next from 'i18next';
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
import { askForNotifications } from '../services/device/notifications';
import { startUp } from './account';
import { currentServices as services, useSessionStore } from './sessionStore';
import { useSettingsStore } from './settingsStore';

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
  askForNotifications(i18next.t('messages.channel')).catch(report);
  scheduleBackgroundWork().catch(report);
  return () => stopWatching.forEach((stop) => stop());
}

defineBackgroundWork(async () => {
  hearConnection(await currentConnection());
  await startUp();
  services()?.photos.setAppActive(isAppActive());
  await services()?.catchUp();
});
