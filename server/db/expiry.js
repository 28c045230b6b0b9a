import { setTimeout as sleep } from 'node:timers/promises';

const EXPIRING_TABLES = [
  'links',
  'sign_ins',
  'sessions',
  'guesses',
  'outcomes',
  'office_outcomes',
  'changes',
];

const ROWS_A_SLICE = 20;
const PAUSE_MS = 50;

function deleteOldest(tx, table, now) {
  const oldest = tx
    .selectFrom(table)
    .select('expiresAt')
    .where('expiresAt', '<', now)
    .orderBy('expiresAt')
    .limit(ROWS_A_SLICE);
  return tx.deleteFrom(table).where('expiresAt', 'in', oldest).executeTakeFirst();
}

/** Deletes a few rows at a time, so that no write waits long behind it. `signal` stops it early. */
export async function deleteExpired(database, now, signal) {
  for (const table of EXPIRING_TABLES) {
    while ((await database.write((tx) => deleteOldest(tx, table, now))).numDeletedRows > 0)
      await sleep(PAUSE_MS, undefined, { signal });
  }
}
