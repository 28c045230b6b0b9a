/** A snapshot that is replaced, never edited, and the listeners that follow it. */
export function createObservable(initial) {
  const listeners = new Set();
  let snapshot = initial;
  return {
    snapshot: () => snapshot,
    subscribe: (listener) => void listeners.add(listener),
    publish(changes) {
      snapshot = { ...snapshot, ...changes };
      listeners.forEach((listener) => listener(snapshot));
    },
    silence: () => listeners.clear(),
  };
}
