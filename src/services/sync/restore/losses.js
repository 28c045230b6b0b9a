// What the phone held when it learnt of a restore, and how the restored server differs from that.
import { termsOf } from '../../../../rules/offers.js';
import { byFields } from '../../../../rules/order.js';
import { RESTORED_JOBS_MAX, RESTORED_LISTS } from '../../../../rules/restores.js';

const COMPARED = ['status', 'releaseReason', 'propertyId', 'type', 'start', 'end', 'payCents'];

const stateOf = (job) => job && { ...termsOf(job), releaseReason: job.releaseReason };

/** One company's `jobs` as she saw them, and the `ids` in its other lists. `list(collection)` gives a cached list. */
export function snapshotOf(list, shownJobs) {
  const { from, after } = list('jobs').progress;
  return {
    from,
    hasEveryJob: after === null,
    jobs: Object.fromEntries(shownJobs.map((job) => [job.id, stateOf(job)])),
    ids: Object.fromEntries(RESTORED_LISTS.map((it) => [it, [...list(it).records.keys()]])),
  };
}

/**
 * Gives `jobs`, each `{jobId, had, now}`, and how many records are `missing` from each other list.
 * `serverTime` is when the phone last had news before the restore.
 */
export function lossesOf({ from, hasEveryJob, jobs, ids }, list, serverTime) {
  const { records, progress } = list('jobs');

  function differs(had, job) {
    if (!job) return had.day >= progress.from || from === progress.from;
    // A job that the office has changed or assigned since is news, and no loss.
    if (!had) return hasEveryJob && job.updatedAt <= serverTime;
    return COMPARED.some((name) => (had[name] ?? null) !== (job[name] ?? null));
  }

  const startOf = ({ had, now }) => ({ start: (had ?? now).start });
  const changed = [...new Set([...Object.keys(jobs), ...records.keys()])]
    .filter((jobId) => differs(jobs[jobId], records.get(jobId)))
    .map((jobId) => ({ jobId, had: jobs[jobId], now: stateOf(records.get(jobId)) }))
    .sort((a, b) => byFields('start')(startOf(a), startOf(b)));
  // When the month has turned, a lost record cannot be told from one that has aged out.
  const missing = Object.entries(from === progress.from ? ids : {})
    .map(([collection, held]) => ({
      collection,
      count: held.filter((id) => !list(collection).records.has(id)).length,
    }))
    .filter(({ count }) => count > 0);
  return { jobs: changed.slice(-RESTORED_JOBS_MAX), missing };
}
