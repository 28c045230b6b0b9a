import { buildApp } from './app.js';
import { addressesOf } from './config.js';
import { deleteExpired } from './db/expiry.js';
import { openDatabase } from './db/open.js';
import { sweepIncoming } from './files/store.js';
import { DAY } from './time.js';

const SHUTDOWN_GRACE_MS = 10_000;

/** Puts the setting to look at in front of a start-up error. */
async function blaming(setting, work) {
  try {
    return await work();
  } catch (error) {
    throw new Error(`Check ${setting}: ${error.message || error.code}`, { cause: error });
  }
}

export const openConfiguredDatabase = (config) =>
  blaming(config.databaseUrl ? 'DATABASE_URL and DATA_DIR' : 'DATA_DIR', () =>
    openDatabase(config),
  );

/** Opens the database and listens. `stop` lets requests in progress finish, then closes both. */
export async function startServer(config, { clock } = {}) {
  const database = await openConfiguredDatabase(config);
  let app;
  try {
    app = await blaming('TRUST_PROXY', () => buildApp({ database, config, clock }));
    await blaming('HOST and PORT', () => app.listen({ port: config.port, host: config.host }));
  } catch (error) {
    await database.close();
    throw error;
  }
  Object.assign(config, addressesOf(config, app.server.address().port));

  const tidy = () =>
    Promise.all([deleteExpired(database, app.now()), sweepIncoming(config.dataDir)]).catch(
      (error) => app.log.error(error.message),
    );
  let tidying = tidy();
  const daily = setInterval(() => (tidying = tidy()), DAY).unref();

  async function stop() {
    clearInterval(daily);
    // A connection that goes idle after closing began would otherwise be kept alive.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await app.close();
    clearInterval(sweep);
    clearTimeout(deadline);
    await tidying;
    await database.close();
  }
  return { app, database, url: config.publicUrl, stop };
}

export async function serveUntilStopped(config) {
  const server = await startServer(config);
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (stopping ??= server.stop()));
  return server;
}
