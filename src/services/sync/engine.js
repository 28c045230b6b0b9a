import {
  archiveKey,
  companiesKey,
  cursorKey,
  membershipsKey,
  restoreKey,
  sentStepsKey,
} from '../storage/keys.js';
import { listRecords } from '../storage/listRecords.js';
import { outboxRecords } from '../storage/outboxRecords.js';
import { jsonRecord, NotSaved } from '../storage/records.js';
import { createLock } from '../tasks/lock.js';
import { after, whileBusy } from '../tasks/turns.js';
import { createArchive } from './cache/archive.js';
import { createCache } from './cache/cache.js';
import { createCursor } from './cache/cursor.js';
import { createFeed, hasMoreChanges } from './cache/feed.js';
import { createListStore } from './cache/listStore.js';
import { createView } from './cache/view.js';
import { createCompanyWatch } from './outbox/companies.js';
import { createCorrections } from './outbox/corrections.js';
import { createHolds } from './outbox/holds.js';
import { KINDS } from './outbox/kinds/index.js';
import { createOutbox } from './outbox/outbox.js';
import { storeOutcomes } from './outbox/outcomes.js';
import { createSender } from './outbox/sender.js';
import { createRestores } from './restore/restores.js';
import { createSentSteps } from './restore/sentSteps.js';

const FEED_PATIENCE_MS = 4000;

/** A full disk must not hold up the office's news. The next reply tries again. */
function unlessDiskIsFull(error) {
  if (!(error instanceof NotSaved)) throw error;
}

/**
 * Joins one user's outbox and cache to the server, and shows them in `store` as `items`, `lists`,
 * `memberships` and `restore`. It resolves once the disk has been read, before any request, and
 * rejects if that fails.
 */
