import { COLLECTIONS } from '../../../../rules/feed.js';
import { shardOf } from '../../storage/listRecords.js';
import { NotSaved } from '../../storage/records.js';

const nameOf = ({ companyId, collection }) => `${companyId}/${collection}`;

/** Where a list's fetching stands: it has all records up to the key `after`, or all once that is null. */
const NOT_FETCHED = { after: '' };

/** The cached lists in memory, and on disk as far as they fit. A list is replaced, never edited. */
export function createListStore(disk) {
  const lists = new Map();
  const offDisk = new Set();

  function get({ companyId, collection }) {
    const name = nameOf({ companyId, collection });
    if (!lists.has(name)) {
      lists.set(name, { companyId, collection, records: new Map(), progress: NOT_FETCHED });
      offDisk.add(name);
    }
    return lists.get(name);
  }

  async function takeOffDisk(list) {
    offDisk.add(nameOf(list));
    await disk.remove(list);
  }

  return {
    get,
    all: () => [...lists.values()],

    async load() {
      for (const list of await disk.load())
        lists.set(nameOf(list), { progress: NOT_FETCHED, ...list });
    },

    /** Stores a list's next state. `touched` are the records that came, changed or went. */
    async put(list, touched) {
      const [name, before] = [nameOf(list), get(list)];
      const isWhole = offDisk.has(name);
      const written = isWhole ? [...list.records.values()] : touched;
      try {
        await disk.saveShards(list, new Set(written.map((it) => shardOf(list.collection, it))));
        if (isWhole || list.progress !== before.progress) await disk.saveProgress(list);
        offDisk.delete(name);
      } catch {
        // An older copy on disk would be taken for this one after a restart.
        await takeOffDisk(list);
      }
      lists.set(name, list);
    },

    async drop(list) {
      await takeOffDisk(list);
      lists.delete(nameOf(list));
    },

    /** Runs a write that must not be lost, giving up lists on disk, least needed first, until it fits. */
    async makingRoom(write) {
      for (;;) {
        try {
          return await write();
        } catch (error) {
          const [leastNeeded] = [...lists.values()]
            .filter((list) => !offDisk.has(nameOf(list)))
            .sort((a, b) => COLLECTIONS.indexOf(b.collection) - COLLECTIONS.indexOf(a.collection));
          if (!leastNeeded) throw new NotSaved(error);
          await takeOffDisk(leastNeeded);
        }
      }
    },
  };
}
