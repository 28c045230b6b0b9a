import { Fault } from '../api/client.js';
import { NotSaved } from '../storage/records.js';
import { REQUEST_BACKOFF, retryDelay } from './backoff.js';
import { Stopped } from './lock.js';

/**
 * Keeps one `task` going: never twice at once, again if it was asked for meanwhile, and without end
 * while it throws. A task may return the milliseconds after which it wants to run again.
 */
export function createRetryingTask(clock, task, onBug) {
  let running = null;
  let timer = null;
  let failures = 0;
  let again = false;
  let pausedByServer = false;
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
      if (![Fault, NotSaved, Stopped].some((expected) => error instanceof expected)) onBug(error);
      failures += 1;
      pausedByServer = error.retryAfterMs > 0;
      if (pausedByServer) again = false;
      return retryDelay(REQUEST_BACKOFF, failures, { ...error, random: clock.random() });
    }
  }

  async function loop() {
    let nextIn;
    do {
      again = false;
      pausedByServer = false;
      nextIn = await turn();
    } while (again && !stopped);
    running = null;
    if (typeof nextIn === 'number' && !stopped) runIn(nextIn);
  }

  function start() {
    clock.clearTimeout(timer);
    if (running) again = true;
    else if (!stopped) running = Promise.resolve().then(loop);
    return running;
  }

  return {
    /** There is new work. It starts now, unless the server has asked for a pause. */
    run: () => (pausedByServer ? running : start()),
    /** Starts now whatever was waited for, and resolves when this try is over. */
    runNow() {
      failures = 0;
      return start();
    },
    isPaused: () => pausedByServer,
    idle: () => running,
    stop() {
      stopped = true;
      clock.clearTimeout(timer);
    },
  };
}
