import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { officeCaller } from '../client/caller.js';
import { overNetwork } from '../client/transport.js';
import { workerCaller } from '../client/worker.js';
import { readConfig } from '../config.js';
import { openDatabase } from '../db/open.js';
import { historyOf, staffOffice } from './support/company.js';
import { onPostgres, scratchSettings } from './support/database.js';
import { addCompanyByCli, spawnServer } from './support/process.js';

// Two processes share a PostgreSQL; SQLite has one, and the same races run inside it.
const RACES = onPostgres ? 1000 : 200;
const AT_ONCE = 10;

const { env, remove } = await scratchSettings();
const servers = await Promise.all(
  Array.from({ length: onPostgres ? 2 : 1 }, () => spawnServer(env)),
);
after(() => Promise.all(servers.map((server) => server.stop())).then(remove));

const keys = await addCompanyByCli(env);
const transports = [servers[0], servers.at(-1)].map(({ url }) => overNetwork(url));
const office = await staffOffice(transports[0], keys);
const worker = await office.hire();
const phones = transports.map((transport) => workerCaller(transport, worker.token, keys.id));
const desks = transports.map((transport) => officeCaller(transport, keys.officeKey));

async function race(number) {
  const job = await office.assign(worker);
  const accept = [`/jobs/${job.id}/status`, { status: 'accepted', updatedAt: job.updatedAt }];
  const key = { 'idempotency-key': randomUUID() };
  const [first, duplicate] = await Promise.all([
    ...phones.map((phone) => sleep(number % 5).then(() => phone.call('PATCH', ...accept, key))),
    sleep(number % 7).then(() => desks[number % 2].post(`/office/jobs/${job.id}/cancel`)),
  ]);
  assert.deepEqual([duplicate.status, duplicate.body], [first.status, first.body]);
  const final = await office.job(job);
  const histories = {
    200: ['accepted applied', 'cancelled applied'],
    409: ['cancelled applied', 'accepted job_cancelled'],
  };
  assert.deepEqual([final.status, historyOf(final)], ['cancelled', histories[first.status]]);
  return first.status;
}

test('Accept against Cancel and against its own duplicate ends in one consistent history', async (t) => {
  const winners = { 200: 0, 409: 0 };
  for (let done = 0; done < RACES; done += AT_ONCE) {
    const statuses = await Promise.all(Array.from({ length: AT_ONCE }, (_, at) => race(done + at)));
    for (const status of statuses) winners[status] += 1;
  }
  t.diagnostic(`Accept came first ${winners[200]} times, Cancel ${winners[409]}`);
  assert.ok(winners[200] > 0 && winners[409] > 0);
});

async function assertWakes(meanwhile) {
  const { cursor } = await phones[1].get('/me/changes');
  const waiting = phones[1].get(`/me/changes?after=${cursor}`);
  await sleep(200);
  await meanwhile?.();
  await office.assign(worker);
  const news = await Promise.race([waiting, sleep(10_000, 'still waiting', { ref: false })]);
  assert.equal(news.messages?.[0].kind, 'job_assigned');
}

test('a change made through one process wakes a phone that waits on the other', () =>
  assertWakes());

test(
  'a phone is woken even if the database dropped the listeners',
  { skip: !onPostgres },
  async () => {
    const database = await openDatabase(readConfig(env));
    await assertWakes(() =>
      sql`select pg_terminate_backend(pid) from pg_stat_activity
        where query like 'LISTEN%' and datname = current_database()`.execute(database.read),
    ).finally(database.close);
  },
);
