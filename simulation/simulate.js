import fc from 'fast-check';
import { settleAndJudge } from './checks/verdict.js';
import { ANSWERS } from './moves/answers.js';
import { CORRECTIONS } from './moves/corrections.js';
import { MISHAPS } from './moves/mishaps.js';
import { OFFICE_JOBS } from './moves/officeJobs.js';
import { OFFICE_RECORDS } from './moves/officeRecords.js';
import { RECORDS } from './moves/records.js';
import { createWorld } from './world.js';

const MOVES = {
  ...ANSWERS,
  ...RECORDS,
  ...CORRECTIONS,
  ...OFFICE_JOBS,
  ...OFFICE_RECORDS,
  ...MISHAPS,
};

// No two moves share an instant, so that the model can tell by the time which came first.
const BETWEEN_MOVES_MS = 10;

const oneOf = (moves) =>
  fc.oneof(
    ...Object.entries(moves).map(([name, [weight, details]]) => ({
      weight,
      arbitrary: fc.record({ move: fc.constant(name), ...details }, { noNullPrototype: true }),
    })),
  );

/** With no signal she does several things and then corrects one, which single moves seldom line up. */
const secondThoughts = fc
  .tuple(
    fc.array(oneOf({ ...ANSWERS, ...RECORDS }), { minLength: 2, maxLength: 5 }),
    oneOf(CORRECTIONS),
  )
  .map(([writes, correction]) =>
    [
      { move: 'signal', online: false },
      ...writes,
      correction,
      { move: 'signal', online: true },
    ].map((move) => ({ ...move, phone: 0 })),
  );

const episode = fc.oneof(
  { weight: 25, arbitrary: oneOf(MOVES) },
  { weight: 1, arbitrary: secondThoughts },
);

// The colleague accepts her job, which puts her on the team that reads the first note.
const OPENING = { move: 'tap', phone: 2, pick: 0, answer: 'yes' };

/** Plays random stories. A broken promise throws, with the shortest story that breaks it. */
export async function simulate(server, { seed, runs }) {
  const fates = {};
  async function play(story) {
    const world = await createWorld(server);
    for (const details of [OPENING, ...story.flat()]) {
      await world.timeline.advance(BETWEEN_MOVES_MS);
      await MOVES[details.move][2](world, world.phones[details.phone], details);
    }
    await settleAndJudge(world);
    if (world.broken.length > 0) throw new Error(world.broken[0]);
    for (const tap of world.answers.taps) {
      const fate = tap.takenBack
        ? 'taken back'
        : tap.wasUnsure
          ? 'may have arrived'
          : (world.model.outcomeOf(tap) ?? 'never sent');
      fates[fate] = (fates[fate] ?? 0) + 1;
    }
  }
  const stories = fc.array(episode, { maxLength: 60, size: 'max' });
  const settings = { seed, numRuns: runs, includeErrorInReport: true };
  await fc.assert(fc.asyncProperty(stories, play), settings);
  return fates;
}
