import { rm, writeFile } from 'node:fs/promises';
import Database from 'better-sqlite3';
import { buildApp } from '../server/app.js';
import { inProcess } from '../server/client/transport.js';
import { readConfig } from '../server/config.js';
import { openDatabase, sqliteFile } from '../server/db/open.js';
import { scratchSettings } from '../server/test/support/database.js';
import { CHEAP_PASSWORDS } from '../server/test/support/company.js';

/** The real server, shared by many runs, each with its own companies and its own clock. `prepare` may fill it first. */
export async function openServer(prepare) {
  const { env, remove } = await scratchSettings();
  await prepare?.(env);
  const config = { ...readConfig(env), webDir: null, passwordCost: CHEAP_PASSWORDS };
  let clock = Date.now;
  let runs = 0;
  let database, app;

  async function start() {
    database = await openDatabase(config);
    app = await buildApp({ database, config, clock: () => clock() });
  }

  async function stop() {
    await app.close();
    await database.close();
  }

  await start();
  return {
    get database() {
      return database;
    },
    dataDir: config.dataDir,
    /** Gives the transport for a new run. Each run is its own client to the rate limit. */
    beginRun(now) {
      clock = now;
      runs += 1;
      const remoteAddress = `127.1.${runs >> 8}.${runs & 255}`;
      return (request) => inProcess(app)({ ...request, remoteAddress });
    },
    restart: () => stop().then(start),
    /** Gives the function that puts the SQLite database back to how it is now. */
    async backUp() {
      const file = sqliteFile(config.dataDir);
      const live = new Database(file, { readonly: true });
      const bytes = live.serialize();
      live.close();
      return async () => {
        await stop();
        await Promise.all(['-wal', '-shm'].map((end) => rm(file + end, { force: true })));
        await writeFile(file, bytes);
        await start();
      };
    },
    close: () => stop().then(remove),
  };
}
