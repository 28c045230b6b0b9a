import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { officeCaller } from '../client/caller.js';
import { overNetwork } from '../client/transport.js';
import { submitPage } from '../client/worker.js';
import { assertRefused } from './support/assertions.js';
import { PASSWORD, staffOffice } from './support/company.js';
import { scratchSettings } from './support/database.js';
import { addCompanyByCli, runCli, spawnServer } from './support/process.js';
import { testServer } from './support/server.js';

test('a bad setting stops the server with a message that names it', async (t) => {
  const { env, remove } = await scratchSettings();
  t.after(remove);
  const taken = new URL((await testServer()).url).port;
  const mistakes = [
    ['PORT', 'eighty'],
    ['PORT', taken],
    ['PUBLIC_URL', 'crew.example.com'],
    ['PUBLIC_URL', 'https://crew.example.com/app'],
    ['DATA_DIR', 'package.json/data'],
    ['DATABASE_URL', 'mysql://user:secret@127.0.0.1/crew'],
    ['DATABASE_URL', `postgres://user:secret@127.0.0.1:${taken}/crew`],
    ['TRUST_PROXY', 'everyone'],
  ];
  for (const [name, value] of mistakes) {
    const { code, stderr } = await runCli(['serve'], { ...env, [name]: value });
    assert.equal(code, 1, `${name}=${value}`);
    assert.match(stderr, new RegExp(`^error: .*${name}.*\\n$`));
    assert.doesNotMatch(stderr, /secret/);
  }
});

test('a company needs a real time zone and a currency with cents, in any letter case', async (t) => {
  const { env, remove } = await scratchSettings();
  t.after(remove);
  await assert.rejects(
    addCompanyByCli(env, { timeZone: 'Mars/Base' }),
    /timeZone must be an IANA name/,
  );
  await assert.rejects(
    addCompanyByCli(env, { currency: 'JPY' }),
    /currency must be a currency with cents/,
  );
  await addCompanyByCli(env, { timeZone: ' america/sao_paulo', currency: 'brl' });
  const [{ timeZone, currency }] = JSON.parse(
    (await runCli(['company', 'list', '--json'], env)).stdout,
  );
  assert.deepEqual([timeZone, currency], ['America/Sao_Paulo', 'BRL']);
});

test('on SIGTERM it answers the phones that are waiting, and exits cleanly', async (t) => {
  const { env, remove } = await scratchSettings();
  t.after(remove);
  const server = await spawnServer(env);
  const worker = await (
    await staffOffice(overNetwork(server.url), await addCompanyByCli(env))
  ).hire();
  const { cursor } = await worker.get('/me/changes');
  const waiting = worker.get(`/me/changes?after=${cursor}`);
  await sleep(300);
  assert.equal(await server.stop(), 0);
  assert.deepEqual(
    [await waiting, server.output()],
    [{ cursor, messages: [] }, `Serving at ${server.url}\n`],
  );
});

test('behind a proxy, links use PUBLIC_URL, and sign-in calls are limited per client', async () => {
  const server = await testServer({ PUBLIC_URL: 'https://crew.example.com/' });
  assert.match(
    (await (await server.company()).invite()).inviteUrl,
    /^https:\/\/crew\.example\.com\/invite\//,
  );
  const startFrom = (address) =>
    server.anyone.call('POST', '/auth/start', {}, { 'x-forwarded-for': address });
  for (let call = 0; call < 600; call += 1)
    assert.equal((await startFrom('192.0.2.1')).status, 422);
  await assertRefused(startFrom('192.0.2.1'), 429, 'too_many_requests');
  assert.ok((await startFrom('192.0.2.1')).headers['retry-after'] > 0);
  assert.equal((await startFrom('192.0.2.2')).status, 422);
});

test('an office key can be replaced by the office, or by the operator', async () => {
  const server = await testServer();
  const office = await server.company();
  const replaced = officeCaller(server.transport, (await office.post('/office/key')).officeKey);
  await assertRefused(office.call('GET', '/office/company'), 401, 'invalid_office_key');
  assert.equal((await replaced.get('/office/company')).id, office.id);

  const { stdout } = await runCli(['company', 'new-key', '--id', office.id, '--json'], server.env);
  await assertRefused(replaced.call('GET', '/office/company'), 401, 'invalid_office_key');
  assert.equal(
    (await officeCaller(server.transport, JSON.parse(stdout).officeKey).get('/office/company')).id,
    office.id,
  );
});

test('the log holds no password, token, invite link or door code, even of a request that failed', async (t) => {
  const server = await testServer();
  const office = await server.company();
  const [worker, { inviteUrl }] = [await office.hire(), await office.invite()];
  await server.anyone.call('GET', `${inviteUrl}/mistyped`);
  t.mock.method(server.database, 'write', () =>
    Promise.reject(Object.assign(new Error('broken'), { detail: '4821#door' })),
  );
  await office.call('POST', '/office/properties', {
    name: 'x',
    address: 'x',
    accessCode: '4821#door',
  });
  await worker.call('POST', '/notes', {});
  await submitPage(server.transport, inviteUrl, { password: PASSWORD });

  assert.equal(server.log.filter((line) => line.includes('request failed')).length, 3);
  for (const secret of [
    PASSWORD,
    worker.token,
    office.officeKey,
    inviteUrl.split('/').pop(),
    '4821#door',
  ]) {
    assert.ok(!server.log.join().includes(secret), secret);
  }
});
