import assert from 'node:assert/strict';
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chmod, mkdir, open, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { officeCaller } from '../client/caller.js';
import { pathOfFile } from '../files/store.js';
import { HOUR, JPEG } from './support/company.js';
import { onPostgres, scratchSettings } from './support/database.js';
import { eventually } from './support/eventually.js';
import { addCompanyByCli, CLI, runCli, spawnServer } from './support/process.js';
import { testServer } from './support/server.js';

const sqliteOnly = { skip: onPostgres };

/** A server with two photos, each with the `location` of its file. */
async function withPhotos() {
  const server = await testServer();
  const office = await server.company();
  const worker = await office.hire();
  const job = await office.underWay(worker);
  await worker.addPhoto(JPEG, 'job', job.id);
  await worker.addPhoto(JPEG, 'job', job.id);
  const rows = await server.database.read.selectFrom('photos').select(['id', 'file']).execute();
  const { dataDir } = server.config;
  const photos = rows.map(({ id, file }) => ({ id, location: pathOfFile(dataDir, file) }));
  return { server, office, dataDir, photos, backups: path.join(dataDir, 'backups') };
}

/** Starts a backup into `backups/one`, which waits at the file at `location` until `goOn`. */
async function stalledBackup(t, { env }, location) {
  await rm(location);
  execFileSync('mkfifo', [location]);
  const backups = path.join(env.DATA_DIR, 'backups');
  const child = spawn(process.execPath, [CLI, 'backup', '--to', path.join(backups, 'one')], {
    env: { ...process.env, ...env },
  });
  t.after(() => child.kill('SIGKILL'));
  const exited = once(child, 'exit');
  const [partial] = await eventually(async () => {
    const names = await readdir(backups);
    assert.ok(existsSync(path.join(backups, names[0], 'photos')));
    return names;
  });
  async function goOn() {
    // Opened both ways, a pipe lets its reader through whenever it comes.
    const pipe = await open(location, 'r+');
    const [code] = await exited;
    await pipe.close();
    return code;
  }
  return { child, partial, goOn };
}

test(
  'a backup with a lost photo finishes, names the file, and exits non-zero',
  sqliteOnly,
  async () => {
    const { server, office, photos, backups } = await withPhotos();
    await rm(photos[0].location);
    const to = path.join(backups, 'one');
    const { code, stdout, stderr } = await runCli(['backup', '--to', to, '--json'], server.env);
    assert.equal(
      stderr,
      `error: The backup lacks ${photos[0].location}, which is missing or unreadable.\n`,
    );
    assert.deepEqual([code, JSON.parse(stdout)], [1, { folder: to, files: 1 }]);

    const restored = officeCaller((await testServer({ DATA_DIR: to })).transport, office.officeKey);
    assert.deepEqual((await restored.call('GET', `/photos/${photos[1].id}`)).bytes, JPEG);
  },
);

test(
  'the next backup removes what a killed one left, and spares one that is running',
  sqliteOnly,
  async (t) => {
    const { server, photos, backups } = await withPhotos();
    const { child: stuck, partial } = await stalledBackup(t, server, photos[0].location);

    const other = await testServer();
    await runCli(['backup', '--to', path.join(backups, 'two')], other.env);
    assert.deepEqual(await readdir(backups), [partial, 'two']);
    stuck.kill('SIGKILL');
    await once(stuck, 'exit');
    await runCli(['backup', '--to', path.join(backups, 'three')], other.env);
    assert.deepEqual(await readdir(backups), ['three', 'two']);
    assert.deepEqual(await readdir(path.join(backups, 'three')), ['crew.sqlite']);
  },
);

test('an interrupted backup leaves nothing', sqliteOnly, async (t) => {
  const { server, photos, backups } = await withPhotos();
  const { child, goOn } = await stalledBackup(t, server, photos[0].location);
  child.kill('SIGINT');
  assert.deepEqual([await goOn(), await readdir(backups)], [1, []]);
});

