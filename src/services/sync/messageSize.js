import { MESSAGE_BYTES } from '../../../rules/feed.js';

const SLOW_MS = 5000;

/** How many compressed bytes to send or ask for at once: fewer after a timeout, more again when it goes well. */
export function createMessageSize(clock) {
  let bytes = MESSAGE_BYTES.most;
  return {
    bytes: () => bytes,

    /** Runs an exchange and learns from it. `wasFull` tells whether its result used the whole size. */
    async learningFrom(exchange, { wasFull, holdMs = 0 }) {
      const slowFrom = clock.now() + holdMs + SLOW_MS;
      try {
        const result = await exchange();
        if (clock.now() < slowFrom && wasFull(result))
          bytes = Math.min(bytes * 2, MESSAGE_BYTES.most);
        return result;
      } catch (error) {
        if (clock.now() >= slowFrom && !error.status)
          bytes = Math.max(Math.floor(bytes / 4), MESSAGE_BYTES.least);
        throw error;
      }
    },
  };
}
