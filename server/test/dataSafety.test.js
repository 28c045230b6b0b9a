import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { officeCaller } from '../client/caller.js';
import { overNetwork } from '../client/transport.js';
import { readConfig } from '../config.js';
import { migrate, MIGRATIONS } from '../db/migrate.js';
import { connect, openDatabase, sqliteFile } from '../db/open.js';
import { assertRefused } from './support/assertions.js';
import { JPEG, staffOffice } from './support/company.js';
import { onPostgres, scratchSettings } from './support/database.js';
import { filledCompany } from './support/everyRoute.js';
import { addCompanyByCli, CLI, runCli, spawnServer } from './support/process.js';
import { testServer } from './support/server.js';

const LISTS = [
  'workers',
  'properties',
  'jobs',
  'photos',
  'notes',
  'extras',
  'incidents',
  'supply-lines',
  'tickets',
  'invoices',
  'unavailability',
];
const integrityOf = (dataDir) =>
  new Database(sqliteFile(dataDir)).pragma('integrity_check', { simple: true });

test(
  'a backup made while serving restores to the same records and photos',
  { skip: onPostgres },
  async () => {
    const PUBLIC_URL = 'https://crew.example.com';
    const live = await testServer({ PUBLIC_URL });
    const [{ office, records }, busy] = [await filledCompany(live), await filledCompany(live)];
    const to = path.join(live.config.dataDir, 'backups', 'one');
    let result;
    const backingUp = runCli(['backup', '--to', to, '--json'], live.env).then(
      (it) => (result = it),
    );
    for (let count = 0; !result && count < 2000; count += 1)
      await busy.worker.addPhoto(JPEG, 'job', busy.records.jobs.id);
    assert.equal((await backingUp).stderr, '');
    assert.equal(integrityOf(to), 'ok');

    const restored = await testServer({ PUBLIC_URL, DATA_DIR: to });
    const [copy, busyCopy] = [office, busy.office].map(({ officeKey }) =>
      officeCaller(restored.transport, officeKey),
    );
    for (const list of LISTS)
      assert.deepEqual(await copy.get(`/office/${list}`), await office.get(`/office/${list}`));
    const [picture, original] = await Promise.all(
      [copy, office].map((it) => it.call('GET', `/pictures/${records.pictures.id}`)),
    );
    assert.deepEqual([picture.status, picture.bytes], [200, original.bytes]);
    for (const { id } of await busyCopy.get('/office/photos'))
      assert.deepEqual((await busyCopy.call('GET', `/photos/${id}`)).bytes, JPEG);
    assert.match((await runCli(['backup', '--to', to], live.env)).stderr, /exists already/);
  },
);

test('a newer format is refused untouched, and a migration that fails changes nothing', async (t) => {
  const { env, remove } = await scratchSettings();
  t.after(remove);
  await addCompanyByCli(env);
  const database = await openDatabase(readConfig(env));
  const dropCompanies = (tx) => tx.deleteFrom('companies').execute();
  await assert.rejects(
    migrate(database, [...MIGRATIONS, dropCompanies, () => Promise.reject(new Error('half way'))]),
    /half way/,
  );
  assert.equal((await database.read.selectFrom('companies').selectAll().execute()).length, 1);
  await migrate(database, [...MIGRATIONS, () => {}]);
  await database.close();

  const bytes = () => (onPostgres ? null : readFile(sqliteFile(env.DATA_DIR)));
  const before = await bytes();
  const { code, stderr } = await runCli(['serve'], env);
  assert.deepEqual([code, await bytes()], [1, before]);
  assert.match(stderr, new RegExp(`has format ${MIGRATIONS.length + 1}.*Install a newer release`));
});

// The kernel refuses the server's writes, as it does on a full disk.
const canLimitFiles = !onPostgres && !spawnSync('prlimit', ['--version']).error;

test(
  'a full disk gives a retryable error and corrupts nothing',
  { skip: !canLimitFiles },
  async (t) => {
    const { env, remove } = await scratchSettings();
    const server = await spawnServer(env);
    t.after(() => server.stop().then(remove));
    const office = await staffOffice(overNetwork(server.url), await addCompanyByCli(env));
    const worker = await office.hire();
    const job = await office.assign(worker);
    const limitFilesTo = (size) =>
      execFileSync('prlimit', ['--pid', server.pid, `--fsize=${size}:`]);
    const accept = () =>
      worker.call(
        'PATCH',
        `/jobs/${job.id}/status`,
        { status: 'accepted', updatedAt: job.updatedAt },
        { 'idempotency-key': 'one' },
      );
    const photo = { id: randomUUID(), parentType: 'job', parentId: job.id };

    const { cursor } = await office.get('/office/changes');
    await worker.add('/notes', { jobId: job.id, text: 'Before the disk filled' });

    for (const size of [100, 100_000]) {
      limitFilesTo(size);
      await assertRefused(accept(), 503, 'unavailable');
      await assertRefused(worker.upload('POST', '/photos', JPEG, photo), 503, 'unavailable');
      assert.equal((await worker.get(`/jobs/${job.id}`)).status, 'pending');
      for (const query of ['', `?wait=0&after=${cursor}`])
        assert.equal((await office.get(`/office/changes${query}`)).cursor, cursor);
      assert.deepEqual((await office.call('GET', '/health')).body.failing, ['disk']);
    }
    assert.deepEqual(
      (await readdir(env.DATA_DIR, { recursive: true })).filter((name) =>
        /incoming.|\.jpg/.test(name),
      ),
      [],
    );

    limitFilesTo('unlimited');
    assert.deepEqual(
      [(await accept()).status, (await worker.upload('POST', '/photos', JPEG, photo)).status],
      [200, 201],
    );
    assert.deepEqual(
      [(await office.job(job)).history.length, integrityOf(env.DATA_DIR)],
      [1, 'ok'],
    );
    assert.equal((await office.get(`/office/changes?after=${cursor}`)).events.length, 3);
    assert.equal((await office.call('GET', '/health')).status, 200);
  },
);

test('serve and backup say that the disk is full', { skip: !canLimitFiles }, async (t) => {
  const { env, remove } = await scratchSettings();
  t.after(remove);
  await addCompanyByCli(env);
  for (const command of [['serve'], ['backup', '--to', path.join(env.DATA_DIR, 'copy')]]) {
    const options = { env: { ...process.env, ...env }, encoding: 'utf8', timeout: 30_000 };
    const { status, stderr } = spawnSync(
      'prlimit',
      ['--fsize=100', process.execPath, CLI, ...command],
      options,
    );
    assert.match(stderr, /^error: .*the disk is full.* has \d+ MB free\.\n$/);
    assert.equal(status, 1);
  }
});

test('an upgrade states the space that it needs, and shows each step', async (t) => {
  const { env, remove } = await scratchSettings();
  t.after(remove);
  const older = await connect(readConfig(env));
  await migrate(older, MIGRATIONS.slice(0, -2)).finally(older.close);

  const server = await spawnServer(env);
  await server.stop();
  const needs = onPostgres
    ? 'free space of up to twice'
    : 'up to \\d+ MB of free space; .* has \\d+ MB free';
  assert.match(server.output(), new RegExp(`Upgrading the database, which needs ${needs}`));
  assert.deepEqual(server.output().match(/Step.*/g), ['Step 1 of 2', 'Step 2 of 2']);
  assert.equal((await runCli(['company', 'list'], env)).stderr, '');
});
