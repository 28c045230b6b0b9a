import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { restoring } from '../../test/node/recorded.js';
import { readConfig } from '../config.js';
import { migrate } from '../db/migrate.js';
import { sqliteFile } from '../db/open.js';
import { openPostgres } from '../db/postgres.js';
import { openSqlite } from '../db/sqlite.js';
import { onPostgres, scratchSettings } from './support/database.js';

/** What a release stored, changed by `prepare` and then upgraded. */
async function upgraded(t, release, prepare) {
  const { env, remove } = await scratchSettings();
  await restoring(release)(env);
  const config = readConfig(env);
  const database = onPostgres
    ? openPostgres(config, () => {})
    : openSqlite(sqliteFile(config.dataDir), config.databaseTimeoutMs, () => {});
  t.after(() => database.close().then(remove));
  await database.write(prepare);
  await migrate(database);
  return database.read;
}

const approvedExtra = (db) =>
  db.selectFrom('extras').selectAll().where('status', '=', 'approved').executeTakeFirstOrThrow();

for (const [status, isMoved] of [
  ['draft', true],
  ['issued', false],
]) {
  test(`an upgrade ${isMoved ? 'moves' : 'leaves'} an extra’s stale day on an invoice that is ${status}`, async (t) => {
    const db = await upgraded(t, '0.1.0', async (tx) => {
      const { invoiceId } = await approvedExtra(tx);
      await tx.deleteFrom('payments').execute();
      await tx.updateTable('invoices').set({ status: 'paid' }).execute();
      await tx.updateTable('invoices').set({ status }).where('id', '=', invoiceId).execute();
      await sql`update invoice_lines set day = '2001-01-01'`.execute(tx);
    });
    const extra = await approvedExtra(db);
    const dayOf = (table, column, id) =>
      db.selectFrom(table).select('day').where(column, '=', id).executeTakeFirst();
    assert.deepEqual(
      await dayOf('invoice_lines', 'refId', extra.id),
      isMoved ? await dayOf('jobs', 'id', extra.jobId) : { day: '2001-01-01' },
    );
    assert.equal(extra.requestedCents, extra.amountCents);
  });
}

test('an upgrade finds what she asked for in the pay history', async (t) => {
  const db = await upgraded(t, '0.2.0', async (tx) => {
    const extra = await approvedExtra(tx);
    const { companyId, userId, createdAt: at } = extra;
    for (const id of ['cut', 'added'])
      await tx
        .insertInto('extras')
        .values({ ...extra, id, amountCents: 1500 })
        .execute();
    for (const [refId, action, beforeCents] of [
      ['cut', 'extra_approved', 0],
      ['cut', 'extra_corrected', 2500],
      ['cut', 'extra_corrected', 2000],
      ['added', 'extra_added', 0],
      ['added', 'extra_corrected', 900],
    ])
      await tx
        .insertInto('pay_history')
        .values({ companyId, userId, at, refId, action, beforeCents })
        .execute();
  });
  const extras = db.selectFrom('extras').select(['id', 'requestedCents']).orderBy('id');
  assert.deepEqual(await extras.where('id', 'in', ['added', 'cut']).execute(), [
    { id: 'added', requestedCents: null },
    { id: 'cut', requestedCents: 2500 },
  ]);
});
