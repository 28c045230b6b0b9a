import { cacheRecords } from '../storage/cacheRecords.js';
import { outboxRecords } from '../storage/outboxRecords.js';
import { createCache } from './cache/cache.js';
import { createLink } from '../session/connection.js';
import { createLock } from '../tasks/lock.js';
import { createObservable } from './observable.js';
import { createOutbox } from './outbox/outbox.js';
import { storeOutcomes } from './outbox/outcomes.js';
import { createPump } from '../tasks/retryingTask.js';
import { createRefresher } from './refresher.js';
import { createSender } from './outbox/sender.js';
import { createView } from './cache/view.js';

/**
 * The outbox, the cache and their traffic, for one signed-in user. It is given all that it touches,
 * and learns what a write or a list is from `kinds` and `sources`. It resolves once the disk has
 * been read, before any request, and rejects if that read fails.
 */
export async function openEngine({
  storage,
  call,
  clock,
  newId,
  session,
  kinds,
  sources,
  onUnauthenticated,
  onRevoked,
  onBug,
  afterDrawing = (work) => work(),
  batchSize,
}) {
  const userId = session.user.id;
  const lock = createLock();
  const { snapshot, subscribe, publish, silence } = createObservable({ offline: false });
  const replies = { stored: 0 };
  const cache = createCache(cacheRecords(storage, userId));
  const { makingRoom } = cache;
  const outbox = createOutbox({
    records: outboxRecords(storage, userId),
    kinds,
    clock,
    newId,
    makingRoom,
  });
  const derive = createView({ cache, kinds, sources, userId });
  const link = createLink({
    call,
    session,
    onUnauthenticated,
    onChange: () => publish({ offline: link.offline }),
  });

  const stored = () => ({
    memberships: cache.memberships(),
    items: outbox.all(),
    lists: derive(outbox.all()),
  });

  /** Every change runs alone and is shown once, when its writes have returned. */
  const change = (work) =>
    lock.run(async () => {
      try {
        return await work();
      } finally {
        const before = snapshot().memberships;
        publish(stored());
        const { memberships } = snapshot();
        if (memberships?.length < (before?.length ?? 1)) onRevoked();
      }
    });

  const storeReply = (work) =>
    change(() => {
      replies.stored += 1;
      return work();
    });

  async function loseCompany(companyId) {
    const memberships = cache.memberships();
    const lost = memberships?.find((it) => it.companyId === companyId);
    await outbox.closeCompany(companyId, lost?.companyName);
    if (lost)
      await cache.replace(cache.OWN, [
        { ...cache.OWN, rows: memberships.filter((it) => it !== lost) },
      ]);
    await cache.dropCompany(companyId);
  }

  const onTried = (fresh) =>
    publish({ failing: !fresh, ...(fresh && { lastSyncAt: clock.now() }) });
  const refresher = createRefresher({
    cache,
    sources,
    link,
    clock,
    change,
    replies,
    loseCompany,
    onTried,
  });
  const refreshing = createPump(clock, refresher.refresh, onBug);
  const parts = { outbox, cache, kinds, loseCompany, want: refresher.want };
  const drain = createSender({
    ...parts,
    link,
    change,
    storeOutcomes: (outcomes) => storeReply(() => storeOutcomes(parts, outcomes)),
    batchSize,
    onDrained: refreshing.nudge,
  });
  const sending = createPump(clock, drain, onBug);

  // Such a write is stored with its mark, which saves a second write and a flash of Undo.
  const leavesAtOnce = () => link.proven && !sending.isHeld() && outbox.waiting().length === 0;

  const thenSend =
    (work) =>
    async (...input) => {
      const result = await change(() => work(...input));
      afterDrawing(sending.nudge);
      return result;
    };

  function refresh() {
    refresher.wantEverything();
    return refreshing.hurry();
  }

  /** Sends and refreshes now, and resolves when both have been tried. It never rejects. */
  async function sync() {
    await Promise.all([sending.hurry(), refresh()]);
    await refreshing.idle();
  }

  await Promise.all([cache.load(), outbox.load()]);
  const fetchTimes = [cache.OWN.companyId, ...cache.companyIds()]
    .flatMap((companyId) => cache.pagesOf({ companyId }))
    .map(({ fetchedAt = 0 }) => fetchedAt);
  publish({ ...stored(), lastSyncAt: Math.max(0, ...fetchTimes) || undefined });

  return {
    userId,
    link,
    makingRoom,
    snapshot,
    subscribe,

    /** Queues `{kind, companyId, payload, label}`. It rejects, and nothing changes, if the disk refuses. */
    enqueue: thenSend((write) => {
      const { collection, recordId, isRepeat } = kinds[write.kind];
      const shown = snapshot().lists[write.companyId]?.[collection].byId.get(
        recordId(write.payload),
      );
      if (isRepeat?.(shown, write.payload)) return undefined;
      return outbox.add(leavesAtOnce() ? { ...write, handedOver: 1 } : write);
    }),
    edit: thenSend(outbox.edit),
    discard: thenSend(outbox.discard),
    undo: (slot) => change(() => outbox.undo(slot)),
    dismiss: (slots) => change(() => outbox.dismiss(slots)),

    /** Caches a record that the server confirmed outside the outbox. */
    async confirm(companyId, collection, record) {
      const change = (cached) => cached ?? record;
      await storeReply(() => cache.amend([{ companyId, collection, id: record.id, change }]));
    },

    sync,
    refresh,
    /** Also keeps the lists for this day, where the usual windows do not reach it. */
    focusOn(day) {
      refresher.focusOn(day);
      refreshing.nudge();
    },

    /** Resolves when nothing more will be written. */
    stop() {
      silence();
      [sending, refreshing].forEach((pump) => pump.stop());
      link.close();
      return lock.close();
    },
  };
}
