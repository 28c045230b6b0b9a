// `npm run simulate`.
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import { runs, seed, shares } from './shares.js';

// A thread slows as its server's database and heap grow, so it is replaced.
const SHARES_A_THREAD = 8;

const totals = {};

async function playShares() {
  const thread = new Worker(new URL('thread.js', import.meta.url));
  for (let played = 0; played < SHARES_A_THREAD && shares.length > 0; played += 1) {
    const share = shares.shift();
    thread.postMessage(share);
    const [{ fates = {}, failure }] = await once(thread, 'message');
    for (const [fate, count] of Object.entries(fates)) totals[fate] = (totals[fate] ?? 0) + count;
    if (failure) {
      shares.length = 0;
      process.exitCode = 1;
      console.error(
        `${failure}\nTo see it again: SEED=${share.seed} RUNS=${share.runs} npm run simulate\n`,
      );
    }
  }
  thread.postMessage(null);
  if (shares.length > 0) await playShares();
}

await Promise.all(
  Array.from({ length: Math.min(availableParallelism(), shares.length) }, playShares),
);
if (!process.exitCode) {
  console.log(`${runs} runs passed from seed ${seed}. What became of the answers:`);
  console.table(totals);
}
