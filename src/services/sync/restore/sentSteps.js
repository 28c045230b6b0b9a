import { WRITE_FIELDS } from '../../storage/outboxRecords.js';
import { KINDS } from '../outbox/kinds/index.js';

const KEPT_MS = 7 * 86_400_000;

const copyOf = (item) =>
  Object.fromEntries(['slot', ...WRITE_FIELDS].map((name) => [name, item[name]]));

/**
 * Copies of the job steps that the server acknowledged lately, in case a restored server has lost
 * them. A copy is kept only while its step holds, so that none revives what the office has voided.
 */
export function createSentSteps({ record, makingRoom, cache }) {
  let copies = [];

  // By the server's clock, since the phone's may be years out.
  const recent = (serverTime) =>
    copies.filter(({ sentAt }) => Date.parse(serverTime) - Date.parse(sentAt) < KEPT_MS);

  function stillHolds({ kind, companyId, payload }) {
    const { collection, recordId, stillHolds: holdsOn } = KINDS[kind];
    const { records, progress } = cache.list({ companyId, collection });
    const job = records.get(recordId(payload));
    // A list that is still being fetched says nothing of the jobs that it lacks.
    return (!job && progress.after !== null) || holdsOn(job, payload);
  }

  async function save(next) {
    copies = next;
    // A full disk must not keep an acknowledged write in the queue, nor a voided copy on the disk.
    await makingRoom(() => record.save(copies)).catch(record.remove);
  }

  return {
    load: async () => (copies = (await record.load()) ?? []),

    /** A refusal among the same outcomes can show that an earlier step is void, so those copies go too. */
    async keep(items, serverTime) {
      const fresh = items
        .filter(({ id, kind }) => KINDS[kind].stillHolds && !copies.some((it) => it.id === id))
        .map((item) => ({ ...copyOf(item), sentAt: serverTime }));
      if (fresh.length > 0 || !copies.every(stillHolds))
        await save([...recent(serverTime), ...fresh].filter(stillHolds));
    },

    async dropVoided() {
      if (!copies.every(stillHolds)) await save(copies.filter(stillHolds));
    },

    /**
     * Puts them back in their old places, under their old ids, so that a server which has them changes
     * nothing. Only a restored one can refuse them.
     */
    async queueAgain(outbox, { memberships, serverTime }) {
      const isDue = ({ slot, companyId }) =>
        !outbox.find(slot) && memberships.some((it) => it.companyId === companyId);
      for (const { sentAt, ...item } of recent(serverTime).filter(isDue).filter(stillHolds))
        await outbox.save([{ ...item, handedOver: 2, predatesRestore: true }]);
    },
  };
}
