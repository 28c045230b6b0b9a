import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sqliteFile } from '../db/open.js';
import { onPostgres } from './support/database.js';
import { testServer } from './support/server.js';

test('of writes that arrive together, those that throw leave nothing and the others commit once', async () => {
  const { database } = await testServer();
  const add = (subject, fails) =>
    database.write(async (db) => {
      await db.insertInto('guesses').values({ subject, count: 1, expiresAt: '2999' }).execute();
      if (fails) throw new Error(subject);
      return subject;
    });
  const results = await Promise.allSettled(
    [...'abcdefg'].map((it) => add(it, 'acdg'.includes(it))),
  );
  assert.deepEqual(
    results.map(({ value, reason }) => value ?? `not ${reason.message}`),
    ['not a', 'b', 'not c', 'not d', 'e', 'f', 'not g'],
  );
  const rows = await database.read
    .selectFrom('guesses')
    .select('subject')
    .orderBy('subject')
    .execute();
  assert.deepEqual(
    rows.map(({ subject }) => subject),
    ['b', 'e', 'f'],
  );
});

test(
  'under steady writes SQLite’s log starts again, and loses nothing',
  { skip: onPostgres },
  async () => {
    const server = await testServer();
    const [commits, rowsEach, pageBytes] = [300, 100, 4096];
    // A page a row, so that the commits write 30,000 pages in all.
    for (let commit = 0; commit < commits; commit += 1) {
      const rows = Array.from({ length: rowsEach }, (_, at) => ({
        userId: 'her',
        id: `${commit} ${at}`,
        fingerprint: '',
        status: 200,
        body: 'x'.repeat(pageBytes * 0.75),
        expiresAt: '2999',
      }));
      await server.database.write((db) => db.insertInto('outcomes').values(rows).execute());
    }
    const log = await readFile(`${sqliteFile(server.config.dataDir)}-wal`);
    // The log's header counts them.
    const restarts = log.readUInt32BE(12);
    assert.ok(restarts > 0);
    await server.stop();
    const copy = new Database(sqliteFile(server.config.dataDir));
    assert.deepEqual(
      [
        copy.pragma('integrity_check', { simple: true }),
        copy.prepare('select count(*) from outcomes').pluck().get(),
      ],
      ['ok', commits * rowsEach],
    );
    copy.close();
  },
);
