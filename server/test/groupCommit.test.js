import assert from 'node:assert/strict';
import { test } from 'node:test';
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
