import { after } from 'node:test';
import { readConfig } from '../../config.js';
import { migrate, MIGRATIONS } from '../../db/migrate.js';
import { sqliteFile } from '../../db/open.js';
import { openPostgres } from '../../db/postgres.js';
import { openSqlite } from '../../db/sqlite.js';
import { scratchSettings } from './database.js';
import { testServer } from './server.js';

const FIRST_FORMAT = 5;

/** A test server that starts on a released format's database, holding these rows of each table. */
export async function upgradedServer(rowsByTable, format = FIRST_FORMAT) {
  const { env, remove } = await scratchSettings();
  const config = readConfig(env);
  const released = config.databaseUrl
    ? openPostgres(config, () => {})
    : openSqlite(sqliteFile(config.dataDir), config.databaseTimeoutMs, () => {});
  await migrate(released, MIGRATIONS.slice(0, format));
  for (const [table, rows] of Object.entries(rowsByTable))
    await released.write((db) => db.insertInto(table).values(rows).execute());
  await released.close();

  const server = await testServer(env);
  after(() => server.stop().then(remove));
  return server;
}
