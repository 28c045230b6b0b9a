import assert from 'node:assert/strict';
import { ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { shrinkUpload } from '../files/images.js';
import { assertRefused } from './support/assertions.js';
import { JPEG } from './support/company.js';
import { eventually } from './support/eventually.js';
import { testServer } from './support/server.js';
import { heldReads, task } from './support/tasks.js';

const linuxOnly = { skip: process.platform !== 'linux' && 'finds the decoder through /proc' };

const server = await testServer({}, { taskTimeoutMs: 10_000 });
const office = await server.company();
const worker = await office.hire();
const job = await office.underWay(worker);

const upload = () =>
  worker.upload('POST', '/photos', JPEG, { id: randomUUID(), parentType: 'job', parentId: job.id });
const failing = async () => (await server.anyone.call('GET', '/health')).body.failing ?? [];
const healed = () => eventually(async () => assert.deepEqual(await failing(), []));

/** Freezes a working decoder, the only child of this process, and gives its id. */
async function freezeDecoder() {
  assert.equal((await upload()).status, 201);
  const pid = Number(await readFile(`/proc/self/task/${process.pid}/children`, 'utf8'));
  assert.ok(pid > 0);
  process.kill(pid, 'SIGSTOP');
  return pid;
}

test('a fault in a reader keeps its code, and a reader that dies is replaced', async () => {
  const run = (name) => server.app.readers.run(task(name), {});
  await assert.rejects(run('fail'), { code: 'ENOSPC', message: 'No room' });
  await assert.rejects(run('die'), /exited/);
  assert.equal((await office.get('/office/company')).id, office.id);
});

test('readers that hang fail /health, and are replaced at the time limit', async () => {
  const reads = heldReads(server.app);
  const hung = ['one', 'two'].map((userId) =>
    assert.rejects(reads.hold({ userId }), /A read took over/),
  );
  assert.ok((await failing()).includes('readers'));
  assert.equal((await worker.get(`/jobs/${job.id}`)).id, job.id);
  await Promise.all(hung);
  await healed();
});

test('a read that outlasts the server is refused, and starts no thread', async () => {
  const { app, stop } = await testServer();
  await stop();
  await assert.rejects(app.readers.run(task('fail'), {}), { status: 503 });
});

test(
  'a decoder that dies during an upload gives a logged 500, and is replaced',
  linuxOnly,
  async (t) => {
    const pid = await freezeDecoder();
    // The server listens for an answer once it has sent the picture.
    const listen = t.mock.method(ChildProcess.prototype, 'once');
    const refused = assertRefused(upload(), 500, 'server_error');
    await eventually(() => assert.ok(listen.mock.callCount() > 0));
    process.kill(pid, 'SIGKILL');
    await refused;
    assert.match(server.log.at(-1), /POST \/photos.*The decoder stopped: SIGKILL/);
    assert.equal((await upload()).status, 201);
  },
);

test('a decoder outlives a signal to the whole process group', linuxOnly, async () => {
  const pid = await freezeDecoder();
  const uploading = upload();
  for (const signal of ['SIGTERM', 'SIGINT', 'SIGCONT']) process.kill(pid, signal);
  assert.equal((await uploading).status, 201);
  assert.ok(process.kill(pid, 0));
});

test(
  'a decoder that hangs fails /health, and is replaced at the time limit',
  linuxOnly,
  async () => {
    const pid = await freezeDecoder();
    assert.deepEqual(await failing(), ['decoder']);
    assert.equal((await upload()).status, 201);
    await healed();
    await eventually(() => assert.throws(() => process.kill(pid, 0), { code: 'ESRCH' }));
  },
);

test('a file that the decoder cannot open is not called a damaged picture', async () => {
  const gone = path.join(server.config.dataDir, 'gone.jpg');
  await assert.rejects(shrinkUpload(server, gone, 'thumb'), /The decoder failed: ENOENT/);
});
