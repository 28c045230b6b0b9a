import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { overNetwork } from '../client/transport.js';
import { staffOffice } from './support/company.js';
import { scratchSettings } from './support/database.js';
import { addCompanyByCli, spawnServer } from './support/process.js';

const KILLS = 20;
const WRITERS = 8;
const WRITES_BEFORE_KILL = 30;
const JOBS_AT_MOST = 200;

test('twenty kill -9s under write load lose no acknowledged write and double none', async (t) => {
  const { env, remove } = await scratchSettings();
  const keys = await addCompanyByCli(env);
  let server = await spawnServer(env);
  t.after(() => server.stop().then(remove));
  const office = await staffOffice((request) => overNetwork(server.url)(request), keys);
  const worker = await office.hire();

  const assigned = [];
  const acknowledged = new Set();
  const unanswered = new Map();
  async function accept(job, key) {
    unanswered.set(job, key);
    const body = { status: 'accepted', updatedAt: job.updatedAt };
    await worker.patch(`/jobs/${job.id}/status`, body, { 'idempotency-key': key });
    unanswered.delete(job);
    acknowledged.add(job.id);
  }
  async function writeUntilCut(onWritten) {
    for (let count = 0; count < JOBS_AT_MOST; count += 1) {
      const job = await office.assign(worker);
      assigned.push(job);
      await accept(job, randomUUID());
      onWritten();
    }
  }

  for (let kill = 0; kill < KILLS; kill += 1) {
    let load;
    await new Promise((underLoad) => {
      const enough = acknowledged.size + WRITES_BEFORE_KILL;
      const onWritten = () => acknowledged.size >= enough && underLoad();
      load = Promise.allSettled(Array.from({ length: WRITERS }, () => writeUntilCut(onWritten)));
    });
    await sleep(kill);
    await server.stop('SIGKILL');
    for (const { reason } of await load) assert.match(reason.message, /fetch failed|terminated/);
    server = await spawnServer(env);
    for (const [job, key] of [...unanswered]) await accept(job, key);
  }

  t.diagnostic(`${assigned.length} jobs and ${acknowledged.size} answers were acknowledged`);
  for (const job of assigned) {
    const { status, history } = await office.job(job);
    assert.deepEqual(
      [status, history.length],
      acknowledged.has(job.id) ? ['accepted', 1] : ['pending', 0],
    );
  }
});
