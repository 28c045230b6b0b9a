import { useMemo } from 'react';
import { unbilledJobsOf } from '../stores/selectors/pay';
import { useSyncStore } from '../stores/syncStore';
import { useMembership } from './useCompanies';

export default function useUnbilledJobs() {
  const { companyId, userId } = useMembership();
  const lists = useSyncStore((state) => state.lists[companyId]);
  const queued = useSyncStore((state) => state.photos);
  return useMemo(
    () => (lists ? unbilledJobsOf(lists, { queued, userId }) : []),
    [lists, queued, userId],
  );
}
