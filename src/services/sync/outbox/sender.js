import { BATCH_MAX, isRetryable } from '../../../../rules/protocol.js';
import { Fault } from '../../api/client.js';
import { probe } from '../../api/reads.js';
import { sendWrites } from '../../api/writes.js';

const BATCH_TRIES = 3;

/** The one sender. It gives the task that drains the outbox, in order, until a fault stops it. */
export function createSender({
  outbox,
  kinds,
  link,
  change,
  storeOutcomes,
  onDrained,
  batchSize = BATCH_MAX,
}) {
  let batchFailures = 0;
  let singlyThrough = 0;

  const asWrite = (item) => ({
    id: item.id,
    companyId: item.companyId,
    ...kinds[item.kind].request(item.payload, item),
  });

  async function takeNext() {
    const waiting = outbox.waiting();
    const batch = waiting.slice(0, waiting[0]?.seq <= singlyThrough ? 1 : batchSize);
    await outbox.handOver(batch);
    return batch;
  }

  const countServerFault = (item) => change(() => outbox.countServerFault(item));

  async function send(batch) {
    try {
      const results = await sendWrites(link.request, batch.map(asWrite));
      batchFailures = 0;
      return results;
    } catch (error) {
      if (batch.length === 1 && error.status >= 500) await countServerFault(batch[0]);
      if (batch.length > 1 && (error.wholeBatch || (batchFailures += 1) >= BATCH_TRIES)) {
        singlyThrough = batch.at(-1).seq;
        batchFailures = 0;
      }
      throw error;
    }
  }

  return async function drain() {
    if (outbox.waiting().length === 0) return;
    // With the link in doubt a read goes first, so that an answer keeps its Undo while offline.
    if (!link.proven) await probe(link.request);
    for (let batch; (batch = await change(takeNext)).length > 0;) {
      const outcomes = (await send(batch)).map((result, at) => ({ ...result, item: batch[at] }));
      const faulty = outcomes.find(({ status }) => isRetryable(status));
      await storeOutcomes(faulty ? outcomes.slice(0, outcomes.indexOf(faulty)) : outcomes);
      if (faulty) {
        await countServerFault(faulty.item);
        throw new Fault('server fault', faulty);
      }
    }
    onDrained();
  };
}
