import fc from 'fast-check';
import { play } from './play.js';
import { stories } from './stories.js';

// Shrinking a long story can take half an hour, and its failure is not printed until that ends.
const TIME_LIMIT = { interruptAfterTimeLimit: 300_000, markInterruptAsFailure: true };

function fateOf(tap, model) {
  if (tap.takenBack) return 'taken back';
  return tap.wasUnsure ? 'may have arrived' : (model.outcomeOf(tap) ?? 'never sent');
}

/** Plays random stories. A broken promise throws, with the shortest story that breaks it. */
export async function simulate(server, { seed, runs }) {
  const fates = {};
  async function keepsPromises(story) {
    const { broken, answers, model } = await play(server, story);
    if (broken.length > 0) throw new Error(broken[0]);
    for (const fate of answers.taps.map((tap) => fateOf(tap, model)))
      fates[fate] = (fates[fate] ?? 0) + 1;
  }
  const settings = { seed, numRuns: runs, includeErrorInReport: true, ...TIME_LIMIT };
  await fc.assert(fc.asyncProperty(stories, keepsPromises), settings);
  return fates;
}
