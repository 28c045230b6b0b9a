import { isWaiting } from '../outbox/items.js';

const sameList = (a, b) => a.length === b.length && a.every((one, at) => one === b[at]);

/** A record can be in two windows for a moment after the office moves it; the newer one counts. */
function merged(pages) {
  const records = new Map();
  for (const { rows } of pages) {
    for (const row of rows)
      if (!(records.get(row.id)?.updatedAt > row.updatedAt)) records.set(row.id, row);
  }
  return records;
}

/**
 * What the screen shows: the server's last copy with the waiting items replayed over it. Lists and
 * records that did not change stay the same objects.
 */
export function createView({ cache, kinds, sources, userId }) {
  const lists = new Map();
  const replayed = new WeakMap();

  function replay(record, item, membership) {
    const last = replayed.get(item.payload);
    if (last && last.from === record) return last.to;
    const to = kinds[item.kind].replay(record, item.payload, { ...item, userId, membership });
    replayed.set(item.payload, { from: record, to });
    return to;
  }

  function listOf(membership, collection, waiting) {
    const { companyId } = membership;
    const name = `${companyId}/${collection}`;
    const pages = cache.pagesOf({ companyId, collection });
    const items = waiting.filter(
      (it) => it.companyId === companyId && kinds[it.kind].collection === collection,
    );
    const payloads = items.map(({ payload }) => payload);
    const last = lists.get(name);
    const samePages = last && sameList(last.pages, pages);
    if (samePages && sameList(last.payloads, payloads)) return last.list;

    const confirmed = samePages ? last.list.confirmed : merged(pages);
    const byId = new Map(confirmed);
    for (const item of items) {
      const id = kinds[item.kind].recordId(item.payload);
      const record = replay(byId.get(id), item, membership);
      if (record) byId.set(id, record);
      else byId.delete(id);
    }
    const windows = pages.filter(({ partial }) => !partial).map(({ from, to }) => ({ from, to }));
    const list = { rows: [...byId.values()], byId, confirmed, windows };
    lists.set(name, { pages, payloads, list });
    return list;
  }

  /** Gives `{[companyId]: {[collection]: {rows, byId, confirmed, windows}}}`. */
  return function derive(items) {
    const waiting = items.filter(isWaiting);
    const listsOf = (membership) =>
      Object.fromEntries(
        sources.map(({ collection }) => [collection, listOf(membership, collection, waiting)]),
      );
    return Object.fromEntries((cache.memberships() ?? []).map((it) => [it.companyId, listsOf(it)]));
  };
}

/** Whether a list has been fetched for this day, or at all when no day is given. */
export const covers = (list, day) =>
  list.windows.some(({ from, to }) => !day || (!(day < from) && !(day > to)));
