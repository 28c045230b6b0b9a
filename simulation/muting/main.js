// `npm run simulate:muted`: leaves out each recording of a change in turn, and expects a story to fail.
// An argument, such as `tickets/`, narrows it to the recordings whose names contain it.
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import fc from 'fast-check';
import { runs, seed, shares } from '../shares.js';
import { stories } from '../stories.js';
import { findRecordings } from './recordings.js';

const { sites, sources } = findRecordings();
const isChosen = (name) => name.includes(process.argv[2] ?? '');

/** Calls `work(item, play)` for every item, as many at once as there are cores. */
async function onEveryCore(items, work) {
  const queue = items.values();
  async function takeItems() {
    const thread = new Worker(new URL('thread.js', import.meta.url), { workerData: sources });
    async function play(story, muted) {
      thread.postMessage({ story, muted });
      return (await once(thread, 'message'))[0];
    }
    for (const item of queue) await work(item, play);
    thread.postMessage(null);
  }
  await Promise.all(Array.from({ length: availableParallelism() }, takeItems));
}

const storiesReaching = new Map();
const sample = shares.flatMap((it) => fc.sample(stories, { seed: it.seed, numRuns: it.runs }));
await onEveryCore(sample, async (story, play) => {
  const { failure, reached } = await play(story);
  if (failure) throw new Error(`A story fails with nothing left out: ${failure}`);
  for (const it of reached) storiesReaching.set(it, [...(storiesReaching.get(it) ?? []), story]);
});

const recordings = [...storiesReaching.keys()].filter(isChosen).sort();
if (recordings.length === 0) throw new Error('No recording that a story reaches has that name.');
const problems = sites
  .filter((site) => isChosen(site) && !recordings.some((it) => it.startsWith(site)))
  .map((site) => `No story reaches ${site}`);

await onEveryCore(recordings, async (recording, play) => {
  for (const story of storiesReaching.get(recording)) {
    const { failure } = await play(story, recording);
    if (failure) return console.log(`Without ${recording}, ${failure.split(':')[0]}.`);
  }
  problems.push(`No story fails without ${recording}`);
});

if (problems.length > 0) {
  console.error(`\n${problems.join('\n')}\nAdd an opening for each to simulation/openings.js.`);
  process.exitCode = 1;
} else {
  console.log(`\n${runs} runs from seed ${seed} need each of ${recordings.length} recordings.`);
}
