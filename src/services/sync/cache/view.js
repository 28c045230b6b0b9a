import { COLLECTIONS } from '../../../../rules/feed.js';
import { isWaiting, withTapTime } from '../outbox/items.js';
import { KINDS } from '../outbox/kinds/index.js';
import { DATED_LISTS } from './archive.js';

const sameList = (a, b) => a.length === b.length && a.every((one, at) => one === b[at]);

/** The ranges of days for which the phone holds the whole of a list. */
function windowsOf({ collection, progress: { isKnown, from, knownDay } }, page) {
  return [
    isKnown && (collection in DATED_LISTS ? { from } : {}),
    !isKnown && knownDay && { from: knownDay, to: knownDay },
    page && { from: page.from, to: page.to },
  ].filter(Boolean);
}

/**
 * What the screen shows: the server's last copy with the waiting items replayed over it. Lists and
 * records that did not change stay the same objects.
 */
export function createView({ cache, archive, userId }) {
  const shown = new Map();
  const replayed = new WeakMap();

  function replay(record, item, membership) {
    const last = replayed.get(item.payload);
    if (last && last.from === record) return last.to;
    const author = { userId, displayName: membership.displayName };
    const to = KINDS[item.kind].replay(record, withTapTime(item), author);
    replayed.set(item.payload, { from: record, to });
    return to;
  }

  function listOf(membership, collection, waiting) {
    const { companyId } = membership;
    const name = `${companyId}/${collection}`;
    const cached = cache.list({ companyId, collection });
    const page = archive.pageOf(cached);
    const items = waiting.filter(
      (it) => it.companyId === companyId && KINDS[it.kind].collection === collection,
    );
    const inputs = [cached, page, ...items.map(({ payload }) => payload)];
    if (shown.has(name) && sameList(shown.get(name).inputs, inputs)) return shown.get(name).list;

    const confirmed = page
      ? new Map([...page.rows.map((row) => [row.id, row]), ...cached.records])
      : cached.records;
    const byId = new Map(confirmed);
    for (const item of items) {
      const id = KINDS[item.kind].recordId(item.payload);
      const record = replay(byId.get(id), item, membership);
      if (record) byId.set(id, record);
      else byId.delete(id);
    }
    const list = { rows: [...byId.values()], byId, confirmed, windows: windowsOf(cached, page) };
    shown.set(name, { inputs, list });
    return list;
  }

  /** Gives `{[companyId]: {[collection]: {rows, byId, confirmed, windows}}}`. */
  return function derive(items) {
    const waiting = items.filter(isWaiting);
    const listsOf = (membership) =>
      Object.fromEntries(COLLECTIONS.map((it) => [it, listOf(membership, it, waiting)]));
    return Object.fromEntries((cache.memberships() ?? []).map((it) => [it.companyId, listsOf(it)]));
  };
}

/** Whether a list has been fetched for this day, or at all when no day is given. */
export const covers = (list, day) =>
  list.windows.some(({ from, to }) => (day ? !(day < from) && !(day > to) : !to));
