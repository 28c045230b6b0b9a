import { createStore, del, entries, set } from 'idb-keyval';

const store = createStore('crew-pictures', 'files');
const uris = new Map();

function uriOf(name, blob) {
  if (!uris.has(name)) uris.set(name, URL.createObjectURL(blob));
  return uris.get(name);
}

export const pictureFiles = {
  list: async () =>
    (await entries(store)).map(([name, blob]) => ({
      name,
      uri: uriOf(name, blob),
      bytes: blob.size,
    })),
  async save(name, bytes) {
    const blob = new Blob([bytes]);
    await set(name, blob, store);
    return uriOf(name, blob);
  },
  async remove(name) {
    await del(name, store);
    URL.revokeObjectURL(uris.get(name));
    uris.delete(name);
  },
};