test('a picture that the office removes during a backup is not missed', sqliteOnly, async (t) => {
  const { server, office, dataDir, backups } = await withPhotos();
  for (const { id } of [office.property, await office.addProperty()])
    await office.upload('POST', `/office/properties/${id}/photos`, JPEG);
  const [first, second] = await server.database.read
    .selectFrom('pictures')
    .selectAll()
    .orderBy('file')
    .execute();
  const { goOn } = await stalledBackup(t, server, pathOfFile(dataDir, first.file));
  await office.delete(`/office/properties/${second.propertyId}/photos`);
  assert.equal(await goOn(), 0);

  const restored = await testServer({ DATA_DIR: path.join(backups, 'one') });
  const named = await restored.database.read.selectFrom('pictures').select('file').execute();
  assert.deepEqual(named, [{ file: first.file }]);
});

test(
  'a second server on one SQLite folder stops; commands work, and a crash leaves no lock',
  sqliteOnly,
  async (t) => {
    const { env, remove } = await scratchSettings();
    t.after(remove);
    const first = await spawnServer(env);
    t.after(() => first.stop());
    await assert.rejects(
      spawnServer(env).then((second) => second.stop()),
      /error: Check DATA_DIR: another server is using /,
    );
    const { id } = await addCompanyByCli(env);
    assert.match((await runCli(['company', 'list'], env)).stdout, new RegExp(id));
    await first.stop('SIGKILL');
    assert.equal(await (await spawnServer(env)).stop(), 0);
  },
);

// Root may write anywhere until it gives that up.
const [node, ...nodeArgs] = [
  ...(process.getuid() === 0 ? ['setpriv', '--bounding-set=-dac_override', '--inh-caps=-all'] : []),
  process.execPath,
];

test(
  'a read-only data folder stops the server with the cause',
  { skip: spawnSync(node, [...nodeArgs, '-v']).status !== 0 },
  async (t) => {
    const { env, remove } = await scratchSettings();
    t.after(remove);
    await addCompanyByCli(env);
    await mkdir(path.join(env.DATA_DIR, 'photos'));
    for (const name of ['', 'photos', ...(onPostgres ? [] : ['crew.sqlite'])]) {
      const location = path.join(env.DATA_DIR, name);
      await chmod(location, 0o500);
      const options = { env: { ...process.env, ...env }, timeout: 30_000, encoding: 'utf8' };
      const { status, stderr } = spawnSync(node, [...nodeArgs, CLI, 'serve'], options);
      await chmod(location, 0o700);
      assert.deepEqual(
        [status, stderr],
        [1, `error: Check DATA_DIR: ${location} is read-only for this user (EACCES).\n`],
      );
    }
  },
);

test('a command that is given no database says so, and makes none', async (t) => {
  const { env, remove } = await scratchSettings();
  t.after(remove);
  const mistyped = { ...env, DATA_DIR: path.join(env.DATA_DIR, 'dtaa') };
  const cause = onPostgres
    ? /DATABASE_URL: no server has used/
    : /DATA_DIR: there is no database in .*dtaa/;
  for (const command of [
    'company list',
    'prune --yes',
    'company new-key --id x',
    'account reset --email a@test.example',
  ]) {
    const { code, stderr } = await runCli(command.split(' '), mistyped);
    assert.match(stderr, cause);
    assert.deepEqual([code, await readdir(env.DATA_DIR)], [1, []]);
  }
});

test('expired rows go at the next start, however many there are', async () => {
  const server = await testServer();
  const guess = (subject, expiresAt) => ({ subject, count: 1, expiresAt });
  const expired = Array.from({ length: 170 }, (_, at) =>
    guess(`old ${at}`, new Date(at).toISOString()),
  );
  await server.database.write((tx) =>
    tx
      .insertInto('guesses')
      .values([...expired, guess('live', '2999')])
      .execute(),
  );
  await server.stop();
  const left = (await testServer(server.env)).database.read.selectFrom('guesses').select('subject');
  await eventually(async () => assert.deepEqual(await left.execute(), [{ subject: 'live' }]));
});

test('after the server’s clock steps back, a job still ends after it started', async () => {
  const server = await testServer();
  const office = await server.company();
  const worker = await office.hire();
  const started = await office.underWay(worker);
  server.advance(-HOUR);
  const photo = await worker.addPhoto(JPEG, 'job', started.id);
  const { startedAt, completedAt } = await worker.step(started, 'completed');
  assert.ok(completedAt >= startedAt, `${completedAt} is before ${startedAt}`);
  assert.ok(photo.takenAt >= started.offeredAt);
  const times = (await office.job(started)).history.map(({ at }) => at);
  assert.deepEqual(times, times.toSorted());
});
