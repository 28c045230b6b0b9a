import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../config.js';
import { migrate, MIGRATIONS } from '../db/migrate.js';
import { sqliteFile } from '../db/open.js';
import { openPostgres } from '../db/postgres.js';
import { openSqlite } from '../db/sqlite.js';
import { TEST_COMPANY } from './support/company.js';
import { onPostgres, scratchSettings } from './support/database.js';

const RELEASED_FORMAT = 5;

test('an upgrade keeps the pictures in use, and forgets the replaced and removed ones', async (t) => {
  const { env, remove } = await scratchSettings();
  const config = readConfig(env);
  const database = onPostgres
    ? await openPostgres(config, () => {})
    : openSqlite(sqliteFile(config.dataDir), config.databaseTimeoutMs, () => {});
  t.after(() => database.close().then(remove));
  await migrate(database, MIGRATIONS.slice(0, RELEASED_FORMAT));

  const company = (id, logoId) => ({ ...TEST_COMPANY, id, keyHash: id, logoId });
  const item = (id, imageId, retired) => ({
    id,
    companyId: 'a',
    name: id,
    kind: 'linen',
    imageId,
    retired,
  });
  const picture = (id, propertyId = null) => ({
    id,
    companyId: 'a',
    file: `${id}.jpg`,
    propertyId,
  });
  const rows = {
    companies: [company('a', 'logo'), company('b', null)],
    catalog_items: [item('1', 'towel', 0), item('2', 'retired', 1), item('3', null, 0)],
    pictures: [
      picture('house', 'p'),
      ...['logo', 'replaced', 'towel', 'retired'].map((id) => picture(id)),
    ],
  };
  for (const [table, values] of Object.entries(rows))
    await database.write((db) => db.insertInto(table).values(values).execute());

  await migrate(database);
  assert.deepEqual(
    await database.read.selectFrom('pictures').select(['id', 'isClean']).orderBy('id').execute(),
    ['house', 'logo', 'towel'].map((id) => ({ id, isClean: 0 })),
  );
});
