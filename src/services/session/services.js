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
  reachable: false,
};

/**
 * All that runs while she is signed in: the sync engine, the photo queue and the door codes, over
 * one connection and one store. A message on one of the `pushChannels` prompts a look at the feed.
 */
export async function openServices({
  session,
  call,
  pushChannels = [],
  onMessage,
  onUnauthenticated,
  ...device
}) {
  const store = createStore(() => NOTHING_SYNCED);
  const connection = createConnection({ call, token: session.token, store, onUnauthenticated });
  const shared = { ...device, userId: session.user.id, connection, store };
  const feedChannel = createFeedChannel((on) => engine.feed.listen(on));
  const engine = await openEngine({
    ...shared,
    dropPhotos: (gone) => photos.drop(gone),
    onReset: () => vault.distrust(),
    onMessage: feedChannel.emit,
  });
  const vault = await openAccessVault({ ...shared, engine });
  const photos = await openPhotoQueue({
    ...shared,
    engine,
    waitForTurn: () => engine.afterWritesAndFeed().then(vault.afterFetching),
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

    /** For the background task: her answers, the feed and the door codes. Photos can take minutes, and are not waited for. */
    async catchUp() {
      await reconnect();
      await engine.settled();
      await vault.sync();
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
