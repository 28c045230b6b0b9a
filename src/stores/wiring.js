// The one file that gives the sync services this device, and the stores their state.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import i18next from 'i18next';
import { API_URL, CRASH_REPORTS, IS_INSECURE_PAGE } from '../core/config';
import { createClient } from '../services/api/client';
import { afterDrawing } from '../services/device/afterDrawing';
import { defineBackgroundWork, scheduleBackgroundWork } from '../services/device/background';
import { cipher } from '../services/device/cipher';
import { clock } from '../services/device/clock';
import { currentConnection, watchConnection, watchForeground } from '../services/device/connection';
import { identify, report, startCrashReports } from '../services/device/crashReports';
import { keychain } from '../services/device/keychain';
import { askForNotices, clearNotices } from '../services/device/notices';
import { photoFiles } from '../services/device/photoFiles';
import { isSignInWindow, signInWithBrowser } from '../services/device/signInBrowser';
import { becomeSoleInstance } from '../services/device/soleInstance';
import { NewerFormat } from '../services/storage/format';
import { loadSettings, saveSettings } from '../services/storage/settings';
import { createAccount } from '../services/sync/account';
import { COMPANIONS } from '../services/sync/companions';
import { KINDS } from '../services/sync/kinds';
import { createLocalChannel } from '../services/sync/push/localChannel';
import { SOURCES } from '../services/sync/sources';
import { tellOfficeNews } from './officeNews';
import { useSessionStore } from './sessionStore';
import { activeMembershipOf, useSettingsStore } from './settingsStore';
import { NOTHING_SYNCED, useSyncStore } from './syncStore';

startCrashReports(CRASH_REPORTS);

const call = createClient({ baseUrl: API_URL, clock });
const services = () => useSessionStore.getState().services;
let connection = { online: true };

/** Test messages emitted here take the same path as the office's. */
export const localChannel = createLocalChannel();

function passOnConnection() {
  services()?.photos.waitForWifi(
    Boolean(useSettingsStore.getState().wifiOnly && connection.mobileData),
  );
  services()?.hintOnline(connection.online);
}
useSettingsStore.subscribe(passOnConnection);

function showAccount(account) {
  const { user, services: opened } = account;
  useSyncStore.setState({ ...NOTHING_SYNCED, ...opened?.snapshot() }, true);
  opened?.subscribe(useSyncStore.setState);
  useSessionStore.setState({ ...account, phase: 'ready' }, true);
  if (user) passOnConnection();
  else
    Promise.all([clearNotices(), Image.clearDiskCache(), Image.clearMemoryCache()]).catch(report);
}

const account = createAccount({
  storage: AsyncStorage,
  keychain,
  call,
  clock,
  afterDrawing,
  newId: randomUUID,
  kinds: KINDS,
  sources: SOURCES,
  companions: COMPANIONS,
  baseUrl: API_URL,
  files: photoFiles,
  cipher,
  extraChannels: [localChannel],
  onMessage: tellOfficeNews,
  onBug: report,
  onChange: showAccount,
});

function nameInCrashReports() {
  const membership = activeMembershipOf(
    useSyncStore.getState().memberships,
    useSettingsStore.getState().companyId,
  );
  identify({ userId: useSessionStore.getState().user?.id, companyId: membership?.companyId });
}
[useSessionStore, useSettingsStore, useSyncStore].forEach((store) =>
  store.subscribe(nameInCrashReports),
);

async function openStorage() {
  const settings = await loadSettings(AsyncStorage);
  useSettingsStore.setState(settings, true);
  if (settings.language) await i18next.changeLanguage(settings.language);
  await account.start();
}

let soleInstance;

/** Opens the phone's storage, with no request made. It can be called again after a failure. */
export async function startUp() {
  if (isSignInWindow) return;
  if (!API_URL) return useSessionStore.setState({ phase: 'noServer' });
  if (IS_INSECURE_PAGE) return useSessionStore.setState({ phase: 'insecure' });
  await (soleInstance ??= becomeSoleInstance(() =>
    useSessionStore.setState({ phase: 'otherTab' }),
  ));
  await openStorage().catch((error) => {
    useSessionStore.setState({
      phase: error instanceof NewerFormat ? 'newerFormat' : 'unreadable',
    });
  });
}

function hearConnection(next) {
  connection = next;
  passOnConnection();
}

/** Keeps a session's services in step with the office while its screens are up. */
export function goLive(live) {
  const stopWatching = [watchConnection(hearConnection), watchForeground(live.wake)];
  live.wake();
  askForNotices(i18next.t('news.channel')).catch(report);
  scheduleBackgroundWork().catch(report);
  return () => stopWatching.forEach((stop) => stop());
}

defineBackgroundWork(async () => {
  hearConnection(await currentConnection());
  await startUp();
  await services()?.catchUp();
});

/** A setting applies at once. Failing to keep it for the next start is not worth stopping her for. */
export async function changeSettings(changes) {
  useSettingsStore.setState(changes);
  if (changes.language) await i18next.changeLanguage(changes.language);
  await saveSettings(AsyncStorage, useSettingsStore.getState()).catch(report);
}

export async function signIn(email) {
  const session = await signInWithBrowser(call, { email, locale: i18next.language });
  if (!session) return;
  await changeSettings({ companyId: undefined });
  await account.signIn(session);
}

export const { signOut, dismiss: dismissEndedNotice } = account;
