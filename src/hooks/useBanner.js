import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { bannerOf, followBacklog } from '../stores/selectors/banner';
import { useSyncStore } from '../stores/syncStore';
import { useToday } from './useNow';

const ALL_SENT_MS = 2500;

/** True for a moment after a queue that she has had time to notice was sent. Every screen shares it. */
const useAllSent = create(() => false);

useSyncStore.subscribe(
  followBacklog(
    () => Date.now(),
    () => {
      useAllSent.setState(true);
      setTimeout(useAllSent.setState, ALL_SENT_MS, false);
    },
  ),
);

/** What the banner says, and the screen that tells more. */
export default function useBanner() {
  const banner = useSyncStore(useShallow(bannerOf));
  const look = useAllSent() && banner.look === 'idle' ? 'allSent' : banner.look;
  // At midnight the banner is drawn again, since the time last heard then needs its day.
  return { ...banner, look, today: useToday() };
}
