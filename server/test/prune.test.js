import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, symlink, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { workerCaller } from '../client/worker.js';
import { pathOfFile } from '../files/store.js';
import { DAY } from '../time.js';
import { JPEG } from './support/company.js';
import { scratchSettings } from './support/database.js';
import { eventually } from './support/eventually.js';
import { runCli } from './support/process.js';
import { testServer } from './support/server.js';

const makeOld = (location) => utimes(location, new Date(), new Date(Date.now() - 400 * DAY));

async function addFile(location) {
  await mkdir(path.dirname(location), { recursive: true });
  await writeFile(location, JPEG);
  return location;
}

/** A server with an old photo and an old house picture, and an old file that no row names. */
async function withFiles() {
  const server = await testServer();
  const office = await server.company();
  const worker = await office.hire();
  const photo = await worker.addPhoto(JPEG, 'job', (await office.underWay(worker)).id);
  await office.upload('POST', `/office/properties/${office.property.id}/photos`, JPEG);
  const { dataDir } = server.config;
  const named = [];
  for (const table of ['photos', 'pictures']) {
    const { file } = await server.database.read.selectFrom(table).select('file').executeTakeFirst();
    named.push(pathOfFile(dataDir, file));
  }
  const leftover = await addFile(pathOfFile(dataDir, `${randomUUID()}.jpg`));
  await Promise.all([...named, leftover].map(makeOld));
  return { server, office, worker, photo, dataDir, named, leftover };
}

test('a server that is given the wrong database leaves every picture where it is', async (t) => {
  const { dataDir, named, leftover } = await withFiles();
  const { env, remove } = await scratchSettings();
  await symlink(path.join(dataDir, 'photos'), path.join(env.DATA_DIR, 'photos'));
  const unfinished = await addFile(path.join(env.DATA_DIR, 'incoming', randomUUID()));
  await makeOld(unfinished);

  const wrong = await testServer(env);
  t.after(() => wrong.stop().then(remove));
  await eventually(() => assert.ok(!existsSync(unfinished)));
  await wrong.company().then((office) => office.hire());
  assert.deepEqual([...named, leftover].map(existsSync), [true, true, true]);
});

test('prune lists the files that no row names, and deletes them only with --yes', async () => {
  const { server, dataDir, named, leftover } = await withFiles();
  const arriving = await addFile(pathOfFile(dataDir, `${randomUUID()}.jpg`));
  const notOurs = await addFile(path.join(dataDir, 'photos', 'readme.txt'));
  await makeOld(notOurs);

  const { stdout } = await runCli(['prune'], server.env);
  assert.match(stdout, /does not name: 1 of 4\. .*--yes/);
  assert.deepEqual([stdout.includes(leftover), existsSync(leftover)], [true, true]);

  const { files, kept, deleted } = JSON.parse(
    (await runCli(['prune', '--yes', '--json'], server.env)).stdout,
  );
  assert.deepEqual([files.map((it) => it.path), kept, deleted], [[leftover], 3, true]);
  assert.equal(existsSync(leftover), false);
  assert.ok([...named, arriving, notOurs].every(existsSync));
});

test('all that 0.2.0 put in unclaimed/ is back at the next start, however old', async () => {
  const { server, office, worker, photo, dataDir, named, leftover } = await withFiles();
  await server.stop();
  const unclaimed = path.join(dataDir, 'unclaimed');
  await mkdir(unclaimed);
  for (const location of [...named, leftover])
    await rename(location, path.join(unclaimed, path.basename(location)));

  const { transport, stop } = await testServer(server.env);
  const phone = workerCaller(transport, worker.token, office.id);
  assert.deepEqual((await phone.call('GET', `/photos/${photo.id}`)).bytes, JPEG);
  assert.deepEqual([...named, leftover, unclaimed].map(existsSync), [true, true, true, false]);
  await stop();
});
