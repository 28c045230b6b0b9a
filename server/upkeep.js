import { deleteExpired } from './db/expiry.js';
import { sweepIncoming } from './files/store.js';
import { expireOfficeEvents } from './resources/officeFeed/expiry.js';
import { DAY } from './time.js';

/** Deletes expired rows and unfinished uploads, now and once a day. Gives the function that stops it. */
export function startUpkeep({ database, config, now, log }) {
  const stopper = new AbortController();
  const { signal } = stopper;
  const chores = [
    () => sweepIncoming(config.dataDir),
    () => deleteExpired(database, now(), signal),
    () => expireOfficeEvents(database, now(), signal),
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
