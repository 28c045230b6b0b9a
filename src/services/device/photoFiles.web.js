import axios from 'axios';
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

const store = createStore('crew-photos', 'files');

export const photoFiles = {
  keep: async (id, temporaryUri) => set(id, await (await fetch(temporaryUri)).blob(), store),
  uriOf: async (id) => URL.createObjectURL((await get(id, store)) ?? new Blob()),
  has: async (id) => Boolean(await get(id, store)),
  remove: (id) => del(id, store),
  keepOnly: async (ids) =>
    delMany(
      (await keys(store)).filter((id) => !ids.includes(id)),
      store,
    ),
  async upload(id, url, { fields, headers, signal, onProgress }) {
    const options = {
      headers,
      signal,
      onUploadProgress: onProgress,
      validateStatus: null,
      responseType: 'text',
    };
    const reply = await axios.postForm(url, { ...fields, file: await get(id, store) }, options);
    return { status: reply.status, headers: reply.headers, body: reply.data };
  },
};

export const dropTemporary = async (uri) => URL.revokeObjectURL(uri);
