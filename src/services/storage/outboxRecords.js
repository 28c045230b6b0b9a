import { outboxPrefix } from './keys.js';
import { entriesUnder, parsed } from './records.js';

const ITEM_FORMAT = 1;

/** What she queued, without what has become of it. */
export const WRITE_FIELDS = ['seq', 'id', 'companyId', 'kind', 'createdAt', 'payload', 'label'];

// An item is stored as [format, ...these], which takes half the bytes of an object.
const FIELDS = [...WRITE_FIELDS, 'handedOver', 'refusal', 'failures', 'predatesRestore'];

function encode(item) {
  const values = FIELDS.map((name) => item[name] ?? null);
  while (values.at(-1) === null) values.pop();
  return JSON.stringify([ITEM_FORMAT, ...values]);
}

function decode(text) {
  const stored = parsed(text);
  if (!Array.isArray(stored) || stored[0] !== ITEM_FORMAT) return undefined;
  const item = Object.fromEntries(FIELDS.map((name, at) => [name, stored[at + 1] ?? undefined]));
  const whole =
    Number.isInteger(item.seq) &&
    Number.isFinite(item.createdAt) &&
    [item.id, item.companyId, item.kind].every((part) => typeof part === 'string');
  return whole ? item : undefined;
}

/**
 * One key per item, named by its `slot`: the sequence number that it was first given. An edit
 * rewrites that one key, so no change to an item depends on two writes.
 */
export function outboxRecords(storage, userId) {
  const prefix = outboxPrefix(userId);
  const keyOf = ({ slot }) => prefix + slot;
  return {
    /** A failed read throws. An item that cannot be decoded comes back as its `slot` alone. */
    async load() {
      const entries = await entriesUnder(storage, prefix);
      return entries.map(([slot, text]) => ({ ...decode(text), slot }));
    },
    save: (items) => storage.multiSet(items.map((item) => [keyOf(item), encode(item)])),
    remove: (items) => storage.multiRemove(items.map(keyOf)),
  };
}
