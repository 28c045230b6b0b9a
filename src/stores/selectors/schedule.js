import { shiftDay } from '../../../rules/days.js';
import { isCommitted, touchesDay } from '../../../rules/jobs.js';

const schedules = new WeakMap();

function daysOf(job) {
  const days = [job.day];
  while (days.at(-1) < job.lastDay) days.push(shiftDay(days.at(-1), 1));
  return days;
}

function indexed({ rows, windows }) {
  const index = { byDay: new Map(), unansweredByDay: new Map(), unanswered: [], committed: [] };
  // Earlier jobs that she took on are here only while she looks at their month, so they are not counted.
  const from = windows.find(({ to }) => !to)?.from;
  for (const job of rows) {
    for (const day of daysOf(job)) {
      if (!index.byDay.has(day)) index.byDay.set(day, []);
      index.byDay.get(day).push(job);
    }
    if (isCommitted(job) && !(job.lastDay < from)) index.committed.push(job);
    if (job.status !== 'pending') continue;
    index.unansweredByDay.set(job.day, (index.unansweredByDay.get(job.day) ?? 0) + 1);
    index.unanswered.push(job);
  }
  return index;
}

/**
 * What the screens ask of a list of jobs, worked out once for each version of the list. A job is
 * listed on every day that it touches, and counted on its first.
 */
export function scheduleOf(jobs) {
  if (!schedules.has(jobs)) schedules.set(jobs, indexed(jobs));
  return schedules.get(jobs);
}

/** The jobs that she took on for a day before `today`, and has not completed. */
export const unfinishedOf = (jobs, today) =>
  scheduleOf(jobs).committed.filter((job) => job.day < today && !touchesDay(job, today));
