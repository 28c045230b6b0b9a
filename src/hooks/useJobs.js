import { useMemo } from 'react';
import { isCommitted, isOverdue, overlaps } from '../../rules/jobs';
import { deliveryOf, stepsByJob } from '../services/sync/delivery';
import { useSyncStore } from '../stores/syncStore';
import { useFocusDay, useList } from './useList';
import { useNow } from './useNow';

const byStart = (a, b) => (a.start + a.id < b.start + b.id ? -1 : 1);

/** Each job with what its card says about her answer. Her time is one, whichever company holds it. */
function useAnswers(jobs) {
  const items = useSyncStore((state) => state.items);
  const lists = useSyncStore((state) => state.lists);
  const overdueIds = useNow((now) =>
    String(jobs.filter((job) => isOverdue(job, now)).map(({ id }) => id)),
  );
  const steps = useMemo(() => stepsByJob(items), [items]);
  const committed = useMemo(
    () => Object.values(lists).flatMap((it) => it.jobs.rows.filter(isCommitted)),
    [lists],
  );
  return jobs.map((job) => ({
    job,
    delivery: deliveryOf(job, steps.get(job.id)),
    overdue: overdueIds.includes(job.id),
    clashes: job.status === 'pending' && committed.some((other) => overlaps(job, other)),
  }));
}

export function useSchedule(day) {
  const { rows, state } = useList('jobs', day);
  useFocusDay(day);
  const unansweredByDay = useMemo(() => {
    const counts = new Map();
    for (const job of rows)
      if (job.status === 'pending') counts.set(job.day, (counts.get(job.day) ?? 0) + 1);
    return counts;
  }, [rows]);
  const jobs = useMemo(() => rows.filter((job) => job.day === day).sort(byStart), [rows, day]);
  return { answers: useAnswers(jobs), unansweredByDay, state };
}

/** One job with its answer; `job` is undefined once it is no longer hers. */
export function useJob(jobId) {
  const { byId, state } = useList('jobs');
  const job = byId.get(jobId);
  return { ...useAnswers(job ? [job] : [])[0], state };
}
