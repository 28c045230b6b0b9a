import { cursorRecord } from '../storage/cacheRecords.js';
import { openEngine } from '../sync/engine.js';
import { createPollChannel } from '../push/pollChannel.js';

/**
 * All that runs for one session: the engine, the push channels that prompt it, and the
 * `companions`, which each open over the engine and have `snapshot`, `subscribe`, `sync` and `stop`.
 */
export async function openSignedIn({ companions = {}, extraChannels = [], onMessage, ...parts }) {
  const engine = await openEngine(parts);
  const opened = {};
  for (const [name, open] of Object.entries(companions))
    opened[name] = await open({ ...parts, engine });
  const services = [engine, ...Object.values(opened)];

  const poll = createPollChannel({
    link: engine.link,
    clock: parts.clock,
    cursorRecord: cursorRecord(parts.storage, engine.userId),
  });
  const channels = [poll, ...extraChannels];
  const deafen = channels.map((channel) =>
    channel.onMessage((message) => {
      engine.refresh();
      onMessage?.(message);
    }),
  );
  let unregister = [];

  const syncCompanions = () => Promise.all(Object.values(opened).map((service) => service.sync()));

  /** Resolves with the engine's try: uploads can take minutes, and show their own state. */
  function sync() {
    syncCompanions();
    return engine.sync();
  }

  // A poll held from before may be on a dead connection. Offline, the new one is the probe.
  function listenAnew() {
    unregister.forEach((stop) => stop());
    unregister = channels.map((channel) => channel.register());
  }

  /** For start-up, foreground and reconnect. */
  function wake() {
    listenAnew();
    return sync();
  }

  return {
    ...opened,
    engine,
    snapshot: () => Object.assign({}, ...services.map((service) => service.snapshot())),
    /** The listener gets each service's part of the snapshot as it changes. */
    subscribe: (listener) => services.forEach((service) => service.subscribe(listener)),
    sync,
    wake,
    hintOnline(online) {
      if (!engine.link.hintOnline(online)) return;
      if (online) wake();
      else if (unregister.length > 0) listenAnew();
    },
    /** The background task's round: it holds no poll open. */
    async catchUp() {
      await engine.sync();
      await Promise.all([poll.checkOnce(), syncCompanions()]);
    },
    stop() {
      [...unregister, ...deafen].forEach((stop) => stop());
      return Promise.all(services.map((service) => service.stop()));
    },
  };
}