export async function openEngine({
  userId,
  storage,
  connection,
  store,
  clock,
  newId,
  dropPhotos,
  onReset,
  onMessage,
  onBug,
}) {
  const recordAt = (keyOf) => jsonRecord(storage, keyOf(userId));
  const lock = createLock();
  let deliveredCount = 0;

  /** Every change runs alone and is shown once, when its writes have returned. */
  const change = (work) => lock.run(() => Promise.resolve().then(work).finally(show));
  const show = () =>
    store.setState({
      memberships: cache.memberships(),
      items: outbox.all(),
      lists: derive(outbox.all()),
      restore: restores.notice(),
      deliveredCount,
    });

  const lists = createListStore(listRecords(storage, userId));
  const { makingRoom } = lists;
  const cursor = createCursor(recordAt(cursorKey), clock);
  const cache = createCache({ lists, membershipsRecord: recordAt(membershipsKey), cursor });
  const archive = createArchive({
    connection,
    clock,
    record: recordAt(archiveKey),
    cache,
    change,
    onBug,
  });
  const derive = createView({ cache, archive, userId });

  const outbox = createOutbox({
    records: outboxRecords(storage, userId),
    clock,
    newId,
    makingRoom,
  });
  const sentSteps = createSentSteps({ record: recordAt(sentStepsKey), makingRoom, cache });
  const restores = createRestores({
    record: recordAt(restoreKey),
    makingRoom,
    cache,
    cursor,
    outbox,
    store,
    newId,
  });
  const companies = createCompanyWatch({ outbox, record: recordAt(companiesKey) });
  const corrections = createCorrections({ outbox, store, newId, dropPhotos });

  async function cacheOutcomes(outcomes) {
    await cache.takeOutcomes(outcomes);
    await archive.takeOutcomes(outcomes);
    deliveredCount += outcomes.filter(({ isDelivered }) => isDelivered).length;
  }

  async function storeReply(reply, asked) {
    if (reply.restored) await restores.begin().catch(unlessDiskIsFull);
    if (reply.reset)
      await Promise.all([cursor.forget(), sentSteps.queueAgain(outbox, reply), onReset()]);
    else if (reply.changes || reply.parts || reply.memberships) await cursor.note([reply.head]);
    if (reply.memberships) await cache.setMemberships(reply.memberships);
    await cache.takeReply(reply);
    await archive.takeReply(reply);
    await sentSteps.dropVoided();
    const isCaughtUp = !hasMoreChanges(reply) && cache.toFill().length === 0;
    await cursor.advance(reply, asked, { isCaughtUp });
    await companies.follow(cache.memberships()).catch(unlessDiskIsFull);
    await restores.finish().catch(unlessDiskIsFull);
    return isCaughtUp;
  }

  const sender = createSender({
    outbox,
    connection,
    clock,
    change,
    storeOutcomes: (outcomes, serverTime) =>
      change(async () => {
        await storeOutcomes({ outbox, cacheOutcomes, sentSteps }, outcomes, serverTime);
        // The comparison waits for the feed, which in the background is not being polled.
        if (restores.isPending()) feed.recheck();
      }),
    probeFeed: () => feed.probe(),
    checkFeed: () => feed.recheck(),
    onBug,
  });

  const feed = createFeed({
    connection,
    clock,
    cursor,
    cache,
    hasWrites: () => outbox.waiting().length > 0,
    isSenderWaiting: sender.waitsForContact,
    afterWrites: () => after(clock, [sender.idle()], FEED_PATIENCE_MS),
    async storeReply(reply, asked) {
      const items = outbox.all();
      if (await change(() => storeReply(reply, asked))) store.setState({ lastSyncAt: clock.now() });
      reply.messages.forEach(onMessage);
      // A restore or a re-hire puts writes back in the queue.
      if (outbox.all() !== items) sender.run();
    },
    onTried: () => connection.isReachable() && sender.onContact(),
    onBug,
  });
  store.subscribe((now, before) => before.reachable && !now.reachable && feed.probe());

  const thenSend =
    (work) =>
    async (...input) => {
      const result = await change(() => work(...input));
      sender.run();
      return result;
    };

  const holds = createHolds({ outbox, sender, clock, thenSend });

  function enqueue(write) {
    const { collection, recordId, isRepeat } = KINDS[write.kind];
    const shown = store
      .getState()
      .lists[write.companyId]?.[collection].byId.get(recordId(write.payload));
    if (isRepeat?.(shown, write.payload)) return undefined;
    // Until the phone has caught up with a restore, her screen may show terms that the server lost.
    return holds.add(restores.isPending() ? { ...write, predatesRestore: true } : write);
  }

  await Promise.all([
    cursor.load(),
    cache.load().then(() => companies.load(cache.memberships())),
    archive.load(),
    restores.load(),
    sentSteps.load().then(outbox.load),
  ]);
  // The app may have been killed after it stored a cancel, and before it dropped the copy.
  await sentSteps.dropVoided();
  if (cache.memberships()) store.setState({ lastSyncAt: cursor.current().syncedAt });
  show();

  return {
    snapshot: store.getState,
    subscribe: store.subscribe,
    makingRoom,
    feed,

    /** Queues `{kind, companyId, payload, label}`. It rejects with `NotSaved`, and nothing changes, if the disk refuses. */
    enqueue: thenSend(enqueue),
    edit: thenSend(corrections.edit),
    discard: thenSend(corrections.discard),
    /** Tries a stuck item again now, with any others that are stuck. */
    retry: sender.runNow,
    undo: thenSend(corrections.undo),
    dismiss: (slots) => change(() => corrections.dismiss(slots)),
    dismissRestore: () => change(restores.dismiss),
    /** Ends every Undo that is only being waited out, for when the app may be about to be suspended. */
    sendHeld: holds.sendAll,

    /** Caches a photo that the server has just acknowledged. */
    cachePhoto: (photo, position) =>
      change(() =>
        cacheOutcomes([
          {
            ...photo,
            collection: 'photos',
            position,
            isDelivered: true,
            settle: (cached) => cached ?? photo,
          },
        ]),
      ),

    /** For less urgent traffic to wait on. */
    afterWritesAndFeed: () => after(clock, [sender.idle(), feed.catchingUp()]),

    /** Also fetches the lists for this day, where it lies before the feed's window. */
    focusOn: archive.focusOn,

    /** Asks the server and sends now. Tells whether the server answered, and never rejects. */
    async sync(options) {
      archive.refresh();
      const [answered] = await Promise.all([feed.check(options), sender.runNow()]);
      await whileBusy(sender.busy);
      return answered;
    },

    /** Resolves when neither the sender nor the feed has anything that it can do now. */
    settled: () => whileBusy(() => sender.busy() ?? feed.busy()),

    /** Resolves when nothing more will be written. */
    stop() {
      [sender, feed, archive].forEach((task) => task.stop());
      return lock.close();
    },
  };
}
