import * as SecureStore from 'expo-secure-store';

const NAMES = ['session', 'cipher-key', 'pending-sign-in', 'sign-outs'];

// Readable while the phone is locked, which the background task needs, and never backed up.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain = {
  get: (name) => SecureStore.getItemAsync(name, OPTIONS),
  set: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  remove: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
  clear: () => Promise.all(NAMES.map(keychain.remove)),
};
