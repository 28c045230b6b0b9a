import fc from 'fast-check';
import { MISHAPS, OFFICE_MOVES } from './otherMoves.js';
import { WORKER_MOVES } from './workerMoves.js';
import { createWorld, settleAndJudge } from './world.js';

const MOVES = { ...WORKER_MOVES, ...OFFICE_MOVES, ...MISHAPS };

const anyMove = fc.oneof(
  ...Object.entries(MOVES).map(([name, [weight, details]]) => ({
    weight,
    arbitrary: fc.record({ move: fc.constant(name), ...details }, { noNullPrototype: true }),
  })),
);

/** Plays random stories. A broken promise throws, with the shortest story that breaks it. */
export async function simulate(server, { seed, runs }) {
  const fates = {};
  async function play(story) {
    const world = await createWorld(server);
    for (const details of story)
      await MOVES[details.move][2](world, world.phones[details.phone], details);
    const [broken] = await settleAndJudge(world);
    if (broken) throw new Error(broken);
    for (const tap of world.referee.taps) {
      const fate = tap.takenBack
        ? 'taken back'
        : tap.wasUnsure
          ? 'may have arrived'
          : (tap.outcome ?? 'never sent');
      fates[fate] = (fates[fate] ?? 0) + 1;
    }
  }
  const stories = fc.array(anyMove, { maxLength: 50, size: 'max' });
  const settings = { seed, numRuns: runs, includeErrorInReport: true };
  await fc.assert(fc.asyncProperty(stories, play), settings);
  return fates;
}
