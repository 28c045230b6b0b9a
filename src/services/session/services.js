import { createStore } from 'zustand/vanilla';
import { openAccessVault } from '../access/vault.js';
import { openPhotoQueue } from '../photos/queue.js';
import { createFeedChannel } from '../push/feedChannel.js';
import { openEngine } from '../sync/engine.js';
import { createConnection } from './connection.js';

export const NOTHING_SYNCED = {
  items: [],
  lists: {},
  photos: [],
  access: {},
  deliveredCount: 0,
  offline: false,
  reachable: false,
};

/**
 * All that runs while she is signed in: the sync engine, the photo queue and the door codes, over
 * one connection and one store. A message on one of the `pushChannels` prompts a look at the feed.
 */
export async function openServices({
  session,
  storage,
  files,
  cipher,
  call,
  baseUrl,
  clock,
  newId,
  pushChannels,
  onMessage,
  onUnauthenticated,
  onBug,
}) {
  const userId = session.user.id;
  const store = createStore(() => NOTHING_SYNCED);
  const connection = createConnection({ call, token: session.token, store, onUnauthenticated });
  const feedChannel = createFeedChannel((on) => engine.feed.listen(on));
  const engine = await openEngine({
    userId,
    storage,
    connection,
    store,
    clock,
    newId,
    dropPhotos: (gone) => photos.drop(gone),
    onReset: () => vault.distrust(),
    onMessage: feedChannel.emit,
    onBug,
  });
  const vault = await openAccessVault({
    userId,
    engine,
    connection,
    store,
    storage,
    cipher,
    clock,
    onBug,
  });
  const photos = await openPhotoQueue({
    userId,
    engine,
    connection,
    store,
    storage,
    files,
    baseUrl,
    clock,
    waitForTurn: () => engine.afterWritesAndFeed().then(vault.afterFetching),
    onBug,
  });

  const channels = [feedChannel, ...pushChannels];
  const subscriptions = [
    ...channels.map((channel) => channel.onMessage(onMessage)),
    ...pushChannels.map((channel) => channel.onMessage(() => engine.feed.check())),
  ];
  const registrations = [];
  const unregister = () => registrations.splice(0).forEach((end) => end());

  /** Resolves with the engine's try: uploads can take minutes, and show their own state. */
  function sync(options) {
    vault.sync();
    photos.sync();
    return engine.sync(options);
  }

  /** After time away or on another network, a held poll may be on a dead connection. */
  function reconnect() {
    connection.doubt();
    return sync();
  }

  return {
    engine,
    photos,
    connection,
    snapshot: store.getState,
    subscribe: store.subscribe,

    /** For a pull: it also compares the cache with the server. Tells whether the server answered. */
    sync: () => sync({ compare: true }),

    /** For start-up and foreground. */
    wake() {
      unregister();
      registrations.push(...channels.map((channel) => channel.register()));
      return reconnect();
    },

    /** For the background: the poll stops, and what was held for its Undo leaves. */
    sleep() {
      unregister();
      return engine.sendHeld();
    },

    hintOnline: (online) => connection.hintOnline(online) && online && reconnect(),

    /** The background task's round. */
    async catchUp() {
      await reconnect();
      await engine.feed.caughtUp();
      await Promise.all([vault.sync(), photos.sync()]);
    },

    stop() {
      unregister();
      subscriptions.forEach((end) => end());
      const stopped = [engine, photos, vault].map((service) => service.stop());
      connection.close();
      return Promise.all(stopped);
    },
  };
}
