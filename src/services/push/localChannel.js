/**
 * A PushChannel is `register()`, which starts delivery and gives the function that ends it, and
 * `onMessage(handler)`. A message is `{kind, companyId?, title?}`. This one delivers what `emit` is given.
 */
export function createLocalChannel() {
  const handlers = new Set();
  let registered = false;
  return {
    register() {
      registered = true;
      return () => void (registered = false);
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emit: (message) => registered && handlers.forEach((handler) => handler(message)),
  };
}
