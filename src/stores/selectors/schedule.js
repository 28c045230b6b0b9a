import { isCommitted } from '../../../rules/jobs.js';

const known = new WeakMap();

function indexed(jobs) {
  const index = { byDay: new Map(), unansweredByDay: new Map(), unanswered: 0, committed: [] };
  for (const job of jobs) {
    if (!index.byDay.has(job.day)) index.byDay.set(job.day, []);
    index.byDay.get(job.day).push(job);
    if (isCommitted(job)) index.committed.push(job);
    if (job.status !== 'pending') continue;
    index.unansweredByDay.set(job.day, (index.unansweredByDay.get(job.day) ?? 0) + 1);
    index.unanswered += 1;
  }
  return index;
}

/** What the screens ask of a list of jobs, worked out once for each version of the list. */
export function scheduleOf({ rows }) {
  if (!known.has(rows)) known.set(rows, indexed(rows));
  return known.get(rows);
}
