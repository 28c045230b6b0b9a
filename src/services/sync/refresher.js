import { dayOf } from '../../../rules/days.js';
import { Fault } from '../api/client.js';
import { fetchList } from '../api/reads.js';

/** Waits for all before failing, so that no reply of this try can land during the next. */
async function allOf(promises) {
  const results = await Promise.allSettled(promises);
  const failed = results.find(({ status }) => status === 'rejected');
  if (failed) throw failed.reason;
  return results.map(({ value }) => value);
}

/**
 * Brings the cache up to the server: the memberships, then the first source of each company, then
 * the others. Whole windows are fetched, since a timestamp cursor would miss a late commit.
 */
export function createRefresher({
  cache,
  sources,
  link,
  clock,
  change,
  replies,
  loseCompany,
  onTried,
}) {
  let everything = true;
  let touched = new Set();
  let serverTime;
  let focusDay;

  /** Fetches and stores, and starts over if a reply was stored meanwhile: that one may be newer. */
  async function withoutGoingBack(fetch, store) {
    for (let stored = false; !stored;) {
      const repliesBefore = replies.stored;
      const fetched = await fetch();
      stored = await change(async () => {
        if (replies.stored !== repliesBefore) return false;
        await store(fetched);
        return true;
      });
    }
  }

  async function fetchPage(path, page, companyId) {
    const reply = await fetchList(link.request, {
      ...page,
      path,
      companyId,
      etag: cache.page(page)?.etag,
    });
    const { status, body: rows, headers } = reply;
    serverTime = reply.serverTime;
    if (status === 403) return { revoked: true };
    if (status === 304) return page;
    // The office can turn a feature off between the memberships and its list.
    if (status === 404) return { ...page, rows: [] };
    if (!Array.isArray(rows)) throw new Fault('not a list');
    return { ...page, rows, etag: headers.etag, fetchedAt: clock.now() };
  }

  const refreshMemberships = () =>
    withoutGoingBack(
      () => fetchPage('/me/memberships', cache.OWN),
      async (page) => {
        const kept = (page.rows ?? cache.memberships()).map(({ companyId }) => companyId);
        const known = [
          ...(cache.memberships() ?? []).map(({ companyId }) => companyId),
          ...cache.companyIds(),
        ];
        for (const companyId of new Set(known))
          if (!kept.includes(companyId)) await loseCompany(companyId);
        await cache.replace(cache.OWN, [page]);
      },
    );

  async function refreshSource(membership, source, isWanted) {
    const { companyId, timeZone } = membership;
    const list = { companyId, collection: source.collection };
    // The server's day decides what is kept, so that a wrong clock on the phone empties nothing.
    const windows = source.windows({ membership, today: dayOf(serverTime, timeZone), focusDay });
    const pages = windows.map((window, at) => ({
      ...list,
      ...window,
      rank: sources.indexOf(source) * 10 + at,
    }));
    if (!isWanted(source) && pages.every((page) => cache.page(page)?.etag)) return;
    await withoutGoingBack(
      () => allOf(pages.map((page) => fetchPage(source.path, page, companyId))),
      async (fresh) => {
        if (!cache.memberships().some((it) => it.companyId === companyId)) return;
        await (fresh.some(({ revoked }) => revoked)
          ? loseCompany(companyId)
          : cache.replace(list, fresh));
      },
    );
  }

  async function refresh() {
    const [all, some] = [everything, touched];
    [everything, touched] = [false, new Set()];
    const isWanted = ({ collection }) => all || some.has(collection);
    try {
      if (all) await refreshMemberships();
      for (const stage of [sources.slice(0, 1), sources.slice(1)]) {
        const lists = cache.memberships().flatMap((it) => stage.map((source) => [it, source]));
        await allOf(lists.map((list) => refreshSource(...list, isWanted)));
      }
    } catch (error) {
      everything = true;
      onTried(false);
      throw error;
    }
    onTried(true);
  }

  return {
    refresh,
    wantEverything: () => void (everything = true),
    /** The next refresh fetches these lists, besides any whose ETag a reply has cleared. */
    want: (collections) => collections.forEach((collection) => touched.add(collection)),
    focusOn: (day) => void (focusDay = day),
  };
}
