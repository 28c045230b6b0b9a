import { deleteExpired } from './db/expiry.js';
import { sweepUnnamed } from './files/leftovers.js';
import { sweepIncoming } from './files/store.js';
import { expireOfficeEvents } from './resources/officeFeed/expiry.js';
import { DAY } from './time.js';

/** Clears away what has expired or was left over, now and once a day. Gives the function that stops it. */
export function startUpkeep({ database, config, now, log }) {
  const stopper = new AbortController();
  const { signal } = stopper;
  const chores = [
    () => sweepIncoming(config.dataDir),
    () => deleteExpired(database, now(), signal),
    () => expireOfficeEvents(database, now(), signal),
    () => sweepUnnamed(database.read, config.dataDir, signal),
  ];

  async function doChores() {
    for (const chore of chores) {
      if (signal.aborted) return;
      await chore().catch((error) => signal.aborted || log.error(error.message));
    }
  }

  let running = doChores();
  const daily = setInterval(() => (running = running.then(doChores)), DAY).unref();
  return () => {
    clearInterval(daily);
    stopper.abort();
    return running;
  };
}
