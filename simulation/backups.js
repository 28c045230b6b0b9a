// Backups of the server's database. `take` gives the function that puts the database back to how it
// is now. `whileStopped(work)` runs `work` with the server stopped.
import { rm, writeFile } from 'node:fs/promises';
import Database from 'better-sqlite3';
import pg from 'pg';
import { sqliteFile } from '../server/db/open.js';

export function sqliteBackups({ dataDir }, whileStopped) {
  const file = sqliteFile(dataDir);
  return {
    async take() {
      const live = new Database(file, { readonly: true });
      const bytes = live.serialize();
      live.close();
      return () =>
        whileStopped(async () => {
          await Promise.all(['-wal', '-shm'].map((end) => rm(file + end, { force: true })));
          await writeFile(file, bytes);
        });
    },
    remove() {},
  };
}

/** It keeps one backup, as a second database. PostgreSQL copies only a database that nobody is using. */
export function postgresBackups({ databaseUrl }, whileStopped) {
  const live = new URL(databaseUrl).pathname.slice(1);
  const backup = `${live}_backup`;

  async function administer(...statements) {
    const client = new pg.Client(process.env.TEST_DATABASE_URL);
    await client.connect();
    for (const statement of statements) await client.query(statement);
    await client.end();
  }

  const drop = (name) => `drop database if exists ${name} with (force)`;
  const copy = (from, to) =>
    whileStopped(() => administer(drop(to), `create database ${to} template ${from}`));

  return {
    async take() {
      await copy(live, backup);
      return () => copy(backup, live);
    },
    remove: () => administer(drop(backup)),
  };
}
