import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { bannerOf } from '../stores/selectors/banner';
import { useSyncStore } from '../stores/syncStore';
import { useToday } from './useNow';

const SLOW_AFTER_MS = 1500;
const ALL_SENT_MS = 2500;

/** True for a moment after a queue that she has had time to notice was sent. Every screen shares it. */
const useAllSent = create(() => false);

let backlog;
useSyncStore.subscribe(({ items, photos, deliveredCount }) => {
  if (items.length + photos.length > 0) {
    backlog ??= { since: Date.now(), deliveredCount };
    return;
  }
  // A queue that she emptied by Undo was not sent.
  const wasSent = backlog && deliveredCount > backlog.deliveredCount;
  if (wasSent && Date.now() - backlog.since > SLOW_AFTER_MS) {
    useAllSent.setState(true);
    setTimeout(useAllSent.setState, ALL_SENT_MS, false);
  }
  backlog = undefined;
});

/** What the banner says, and the screen that tells more. */
export default function useBanner() {
  const banner = useSyncStore(useShallow(bannerOf));
  const look = useAllSent() && banner.look === 'idle' ? 'allSent' : banner.look;
  // At midnight the banner is drawn again, since the time last heard then needs its day.
  return { ...banner, look, today: useToday() };
}
