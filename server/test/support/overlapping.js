import assert from 'node:assert/strict';
import { mock } from 'node:test';
import { sql } from 'kysely';
import { eventually } from './eventually.js';

/**
 * Starts `call` and stops its transaction when all is done but the commit. Gives `commit()`, which
 * lets it go on and gives its result. For PostgreSQL, where other writes run meanwhile.
 */
export async function heldBeforeCommit({ app: { database } }, call) {
  const { write } = database;
  let letGo;
  let result;
  await new Promise((reached, failed) => {
    const holding = mock.method(database, 'write', (work) => {
      holding.mock.restore();
      return write(async (tx) => {
        const done = await work(tx);
        if (!letGo) await new Promise((resolve) => reached((letGo = resolve)));
        return done;
      });
    });
    result = call();
    result.then(
      (reply) => failed(new Error(`It ended early: ${JSON.stringify(reply.body)}`)),
      failed,
    );
  });
  return () => {
    letGo();
    return result;
  };
}

async function someoneWaits({ database }) {
  const { rows } = await sql`select 1 from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(database.read);
  return rows.length > 0;
}

/** Waits until `call` has ended, or waits for a lock. */
export function asFarAsItGets(server, call) {
  let hasEnded = false;
  const end = () => (hasEnded = true);
  call.then(end, end);
  return eventually(async () => assert.ok(hasEnded || (await someoneWaits(server))));
}

/** Runs `second` as far as it gets while `first` is about to commit. Gives both results. */
export async function overlapping(server, first, second) {
  const commit = await heldBeforeCommit(server, first);
  const later = second();
  await asFarAsItGets(server, later);
  return Promise.all([commit(), later]);
}
