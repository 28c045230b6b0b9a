// A story is a list of moves, each `{move, ...its arguments}`, nested as they were drawn.
import fc from 'fast-check';
import { ANSWERS } from './moves/answers.js';
import { CORRECTIONS } from './moves/corrections.js';
import { MOVES } from './moves/index.js';
import { RECORDS } from './moves/records.js';
import { OPENINGS } from './openings.js';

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

const opening = fc.noBias(
  fc.option(fc.constantFrom(...Object.values(OPENINGS)), { nil: [], freq: 3 }),
);

export const stories = fc.tuple(opening, fc.array(episode, { maxLength: 60, size: 'max' }));
