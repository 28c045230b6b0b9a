// Gives the services this device, and the stores their state.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { API_URL, IS_INSECURE_PAGE } from '../core/config';
import { createClient } from '../services/api/client';
import { cipher } from '../services/device/cipher';
import { clock } from '../services/device/clock';
import { report } from '../services/device/crashReports';
import { keepStorage, takeUpRelease } from '../services/device/installation';
import { keychain } from '../services/device/keychain';
import { photoFiles } from '../services/device/photoFiles';
import { isSignInWindow } from '../services/device/signInBrowser';
import { becomeSoleInstance } from '../services/device/soleInstance';
import { NewerFormat } from '../services/storage/format';
import { createAccount } from '../services/session/account';
import { NOTHING_SYNCED } from '../services/session/services';
import { createLocalChannel } from '../services/push/localChannel';
import { showOfficeMessage } from './officeMessages';
import { useSessionStore } from './sessionStore';
import { openSettings } from './settingsStore';
import { useSyncStore } from './syncStore';

export const call = createClient({ baseUrl: API_URL, clock, systemGzips: Platform.OS !== 'web' });

/** Test messages emitted here take the same path as the office's. */
export const localChannel = createLocalChannel();

let stopFollowing;

function showAccount(account) {
  const { user, services: opened } = account;
  stopFollowing?.();
  useSyncStore.setState(opened?.snapshot() ?? NOTHING_SYNCED, true);
  stopFollowing = opened?.subscribe((state) => useSyncStore.setState(state, true));
  useSessionStore.setState({ ...account, phase: 'ready' }, true);
  if (user) keepStorage().catch(report);
  else Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]).catch(report);
}

export const account = createAccount({
  storage: AsyncStorage,
  keychain,
  call,
  clock,
  newId: randomUUID,
  baseUrl: API_URL,
  files: photoFiles,
  cipher,
  pushChannels: [localChannel],
  onMessage: showOfficeMessage,
  onBug: report,
  onChange: showAccount,
});

async function openStorage() {
  await openSettings();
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
  ).then(takeUpRelease));
  await openStorage().catch((error) => {
    useSessionStore.setState({
      phase: error instanceof NewerFormat ? 'newerFormat' : 'unreadable',
    });
  });
}

export const { signOut } = account;
