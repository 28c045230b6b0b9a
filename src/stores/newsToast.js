// Keeps the toast of the office's news in step with the stores.
import { showNews } from '../helpers/toast';
import { isInForeground, watchAppState } from '../services/device/connection';
import { currentFacts, markTold, useToldStore } from './officeMessages';
import { toastOf } from './selectors/notifications';
import { useSyncStore } from './syncStore';

/** The work keeps clear of the frame that answers her tap. */
const DELAY_MS = 200;

let timer;

function update() {
  clearTimeout(timer);
  timer = undefined;
  const facts = isInForeground() && currentFacts();
  const toast = facts && !facts.ended ? toastOf(facts) : undefined;
  showNews(toast && { ...toast, id: toast.keys.join(), onEnd: () => markTold(toast.keys) });
}

useSyncStore.subscribe(() => (timer ??= setTimeout(update, DELAY_MS)));
useToldStore.subscribe(update);
watchAppState(update);
