import { canEdit, canUndo, FAREWELL, isStuck, isWaiting } from './items.js';

export class TooLate extends Error {}

/**
 * One user's writes, in order. Memory follows the disk: every change is stored first, and nothing
 * here changes if that fails. The caller runs changes one at a time.
 */
export function createOutbox({ records, kinds, clock, newId, makingRoom = (write) => write() }) {
  let items = [];
  let lastSeq = 0;

  const find = (slot) => items.find((item) => item.slot === slot);

  function remember(changed) {
    const bySlot = new Map([...items, ...changed].map((item) => [item.slot, item]));
    items = [...bySlot.values()].sort((a, b) => a.seq - b.seq);
  }

  async function save(changed) {
    if (changed.length === 0) return;
    await makingRoom(() => records.save(changed));
    remember(changed);
  }

  async function remove(gone) {
    if (gone.length === 0) return;
    await records.remove(gone);
    const slots = new Set(gone.map(({ slot }) => slot));
    items = items.filter(({ slot }) => !slots.has(slot));
  }

  function isReadable(item) {
    try {
      return item.kind === FAREWELL || Boolean(kinds[item.kind].request(item.payload, item));
    } catch {
      return false;
    }
  }

  async function add(write) {
    lastSeq += 1;
    const item = {
      ...write,
      slot: String(lastSeq),
      seq: lastSeq,
      id: newId(),
      createdAt: clock.now(),
    };
    await save([item]);
    return item;
  }

  const recordOf = ({ kind, companyId, payload }) =>
    [companyId, kinds[kind].collection, kinds[kind].recordId(payload)].join('/');

  /** Takes back an item and its record's later steps, last first, so that a kill leaves a prefix. */
  async function withdraw(slot, allowed) {
    const first = find(slot);
    if (!first || !allowed(first)) throw new TooLate();
    const steps = items.filter(
      (it) => isWaiting(it) && it.seq >= first.seq && recordOf(it) === recordOf(first),
    );
    for (const step of steps.reverse()) {
      await (step.handedOver
        ? save([{ ...step, refusal: { code: 'discarded' } }])
        : remove([step]));
    }
  }

  return {
    all: () => items,
    waiting: () => items.filter(isWaiting),
    find,
    add,
    save,
    remove,

    async load() {
      const stored = await records.load();
      const parked = ({ slot }) => ({
        slot,
        seq: Number(slot) || 0,
        refusal: { code: 'unreadable' },
      });
      remember(stored.map((item) => (isReadable(item) ? item : parked(item))));
      lastSeq = items.reduce((last, { seq }) => Math.max(last, seq), 0);
    },

    /** The mark is on disk before the request leaves, so Undo is never offered for what may have arrived. */
    handOver: (batch) =>
      save(batch.filter((item) => !item.handedOver).map((item) => ({ ...item, handedOver: 1 }))),

    countServerFault(item) {
      const current = find(item.slot);
      if (current) remember([{ ...current, serverFaults: (current.serverFaults ?? 0) + 1 }]);
    },

    undo: (slot) => withdraw(slot, canUndo),
    discard: (slot) => withdraw(slot, isStuck),

    async edit(slot, changes) {
      const item = find(slot);
      if (!item || !canEdit(item)) throw new TooLate();
      if (item.refusal) lastSeq += 1;
      const place = item.refusal && {
        seq: lastSeq,
        handedOver: undefined,
        refusal: undefined,
        serverFaults: 0,
      };
      await save([{ ...item, ...place, id: newId(), payload: { ...item.payload, ...changes } }]);
    },

    dismiss: (slots) => remove(slots.map(find).filter((item) => item?.refusal)),

    /** Parks a lost company's waiting items, last first, and leaves one notice with its name. */
    async closeCompany(companyId, companyName) {
      const refusal = { code: 'membership_revoked' };
      const own = items.filter((item) => item.companyId === companyId);
      for (const item of own.filter(isWaiting).reverse()) await save([{ ...item, refusal }]);
      if (companyName && !own.some(({ kind }) => kind === FAREWELL)) {
        await add({ kind: FAREWELL, companyId, payload: {}, label: [companyName], refusal });
      }
    },
  };
}
