// `npm run simulate`.
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import { runs, seed, shares } from './shares.js';

// No run ends in a power cut, so its files may stay in memory, where a commit waits for no disk.
if (existsSync('/dev/shm')) process.env.TMPDIR = '/dev/shm';

// A run makes much garbage that dies young.
const resourceLimits = { maxYoungGenerationSizeMb: 192 };

// A thread's memory grows by over a megabyte a run, so it is replaced.
const SHARES_A_THREAD = 20;
const PROGRESS_EVERY_RUNS = 250;

const totals = {};
let passed = 0;

async function playShares() {
  const thread = new Worker(new URL('thread.js', import.meta.url), { resourceLimits });
  for (let played = 0; played < SHARES_A_THREAD && shares.length > 0; played += 1) {
    const share = shares.shift();
    thread.postMessage(share);
    const [{ fates = {}, failure }] = await once(thread, 'message');
    for (const [fate, count] of Object.entries(fates)) totals[fate] = (totals[fate] ?? 0) + count;
    if (failure) {
      process.exitCode = 1;
      console.error(
        `${failure}\nTo see it again: SEED=${share.seed} RUNS=${share.runs} npm run simulate\n`,
      );
    } else {
      passed += share.runs;
      if (passed % PROGRESS_EVERY_RUNS < share.runs && passed < runs)
        console.log(`${passed} of ${runs} runs passed, after ${Math.round(process.uptime())} s`);
    }
  }
  await thread.terminate();
  if (shares.length > 0) await playShares();
}

await Promise.all(
  Array.from({ length: Math.min(availableParallelism(), shares.length) }, playShares),
);
if (process.exitCode) {
  console.error(`Only ${passed} of ${runs} runs passed from seed ${seed}.`);
} else {
  console.log(`${runs} runs passed from seed ${seed}. What became of the answers:`);
  console.table(totals);
}
