// Stand-ins for the modules that need a phone, each no wider than what the app calls.
import { createHash, randomUUID } from 'node:crypto';
import { leaveApp, openLink, submitSignInPage } from '../support/system';
import { device, isIos, listen, permission } from './device';
import { aes, camera, fileSystem, imageManipulator, imagePicker } from './media';
import { networking } from './networking';
import { notifications } from './notifications';

const esModule = (exports) => ({ __esModule: true, ...exports });

const view = (testID) =>
  function NativeView({ children }) {
    return require('react').createElement('View', { testID }, children);
  };

function asyncStorage() {
  const storage = jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  );
  storage.__INTERNAL_MOCK_STORAGE__ = device.storage;
  return storage;
}

const secureStore = () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  // Bugsnag keeps its device id with these.
  getItem: (name) => device.keychain.get(name)?.value ?? null,
  setItem: (name, value) => void device.keychain.set(name, { value }),
  getItemAsync: async (name) => device.keychain.get(name)?.value ?? null,
  deleteItemAsync: async (name) => void device.keychain.delete(name),
  async setItemAsync(name, value, options) {
    if (!/^[\w.-]+$/.test(name) || typeof value !== 'string')
      throw new Error('SecureStore refuses this');
    device.keychain.set(name, { value, ...options });
  },
});

/** `fetch` and a new listener get the last state that was heard of. Only `refresh` asks the system. */
function netInfo() {
  const listeners = new Set();
  let heard = device.connection;
  function hear() {
    heard = device.connection;
    listeners.forEach((listener) => listener(heard));
    return heard;
  }
  listen('connection', hear);
  const named = {
    configure() {},
    fetch: async () => heard,
    refresh: () => Promise.resolve().then(hear),
    addEventListener(listener) {
      listeners.add(listener);
      listener(heard);
      return () => listeners.delete(listener);
    },
  };
  return esModule({ ...named, default: named });
}

const appState = () => ({
  get currentState() {
    return device.appState;
  },
  addEventListener: (event, listener) => listen(event === 'change' ? 'appState' : event, listener),
});

/** Gives what the call gives on Android: a dismissal as soon as the app is back, though the page is still open. */
function openCustomTab() {
  return new Promise((resolve) => {
    const settle = (result) => {
      subscriptions.forEach(({ remove }) => remove());
      resolve(result);
    };
    const subscriptions = [
      listen('link', ({ url }) => settle({ type: 'success', url })),
      listen('appState', (state) => state === 'active' && settle({ type: 'dismiss' })),
    ];
    leaveApp();
    if (device.password) submitSignInPage(device.password).then(openLink);
  });
}

/** With a `device.password` she finishes the page at once. Without one it stays open. */
const webBrowser = () => ({
  async openAuthSessionAsync(url) {
    device.signInPage = url;
    if (!isIos()) return openCustomTab();
    if (!device.password) return { type: 'cancel' };
    return { type: 'success', url: await submitSignInPage(device.password) };
  },
});

export const FAKES = {
  'react-native/Libraries/AppState/AppState': () => esModule({ default: appState() }),
  [`react-native/Libraries/Network/NativeNetworking${isIos() ? 'IOS' : 'Android'}`]: () =>
    esModule({ default: networking() }),
  '@react-native-async-storage/async-storage': asyncStorage,
  '@react-native-community/netinfo': netInfo,
  'expo-secure-store': secureStore,
  'expo-web-browser': webBrowser,
  'expo-notifications': notifications,
  'expo-constants': () =>
    esModule({ default: { expoConfig: { version: '0.0.0', extra: device.extra } } }),
  'expo-localization': () => ({ getLocales: () => [{ languageCode: device.language }] }),
  'expo-font': () => ({ useFonts: () => [true] }),
  'expo-file-system': fileSystem,
  'expo-image-manipulator': imageManipulator,
  'expo-image-picker': imagePicker,
  'expo-camera': camera,
  'expo-image': () => ({
    Image: Object.assign(view('Image'), { clearDiskCache() {}, clearMemoryCache() {} }),
  }),
  'expo-clipboard': () => ({ setStringAsync: async (text) => void (device.clipboard = text) }),
  'expo-location': () => ({
    requestForegroundPermissionsAsync: async () => permission('location'),
  }),
  'expo-linking': () => ({
    addEventListener: (_event, listener) => listen('link', listener),
    getLinkingURL: () => device.lastLink,
    clearInitialURL: () => void (device.lastLink = null),
    openURL: async (url) => void device.opened.push(url),
    openSettings: async () => void device.opened.push('settings'),
  }),
  'react-native-maps': () => esModule({ default: view('Map'), Marker: view('Marker') }),
  'expo-crypto': () => ({
    ...aes,
    randomUUID,
    CryptoDigestAlgorithm: { SHA1: 'sha1', SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
      createHash(algorithm).update(text).digest(encoding),
  }),
  'expo-task-manager': () => ({ defineTask: (name, run) => device.tasks.set(name, { run }) }),
  'expo-background-task': () => ({
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: async (name, options) => void Object.assign(device.tasks.get(name), options),
  }),
  'react-native-safe-area-context': () =>
    jest.requireActual('react-native-safe-area-context/jest/mock').default,
  'react-native-worklets': () => jest.requireActual('react-native-worklets/src/mock'),
  'react-native-reanimated': () => jest.requireActual('react-native-reanimated/mock'),
};
