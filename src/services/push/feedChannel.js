import { createLocalChannel } from './localChannel.js';

/** The PushChannel over our own server's long poll, which `listen` turns on and off. It needs no permission and no vendor. */
export function createFeedChannel(listen) {
  // Always open: the background task also reads the feed, without polling.
  const { register, onMessage, emit } = createLocalChannel();
  register();
  return {
    onMessage,
    emit,
    register() {
      listen(true);
      return () => listen(false);
    },
  };
}
