import { useEffect, useState } from 'react';
import { noticesOf } from '../stores/selectors/notices';
import { useSyncStore } from '../stores/syncStore';
import { useUnsentCount } from './useOutbox';

const SLOW_AFTER_MS = 1500;
const ALL_SENT_MS = 2500;

const needsHer = ({ uploadState }) => uploadState === 'failed' || uploadState === 'parked';

/** From when the queue has waited long enough to mention, until just after it has emptied. */
function useBacklog(isQueued, offline) {
  const [backlog, setBacklog] = useState();
  useEffect(() => {
    const next = isQueued ? { deliveredBefore: useSyncStore.getState().deliveredCount } : undefined;
    const wait = isQueued ? (offline ? 0 : SLOW_AFTER_MS) : ALL_SENT_MS;
    const timer = setTimeout(setBacklog, wait, next);
    return () => clearTimeout(timer);
  }, [isQueued, offline]);
  return backlog;
}

/** What the banner says, and the screen that tells more. */
export default function useBanner() {
  const offline = useSyncStore((it) => it.offline);
  const stalled = useSyncStore(({ photos }) => photos.filter(needsHer).length);
  const unsent = useUnsentCount();
  const queued = unsent - stalled;
  const notices = useSyncStore((it) => noticesOf(it).filter((one) => !one.heldAnswer).length);
  const backlog = useBacklog(queued > 0, offline);
  // A queue that she emptied by Undo was not sent.
  const wasSent = useSyncStore((it) => backlog && it.deliveredCount !== backlog.deliveredBefore);

  const state =
    (offline && 'offline') ||
    (backlog && queued > 0 && 'busy') ||
    (notices + stalled > 0 && 'attention') ||
    (wasSent && 'allSent') ||
    'idle';
  return {
    state,
    queued: state === 'offline' || state === 'busy' ? queued : 0,
    stalled,
    notices,
    lastSyncAt: useSyncStore((it) => it.lastSyncAt),
    opens: notices > 0 && unsent === 0 ? 'Notices' : 'Outbox',
  };
}
