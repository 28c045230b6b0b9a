import { isInLine } from '../outbox/items.js';
import { KINDS } from '../outbox/kinds/index.js';
import { lossesOf, snapshotOf } from './losses.js';

/**
 * Tells her and the office that the server went back to a backup. `record` holds `pending`, what the
 * phone had when it learnt of that, until it has caught up and can compare; and then her `notice`.
 */
export function createRestores({ record, makingRoom, cache, cursor, outbox, store, newId }) {
  let state = {};

  async function save(next) {
    await (next.pending || next.notice ? makingRoom(() => record.save(next)) : record.remove());
    state = next;
  }

  const listsOf = (companyId) => (collection) => cache.list({ companyId, collection });

  /** Her steps have been sent again, and the feed has told what came of them. */
  const isCaughtUp = () =>
    cache.memberships() &&
    cache.toFill().length === 0 &&
    cursor.current().position !== undefined &&
    cursor.current().ahead.length === 0 &&
    !outbox.all().some(isInLine);

  async function remember() {
    if (state.pending) return;
    const companies = Object.entries(store.getState().lists).map(([companyId, { jobs }]) => [
      companyId,
      snapshotOf(listsOf(companyId), jobs.rows),
    ]);
    const pending = { id: newId(), serverTime: cursor.current().serverTime };
    const detailed = { ...pending, companies: Object.fromEntries(companies) };
    // With no room for the details, both sides are still told.
    await save({ ...state, pending: detailed }).catch(() => save({ ...state, pending }));
  }

  /** A restored server would take an answer that the office had voided, so the phone refuses it. */
  function refusalOf({ kind, companyId, payload }) {
    const { records, progress } = listsOf(companyId)('jobs');
    const job = records.get(payload.jobId);
    // A list that is still being fetched says nothing of the jobs that it lacks.
    const code = (job || progress.after === null) && KINDS[kind].objectionTo(job, payload);
    return code ? { code } : undefined;
  }

  return {
    load: async () => void (state = (await record.load()) ?? {}),
    notice: () => state.notice,
    isPending: () => Boolean(state.pending),
    dismiss: () => save({ ...state, notice: undefined }),

    /** Call it before the restored server's records replace the cached ones. */
    async begin() {
      await remember();
      const answers = outbox.all().filter(({ kind }) => KINDS[kind]?.objectionTo);
      // They may answer terms that the restore lost, which their notices must not blame on the office.
      await outbox.save(
        answers.map((item) => ({
          ...item,
          predatesRestore: true,
          refusal: item.refusal ?? refusalOf(item),
        })),
      );
    },

    /** Once the phone has caught up, reports what was lost. A kill only repeats a report, under the same id. */
    async finish() {
      if (!state.pending || !isCaughtUp()) return;
      const { id, serverTime, companies = {} } = state.pending;
      const notice = { id, jobs: [], missing: [] };
      for (const { companyId, companyName } of cache.memberships()) {
        const { jobs = [], missing = [] } = companies[companyId]
          ? lossesOf(companies[companyId], listsOf(companyId), serverTime)
          : {};
        const payload = { id: `${id}_${companyId.slice(0, 8)}`, jobs, missing };
        await outbox.add({ kind: 'restoreReport', companyId, payload, label: [companyName] });
        notice.jobs.push(...jobs.map((job) => ({ ...job, companyId })));
        notice.missing.push(...missing.map((list) => ({ ...list, companyId })));
      }
      // She has yet to see what an earlier restore lost.
      const isUntold = ({ jobId }) => !notice.jobs.some((it) => it.jobId === jobId);
      notice.jobs.push(...(state.notice?.jobs.filter(isUntold) ?? []));
      for (const { companyId, collection, count } of state.notice?.missing ?? []) {
        const same = (it) => it.companyId === companyId && it.collection === collection;
        if (notice.missing.some(same)) notice.missing.find(same).count += count;
        else notice.missing.push({ companyId, collection, count });
      }
      await save({ notice });
    },
  };
}
