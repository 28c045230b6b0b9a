import { isSameRecord } from './items.js';
import { KINDS } from './kinds/index.js';

/**
 * Some writes wait a few seconds before they leave, so that she can undo them. `thenSend(work)`
 * gives a function that runs `work` as one change, and then sends what is due.
 */
export function createHolds({ outbox, sender, clock, thenSend }) {
  const end = (isMeant) =>
    outbox
      .all()
      .filter((it) => it.isHeld && isMeant(it))
      .forEach(({ slot }) => outbox.note(slot, { isHeld: false }));
  const send = (isMeant) => thenSend(end)(isMeant).catch(() => {});

  return {
    /** Stores a write, held if its kind asks for that. It ends any earlier hold on its record. */
    async add(write) {
      const ms = KINDS[write.kind].holdMs?.(write.payload) ?? 0;
      const item = await sender.add({ ...write, isHeld: ms > 0 });
      if (item.isHeld) clock.setTimeout(() => send(({ slot }) => slot === item.slot), ms);
      end((it) => it.seq < item.seq && isSameRecord(it, item));
      return item;
    },

    sendAll: () => send(() => true),
  };
}
