import { pageName } from '../../storage/cacheRecords.js';

const OWN = { companyId: 'me', collection: 'memberships' };

/** Rows that did not change stay the same objects, so that their cards are not drawn again. */
function reusing(oldRows = [], rows) {
  const known = new Map(oldRows.map((row) => [row.id, row]));
  return rows.map((row) => {
    const old = known.get(row.id);
    return old && JSON.stringify(old) === JSON.stringify(row) ? old : row;
  });
}

/** The server's last copy, as pages. It is never edited ahead of the server. */
export function createCache(records) {
  const pages = new Map();
  const offDisk = new Set();

  const pagesOf = ({ companyId, collection }) =>
    [...pages.values()].filter(
      (page) => page.companyId === companyId && (!collection || page.collection === collection),
    );

  // A page that cannot be written is taken off the disk: an older copy there would step back.
  async function put(page) {
    const name = pageName(page);
    try {
      await records.save(page);
      offDisk.delete(name);
    } catch {
      await records.remove(page);
      offDisk.add(name);
    }
    pages.set(name, page);
  }

  async function drop(page) {
    await records.remove(page);
    pages.delete(pageName(page));
  }

  return {
    OWN,
    pagesOf,
    page: (window) => pages.get(pageName(window)),
    memberships: () => pages.get(pageName(OWN))?.rows,
    companyIds: () =>
      [...new Set([...pages.values()].map(({ companyId }) => companyId))].filter(
        (id) => id !== OWN.companyId,
      ),

    async load() {
      for (const page of await records.load()) pages.set(pageName(page), page);
    },

    /** Makes `fresh` the whole of a collection. A page without `rows` is one that did not change. */
    async replace(collection, fresh) {
      for (const page of fresh) {
        const old = pages.get(pageName(page));
        if (page.rows) await put({ ...page, rows: reusing(old?.rows, page.rows) });
        else if (old && offDisk.has(pageName(page))) await put(old);
      }
      const wanted = fresh.map(pageName);
      for (const page of pagesOf(collection))
        if (!wanted.includes(pageName(page))) await drop(page);
    },

    /**
     * Takes in what replies say about single records, with one write per page. `change` gets the
     * cached record or undefined, and gives what should be cached. A changed page loses its ETag.
     */
    async amend(changes) {
      const drafts = new Map();
      const draftOf = (page) => {
        const name = pageName(page);
        if (!drafts.has(name))
          drafts.set(name, { page, rows: new Map(page.rows.map((row) => [row.id, row])) });
        return drafts.get(name);
      };
      for (const { companyId, collection, id, change } of changes) {
        const known = pagesOf({ companyId, collection });
        const all = (
          known.length > 0 ? known : [{ companyId, collection, partial: true, rows: [] }]
        ).map(draftOf);
        const holders = all.filter(({ rows }) => rows.has(id));
        for (const draft of holders.length > 0 ? holders : all.slice(0, 1)) {
          const record = change(draft.rows.get(id));
          if (record === draft.rows.get(id)) continue;
          draft.changed = true;
          if (record) draft.rows.set(id, record);
          else draft.rows.delete(id);
        }
      }
      for (const { page, rows, changed } of drafts.values()) {
        if (changed) await put({ ...page, etag: undefined, rows: [...rows.values()] });
      }
    },

    async dropCompany(companyId) {
      for (const page of pagesOf({ companyId })) await drop(page);
    },

    /** Runs a write that must not be lost, giving up cached pages on disk until it fits. */
    async makingRoom(write) {
      for (;;) {
        try {
          return await write();
        } catch (error) {
          const spare = [...pages].filter(
            ([name, page]) => !offDisk.has(name) && page.companyId !== OWN.companyId,
          );
          if (spare.length === 0) throw error;
          const [name, page] = spare.reduce((a, b) => (b[1].rank >= a[1].rank ? b : a));
          await records.remove(page);
          offDisk.add(name);
        }
      }
    },
  };
}
