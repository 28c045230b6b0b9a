import { useSyncExternalStore } from 'react';
import { companyDayOf } from '../../rules/offsets';
import { useMembership } from './useCompanies';

const TICK_MS = 1000;

function onEachTick(listener) {
  const timer = setInterval(listener, TICK_MS);
  return () => clearInterval(timer);
}

/** What `read` makes of the time, as a plain value. The screen is drawn again only when that changes. */
export const useNow = (read) => useSyncExternalStore(onEachTick, () => read(Date.now()));

export function useToday() {
  const membership = useMembership();
  return useNow((now) => companyDayOf(now, membership));
}
