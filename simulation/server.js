import { rm, writeFile } from 'node:fs/promises';
import Database from 'better-sqlite3';
import { buildApp } from '../server/app.js';
import { inProcess } from '../server/client/transport.js';
import { readConfig } from '../server/config.js';
import { openDatabase, sqliteFile } from '../server/db/open.js';
import { scratchSettings } from '../server/test/support/database.js';
import { CHEAP_PASSWORDS } from '../server/test/support/company.js';

/**
 * The real server, shared by many runs, each with its own companies and its own clock. A restart
 * closes and reopens the database, which holds all of its state. `prepare` may fill it first.
 */
export async function openServer(prepare) {
  const { env, remove } = await scratchSettings();
  await prepare?.(env);
  const config = { ...readConfig(env), webDir: null, passwordCost: CHEAP_PASSWORDS };
  const database = await openDatabase(config);
  let clock = Date.now;
  let runs = 0;
  const app = await buildApp({ database, config, clock: () => clock() });
  const inject = inProcess(app);

  async function restart(whileClosed) {
    await database.close();
    await whileClosed?.();
    Object.assign(database, await openDatabase(config));
  }

  return {
    database,
    dataDir: config.dataDir,
    /** Gives the transport for a new run. Each run is its own client to the rate limit. */
    beginRun(now) {
      clock = now;
      runs += 1;
      const remoteAddress = `127.1.${runs >> 8}.${runs & 255}`;
      return (request) => inject({ ...request, remoteAddress });
    },
    restart,
    async backUp() {
      const file = sqliteFile(config.dataDir);
      const live = new Database(file, { readonly: true });
      const bytes = live.serialize();
      live.close();
      return () =>
        restart(async () => {
          await Promise.all(['-wal', '-shm'].map((end) => rm(file + end, { force: true })));
          await writeFile(file, bytes);
        });
    },
    async close() {
      await app.close();
      await database.close();
      await remove();
    },
  };
}
