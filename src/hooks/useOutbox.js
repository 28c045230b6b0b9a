import { useEffect, useMemo, useState } from 'react';
import { entryOf, noticesOf } from '../stores/selectors/entries';
import { isWaiting } from '../services/sync/outbox/items';
import { useSessionStore } from '../stores/sessionStore';
import { useSyncStore } from '../stores/syncStore';
import { dismissEndedNotice } from '../stores/account';
import { attempt } from './attempt';
import { useMembership } from './useCompanies';

const SLOW_AFTER_MS = 1500;
const ALL_SENT_MS = 2500;

const needsHer = ({ uploadState }) => uploadState === 'failed' || uploadState === 'parked';

const showsUnder =
  (activeId, memberships = []) =>
  ({ companyId }) =>
    companyId === activeId || !memberships.some((it) => it.companyId === companyId);

/** What either queue still holds for the office. */
export const useUnsentCount = () =>
  useSyncStore(({ items, photos }) => items.filter(isWaiting).length + photos.length);

/** Notices, each with its company and, where she must answer again, the job's new `offer`. */
export function useNotices() {
  const items = useSyncStore((state) => state.items);
  const memberships = useSyncStore((state) => state.memberships);
  const lists = useSyncStore((state) => state.lists);
  return useMemo(
    () =>
      noticesOf(items).map((notice) => {
        const job = lists[notice.companyId]?.jobs.byId.get(notice.key);
        const changed = notice.entries.some(({ cause }) => cause.code === 'job_changed');
        const membership = memberships?.find(({ companyId }) => companyId === notice.companyId);
        return {
          ...notice,
          membership,
          offer: changed && job?.status === 'pending' ? job : undefined,
        };
      }),
    [items, memberships, lists],
  );
}

/** Whether any notice is about this company, or about one that she has lost. */
export function useHasOwnNotices() {
  const { companyId } = useMembership();
  return useSyncStore(({ items, memberships }) =>
    items.some((item) => !isWaiting(item) && showsUnder(companyId, memberships)(item)),
  );
}

export function useOwnNotices() {
  const { companyId } = useMembership();
  const memberships = useSyncStore((state) => state.memberships);
  return useNotices().filter(showsUnder(companyId, memberships));
}

export function useWaitingEntries() {
  const { items, photos, memberships, lastSyncAt } = useSyncStore();
  const membershipOf = ({ companyId }) => memberships?.find((it) => it.companyId === companyId);
  const entries = items
    .filter(isWaiting)
    .map((item) => ({ entry: entryOf(item), membership: membershipOf(item) }));
  return { entries, photos, lastSyncAt };
}

/** What the session that ended by itself left on this phone. */
export function useEndedSession() {
  const { reason, items = [], photoCount = 0 } = useSessionStore((state) => state.ended) ?? {};
  return {
    expired: reason === 'unauthenticated',
    unsent: items.filter(isWaiting).length + photoCount,
    notices: noticesOf(items).filter(({ companyLost }) => companyLost),
    dismiss: ({ slots }) => attempt(() => dismissEndedNotice(slots)),
  };
}

/** An answer that goes through at once never shows a banner, so the list does not jump under her thumb. */
export function useBanner() {
  const offline = useSyncStore((state) => state.offline);
  const stalled = useSyncStore(({ photos }) => photos.filter(needsHer).length);
  const queued = useUnsentCount() - stalled;
  const notices = useSyncStore(({ items }) => noticesOf(items).length) + stalled;
  const [backlog, setBacklog] = useState(false);
  const isQueued = queued > 0;
  useEffect(() => {
    const wait = isQueued ? (offline ? 0 : SLOW_AFTER_MS) : ALL_SENT_MS;
    const timer = setTimeout(() => setBacklog(isQueued), wait);
    return () => clearTimeout(timer);
  }, [isQueued, offline]);

  const mood =
    (offline && 'offline') ||
    (backlog && isQueued && 'busy') ||
    (notices > 0 && 'attention') ||
    (backlog && 'allSent');
  return { mood, queued, notices };
}
