// SQLite copies its log into the database inside whichever commit finds the log long, and that
// commit, with all that waits behind it, takes fifty times as long. So a thread does it beforehand.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

// A copy's fsync delays the writer's on the same disk, so each is kept small.
const ROWS_BETWEEN_COPIES = 200;
const PAGES_WORTH_A_RESTART = 5000;
const ROWS_LEFT_TO_THE_WRITER = 50;
const PASSES = 4;
// Reached only if the thread cannot keep up.
const MOST_PAGES = 50_000;

/** `afterCommit` is for the writer to call between transactions. */
export function checkpointsBeside(writer) {
  writer.pragma(`wal_autocheckpoint = ${MOST_PAGES}`);
  // An upgrade can leave a log as large as the database.
  writer.pragma(
    `journal_size_limit = ${2 * MOST_PAGES * writer.pragma('page_size', { simple: true })}`,
  );
  const rowsChanged = writer.prepare('select total_changes()').pluck();
  let thread;
  let copying;
  let copiedAt = 0;
  let isNearlyDone = false;

  async function copy() {
    thread ??= new Worker(new URL('./checkpointThread.js', import.meta.url), {
      workerData: writer.name,
    });
    // Each pass copies what was written during the last, so less is left each time.
    for (let pass = 1; !isNearlyDone; pass += 1) {
      copiedAt = rowsChanged.get();
      thread.postMessage('copy');
      const [{ log, checkpointed }] = await once(thread, 'message');
      // A long read still needs the pages that were not copied.
      if (log < PAGES_WORTH_A_RESTART || checkpointed < log) return;
      isNearlyDone = pass === PASSES || rowsChanged.get() - copiedAt <= ROWS_LEFT_TO_THE_WRITER;
    }
  }

  return {
    afterCommit() {
      // The log starts again only once all of it is copied, so the writer does the last few pages.
      if (isNearlyDone) {
        isNearlyDone = false;
        try {
          writer.pragma('wal_checkpoint(PASSIVE)');
        } catch {
          // On a full disk the log keeps every commit, and the next write reports the fault.
        }
      }
      if (copying || rowsChanged.get() < copiedAt + ROWS_BETWEEN_COPIES) return;
      copying = copy()
        .catch(() => (thread = undefined))
        .finally(() => (copying = undefined));
    },
    async close() {
      await copying;
      if (!thread) return;
      thread.postMessage('close');
      await once(thread, 'exit');
    },
  };
}
