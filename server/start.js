import { buildApp } from './app.js';
import { addressesOf } from './config.js';
import { claimDataFolder } from './files/dataFolder.js';
import { blaming, blamingDataDir, openConfiguredDatabase } from './opening.js';
import { threadedReaders } from './readers.js';
import { startUpkeep } from './upkeep.js';

const SHUTDOWN_GRACE_MS = 10_000;
const DATABASE_GRACE_MS = 2000;

async function closeAfterRequests(app) {
  // A connection that goes idle after closing began would otherwise be kept alive.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Opens the database and listens. `stop` lets requests in progress finish, then closes both. */
export async function startServer(config, { clock, report } = {}) {
  const releaseFolder = await blamingDataDir(config, () => claimDataFolder(config));
  const readers = threadedReaders(config);
  let database;
  let app;
  async function release() {
    await readers.close();
    await database?.close();
    releaseFolder();
  }
  try {
    database = await openConfiguredDatabase(config, { report });
    app = await blaming('TRUST_PROXY', () => buildApp({ database, config, clock, readers }));
    await blaming('HOST and PORT', () => app.listen({ port: config.port, host: config.host }));
  } catch (error) {
    await release();
    throw error;
  }
  Object.assign(config, addressesOf(config, app.server.address().port));
  const stopUpkeep = startUpkeep({ database, config, now: app.now, log: app.log });

  const stop = () => Promise.all([stopUpkeep(), closeAfterRequests(app)]).then(release);
  return { app, database, url: config.publicUrl, stop };
}

export async function serveUntilStopped(config) {
  const server = await startServer(config, { report: console.error });
  let stopping;
  function stop() {
    // Every acknowledged write is durable already, so a silent database need not be waited for.
    setTimeout(() => process.exit(), SHUTDOWN_GRACE_MS + DATABASE_GRACE_MS).unref();
    return server.stop();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
  return server;
}
