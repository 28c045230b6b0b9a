import { settleAndJudge } from './checks/verdict.js';
import { MOVES } from './moves/index.js';
import { createWorld } from './world.js';

// No two moves share an instant, so that the model can tell by the time which came first.
const BETWEEN_MOVES_MS = 10;

// The colleague accepts her job, which puts her on the team that reads the first note.
const FIRST_MOVE = { move: 'tap', phone: 2, pick: 0, answer: 'yes' };

/** Plays a story in a new world, and gives that world. Its `broken` lists the promises that were. */
export async function play(server, story) {
  const world = await createWorld(server);
  for (const details of [FIRST_MOVE, story].flat(Infinity)) {
    await world.timeline.advance(BETWEEN_MOVES_MS);
    await MOVES[details.move][2](world, world.phones[details.phone], details);
  }
  await settleAndJudge(world);
  return world;
}
