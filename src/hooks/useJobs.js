// Each hook follows as little of the store as it can, so that an answer redraws one card.
import { useShallow } from 'zustand/react/shallow';
import { isOverdue, overlaps } from '../../rules/jobs';
import { byFields } from '../../rules/order';
import { deliveryOf } from '../stores/selectors/delivery';
import { scheduleOf } from '../stores/selectors/schedule';
import { useSyncStore } from '../stores/syncStore';
import { useMembership } from './useCompanies';
import { useFocusDay, useFromList, useListState } from './useList';
import { useNow } from './useNow';

/** Her time is one, whichever company holds it. */
const clashes = (job, lists) =>
  job.status === 'pending' &&
  Object.values(lists).some(({ jobs }) =>
    scheduleOf(jobs).committed.some((other) => overlaps(job, other)),
  );

/** A job with what its card says about her answer; `job` is undefined once it is no longer hers. */
export function useAnswer(jobId) {
  const { companyId } = useMembership();
  const answer = useSyncStore(
    useShallow(({ items, lists }) => {
      const job = lists[companyId]?.jobs.byId.get(jobId);
      return job && { job, delivery: deliveryOf(job, items), clashes: clashes(job, lists) };
    }),
  );
  return { ...answer, overdue: useNow((now) => answer && isOverdue(answer.job, now)) };
}

export const useJob = (jobId) => ({ ...useAnswer(jobId), state: useListState('jobs') });

export function useSchedule(day) {
  useFocusDay(day);
  const jobIds = useFromList('jobs', (jobs) =>
    [...(scheduleOf(jobs).byDay.get(day) ?? [])].sort(byFields('start', 'id')).map(({ id }) => id),
  );
  return { jobIds, state: useListState('jobs', day) };
}

export const useUnansweredByDay = () =>
  useFromList('jobs', (jobs) => scheduleOf(jobs).unansweredByDay);
