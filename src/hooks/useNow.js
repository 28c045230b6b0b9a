import { useEffect, useState } from 'react';
import { companyDayOf } from '../../rules/offsets';
import { useMembership } from './useCompanies';

const TICK_MS = 1000;

/** What `read` makes of the time. The screen is drawn again only when that result changes. */
export function useNow(read) {
  const [now, setNow] = useState(Date.now);
  const value = read(now);
  useEffect(() => {
    const tick = () => read(Date.now()) !== value && setNow(Date.now());
    tick();
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, [read, value]);
  return value;
}

export function useToday() {
  const membership = useMembership();
  return useNow((now) => companyDayOf(now, membership));
}
