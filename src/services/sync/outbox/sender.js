import { BATCH_MAX, isRetryable } from '../../../../rules/protocol.js';
import { Fault } from '../../api/client.js';
import { BatchRefused, packBatch, sendWrites } from '../../api/writes.js';
import { createRetryingTask } from '../../tasks/retryingTask.js';
import { createMessageSize } from '../messageSize.js';
import { asWrite } from './outbox.js';

const BATCH_TRIES = 3;

/**
 * The one sender. It drains the outbox in order, and only while the server is known to be in
 * reach, so that an answer given with no signal keeps its Undo. `onInDoubt` asks for that proof.
 */
export function createSender({
  outbox,
  connection,
  clock,
  change,
  storeOutcomes,
  onInDoubt,
  onTurnedAway,
  onBug,
}) {
  const size = createMessageSize(clock);
  let batchFailures = 0;
  let singlyThrough = 0;
  let awaitsProof = false;
  // The item that was stored as handed over, and has yet to leave.
  let leavingId;

  /** The waiting items before the first that is held for its Undo. */
  function due() {
    const waiting = outbox.waiting();
    const held = waiting.findIndex(({ isHeld }) => isHeld);
    return held < 0 ? waiting : waiting.slice(0, held);
  }

  /** `handedOver` is 1 for a first try and 2 for any later one. It is on disk before the request leaves, and ends Undo. */
  async function handOverNext() {
    const all = connection.isReachable() ? due() : [];
    let batch = all.slice(0, all[0]?.seq <= singlyThrough ? 1 : BATCH_MAX);
    while (batch.length > 1 && packBatch(batch.map(asWrite)).length > size.bytes())
      batch = batch.slice(0, Math.ceil(batch.length / 2));
    await outbox.save(
      batch
        .filter(({ id, handedOver }) => id !== leavingId && handedOver !== 2)
        .map((item) => ({ ...item, handedOver: item.handedOver ? 2 : 1, wasTurnedAway: false })),
    );
    leavingId = undefined;
    return { batch, isCut: batch.length < all.length };
  }

  const countServerFault = ({ slot }) =>
    change(() => outbox.note(slot, { serverFaults: (outbox.find(slot)?.serverFaults ?? 0) + 1 }));

  async function send({ batch, isCut }) {
    try {
      const reply = await size.learningFrom(
        () => sendWrites(connection.request, batch.map(asWrite)),
        { wasFull: () => isCut },
      );
      batchFailures = 0;
      return reply;
    } catch (error) {
      if (batch.length === 1 && error.status >= 500) await countServerFault(batch[0]);
      if (
        batch.length > 1 &&
        (error instanceof BatchRefused || (batchFailures += 1) >= BATCH_TRIES)
      ) {
        singlyThrough = batch.at(-1).seq;
        batchFailures = 0;
      }
      throw error;
    }
  }

  async function drain() {
    awaitsProof = false;
    while (due().length > 0) {
      const next = await change(handOverNext);
      if (next.batch.length === 0) break;
      const { results, serverTime } = await send(next);
      const outcomes = results.map((result, at) => ({ ...result, item: next.batch[at] }));
      const faulty = outcomes.find(({ status }) => isRetryable(status));
      await storeOutcomes(
        faulty ? outcomes.slice(0, outcomes.indexOf(faulty)) : outcomes,
        serverTime,
      );
      if (outcomes.some(({ status }) => status === 403)) {
        onTurnedAway();
        throw new Fault('company refused', { status: 403 });
      }
      if (faulty) {
        await countServerFault(faulty.item);
        throw new Fault('server fault', faulty);
      }
    }
    awaitsProof = due().length > 0;
    if (awaitsProof) (connection.isReachable() ? task.run : onInDoubt)();
  }

  const task = createRetryingTask(clock, drain, onBug);

  return {
    ...task,
    awaitsProof: () => awaitsProof,
    onProof: () => awaitsProof && task.run(),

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
  };
}
