/** The made-up phone behind the faked device modules. It outlives a restart of the app. */
export const device = (globalThis.fakeDevice ??= {});

export const isIos = () => process.env.EXPO_OS === 'ios';

export function factoryReset() {
  Object.assign(device, {
    extra: { ...device.extra, hasMapKey: false, bugsnag: {} },
    language: 'en',
    storage: {},
    keychain: new Map(),
    connection: { isConnected: true, type: 'wifi' },
    appState: 'active',
    suspension: undefined,
    isRunningTask: false,
    listeners: new Set(),
    permissions: { notifications: 'granted', camera: 'granted', location: 'granted' },
    notifications: {
      shown: new Map(),
      scheduled: new Map(),
      channels: new Map(),
      categories: new Map(),
      // The title of each that made a sound or a banner.
      alerts: [],
      lastTap: null,
    },
    files: new Map(),
    documents: 'file:///first/documents',
    requests: [],
    stalledUrls: undefined,
    uploads: [],
    slowUploads: undefined,
    uploaded: [],
    opened: [],
    tasks: new Map(),
    password: undefined,
    signInPage: undefined,
    lastLink: null,
    heldSideways: false,
  });
}

/** Subscribes the running app to an event of the system's. */
export function listen(event, listener) {
  const entry = { event, listener };
  device.listeners.add(entry);
  return { remove: () => void device.listeners.delete(entry) };
}

export const emit = (name, value) =>
  [...device.listeners].forEach(({ event, listener }) => event === name && listener(value));

/** Resolves once the app's JavaScript can hear from the system, which it cannot while suspended. */
export const whenAwake = async () => device.suspension?.ended;

/** One that is `unasked` is reported as Android does: denied, though it can be asked for. */
export function permission(name) {
  const state = device.permissions[name];
  const granted = state === 'granted';
  return { status: granted ? 'granted' : 'denied', granted, canAskAgain: state !== 'denied' };
}
