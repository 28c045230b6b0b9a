import { dependentsOf } from './dependents.js';
import { canEdit, canUndo, isSameRecord, isStuck, isWaiting } from './items.js';
import { KINDS } from './kinds/index.js';

/** The item has left the phone, or is gone, since its button was drawn. */
export class TooLate extends Error {}

/**
 * What she can do to a write in the outbox. What depends on it follows, last first, so that a kill
 * never leaves a write without the one that it needs. `dropPhotos` is told of photos that go too.
 */
export function createCorrections({ outbox, store, newId, dropPhotos }) {
  function required(slot, isAllowed) {
    const item = outbox.find(slot);
    if (!item || !isAllowed(item)) throw new TooLate();
    return item;
  }

  const followersOf = (item) => dependentsOf(item, { ...store.getState(), items: outbox.all() });

  async function withdraw(first) {
    const { items, photos } = followersOf(first);
    for (const item of [first, ...items].reverse()) {
      await (isWaiting(item) && item.handedOver
        ? outbox.save([{ ...item, refusal: { code: 'discarded' } }])
        : outbox.remove([item]));
    }
    dropPhotos(photos);
  }

  const overwrites = (later, item) =>
    later.seq > item.seq && KINDS[later.kind]?.replacesText && isSameRecord(later, item);

  // A changed request needs a new id, or the server would answer with the first one's outcome.
  const edited = (item, text) => ({ ...item, id: newId(), payload: { ...item.payload, ...text } });

  /** A refused write goes to the end of the queue, with those that failed for want of it. */
  async function queueAgain(first, text) {
    const followers = followersOf(first).items.filter((it) => canUndo(it) || it.refusal?.status);
    for (const item of [first, ...followers]) {
      const fresh = {
        seq: outbox.nextSeq(),
        handedOver: undefined,
        refusal: undefined,
        failures: undefined,
      };
      const isTheText = item === first || overwrites(item, first);
      await outbox.save([{ ...edited(item, isTheText ? text : {}), ...fresh }]);
    }
  }

  return {
    undo: (slot) => withdraw(required(slot, canUndo)),
    discard: (slot) => withdraw(required(slot, isStuck)),

    async dismiss(slots) {
      for (const slot of slots) if (outbox.find(slot)?.refusal) await withdraw(outbox.find(slot));
    },

    /** The new text is her newest, so later versions that still wait take it too. Without any, a refused write is sent as it was. */
    async edit(slot, text = {}) {
      const item = required(slot, canEdit);
      if (item.refusal) return queueAgain(item, text);
      const versions = outbox
        .all()
        .filter((it) => it === item || (canUndo(it) && overwrites(it, item)));
      for (const version of versions.reverse()) await outbox.save([edited(version, text)]);
    },
  };
}
