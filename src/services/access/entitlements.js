import { accessEndsAt, isCommitted } from '../../../rules/jobs.js';

const KEPT_AFTER_COMPLETION_MS = 24 * 3_600_000;

/**
 * Each property whose secrets the phone may hold, and `until` when. While the server has confirmed
 * that she is going there, it also has the soonest such `job` and the secrets' current `version`.
 */
export function entitlements(lists, now) {
  const byProperty = new Map();
  for (const { jobs, properties } of Object.values(lists)) {
    for (const job of jobs.rows) {
      const isStillToDo = isCommitted(job) && isCommitted(jobs.confirmed.get(job.id));
      if (!isStillToDo && job.status !== 'completed') continue;
      const until = isStillToDo
        ? accessEndsAt(job)
        : Date.parse(job.completedAt) + KEPT_AFTER_COMPLETION_MS;
      if (!(until > now)) continue;
      const known = byProperty.get(job.propertyId) ?? { until };
      byProperty.set(job.propertyId, {
        until: Math.max(until, known.until),
        job: isStillToDo && !(known.job?.start < job.start) ? job : known.job,
        version: properties.byId.get(job.propertyId)?.accessVersion,
      });
    }
  }
  return byProperty;
}
