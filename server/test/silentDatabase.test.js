import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { overNetwork } from '../client/transport.js';
import { workerCaller } from '../client/worker.js';
import { readConfig } from '../config.js';
import { openDatabase, sqliteFile } from '../db/open.js';
import { assertRefused } from './support/assertions.js';
import { staffOffice } from './support/company.js';
import { onPostgres, scratchSettings } from './support/database.js';
import { eventually } from './support/eventually.js';
import { addCompanyByCli, spawnServer } from './support/process.js';
import { openRelay } from './support/relay.js';
import { testServer } from './support/server.js';

const postgresOnly = { skip: !onPostgres, timeout: 90_000 };
const IMPATIENT = { databaseTimeoutMs: 3000 };

/**
 * A way to the database that can fail over: `silence` strands every connection for good, and those
 * made before `recover` too. None is closed or reset.
 */
async function unreliableLink(databaseUrl) {
  let era = 0;
  let isSilent = false;
  const relay = await openRelay(databaseUrl, (from, to) => {
    const madeIn = isSilent ? undefined : era;
    from.allowHalfOpen = true;
    from.on('data', (chunk) => madeIn === era && to.write(chunk));
    from.on('end', () => madeIn === era && to.end());
  });
  after(relay.close);
  return {
    url: Object.assign(new URL(databaseUrl), { port: new URL(relay.url).port }).href,
    silence() {
      era += 1;
      isSilent = true;
    },
    recover: () => (isSilent = false),
  };
}

/** Two servers on one database, of which `cutOff` reaches it through the link. */
async function twoServers() {
  const direct = await testServer();
  const link = await unreliableLink(direct.env.DATABASE_URL);
  const cutOff = await testServer({ ...direct.env, DATABASE_URL: link.url }, IMPATIENT);
  const office = await direct.company();
  const worker = await office.hire();
  const phone = workerCaller(cutOff.transport, worker.token, office.id);
  return { direct, link, cutOff, office, worker, phone };
}

const healthOf = async (server) => (await server.anyone.call('GET', '/health')).status;

test(
  'silent connections give 503, also from /health, and the server recovers',
  postgresOnly,
  async () => {
    const { link, cutOff, office, worker, phone } = await twoServers();
    const job = await office.assign(worker);
    const many = (call) => Promise.all(Array.from({ length: 15 }, call));
    await many(() => phone.get(`/jobs/${job.id}`));
    assert.equal(await healthOf(cutOff), 200);

    link.silence();
    await Promise.all([
      many(() => assertRefused(phone.call('GET', `/jobs/${job.id}`), 503, 'unavailable')),
      assert.rejects(phone.step(job, 'accepted'), { code: 'unavailable' }),
      assertRefused(cutOff.anyone.call('GET', '/health'), 503, 'unavailable'),
    ]);

    link.recover();
    await eventually(async () => assert.equal(await healthOf(cutOff), 200));
    await eventually(() => many(() => phone.get(`/jobs/${job.id}`)));
    assert.equal((await phone.step(job, 'accepted')).status, 'accepted');
  },
);

test('a transaction whose server was cut off gives up its locks', postgresOnly, async () => {
  const { direct, link, cutOff } = await twoServers();
  const stranded = cutOff.database.write(async (tx) => {
    await tx.lock('contested');
    link.silence();
  });
  await assert.rejects(stranded, /PostgreSQL cannot be used/);
  await direct.database.write((tx) => tx.lock('contested'));
  link.recover();
});

test(
  'a silent listener is replaced, and wakes those who missed something',
  postgresOnly,
  async () => {
    const { direct, link, cutOff } = await twoServers();
    let wakeUps = 0;
    cutOff.database.wakeUps.on('her', () => (wakeUps += 1));
    const wake = () => direct.database.write((tx) => tx.wake('her'));

    link.silence();
    link.recover();
    await wake();
    await eventually(() => assert.equal(wakeUps, 1));
    await wake();
    await eventually(() => assert.equal(wakeUps, 2));
  },
);

test('SIGTERM ends a server whose database is silent', postgresOnly, async (t) => {
  const { env, remove } = await scratchSettings();
  t.after(remove);
  const link = await unreliableLink(env.DATABASE_URL);
  const server = await spawnServer({ ...env, DATABASE_URL: link.url });
  t.after(() => server.stop('SIGKILL'));
  const office = await staffOffice(overNetwork(server.url), await addCompanyByCli(env));

  link.silence();
  const hanging = office.call('GET', '/office/jobs').catch(() => {});
  await sleep(200);
  assert.equal(await Promise.race([server.stop(), sleep(40_000, 'running', { ref: false })]), 0);
  await hanging;
});

test(
  'a process that exits right after its commit still wakes the others',
  postgresOnly,
  async () => {
    const server = await testServer();
    const names = Array.from({ length: 500 }, (_, at) => `worker-${at}`.padEnd(60, '0'));
    const asleep = new Set(names);
    server.database.wakeUps.on('rolled-back', () => asleep.add('rolled-back'));
    names.forEach((name) => server.database.wakeUps.once(name, () => asleep.delete(name)));

    const command = await openDatabase(readConfig(server.env));
    await assert.rejects(command.write((tx) => tx.wake('rolled-back').then(assert.fail)));
    await command.write((tx) => Promise.all(names.map(tx.wake)));
    await command.close();
    await eventually(() => assert.deepEqual([...asleep], []));
  },
);

test(
  'while another program locks SQLite, reads go on and writes get 503',
  { skip: onPostgres },
  async () => {
    const server = await testServer({}, IMPATIENT);
    const office = await server.company();
    const worker = await office.hire();
    const job = await office.assign(worker);
    await worker.get(`/jobs/${job.id}`);
    const other = new Database(sqliteFile(server.config.dataDir));
    other.exec('BEGIN IMMEDIATE');

    const order = [];
    await Promise.all([
      worker.step(job, 'accepted').catch(({ code }) => order.push(code)),
      sleep(100).then(async () => order.push((await worker.get(`/jobs/${job.id}`)).status)),
    ]);
    assert.deepEqual([order, await healthOf(server)], [['pending', 'unavailable'], 503]);

    other.close();
    assert.equal((await worker.step(job, 'accepted')).status, 'accepted');
    assert.equal(await healthOf(server), 200);
  },
);
