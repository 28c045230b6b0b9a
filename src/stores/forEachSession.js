import { report } from '../services/device/crashReports';
import { createLock } from '../services/tasks/lock';
import { useSessionStore } from './sessionStore';

/**
 * Runs `open` with each session once it has started, and with no `user` while nobody is signed in.
 * The function that it may give is run, and waited for, before the next.
 */
export function forEachSession(open) {
  const lock = createLock();
  let close;
  useSessionStore.subscribe((session, before) => {
    if (session.phase !== 'ready') return;
    if (before.phase === 'ready' && session.services === before.services) return;
    lock
      .run(async () => {
        const closeLast = close;
        close = undefined;
        await closeLast?.();
        close = await open(session);
      })
      .catch(report);
  });
}
