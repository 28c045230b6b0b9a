const LOCK = 'crew-storage';
const PATIENCE_MS = 500;

/** Two tabs over one outbox would be two senders, so a second tab waits for the first to close. */
export const becomeSoleInstance = (onWaiting) =>
  new Promise((granted) => {
    const timer = setTimeout(onWaiting, PATIENCE_MS);
    navigator.locks.request(LOCK, () => {
      clearTimeout(timer);
      granted();
      return new Promise(() => {});
    });
  });
