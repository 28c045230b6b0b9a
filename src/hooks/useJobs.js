// Each hook follows as little of the store as it can, so that an answer redraws one card.
import { useShallow } from 'zustand/react/shallow';
import { isCommitted, isOverdue, overlaps } from '../../rules/jobs';
import { byFields } from '../../rules/order';
import { deliveryOf } from '../stores/selectors/delivery';
import { unreadNotesOf } from '../stores/selectors/notes';
import { noticesOf } from '../stores/selectors/notices';
import { scheduleOf, unfinishedOf } from '../stores/selectors/schedule';
import { useSyncStore } from '../stores/syncStore';
import { useMembership } from './useCompanies';
import { useFocusDay, useFromList, useListState } from './useList';
import { useNow } from './useNow';

/** Whether the job overlaps one that she has accepted, in any of her companies. */
const clashes = (job, lists) =>
  (job.status === 'pending' || isCommitted(job)) &&
  Object.values(lists).some(({ jobs }) =>
    scheduleOf(jobs).committed.some((other) => other.id !== job.id && overlaps(job, other)),
  );

const idsInOrder = (jobs) => [...jobs].sort(byFields('start', 'id')).map(({ id }) => id);

/** A job with what its card says about her answer; `job` is undefined once it is no longer hers. */
export function useAnswer(jobId, companyId) {
  const active = useMembership();
  const answer = useSyncStore(
    useShallow((state) => {
      const own = state.lists[companyId ?? active.companyId];
      const job = own?.jobs.byId.get(jobId);
      return (
        job && {
          job,
          address: job.address ?? own.properties.byId.get(job.propertyId)?.address,
          delivery: deliveryOf(job, state),
          clashes: clashes(job, state.lists),
          termsBefore: noticesOf(state).find(({ offer }) => offer === job)?.known,
          unreadNotes: unreadNotesOf(job, own).length,
        }
      );
    }),
  );
  return { ...answer, overdue: useNow((now) => answer && isOverdue(answer.job, now)) };
}

export const useJob = (jobId) => ({ ...useAnswer(jobId), state: useListState('jobs') });

export function useSchedule(day) {
  useFocusDay(day);
  const jobIds = useFromList('jobs', (jobs) => idsInOrder(scheduleOf(jobs).byDay.get(day) ?? []));
  return { jobIds, state: useListState('jobs', day) };
}

export const useUnansweredByDay = () =>
  useFromList('jobs', (jobs) => scheduleOf(jobs).unansweredByDay);

/** Her pending jobs, soonest first. */
export const useJobsToAnswer = () => ({
  jobIds: useFromList('jobs', (jobs) => idsInOrder(scheduleOf(jobs).unanswered)),
  state: useListState('jobs'),
});

export const useUnfinishedJobs = (today) =>
  useFromList('jobs', (jobs) => unfinishedOf(jobs, today).sort(byFields('start', 'id')));
