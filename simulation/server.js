import { once } from 'node:events';
import { buildApp } from '../server/app.js';
import { inProcess } from '../server/client/transport.js';
import { readConfig } from '../server/config.js';
import { openDatabase } from '../server/db/open.js';
import { onPostgres, scratchSettings } from '../server/test/support/database.js';
import { CHEAP_PASSWORDS } from '../server/test/support/company.js';
import { postgresBackups, sqliteBackups } from './backups.js';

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

  async function whileStopped(work) {
    await stop();
    await work();
    await start();
  }

  /** PostgreSQL wakes the polls in real time, and in order. Virtual time must not run ahead of that. */
  async function awaitWakeUps() {
    const heard = once(database.wakeUps, 'simulation');
    await database.write((db) => db.wake('simulation'));
    await heard;
  }

  const backups = (onPostgres ? postgresBackups : sqliteBackups)(config, whileStopped);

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
      return async (request) => {
        const reply = await inProcess(app)({ ...request, remoteAddress });
        if (onPostgres && request.method !== 'GET') await awaitWakeUps();
        return reply;
      };
    },
    restart: () => whileStopped(() => {}),
    backUp: backups.take,
    close: () => stop().then(backups.remove).then(remove),
  };
}
