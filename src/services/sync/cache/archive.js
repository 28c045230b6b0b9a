import { monthEnd, monthStart } from '../../../../rules/days.js';
import { PAGE_MAX } from '../../../../rules/protocol.js';
import { Fault } from '../../api/client.js';
import { listExtras } from '../../api/extras.js';
import { listIncidents } from '../../api/incidents.js';
import { listJobs } from '../../api/jobs.js';
import { listNotes } from '../../api/notes.js';
import { listPhotos } from '../../api/photos.js';
import { listSupplyLines } from '../../api/supplies.js';
import { listBlockedDays } from '../../api/unavailability.js';
import { createRetryingTask } from '../../tasks/retryingTask.js';

const itsMonth = (day) => ({ from: monthStart(day), to: monthEnd(day) });
const itself = (day) => ({ from: day, to: day });

/** The lists that the feed keeps only from last month on: how to ask for more, and for which days. */
export const DATED_LISTS = {
  jobs: [listJobs, itsMonth],
  blockedDays: [listBlockedDays, itsMonth],
  notes: [listNotes, itself],
  supplyLines: [listSupplyLines, itself],
  extras: [listExtras, itself],
  incidents: [listIncidents, itself],
  photos: [listPhotos, itself],
};

/** The one earlier month and day that she last looked at, as pages of `{companyId, collection, from, to, rows}`. */
export function createArchive({ connection, clock, record, cache, change, onBug }) {
  let pages = [];
  let day;

  const isSameList = (one, other) =>
    one.companyId === other.companyId && one.collection === other.collection;

  const isInFocus = (list) => day < cache.list(list).progress.from;

  async function replace(next) {
    pages = next;
    await record.saveOrRemove(pages);
  }

  async function fetchWhole(request, offset = 0) {
    const query = { ...request.query, offset };
    const { status, body: rows } = await connection.request({ ...request, query });
    if (status !== 200) throw new Fault('list refused', { status });
    if (rows.length < PAGE_MAX) return rows;
    return [...rows, ...(await fetchWhole(request, offset + PAGE_MAX))];
  }

  async function fetchPages() {
    for (const [collection, [list, windowOf]] of Object.entries(DATED_LISTS)) {
      for (const { companyId } of cache.memberships() ?? []) {
        if (!isInFocus({ companyId, collection })) continue;
        const page = { companyId, collection, ...windowOf(day) };
        const rows = await fetchWhole({ ...list(page), companyId });
        await change(() =>
          replace(
            [...pages.filter((it) => !isSameList(it, page)), { ...page, rows }].filter(
              cache.isOfKnownCompany,
            ),
          ),
        );
      }
    }
  }

  const task = createRetryingTask(clock, fetchPages, onBug);

  return {
    load: async () => void (pages = (await record.load()) ?? []),
    pageOf: (list) => pages.find((page) => isSameList(page, list)),
    focusOn(next) {
      day = next;
      task.run();
    },
    refresh: task.runNow,

    /** Keeps what she does to an earlier job on screen until the page has been fetched again. */
    async takeOutcomes(outcomes) {
      const settled = (page, row) =>
        outcomes
          .filter((it) => isSameList(it, page) && it.id === row.id)
          .reduce((last, { settle }) => settle(last), row) ?? [];
      if (!outcomes.some((outcome) => pages.some((page) => isSameList(page, outcome)))) return;
      await replace(
        pages.map((page) => ({ ...page, rows: page.rows.flatMap((row) => settled(page, row)) })),
      );
    },

    /**
     * The feed tells of an earlier record's change only as `gone`. What she is looking at is then
     * fetched again, and what she is not is dropped.
     */
    async takeReply({ reset, changes = [] }) {
      const gone = new Set(changes.flatMap((it) => it.gone ?? []));
      const isOutdated = ({ rows }) => reset || rows.some(({ id }) => gone.has(id));
      const kept = pages.filter(
        (page) => cache.isOfKnownCompany(page) && (isInFocus(page) || !isOutdated(page)),
      );
      if (kept.length < pages.length) await replace(kept);
      if (reset || gone.size > 0) task.run();
    },
    stop: task.stop,
  };
}
