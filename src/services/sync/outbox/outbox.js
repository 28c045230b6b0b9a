import { markBlocked } from './dependents.js';
import { COMPANY_LOST, isWaiting, withTapTime } from './items.js';
import { KINDS } from './kinds/index.js';

/** The item as the server is sent it, alone or in a batch. */
export const asWrite = (item) => ({
  id: item.id,
  companyId: item.companyId,
  ...KINDS[item.kind].request(withTapTime(item)),
});

const isReadable = ({ kind, payload }) =>
  (kind === COMPANY_LOST || Object.hasOwn(KINDS, kind)) && Object(payload) === payload;

/**
 * One user's writes, in order. Memory follows the disk: every change is stored first, and nothing
 * here changes if that fails. The caller runs changes one at a time.
 */
export function createOutbox({ records, clock, newId, makingRoom }) {
  let items = [];
  let lastSeq = 0;

  const find = (slot) => items.find((item) => item.slot === slot);

  function remember(changed) {
    const bySlot = new Map([...items, ...changed].map((item) => [item.slot, item]));
    items = markBlocked([...bySlot.values()].sort((a, b) => a.seq - b.seq));
  }

  async function save(changed) {
    if (changed.length === 0) return;
    await makingRoom(() => records.save(changed));
    remember(changed);
  }

  return {
    all: () => items,
    waiting: () => items.filter(isWaiting),
    find,
    save,
    nextSeq: () => (lastSeq += 1),

    /** New items are numbered after `sent` too, since those may come back into the queue. */
    async load(sent) {
      const unreadable = ({ slot }) => ({
        slot,
        seq: Number(slot) || 0,
        refusal: { code: 'unreadable' },
      });
      remember((await records.load()).map((item) => (isReadable(item) ? item : unreadable(item))));
      lastSeq = [...items, ...sent].reduce((last, { seq }) => Math.max(last, seq), 0);
    },

    async add(write) {
      const seq = (lastSeq += 1);
      const item = { ...write, slot: String(seq), seq, id: newId(), createdAt: clock.now() };
      await save([item]);
      return item;
    },

    async remove(gone) {
      if (gone.length === 0) return;
      await records.remove(gone);
      const slots = new Set(gone.map(({ slot }) => slot));
      items = markBlocked(items.filter(({ slot }) => !slots.has(slot)));
    },

    /** Changes what is not stored, and so starts afresh with the app: `isHeld` and `wasTurnedAway`. */
    note(slot, changes) {
      if (find(slot)) remember([{ ...find(slot), ...changes }]);
    },
  };
}
