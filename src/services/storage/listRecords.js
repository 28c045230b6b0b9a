import { sortKeyOf } from '../../../rules/feed.js';
import { listsPrefix } from './keys.js';
import { asRow, entriesUnder, parsed } from './records.js';

const PROGRESS = 'progress';

/** A list's records lie in about 16 keys, so that a change rewrites little of it. */
export const shardOf = (collection, record) => sortKeyOf(collection, record)[0];

/**
 * The cached lists, each `{companyId, collection, records, progress}`. `progress` vouches for the
 * records, so it is written after them and removed before them. A list without it is fetched again.
 */
export function listRecords(storage, userId) {
  const prefix = listsPrefix(userId);
  const keyOf = ({ companyId, collection }, part) => `${prefix}${companyId}/${collection}/${part}`;
  // Remembered, so that giving a list up depends on no read.
  const shardKeys = new Set();

  return {
    async load() {
      const lists = new Map();
      for (const [key, text] of await entriesUnder(storage, prefix)) {
        const [companyId, collection, part] = key.split('/');
        const name = `${companyId}/${collection}`;
        if (!lists.has(name)) lists.set(name, { companyId, collection, records: new Map() });
        const [list, value] = [lists.get(name), parsed(text)];
        if (part !== PROGRESS) shardKeys.add(prefix + key);
        if (part === PROGRESS) list.progress = value;
        else if (Array.isArray(value)) value.forEach((it) => list.records.set(it.id, it));
        else list.isDamaged = true;
      }
      return [...lists.values()].map(({ isDamaged, progress, ...list }) =>
        isDamaged || !progress ? list : { ...list, progress },
      );
    },

    async saveShards(list, shards) {
      if (shards.size === 0) return;
      const rows = new Map([...shards].map((shard) => [shard, []]));
      for (const record of list.records.values())
        rows.get(shardOf(list.collection, record))?.push(record);
      shards.forEach((shard) => shardKeys.add(keyOf(list, shard)));
      await storage.multiSet([...rows].map(([shard, it]) => [keyOf(list, shard), asRow(it)]));
    },

    saveProgress: (list) => storage.setItem(keyOf(list, PROGRESS), JSON.stringify(list.progress)),

    async remove(list) {
      await storage.removeItem(keyOf(list, PROGRESS));
      const keys = [...shardKeys].filter((key) => key.startsWith(keyOf(list, '')));
      if (keys.length > 0) await storage.multiRemove(keys);
      keys.forEach((key) => shardKeys.delete(key));
    },
  };
}
