import { WRITE_FIELDS } from '../../storage/outboxRecords.js';
import { KINDS } from './kinds/index.js';

const KEPT_MS = 7 * 86_400_000;

const copyOf = (item) =>
  Object.fromEntries(['slot', ...WRITE_FIELDS].map((name) => [name, item[name]]));

/** Copies of the job steps that the server acknowledged lately, in case a restored server has lost them. */
export function createSentSteps({ record, makingRoom }) {
  let copies = [];

  // By the server's clock, since the phone's may be years out.
  const recent = (serverTime) =>
    copies.filter(({ sentAt }) => Date.parse(serverTime) - Date.parse(sentAt) < KEPT_MS);

  return {
    load: async () => (copies = (await record.load()) ?? []),

    async keep(items, serverTime) {
      const fresh = items
        .filter(
          ({ id, kind }) =>
            KINDS[kind].isSentAgainAfterRestore && !copies.some((it) => it.id === id),
        )
        .map((item) => ({ ...copyOf(item), sentAt: serverTime }));
      if (fresh.length === 0) return;
      copies = [...recent(serverTime), ...fresh];
      // A full disk must not keep an acknowledged write in the queue.
      await makingRoom(() => record.save(copies)).catch(() => {});
    },

    /** Puts them back in their old places, under their old ids, so that a server which has them changes nothing. */
    async queueAgain(outbox, { memberships, serverTime }) {
      const isDue = ({ slot, companyId }) =>
        !outbox.find(slot) && memberships.some((it) => it.companyId === companyId);
      for (const { sentAt, ...item } of recent(serverTime).filter(isDue))
        await outbox.save([{ ...item, handedOver: 2 }]);
    },
  };
}
