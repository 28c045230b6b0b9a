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
    files: new Map(),
    documents: 'file:///first/documents',
    uploaded: [],
    opened: [],
    tasks: new Map(),
    password: undefined,
  });
}

export function permission(name) {
  const status = device.permissions[name];
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}
