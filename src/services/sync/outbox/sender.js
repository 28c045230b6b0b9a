import { BATCH_MAX, isRetryable } from '../../../../rules/protocol.js';
import { Fault } from '../../api/client.js';
import { fitsIn, sendAlone, sendBatch } from '../../api/writes.js';
import { createRetryingTask } from '../../tasks/retryingTask.js';
import { createMessageSize } from '../messageSize.js';
import { createFailures } from './failures.js';
import { isInLine, isStuck } from './items.js';
import { asWrite } from './outbox.js';

/**
 * The one sender. It drains the outbox in order, and only while the server is known to be in
 * reach, so that an answer given with no signal keeps its Undo. `probeFeed` finds that out.
 * `checkFeed` asks the server now, and tells whether it answered.
 */
export function createSender({
  outbox,
  connection,
  clock,
  change,
  storeOutcomes,
  probeFeed,
  checkFeed,
  onBug,
}) {
  const size = createMessageSize(clock);
  const task = createRetryingTask(clock, drain, onBug);
  const failures = createFailures({ outbox, clock, change, onRetryDue: task.run });
  let waitsForContact = false;
  // After a failure nothing is sent until this check of the feed has shown what is at fault.
  let diagnosis;
  // The item that was stored as handed over, and has yet to leave.
  let leavingId;

  /** The items in line, up to the first that is held for its Undo. With none, a stuck one to try again. */
  function due() {
    const inLine = outbox.all().filter(isInLine);
    const held = inLine.findIndex(({ isHeld }) => isHeld);
    const ready = held < 0 ? inLine : inLine.slice(0, held);
    return ready.length > 0 ? ready : outbox.all().filter(failures.isRetryDue).slice(0, 1);
  }

  /** `handedOver` is 1 for a first try and 2 for any later one. It is on disk before the request leaves, and ends Undo. */
  async function handOverNext() {
    const all = connection.isReachable() ? due() : [];
    let batch = all.slice(0, failures.batchLimit(all[0]) ?? BATCH_MAX);
    while (batch.length > 1 && !fitsIn(size.bytes(), batch.map(asWrite)))
      batch = batch.slice(0, Math.ceil(batch.length / 2));
    await outbox.save(
      batch
        .filter(({ id, handedOver }) => id !== leavingId && handedOver !== 2)
        .map((item) => ({ ...item, handedOver: item.handedOver ? 2 : 1, wasTurnedAway: false })),
    );
    leavingId = undefined;
    return { batch, isCut: batch.length < all.length };
  }

  /** A stuck item waits for its next try. Any other goes again as soon as the feed is answered. */
  async function fail(items, fault) {
    if (isStuck(items[0])) return failures.count(items, fault);
    diagnosis = checkFeed()
      .then((isAnswered) => (isAnswered ? failures.count(items, fault) : failures.forget(items)))
      // It only rejects once the session has ended.
      .catch(() => {})
      .then(() => {
        diagnosis = undefined;
        waitsForContact = true;
        if (connection.isWorking()) task.run();
      });
    if (fault.retryAfterMs) throw fault;
  }

  async function send({ batch, isCut }) {
    // A proxy may refuse one route and pass the other, so a failing write tries them in turn.
    const route = batch.length > 1 || batch[0].failures % 2 === 1 ? sendBatch : sendAlone;
    let reply;
    try {
      reply = await size.learningFrom(() => route(connection.request, batch.map(asWrite)), {
        wasFull: () => isCut,
      });
    } catch (error) {
      if (!(error instanceof Fault)) throw error;
      return fail(batch, error);
    }
    const outcomes = reply.results.map((result, at) => ({ ...result, item: batch[at] }));
    const faulty = outcomes.find(({ status }) => isRetryable(status));
    const settled = faulty ? outcomes.slice(0, outcomes.indexOf(faulty)) : outcomes;
    await storeOutcomes(settled, reply.serverTime);
    if (settled.some(({ status }) => status === 403)) {
      // The feed says whether she has lost the company.
      checkFeed();
      throw new Fault('company refused', { status: 403 });
    }
    if (faulty) await fail([faulty.item], new Fault('server fault', faulty));
  }

  async function drain() {
    waitsForContact = false;
    while (!diagnosis && due().length > 0) {
      const next = await change(handOverNext);
      if (next.batch.length === 0) break;
      await send(next);
    }
    waitsForContact = !diagnosis && due().length > 0;
    if (waitsForContact) (connection.isReachable() ? task.run : probeFeed)();
  }

  return {
    run: task.run,
    idle: task.idle,
    waitsForContact: () => waitsForContact,
    onContact: () => waitsForContact && task.run(),

    /** Tries everything now, stuck items too. */
    runNow() {
      failures.endWaits();
      return task.runNow();
    },

    /** While it sends, or finds out why it could not, a promise of the end of that. */
    busy: () => task.idle() ?? diagnosis,

    /** Stores a write. One that can leave at once is stored as handed over, which saves a write and a flash of Undo. */
    async add(write) {
      const leavesAtOnce =
        !write.isHeld &&
        connection.isReachable() &&
        !task.isPaused() &&
        outbox.waiting().length === 0;
      const item = await outbox.add(leavesAtOnce ? { ...write, handedOver: 1 } : write);
      if (leavesAtOnce) leavingId = item.id;
      return item;
    },

    stop() {
      task.stop();
      failures.endWaits();
    },
  };
}
