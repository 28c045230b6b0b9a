// Each hook follows as little of the store as it can, so that an answer redraws one card.
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { isCommitted, isOverdue, overlaps } from '../../rules/jobs';
import { byFields } from '../../rules/order';
import { deliveryOf } from '../stores/selectors/delivery';
import { noticesOf } from '../stores/selectors/notices';
import { scheduleOf, unfinishedOf } from '../stores/selectors/schedule';
import { useSyncStore } from '../stores/syncStore';
import { useMembership } from './useCompanies';
import { useFocusDay, useFromList, useListState } from './useList';
import { useNow } from './useNow';

/** Her time is one, whichever company holds it. */
const clashes = (job, lists) =>
  (job.status === 'pending' || isCommitted(job)) &&
  Object.values(lists).some(({ jobs }) =>
    scheduleOf(jobs).committed.some((other) => other.id !== job.id && overlaps(job, other)),
  );

const idsInOrder = (jobs) => [...jobs].sort(byFields('start', 'id')).map(({ id }) => id);

/** A job with what its card says about her answer; `job` is undefined once it is no longer hers. */
export function useAnswer(jobId) {
  const { companyId } = useMembership();
  const answer = useSyncStore(
    useShallow((state) => {
      const own = state.lists[companyId];
      const job = own?.jobs.byId.get(jobId);
      return (
        job && {
          job,
          address: own.properties.byId.get(job.propertyId)?.address,
          delivery: deliveryOf(job, state),
          clashes: clashes(job, state.lists),
          termsBefore: noticesOf(state).find(({ offer }) => offer === job)?.before,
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

/** Her pending jobs, soonest first. One that she answers keeps its place, and its Undo, until she leaves. */
export function useJobsToAnswer() {
  const [listed, setListed] = useState([]);
  const jobIds = useFromList('jobs', (jobs) => {
    const kept = listed.flatMap((id) => jobs.byId.get(id) ?? []);
    return idsInOrder(new Set([...kept, ...scheduleOf(jobs).unanswered]));
  });
  if (jobIds.some((id) => !listed.includes(id))) setListed(jobIds);
  return { jobIds, state: useListState('jobs') };
}

export const useUnfinishedJobs = (today) =>
  useFromList('jobs', (jobs) => unfinishedOf(jobs, today).sort(byFields('start', 'id')));
