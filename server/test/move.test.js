import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { after, describe, test } from 'node:test';
import Database from 'better-sqlite3';
import pg from 'pg';
import { officeCaller } from '../client/caller.js';
import { signIn, workerCaller } from '../client/worker.js';
import { sqliteFile } from '../db/open.js';
import { movedMarker } from '../files/dataFolder.js';
import { JPEG } from './support/company.js';
import { onPostgres, scratchSettings } from './support/database.js';
import { filledCompany } from './support/everyRoute.js';
import { addCompanyByCli, CLI, runCli } from './support/process.js';
import { testServer } from './support/server.js';

const PUBLIC_URL = 'https://crew.example.com';

/** Settings for a SQLite server, and for the same server on a new PostgreSQL database. */
async function beforeAndAfter() {
  const { env, remove } = await scratchSettings();
  after(remove);
  const sqlite = { ...env, PUBLIC_URL, DATABASE_URL: '' };
  const url = env.DATABASE_URL;
  const move = () => runCli(['move', '--to', url, '--json'], sqlite);
  return { sqlite, postgres: { ...env, PUBLIC_URL }, url, move };
}

async function query(url, text) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

const tablesIn = (url) => query(url, "select tablename from pg_tables where schemaname = 'public'");

const inSqlite = ({ DATA_DIR }, text) => new Database(sqliteFile(DATA_DIR)).exec(text).close();

describe('move', { skip: !onPostgres }, () => {
  test('phones and the office notice nothing, and an answer in flight counts once', async () => {
    const { sqlite, postgres, move } = await beforeAndAfter();
    const before = await testServer(sqlite);
    const { office, worker, records } = await filledCompany(before);
    await office.addProperty({ name: 'Pousada "São João" \\ 🏠', lat: -27.595378, lng: 0.1 + 0.2 });
    const [answered, queued] = [await office.assign(worker), await office.assign(worker)];
    const { cursor, stamp } = await worker.get('/me/changes?records=1');
    const events = await office.get('/office/changes');
    const accept = (phone, { id, updatedAt }) =>
      phone.patch(
        `/jobs/${id}/status`,
        { status: 'accepted', updatedAt },
        { 'idempotency-key': id },
      );
    const lostReply = await accept(worker, answered);
    const listsOf = (caller) =>
      Promise.all(
        ['workers', 'properties', 'jobs', 'invoices', 'tickets'].map((it) =>
          caller.get(`/office/${it}`),
        ),
      );
    const lists = await listsOf(office);

    assert.match((await move()).stderr, /another server is using .* Stop it first/);
    await before.stop();
    const { code, stderr } = await move();
    assert.equal(code, 0, stderr);
    assert.match(stderr, /Copied (\d+) of \1 rows[^]*Checked \1 of \1 rows[^]*Set DATABASE_URL/);

    const { transport, stop } = await testServer(postgres);
    const phone = workerCaller(transport, worker.token, office.id);
    const moved = officeCaller(transport, office.officeKey);
    assert.deepEqual(await listsOf(moved), lists);
    assert.deepEqual(await accept(phone, answered), lostReply);
    await accept(phone, queued);

    const feed = await phone.get(`/me/changes?records=1&wait=0&after=${cursor}&stamp=${stamp}`);
    const jobs = feed.changes.find(({ collection }) => collection === 'jobs').records;
    assert.deepEqual(
      [feed.reset, jobs.map(({ status }) => status)],
      [undefined, ['accepted', 'accepted']],
    );
    const heard = await moved.get(`/office/changes?wait=0&after=${events.cursor}`);
    assert.deepEqual(
      heard.events.map(({ jobId }) => jobId),
      [answered.id, queued.id],
    );
    assert.deepEqual((await phone.call('GET', `/photos/${records.photos.id}`)).bytes, JPEG);
    assert.ok((await signIn(transport, worker.email, worker.password)).token);
    await stop();
  });

  test('it can be run again after a kill, before or after its commit', async () => {
    const { sqlite, url, move } = await beforeAndAfter();
    await addCompanyByCli(sqlite);
    inSqlite(
      sqlite,
      `with recursive numbers(n) as (select 1 union all select n + 1 from numbers where n < 50000)
      insert into guesses (subject, count, "expiresAt") select n, n, '2999' from numbers`,
    );
    const child = spawn(process.execPath, [CLI, 'move', '--to', url], {
      env: { ...process.env, ...sqlite },
    });
    assert.match(String(await once(child.stderr, 'data')), /^Copied/);
    child.kill('SIGKILL');
    await once(child, 'exit');
    assert.deepEqual(await tablesIn(url), []);

    assert.equal((await move()).code, 0);
    await rm(movedMarker(sqlite.DATA_DIR));
    assert.equal((await move()).code, 0);
    assert.deepEqual(await query(url, 'select count(*) from guesses'), [{ count: '50000' }]);
    await assert.rejects(
      query(url, `insert into sessions values ('x', 'nobody', '2999')`),
      /foreign key/,
    );

    await query(url, "update guesses set count = 0 where subject = '7'");
    assert.match((await move()).stderr, /Check --to: that database is not empty/);
  });

  test('a database that holds anything else is refused untouched', async () => {
    const { sqlite, url, move } = await beforeAndAfter();
    await addCompanyByCli(sqlite);
    await query(url, 'create table users (name text)');
    const { code, stderr } = await move();
    assert.match(stderr, /not empty/);
    assert.deepEqual([code, await tablesIn(url)], [1, [{ tablename: 'users' }]]);
    assert.equal((await runCli(['company', 'list'], sqlite)).code, 0);
  });

  test('a copy that differs is undone', async () => {
    const { sqlite, url, move } = await beforeAndAfter();
    await addCompanyByCli(sqlite);
    inSqlite(sqlite, 'alter table companies add column stray text default 1');
    assert.match((await move()).stderr, /the copy of companies differs/);
    assert.deepEqual(await tablesIn(url), []);
  });

  test('neither the empty PostgreSQL before it nor the old SQLite after it is used', async () => {
    const { sqlite, postgres, move } = await beforeAndAfter();
    const { id } = await addCompanyByCli(sqlite);
    const naming = /DATABASE_URL: that database is empty, while .* "cleaning-crew-field move --to/;
    assert.match((await runCli(['serve'], postgres)).stderr, naming);
    await assert.rejects(addCompanyByCli(postgres), naming);

    assert.equal((await move()).code, 0);
    assert.match((await runCli(['company', 'list'], postgres)).stdout, new RegExp(id));
    for (const command of [
      ['serve'],
      ['prune', '--yes'],
      ['backup', '--to', `${sqlite.DATA_DIR}/copy`],
    ])
      assert.match(
        (await runCli(command, sqlite)).stderr,
        /moved to PostgreSQL, so set DATABASE_URL/,
      );
  });
});

test('move names a bad address without repeating it, and a folder with no database', async (t) => {
  const { env, remove } = await scratchSettings(null);
  t.after(remove);
  const errorFor = async (url) => (await runCli(['move', '--to', url], env)).stderr;
  assert.equal(
    await errorFor('mysql://a:secret@127.0.0.1/crew'),
    'error: Check --to: it must be a postgres:// address.\n',
  );
  assert.match(
    await errorFor(`postgres:///crew?host=${env.DATA_DIR}`),
    /DATA_DIR: there is no database/,
  );
});
