import { Fault } from '../api/client.js';
import { REQUEST_BACKOFF, retryDelay } from './backoff.js';
import { Stopped } from './lock.js';

/**
 * Keeps one `task` going: never twice at once, again if it was asked for meanwhile, and without end
 * while it throws. A task may return the milliseconds after which it wants to run again.
 */
export function createPump(clock, task, onBug) {
  let running = null;
  let timer = null;
  let failures = 0;
  let again = false;
  let heldByServer = false;
  let stopped = false;

  function runIn(ms) {
    timer = clock.setTimeout(start, ms);
  }

  async function turn() {
    try {
      const nextIn = await task();
      failures = 0;
      return nextIn;
    } catch (error) {
      if (!(error instanceof Fault || error instanceof Stopped)) onBug?.(error);
      failures += 1;
      heldByServer = error.retryAfterMs > 0;
      if (heldByServer) again = false;
      return retryDelay(REQUEST_BACKOFF, failures, { ...error, random: clock.random() });
    }
  }

  async function loop() {
    let nextIn;
    do {
      again = false;
      heldByServer = false;
      nextIn = await turn();
    } while (again && !stopped);
    running = null;
    if (nextIn !== undefined && !stopped) runIn(nextIn);
  }

  function start() {
    clock.clearTimeout(timer);
    if (running) again = true;
    else if (!stopped) running = Promise.resolve().then(loop);
    return running;
  }

  return {
    /** There is new work. It starts now, unless the server has asked for a pause. */
    nudge: () => (heldByServer ? running : start()),
    /** Starts now whatever was waited for, and resolves when this try is over. */
    hurry() {
      failures = 0;
      return start();
    },
    isHeld: () => heldByServer,
    idle: () => running,
    stop() {
      stopped = true;
      clock.clearTimeout(timer);
    },
  };
}
