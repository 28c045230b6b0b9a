/** The made-up phone behind the faked device modules. It outlives a restart of the app. */
export const device = (globalThis.fakeDevice ??= {});

export function factoryReset() {
  Object.assign(device, {
    extra: { ...device.extra, hasMapKey: false, bugsnag: {} },
    language: 'en',
    storage: {},
    keychain: new Map(),
    connection: { isConnected: true, type: 'wifi' },
    connectionListeners: new Set(),
    permissions: { notifications: 'granted', camera: 'granted', location: 'granted' },
    notifications: [],
    hasNoticeChannel: false,
    files: new Map(),
    documents: 'file:///first/documents',
    uploaded: [],
    opened: [],
    tasks: new Map(),
    password: undefined,
  });
}

/** One that is `unasked` is reported as Android does: denied, though it can be asked for. */
export function permission(name) {
  const state = device.permissions[name];
  const granted = state === 'granted';
  return { status: granted ? 'granted' : 'denied', granted, canAskAgain: state !== 'denied' };
}
