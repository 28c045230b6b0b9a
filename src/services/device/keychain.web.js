import { clear, createStore, del, get, set } from 'idb-keyval';

const store = createStore('crew-keychain', 'entries');

export const keychain = {
  get: async (name) => (await get(name, store)) ?? null,
  set: (name, value) => set(name, value, store),
  remove: (name) => del(name, store),
  clear: () => clear(store),
};
