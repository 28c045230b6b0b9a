// The service worker keeps the build's files, so that the app starts with no signal.
// Some private windows have none.
const { serviceWorker } = navigator;

// Another release has taken over. Only a tab that has not started yet can meet this.
if (serviceWorker?.controller)
  serviceWorker.addEventListener('controllerchange', () => window.location.reload());

/** With no signal this fails, and is tried again when she next comes back to the app. */
const fetchRelease = () =>
  serviceWorker
    .register('/sw.js')
    .then((registration) => registration.update())
    .catch(() => {});

/**
 * Moves to a release that an earlier visit fetched, or else looks for one in the background. Call it
 * as the only tab and before anything is shown: moving reloads the page, and then it never resolves.
 */
export async function takeUpRelease() {
  if (!serviceWorker) return;
  const { waiting } = (serviceWorker.controller && (await serviceWorker.getRegistration())) ?? {};
  if (waiting) return new Promise(() => waiting.postMessage({ type: 'SKIP_WAITING' }));
  fetchRelease();
  document.addEventListener('visibilitychange', () => document.hidden || fetchRelease());
}

/** Asks the browser not to clear the outbox when the phone is short of space. */
export const keepStorage = () => navigator.storage.persist();
